import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, fonts } from '@/constants/theme';
import { useLeashSummary } from '@/hooks/use-leash-summary';
import type { LeashFacts } from '@/lib/leash/summary';

import { LEASH_STYLES } from './leash-styles';

/** "Off-leash now, until 15 May". Renders nothing for a place that is not a zone. */
export function LeashLine({ place }: { place: LeashFacts }): ReactNode {
  const summary = useLeashSummary(place);
  if (!summary) return null;

  return (
    <Text variant="caption" color={colors.textSecondary}>
      <Text variant="caption" color={LEASH_STYLES[summary.rule].color} style={styles.headline}>
        {summary.headline}
      </Text>
      {summary.nextChange && `, ${summary.nextChange}`}
    </Text>
  );
}

const styles = StyleSheet.create({ headline: { fontFamily: fonts.bold } });
