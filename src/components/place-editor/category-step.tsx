import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryThumbnail } from '@/components/places/category-thumbnail';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CATEGORIES } from '@/constants/categories';
import { colors, radii, spacing } from '@/constants/theme';
import type { Category } from '@/lib/api/types';

// Grows with the text, so that large text gets one column.
const MIN_CARD_WIDTH = 130;

interface CategoryStepProps {
  selectedCategory: Category | null;
  isEditing: boolean;
  onSelect: (category: Category) => void;
}

export function CategoryStep({
  selectedCategory,
  isEditing,
  onSelect,
}: CategoryStepProps): ReactNode {
  const { t } = useTranslation();
  const minWidth = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

  return (
    <ScreenBody>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t(isEditing ? 'contribute.category.editTitle' : 'contribute.category.title')}
        </Text>
        <Text color={colors.textCaption}>
          {t(isEditing ? 'contribute.category.editSubtitle' : 'contribute.category.subtitle')}
        </Text>
      </View>
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <Touchable
            key={category}
            aria-label={t(`common.category.${category}`)}
            aria-selected={category === selectedCategory}
            onPress={() => onSelect(category)}
            style={[styles.card, { minWidth }, category === selectedCategory && styles.selected]}
          >
            <CategoryThumbnail category={category} size={48} isRound />
            <View>
              <Text variant="button">{t(`common.category.${category}`)}</Text>
              <Text variant="caption" color={colors.textSecondary}>
                {t(`contribute.category.hint.${category}`)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: 20,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.section,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
});
