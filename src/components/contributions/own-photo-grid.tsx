import { useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MediaImage } from '@/components/photos/media-image';
import { WaitingPhotoTile } from '@/components/photos/waiting-photo-tile';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/list-states';
import { QueryList } from '@/components/ui/query-list';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useOwnUploads } from '@/hooks/use-uploads';
import type { Photo, Schemas } from '@/lib/api/types';
import { formatDate } from '@/lib/i18n/format';
import { openPlace, showMap } from '@/lib/navigation';
import { contributionsQuery } from '@/lib/places/queries';

import { ListHeading } from './list-heading';

const COLUMN_COUNT = 3;
const GAP = spacing.md;

function selectPhotoRows({ photos }: Schemas['Contributions']): Photo[][] {
  return Array.from({ length: Math.ceil(photos.length / COLUMN_COUNT) }, (_, rowIndex) =>
    photos.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

const PhotoTile = memo(function PhotoTile({ photo, side }: { photo: Photo; side: number }) {
  const { t } = useTranslation();
  const name = t('contribute.mine.photoLabel', { date: formatDate(photo.createdAt) });
  const reason = photo.hiddenReason && t(`moderation.reasons.${photo.hiddenReason}`);

  return (
    <Touchable
      aria-label={reason ? [name, t('common.status.hidden'), reason].join(', ') : name}
      onPress={() => openPlace(photo.placeId)}
      style={[styles.tile, { width: side, height: side }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        {!photo.hidden && <ImageIcon size={28} color={colors.textCaption} strokeWidth={1.5} />}
      </View>
      <MediaImage
        mediaId={photo.mediaId}
        size="thumbnail"
        transition={150}
        style={[StyleSheet.absoluteFill, photo.hidden && styles.hidden]}
      />
      {photo.hidden && <Badge label={t('common.status.hidden')} tone="error" icon={EyeOff} />}
    </Touchable>
  );
});

export function OwnPhotoGrid(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ ...contributionsQuery, select: selectPhotoRows });
  const uploads = useOwnUploads().filter((upload) => upload.kind === 'photo');
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  const side = Math.floor((rowWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT);

  const queueSection = (
    <>
      <ListHeading title={t('contribute.mine.waiting')} />
      <View style={styles.row}>
        {uploads.map((upload) => (
          <WaitingPhotoTile key={upload.id} photo={upload} style={{ width: side, height: side }} />
        ))}
      </View>
    </>
  );

  return (
    <QueryList
      isInTab
      query={query}
      getKey={(photos) => photos.map(({ id }) => id).join()}
      renderItem={(photos) => (
        <View style={styles.row}>
          {photos.map((photo) => (
            <PhotoTile key={photo.id} photo={photo} side={side} />
          ))}
        </View>
      )}
      localContent={uploads.length > 0 ? queueSection : undefined}
      header={uploads.length > 0 ? <ListHeading title={t('contribute.mine.onMap')} /> : undefined}
      emptyState={
        <EmptyState
          icon={Camera}
          title={t('contribute.mine.noPhotosTitle')}
          message={t('contribute.mine.noPhotosMessage')}
          action={{ label: t('contribute.mine.explore'), onPress: showMap }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0.45 },
});
