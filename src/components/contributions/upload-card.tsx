import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryThumbnail } from '@/components/places/category-thumbnail';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/list-card';
import { colors, radii } from '@/constants/theme';
import { useKnownPlace } from '@/hooks/use-known-place';
import { useUploadState, useWaitingPhotos } from '@/hooks/use-uploads';
import { joinFacts } from '@/lib/i18n/format';
import { openPlace } from '@/lib/navigation';
import { describePlaceKind } from '@/lib/places/describe-place';
import { getPhotoUri } from '@/lib/uploads/photo-files';
import { promptForUnreadableUploads, promptForUpload } from '@/lib/uploads/prompts';
import type { PhotoUpload, PlaceUpload, Upload } from '@/lib/uploads/upload';
import { describeUploadReason } from '@/lib/uploads/upload-state';

function UploadBadge({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const label = t(`contribute.queue.state.${useUploadState(upload)}`);
  return upload.refusal ? (
    <Badge label={label} tone="error" icon={TriangleAlert} />
  ) : (
    <Badge label={label} icon={Clock} />
  );
}

export function PlaceUploadCard({ upload }: { upload: PlaceUpload }): ReactNode {
  const { t } = useTranslation();
  const { id, content, refusal } = upload;
  const photoCount = useWaitingPhotos(id).length;
  const facts = joinFacts(
    describePlaceKind(content),
    photoCount > 0 && t('contribute.mine.photoCount', { count: photoCount }),
  );

  return (
    <ListCard
      picture={<CategoryThumbnail category={content.category} />}
      title={content.title}
      subtitle={describeUploadReason(upload) ?? facts}
      onPress={() => (refusal ? promptForUpload(upload) : openPlace(id))}
    >
      <UploadBadge upload={upload} />
    </ListCard>
  );
}

export function PhotoUploadCard({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation();
  const title = useKnownPlace(upload.placeId)?.title;
  return (
    <ListCard
      picture={<Image alt="" source={getPhotoUri(upload.id)} style={styles.picture} />}
      title={title ? t('contribute.queue.photoOf', { title }) : t('contribute.queue.yourPhoto')}
      subtitle={describeUploadReason(upload)}
      onPress={() => promptForUpload(upload)}
    >
      <UploadBadge upload={upload} />
    </ListCard>
  );
}

export function UnreadableUploadsCard({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard
      picture={
        <View style={[styles.picture, styles.warning]}>
          <TriangleAlert size={28} color={colors.error} />
        </View>
      }
      title={t('contribute.queue.unreadable', { count })}
      subtitle={t('contribute.queue.unreadableMessage')}
      onPress={() => promptForUnreadableUploads(count)}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 64, borderRadius: radii.control, backgroundColor: colors.inset },
  warning: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorContainer,
  },
});
