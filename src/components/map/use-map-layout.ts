import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlaceSheetPeekHeight } from '@/components/places/detail-sheet';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheet-styles';
import { sizes } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Size } from '@/lib/geometry/viewport';
import type { MapFrame } from '@/lib/map/framing';

import { TOOLBAR_HEIGHT } from './map-toolbar';
import { NEARBY_HEADER_HEIGHT } from './nearby-header';

const COLLAPSED_HEIGHT = SHEET_HANDLE_HEIGHT + NEARBY_HEADER_HEIGHT;
const OFFLINE_BANNER_HEIGHT = 40;
const HALF_OPEN_FRACTION = 0.36;

interface MapLayout {
  frame: MapFrame;
  snapPoints: [collapsed: number, halfOpen: number, full: number];
  snapIndex: number;
  setSnapIndex: (snapIndex: number) => void;
}

/** The position of the nearby list, and how much of the map the toolbar and the sheets cover. */
export function useMapLayout(size: Size, hasSelection: boolean): MapLayout {
  const insets = useSafeAreaInsets();
  const [snapIndex, setSnapIndex] = useState(0);
  const topInset = insets.top + TOOLBAR_HEIGHT;
  const snapPoints = useMemo<MapLayout['snapPoints']>(
    () => [COLLAPSED_HEIGHT, Math.round(size.height * HALF_OPEN_FRACTION), size.height - topInset],
    [size.height, topInset],
  );

  // The place sheet also covers the tab bar, which lies below the map.
  const placeSheetInset = usePlaceSheetPeekHeight() - sizes.tabBar - insets.bottom;
  // The full list covers the map, which therefore need not make room for it.
  const listInset = snapIndex === 1 ? snapPoints[1] : snapPoints[0];
  const bannerInset = useIsOnline() ? 0 : OFFLINE_BANNER_HEIGHT;
  const frame = {
    size,
    topInset: topInset + bannerInset,
    bottomInset: hasSelection ? placeSheetInset : listInset,
  };
  return { frame, snapPoints, snapIndex, setSnapIndex };
}
