import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, fonts, radii, spacing } from '@/constants/theme';
import { useLeashSummary } from '@/hooks/use-leash-summary';
import { describeSchedule } from '@/lib/leash/describe';
import type { LeashFacts } from '@/lib/leash/summary';

import { LEASH_STYLES } from './leash-styles';

interface LeashCardProps {
  place: LeashFacts;
  seasonNote?: string | null;
}

/** The rule of this moment, above the whole schedule. Renders nothing unless `place` is a zone. */
export function LeashCard({ place, seasonNote }: LeashCardProps): ReactNode {
  const { t } = useTranslation();
  const summary = useLeashSummary(place);
  if (!summary) return null;

  const { color, icon: Icon } = LEASH_STYLES[summary.rule];
  return (
    <View accessible testID="leash-card" style={styles.card}>
      <Icon size={20} color={color} style={styles.icon} />
      <View style={styles.lines}>
        <Text color={colors.textSecondary}>
          <Text color={color} style={styles.headline}>
            {summary.headline}
          </Text>
          {summary.nextChange && `, ${summary.nextChange}`}
        </Text>
        {describeSchedule(place).map((line, index) => (
          <Text key={index} variant="caption" color={colors.textSecondary}>
            {line}
          </Text>
        ))}
        {Boolean(seasonNote) && (
          <Text variant="caption" color={colors.textSecondary}>
            {seasonNote}
          </Text>
        )}
        <Text variant="caption">{t('leash.signs')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  icon: { marginTop: 1 },
  lines: { flex: 1, gap: 2 },
  headline: { fontFamily: fonts.extraBold },
});
