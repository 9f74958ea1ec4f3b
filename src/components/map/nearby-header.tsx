import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import type { ViewportPlaces } from '@/hooks/use-viewport-places';
import { clearFilters, filtersStore, hasActiveFilter } from '@/lib/places/filters';

export const NEARBY_HEADER_HEIGHT = 58;
/** With more places than this in view, most are in clusters. */
const CROWDED_PLACE_COUNT = 30;

interface NearbyHeaderProps {
  viewportPlaces: ViewportPlaces;
  isAroundUser: boolean;
  isListOpen: boolean;
  onToggleList: () => void;
}

function describeCount({ countInView, isLoading, error }: ViewportPlaces, t: TFunction): string {
  if (countInView > 0) return t('map.placesInView', { count: countInView });
  if (isLoading) return t('map.searching');
  return t(error ? 'map.loadFailed' : 'map.nothingInView');
}

function describeList(props: NearbyHeaderProps, isShort: boolean, t: TFunction): string {
  const orderKey = props.isAroundUser ? 'map.nearestToYou' : 'map.nearestToCenter';
  if (props.isListOpen) return t(isShort ? `${orderKey}Short` : orderKey);
  if (isShort) return t('map.listHint');
  const { countInView } = props.viewportPlaces;
  if (countInView === 0) return t('map.nearestHint');
  return t(countInView > CROWDED_PLACE_COUNT ? 'map.zoomHint' : 'map.listHint');
}

function SingleLine(props: Parameters<typeof Text>[0]): ReactNode {
  return <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...props} />;
}

export function NearbyHeader(props: NearbyHeaderProps): ReactNode {
  const { viewportPlaces, isListOpen, onToggleList } = props;
  const { t } = useTranslation();
  const isFiltered = useStore(filtersStore, hasActiveFilter);
  const hasFailed = viewportPlaces.error !== null && viewportPlaces.countInView === 0;
  const action = hasFailed
    ? { label: t('common.retry'), onPress: viewportPlaces.refetch }
    : isFiltered && { label: t('map.clearFilters'), onPress: clearFilters };

  return (
    <View style={styles.header}>
      <Touchable aria-expanded={isListOpen} onPress={onToggleList} style={styles.summary}>
        <SingleLine variant="subtitle">{describeCount(viewportPlaces, t)}</SingleLine>
        <SingleLine variant="caption">{describeList(props, Boolean(action), t)}</SingleLine>
      </Touchable>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <SingleLine variant="rowTitle" color={colors.primary}>
            {action.label}
          </SingleLine>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: NEARBY_HEADER_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  summary: { flex: 1, paddingTop: 2 },
  action: { height: sizes.touchTarget, justifyContent: 'center' },
});
