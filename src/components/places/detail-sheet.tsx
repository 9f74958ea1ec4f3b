import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { EmptyState, ErrorState } from '@/components/ui/list-states';
import { BaseSheet } from '@/components/ui/base-sheet';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheet-styles';
import { sizes, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { usePlace } from '@/hooks/use-place';

import { PlaceContent } from './detail/place-content';
import { PlaceSkeleton } from './detail/place-skeleton';
import { CloseButton, SheetHandle } from './detail/sheet-controls';

/** Shows the header, the actions and the photos. */
const PEEK_CONTENT_HEIGHT = 312;
const MAX_PEEK_FRACTION = 0.5;
/** A taller sheet would cut through the map's toolbar, so it covers all of it. */
const MAX_FITTED_FRACTION = 0.75;
const PEEK_INDEX = 0;
const EXPANDED_INDEX = 1;
const INDEX_TOLERANCE = 0.01;
/** A sideways swipe on the photos stays within this, so it does not move the sheet. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

/** The height of the sheet at rest, from the bottom of the window. */
export function usePlaceSheetPeekHeight(): number {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return Math.min(PEEK_CONTENT_HEIGHT + bottom, Math.round(height * MAX_PEEK_FRACTION));
}

interface DetailSheetProps {
  placeId: string;
  onClose: () => void;
}

/** Memoised, since the sheet renders again for each new height and snap point. */
const SheetBody = memo(function SheetBody({
  placeId,
  onClose,
  onDeleted,
}: DetailSheetProps & { onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const state = usePlace(placeId);
  const title = state.place?.title;

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (state.place) return <PlaceContent {...state} place={state.place} onDeleted={onDeleted} />;
  if (state.isGone) {
    return (
      <EmptyState
        isCompact
        icon={MapPinOff}
        title={t('place.goneTitle')}
        message={t('place.goneMessage')}
        action={{ label: t('place.backToMap'), onPress: onClose }}
      />
    );
  }
  if (state.error) return <ErrorState isCompact error={state.error} onRetry={state.refetch} />;
  return <PlaceSkeleton />;
});

/**
 * Expands as far as the content that `fitContent` measures.
 *
 * After a drag that ends exactly on its highest snap point, the library keeps its previous index: it
 * calls no `onChange`, and would return to that index when `snapPoints` change. So `isExpanded`
 * follows the position, and the height stays as it is while expanded.
 */
function useSnapPoints() {
  const windowHeight = useWindowDimensions().height;
  const peekHeight = usePlaceSheetPeekHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const animatedIndex = useSharedValue(-1);

  useAnimatedReaction(
    () => animatedIndex.get() > EXPANDED_INDEX - INDEX_TOLERANCE,
    (isAtTop, wasAtTop) => {
      if (isAtTop !== wasAtTop) scheduleOnRN(setIsExpanded, isAtTop);
    },
  );

  const snapPoints = useMemo(() => {
    const height = Math.max(SHEET_HANDLE_HEIGHT + contentHeight, peekHeight + sizes.control);
    return [peekHeight, height > windowHeight * MAX_FITTED_FRACTION ? '100%' : height];
  }, [contentHeight, peekHeight, windowHeight]);

  const fitContent = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen can report an empty layout.
    if (!isExpanded && layout.height > 0) setContentHeight(Math.ceil(layout.height));
  };

  return { snapPoints, animatedIndex, isExpanded, fitContent };
}

export function DetailSheet({ placeId, onClose }: DetailSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { snapPoints, animatedIndex, isExpanded, fitContent } = useSnapPoints();
  const sheetRef = useRef<BottomSheet>(null);

  // The sheet calls `onClose` once it has slid away.
  const closeSheet = useCallback(() => sheetRef.current?.close(), []);
  useBackButton(closeSheet);

  return (
    <BaseSheet
      ref={sheetRef}
      handleComponent={null}
      snapPoints={snapPoints}
      topInset={insets.top + spacing.sm}
      enablePanDownToClose
      activeOffsetY={DRAG_THRESHOLD}
      animatedIndex={animatedIndex}
      onClose={onClose}
    >
      <View testID="place-sheet" onAccessibilityEscape={closeSheet} style={styles.sheet}>
        <SheetHandle
          isExpanded={isExpanded}
          onPress={() => sheetRef.current?.snapToIndex(isExpanded ? PEEK_INDEX : EXPANDED_INDEX)}
        />
        <BottomSheetScrollView>
          <View
            onLayout={fitContent}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <SheetBody placeId={placeId} onClose={closeSheet} onDeleted={onClose} />
            <CloseButton onPress={closeSheet} />
          </View>
        </BottomSheetScrollView>
      </View>
    </BaseSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
