import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, fonts, spacing } from '@/constants/theme';
import type { PlaceSummary } from '@/lib/api/types';
import { formatRating } from '@/lib/i18n/format';

export function RatingSummary({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  if (place.ratingAverage === null) return <Text variant="caption">{t('common.noRatings')}</Text>;

  const average = formatRating(place.ratingAverage);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.ratingSummary', { average, count: place.ratingCount })}
      style={styles.summary}
    >
      <Star size={14} color={colors.star} fill={colors.star} />
      <Text variant="caption" color={colors.text} style={styles.average}>
        {average}
      </Text>
      <Text variant="caption">({place.ratingCount})</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  average: { fontFamily: fonts.extraBold },
});
