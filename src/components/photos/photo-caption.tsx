import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import type { Photo } from '@/lib/api/types';
import { requireMember } from '@/lib/auth/sign-in-prompt';
import { askConfirmation } from '@/lib/dialog';
import { formatDate } from '@/lib/i18n/format';
import { navigationRef } from '@/lib/navigation';
import { deletePhoto } from '@/lib/places/writes';
import { showSuccessToast } from '@/lib/toast';

interface PhotoCaptionProps {
  photo: Photo;
  onDeleted: () => void;
}

function DeleteButton({ photo, onDeleted }: PhotoCaptionProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useWrite(async (deletedPhoto: Photo) => {
    await deletePhoto(deletedPhoto);
    onDeleted();
    showSuccessToast(t('place.photo.deleted'));
  });

  const handlePress = async () => {
    const isConfirmed = await askConfirmation({
      title: t('place.photo.deleteTitle'),
      message: t('place.photo.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(photo);
  };

  return (
    <IconButton
      icon={Trash2}
      label={t('place.photo.delete')}
      color={colors.onInverseSurface}
      isLoading={deletion.isPending}
      onPress={() => void handlePress()}
    />
  );
}

function ReportButton({ photo: { id, placeId } }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Flag}
      label={t('place.photo.report')}
      color={colors.onInverseSurface}
      onPress={() =>
        requireMember('report', () => navigationRef.navigate('Report', { placeId, photoId: id }))
      }
    />
  );
}

/** The uploader and the date, with Delete for the uploader and Report for others. */
export function PhotoCaption({ photo, onDeleted }: PhotoCaptionProps): ReactNode {
  const isUploader = useProfile()?.id === photo.uploader.id;
  return (
    <View style={styles.caption}>
      <Avatar name={photo.uploader.displayName} size={40} />
      <View accessible style={styles.lines}>
        <Text variant="rowTitle" color={colors.onInverseSurface} numberOfLines={1}>
          {photo.uploader.displayName}
        </Text>
        <Text variant="caption" color={colors.border}>
          {formatDate(photo.createdAt)}
        </Text>
      </View>
      {isUploader && <DeleteButton photo={photo} onDeleted={onDeleted} />}
      {!isUploader && !photo.hidden && <ReportButton photo={photo} />}
    </View>
  );
}

/** Lies over the photo, so that pages keep their height. */
export function HiddenPhotoBadge({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const reason = t(`moderation.reasons.${photo.hiddenReason ?? 'other'}`);
  return (
    <View style={styles.hiddenBadge}>
      <Badge tone="error" icon={EyeOff} label={t('place.notice.hidden', { reason })} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  lines: { flex: 1 },
  hiddenBadge: { position: 'absolute', top: spacing.sm, left: spacing.lg, right: spacing.lg },
});
