import Bookmark from 'lucide-react-native/icons/bookmark';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { colors } from '@/constants/theme';
import type { PlaceSummary } from '@/lib/api/types';
import { playSelectionHaptic } from '@/lib/haptics';
import { navigateToPlace, sharePlace } from '@/lib/places/external-actions';
import {
  MAX_SAVED_PLACE_COUNT,
  savedPlacesStore,
  savePlace,
  unsavePlace,
} from '@/lib/places/saved-places';
import { showSuccessToast, showToast } from '@/lib/toast';

function BookmarkButton({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const isSaved = useStore(savedPlacesStore, ({ places }) =>
    places.some(({ id }) => id === place.id),
  );

  const addBookmark = () => {
    if (savePlace(place)) showSuccessToast(t('place.saved.added'));
    else showToast(t('place.saved.full', { count: MAX_SAVED_PLACE_COUNT }));
  };
  const removeBookmark = () => {
    playSelectionHaptic();
    unsavePlace(place.id);
  };

  return (
    <IconButton
      variant="outlined"
      icon={Bookmark}
      label={t(isSaved ? 'place.saved.remove' : 'place.saved.save')}
      color={isSaved ? colors.primary : colors.text}
      isFilled={isSaved}
      onPress={isSaved ? removeBookmark : addBookmark}
    />
  );
}

interface PlaceActionsProps {
  place: PlaceSummary;
  /** Others can open the place. Otherwise a link to it would lead nowhere. */
  isPublic: boolean;
}

export function PlaceActions({ place, isPublic }: PlaceActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        label={t('place.navigate')}
        icon={Navigation}
        onPress={() => void navigateToPlace(place)}
        style={styles.navigate}
      />
      {isPublic && (
        <View style={styles.secondary}>
          <Button
            variant="secondary"
            label={t('place.share')}
            icon={Share2}
            onPress={() => void sharePlace(place)}
            style={styles.share}
          />
          <BookmarkButton place={place} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  navigate: { flexGrow: 10 },
  secondary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  share: { flexGrow: 1 },
});
