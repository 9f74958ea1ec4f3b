import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { MainMap } from '@/components/map/main-map';
import { DetailSheet } from '@/components/places/detail-sheet';
import { MeasuredView } from '@/components/ui/measured-view';
import { usePositionTracking } from '@/hooks/use-position-tracking';
import { requireMember } from '@/lib/auth/sign-in-prompt';
import { navigationRef, type TabParamList } from '@/lib/navigation';

function startAddingPlace(): void {
  requireMember('addPlace', () => navigationRef.navigate('AddPlace'));
}

export function MapScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Map'>): ReactNode {
  const { placeId, camera, sourceTab } = route.params ?? {};
  const selectPlace = useCallback(
    (selectedId: string | undefined) =>
      navigation.setParams({ placeId: selectedId, sourceTab: undefined }),
    [navigation],
  );
  const closePlace = useCallback(() => {
    selectPlace(undefined);
    if (sourceTab) navigation.navigate(sourceTab);
  }, [navigation, selectPlace, sourceTab]);
  // Unlike focus, this stays true under a screen that covers the tabs.
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  usePositionTracking();

  return (
    <>
      <MeasuredView>
        {(size) => (
          <MainMap
            size={size}
            selectedPlaceId={placeId}
            requestedCamera={camera}
            onSelect={selectPlace}
            onAddPress={startAddingPlace}
          />
        )}
      </MeasuredView>
      {/* The portal's host surrounds the tabs, so the sheet covers the tab bar. */}
      {placeId !== undefined && isCurrentTab && (
        <Portal>
          <DetailSheet key={placeId} placeId={placeId} onClose={closePlace} />
        </Portal>
      )}
    </>
  );
}
