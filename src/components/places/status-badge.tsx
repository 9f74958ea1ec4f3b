import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

const BADGE_PROPS_BY_STATUS = {
  verified: { tone: 'success', icon: BadgeCheck },
  unverified: { tone: 'unverified' },
  hidden: { tone: 'error', icon: EyeOff },
  waiting: { tone: 'neutral', icon: Clock },
} as const;

export function StatusBadge({ status }: { status: keyof typeof BADGE_PROPS_BY_STATUS }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...BADGE_PROPS_BY_STATUS[status]} />;
}
