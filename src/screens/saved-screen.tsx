import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PlaceCard } from '@/components/places/place-card';
import { EmptyState } from '@/components/ui/list-states';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { spacing } from '@/constants/theme';
import { useUserPosition } from '@/hooks/use-user-position';
import type { PlaceSummary } from '@/lib/api/types';
import { measureDistanceM } from '@/lib/geometry/position';
import { showMap } from '@/lib/navigation';
import { createPlaceQuery } from '@/lib/places/queries';
import { savedPlacesStore } from '@/lib/places/saved-places';

/** Fetches its place while in view; the response reaches `place` through the saved places' sync. */
function SavedPlaceCard({ place }: { place: PlaceSummary }): ReactNode {
  const position = useUserPosition();
  useQuery({ ...createPlaceQuery(place.id), enabled: useIsFocused() });
  return (
    <PlaceCard
      place={place}
      distanceM={position ? measureDistanceM(position, place.centroid) : undefined}
    />
  );
}

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const places = useStore(savedPlacesStore, (state) => state.places);

  return (
    <Screen hasCards={places.length > 0}>
      <ScreenHeader title={t('place.saved.title')} />
      <OfflineBanner />
      <FlatList
        testID="saved-places"
        data={places}
        renderItem={({ item }) => <SavedPlaceCard place={item} />}
        windowSize={3}
        ListEmptyComponent={
          <EmptyState
            icon={Bookmark}
            title={t('place.saved.emptyTitle')}
            message={t('place.saved.emptyMessage')}
            action={{ label: t('place.saved.explore'), onPress: () => showMap() }}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg } });
