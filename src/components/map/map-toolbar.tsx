import BadgeCheck from 'lucide-react-native/icons/badge-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Fence from 'lucide-react-native/icons/fence';
import Search from 'lucide-react-native/icons/search';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CATEGORIES, CATEGORY_STYLES } from '@/constants/categories';
import { colors, COMPACT_FONT_SCALE, radii, shadows, sizes, spacing } from '@/constants/theme';
import { navigationRef } from '@/lib/navigation';
import { filtersStore, toggleCategory, toggleFilterFlag } from '@/lib/places/filters';

/** Below the status bar, without the offline banner. */
export const TOOLBAR_HEIGHT = 108;

const FEATURE_FILTERS = [
  { flag: 'fenced', icon: Fence },
  { flag: 'swimmingWater', icon: Waves },
  { flag: 'dogsInside', icon: DoorOpen },
] as const;

/** The search field, the filter chips and the offline banner. */
export const MapToolbar = memo(function MapToolbar(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const filters = useStore(filtersStore);

  return (
    <View style={[styles.toolbar, { top: top + spacing.sm }]}>
      <View style={styles.searchBar}>
        <Touchable onPress={() => navigationRef.navigate('Search')} style={styles.searchButton}>
          <Search size={22} color={colors.primary} />
          <Text
            color={colors.textCaption}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.searchHint}
          >
            {t('map.search')}
          </Text>
        </Touchable>
        <Chip
          variant="compact"
          icon={BadgeCheck}
          color={colors.success}
          label={t('common.status.verified')}
          isSelected={filters.verified}
          onPress={() => toggleFilterFlag('verified')}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            variant="floating"
            icon={CATEGORY_STYLES[category].icon}
            color={CATEGORY_STYLES[category].color}
            label={t(`map.chip.${category}`)}
            isSelected={filters.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
        {FEATURE_FILTERS.map(({ flag, icon }) => (
          <Chip
            key={flag}
            variant="floating"
            icon={icon}
            label={t(`map.feature.${flag}`)}
            isSelected={filters[flag]}
            onPress={() => toggleFilterFlag(flag)}
          />
        ))}
      </ScrollView>
      <OfflineBanner style={styles.banner} />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingRight: 7,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  searchButton: {
    flex: 1,
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  searchHint: { flex: 1 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 5, paddingBottom: 6 },
  banner: { marginHorizontal: spacing.lg, paddingHorizontal: spacing.md, borderRadius: radii.card },
});
