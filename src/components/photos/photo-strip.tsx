import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// Inside a sheet, only this list scrolls sideways on Android.
import { FlatList } from 'react-native-gesture-handler';

import { StatusBadge } from '@/components/places/status-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_PLACE_PHOTO_COUNT } from '@/constants/limits';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useWaitingPhotos } from '@/hooks/use-uploads';
import type { Photo, PlaceSummary } from '@/lib/api/types';
import { requireMember } from '@/lib/auth/sign-in-prompt';
import { navigationRef } from '@/lib/navigation';
import { describePhoto } from '@/lib/places/describe-photo';
import { showToast } from '@/lib/toast';
import { addPhotosToPlace } from '@/lib/uploads/add-photos';

import { MediaImage } from './media-image';
import { WaitingPhotoTile } from './waiting-photo-tile';

export const PHOTO_STRIP_HEIGHT = 112;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.4;

function PhotoTile({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  const openViewer = () =>
    navigationRef.navigate('PhotoViewer', { placeId: photo.placeId, photoId: photo.id });
  return (
    <Touchable
      aria-label={label}
      onPress={openViewer}
      style={[styles.tile, { width: PHOTO_STRIP_HEIGHT * aspectRatio }]}
    >
      <MediaImage
        mediaId={photo.mediaId}
        size="thumbnail"
        transition={150}
        style={[StyleSheet.absoluteFill, photo.hidden && styles.dimmed]}
      />
      {photo.hidden && <StatusBadge status="hidden" />}
    </Touchable>
  );
}

function AddTile({
  placeId,
  photoCount,
  isWide,
}: {
  placeId: string;
  photoCount: number;
  isWide: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const remainingCount = MAX_PLACE_PHOTO_COUNT - photoCount;
  const addPhotos = () => {
    if (remainingCount <= 0) showToast(t('errors.photo_limit_reached'));
    else requireMember('addPhoto', () => void addPhotosToPlace(placeId, remainingCount));
  };
  return (
    <Touchable
      aria-label={t('place.photo.add')}
      onPress={addPhotos}
      style={[styles.addTile, isWide ? styles.wide : styles.narrow]}
    >
      <ImagePlus size={22} color={colors.textCaption} />
      <Text variant="caption" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(isWide ? 'place.photo.addFirst' : 'place.photo.addShort')}
      </Text>
    </Touchable>
  );
}

interface PhotoStripProps {
  place: PlaceSummary;
  /** Undefined until the place's detail is known. Its cover stands in until then. */
  photos: Photo[] | undefined;
  canAdd: boolean;
}

/** The Add tile stays outside the list, so that it is in reach however many photos there are. */
export function PhotoStrip({ place, photos, canAdd }: PhotoStripProps): ReactNode {
  const waitingPhotos = useWaitingPhotos(place.id);
  const photoCount = (photos?.length ?? 0) + waitingPhotos.length;
  const coverId = photos ? null : place.thumbnailMediaId;
  const isEmpty = photoCount === 0 && !coverId;
  if (isEmpty && !canAdd) return null;

  return (
    <View style={styles.row}>
      {!isEmpty && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos}
          renderItem={({ item }) => (
            <PhotoTile photo={item} label={describePhoto(item, photos ?? [])} />
          )}
          initialNumToRender={4}
          windowSize={3}
          ListHeaderComponent={
            waitingPhotos.length > 0 ? (
              <View style={styles.row}>
                {waitingPhotos.map((photo) => (
                  <WaitingPhotoTile key={photo.id} photo={photo} style={styles.waitingTile} />
                ))}
              </View>
            ) : null
          }
          ListEmptyComponent={
            coverId ? <MediaImage mediaId={coverId} size="thumbnail" style={styles.cover} /> : null
          }
          style={styles.list}
          contentContainerStyle={styles.row}
        />
      )}
      {canAdd && <AddTile placeId={place.id} photoCount={photoCount} isWide={isEmpty} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  list: { flexGrow: 0, flexShrink: 1, borderRadius: radii.control },
  tile: {
    height: PHOTO_STRIP_HEIGHT,
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  cover: {
    width: PHOTO_STRIP_HEIGHT * MAX_ASPECT_RATIO,
    height: PHOTO_STRIP_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  waitingTile: { width: PHOTO_STRIP_HEIGHT, height: PHOTO_STRIP_HEIGHT },
  dimmed: { opacity: 0.4 },
  addTile: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textCaption,
    borderRadius: radii.control,
  },
  narrow: { maxWidth: PHOTO_STRIP_HEIGHT },
  wide: { minHeight: 56, flexDirection: 'row', gap: spacing.sm },
});
