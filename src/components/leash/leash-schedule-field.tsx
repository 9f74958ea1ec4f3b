import type { ReactNode } from 'react';

import type { LeashSchedule } from '@/lib/leash/schedule';

interface LeashScheduleFieldProps {
  value: LeashSchedule;
  onChange: (value: LeashSchedule) => void;
}

export function LeashScheduleField(_props: LeashScheduleFieldProps): ReactNode {
  return null;
}
