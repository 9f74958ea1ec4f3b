import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryThumbnail } from '@/components/places/category-thumbnail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isZoneCategory } from '@/constants/categories';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import type { Category } from '@/lib/api/types';
import { measureAreaM2 } from '@/lib/geometry/polygon';
import type { LonLat } from '@/lib/geometry/position';
import { formatArea, joinFacts } from '@/lib/i18n/format';

interface LocationSummaryProps {
  category: Category;
  vertices: LonLat[];
  onPress: () => void;
}

/** The result of the first two steps, and the way back to them. */
export function LocationSummary({ category, vertices, onPress }: LocationSummaryProps): ReactNode {
  const { t } = useTranslation();
  const location = isZoneCategory(category)
    ? joinFacts(
        formatArea(measureAreaM2(vertices)),
        t('contribute.zone.corners', { count: vertices.length }),
      )
    : t('contribute.form.pinned');

  return (
    <Touchable
      accessibilityHint={t('contribute.form.changeLabel')}
      onPress={onPress}
      style={styles.card}
    >
      <CategoryThumbnail category={category} size={44} isRound />
      <View style={styles.text}>
        <Text variant="rowTitle">{t(`common.category.${category}`)}</Text>
        <Text variant="caption">{location}</Text>
      </View>
      <Text variant="rowTitle" color={colors.primary} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('contribute.form.change')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
