import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { PlaceCard } from '@/components/places/place-card';
import { EmptyState, ErrorState, ListSkeleton } from '@/components/ui/list-states';
import { SheetBackground } from '@/components/ui/sheet-background';
import { sheetStyles } from '@/components/ui/sheet-styles';
import { spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useNearbyPlaces, type NearbyPlaces } from '@/hooks/use-nearby-places';
import { useUserPosition } from '@/hooks/use-user-position';
import type { ViewportPlaces } from '@/hooks/use-viewport-places';
import type { PlaceSummary } from '@/lib/api/types';
import { measureDistanceM } from '@/lib/geometry/position';
import type { Viewport } from '@/lib/geometry/viewport';
import { clearFilters, filtersStore, hasActiveFilter } from '@/lib/places/filters';

import { NearbyHeader } from './nearby-header';

interface NearbySheetProps {
  viewport: Viewport;
  viewportPlaces: ViewportPlaces;
  /** The heights of the header alone, the half-open list and the full list. */
  snapPoints: number[];
  snapIndex: number;
  onSnapIndexChange: (snapIndex: number) => void;
  sheetTop: SharedValue<number>;
  onAddPress: () => void;
}

function EmptyList(props: { nearby: NearbyPlaces; onAddPress: () => void }): ReactNode {
  const { places, error, refetch } = props.nearby;
  const { t } = useTranslation();
  const isFiltered = useStore(filtersStore, hasActiveFilter);

  if (error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (!places) return <ListSkeleton />;
  return isFiltered ? (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('map.emptyFilteredTitle')}
      message={t('map.emptyFilteredMessage')}
      action={{ label: t('map.clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      isCompact
      icon={MapPinPlus}
      title={t('map.emptyTitle')}
      message={t('map.emptyMessage')}
      action={{ label: t('map.addPlace'), onPress: props.onAddPress }}
    />
  );
}

/** Reports the lowest and highest snap point: the sheet omits `onChange` if a drag ends on one. */
function useAnimatedIndex(lastIndex: number, onReachEnd: (snapIndex: number) => void) {
  const animatedIndex = useSharedValue(-1);
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      const isAtEnd = index === 0 || index === lastIndex;
      if (isAtEnd && index !== previousIndex) scheduleOnRN(onReachEnd, index);
    },
  );
  return animatedIndex;
}

/** The pull-up list of places by distance. It offers all that the map's pins do. */
export function NearbySheet({
  viewport,
  viewportPlaces,
  snapPoints,
  snapIndex,
  onSnapIndexChange,
  sheetTop,
  onAddPress,
}: NearbySheetProps): ReactNode {
  const isListOpen = snapIndex > 0;
  const nearby = useNearbyPlaces(viewport, viewportPlaces, isListOpen);
  const userPosition = useUserPosition();
  const lastIndex = snapPoints.length - 1;
  const animatedIndex = useAnimatedIndex(lastIndex, onSnapIndexChange);

  const collapseList = useCallback(() => onSnapIndexChange(0), [onSnapIndexChange]);
  useBackButton(isListOpen ? collapseList : undefined);

  const renderCard = ({ item }: { item: PlaceSummary }) => (
    <PlaceCard
      place={item}
      distanceM={userPosition ? measureDistanceM(userPosition, item.centroid) : undefined}
    />
  );

  return (
    <BottomSheet
      {...sheetStyles}
      accessible={false}
      backgroundComponent={SheetBackground}
      index={snapIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animatedIndex={animatedIndex}
      animatedPosition={sheetTop}
      onChange={onSnapIndexChange}
    >
      <NearbyHeader
        viewportPlaces={viewportPlaces}
        isAroundUser={nearby.isAroundUser}
        isListOpen={isListOpen}
        onToggleList={() => onSnapIndexChange(isListOpen ? 0 : lastIndex)}
      />
      <BottomSheetFlatList
        aria-hidden={!isListOpen}
        data={nearby.places}
        keyExtractor={({ id }: PlaceSummary) => id}
        renderItem={renderCard}
        initialNumToRender={6}
        windowSize={isListOpen ? 5 : 1}
        ListEmptyComponent={<EmptyList nearby={nearby} onAddPress={onAddPress} />}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
