import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { PlaceCard } from '@/components/places/place-card';
import { EmptyState, ErrorState, ListSkeleton } from '@/components/ui/list-states';
import { BaseSheet } from '@/components/ui/base-sheet';
import { sheetStyles } from '@/components/ui/sheet-styles';
import { radii, spacing } from '@/constants/theme';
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
  /** A hidden list stays mounted, and so keeps its scroll position. */
  isHidden: boolean;
  /** The heights of the header alone, the half-open list and the full list. */
  snapPoints: number[];
  snapIndex: number;
  onSnapIndexChange: (snapIndex: number) => void;
  sheetTop: SharedValue<number>;
  onPlacePress: (placeId: string) => void;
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

/** A screen reader stops at the library's own handle, and announces it in English. */
function DragHandle(): ReactNode {
  return (
    <View style={sheetStyles.handleStyle}>
      <View style={[sheetStyles.handleIndicatorStyle, styles.handleIndicator]} />
    </View>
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

/** True from the start of a drag, long before the sheet reports a new snap point. */
function useIsRaised(animatedIndex: SharedValue<number>): boolean {
  const [isRaised, setIsRaised] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() > 0,
    (isAboveRest, wasAboveRest) => {
      if (isAboveRest !== wasAboveRest) scheduleOnRN(setIsRaised, isAboveRest);
    },
  );
  return isRaised;
}

/** While `isHidden`, only `snapIndex` and `snapPoints` cause a render. */
function canSkipRender(previous: NearbySheetProps, next: NearbySheetProps): boolean {
  return (
    previous.isHidden &&
    next.isHidden &&
    previous.snapIndex === next.snapIndex &&
    previous.snapPoints === next.snapPoints
  );
}

/** The pull-up list of places by distance. It offers all that the map's pins do. */
export const NearbySheet = memo(function NearbySheet({
  viewport,
  viewportPlaces,
  isHidden,
  snapPoints,
  snapIndex,
  onSnapIndexChange,
  sheetTop,
  onPlacePress,
  onAddPress,
}: NearbySheetProps): ReactNode {
  const isListOpen = snapIndex > 0;
  const nearby = useNearbyPlaces(viewport, viewportPlaces, isListOpen);
  const userPosition = useUserPosition();
  const lastIndex = snapPoints.length - 1;
  const animatedIndex = useAnimatedIndex(lastIndex, onSnapIndexChange);
  // A collapsed list has no cards: each pan would render them and download their thumbnails.
  const isListVisible = useIsRaised(animatedIndex) || isListOpen;

  // With a changing `index` prop, the library writes to a shared value during each render.
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => sheetRef.current?.snapToIndex(snapIndex), [snapIndex]);

  const collapseList = useCallback(() => onSnapIndexChange(0), [onSnapIndexChange]);
  useBackButton(isListOpen && !isHidden ? collapseList : undefined);

  const renderCard = ({ item }: { item: PlaceSummary }) => (
    <PlaceCard
      place={item}
      distanceM={userPosition ? measureDistanceM(userPosition, item.centroid) : undefined}
      onPress={onPlacePress}
    />
  );

  return (
    <View aria-hidden={isHidden} style={[styles.container, isHidden && styles.hidden]}>
      <BaseSheet
        ref={sheetRef}
        handleComponent={DragHandle}
        snapPoints={snapPoints}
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
          data={isListVisible ? nearby.places : undefined}
          keyExtractor={({ id }: PlaceSummary) => id}
          renderItem={renderCard}
          initialNumToRender={6}
          windowSize={isListOpen ? 5 : 1}
          ListEmptyComponent={
            isListVisible ? <EmptyList nearby={nearby} onAddPress={onAddPress} /> : null
          }
          contentContainerStyle={styles.list}
        />
      </BaseSheet>
    </View>
  );
}, canSkipRender);

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // Unlike `display`, a transform leaves the layout that the sheet has measured.
  hidden: { opacity: 0, transform: [{ translateY: '100%' }] },
  handleIndicator: { alignSelf: 'center', borderRadius: radii.full },
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
