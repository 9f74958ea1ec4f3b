import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Link from 'lucide-react-native/icons/link';
import PawPrint from 'lucide-react-native/icons/paw-print';

import { colors } from '@/constants/theme';

export const LEASH_STYLES = {
  off_leash: { color: colors.success, tone: 'success', icon: PawPrint },
  leashed: { color: colors.unverified, tone: 'warning', icon: Link },
  prohibited: { color: colors.error, tone: 'error', icon: Ban },
  unknown: { color: colors.textSecondary, icon: CalendarClock },
} as const;
