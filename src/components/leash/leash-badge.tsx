import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useLeashSummary } from '@/hooks/use-leash-summary';
import type { LeashFacts } from '@/lib/leash/summary';

import { LEASH_STYLES } from './leash-styles';

/** The rule of this moment in a few words. Renders nothing where that rule is unknown. */
export function LeashBadge({ place }: { place: LeashFacts }): ReactNode {
  const summary = useLeashSummary(place);
  if (!summary || summary.rule === 'unknown') return null;

  const { tone, icon } = LEASH_STYLES[summary.rule];
  return <Badge label={summary.headline} tone={tone} icon={icon} />;
}
