import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ProgressLine } from '@/components/ui/progress-line';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { usePhotoProgress, useUploadState } from '@/hooks/use-uploads';
import { getPhotoUri } from '@/lib/uploads/photo-files';
import { promptForUpload } from '@/lib/uploads/prompts';
import type { PhotoUpload } from '@/lib/uploads/upload';

interface WaitingPhotoTileProps {
  photo: PhotoUpload;
  style?: StyleProp<ViewStyle>;
}

/** A photo in the upload queue. Pressing it says why it waits. */
export function WaitingPhotoTile({ photo, style }: WaitingPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const state = useUploadState(photo);
  const progress = usePhotoProgress(photo);
  const Icon = photo.refusal ? TriangleAlert : Clock;

  return (
    <Touchable
      aria-label={`${t('contribute.queue.yourPhoto')}, ${t(`contribute.queue.state.${state}`)}`}
      disabled={state === 'sending'}
      onPress={() => void promptForUpload(photo)}
      style={[styles.tile, style]}
    >
      <Image
        alt=""
        source={getPhotoUri(photo.id)}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
      {progress === null ? (
        <View style={[styles.emblem, photo.refusal && styles.refusedEmblem]}>
          <Icon size={18} color={colors.onPrimary} />
        </View>
      ) : (
        <ProgressLine fraction={progress} style={styles.progress} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  image: { opacity: 0.6 },
  emblem: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.scrim },
  refusedEmblem: { backgroundColor: colors.error },
  progress: { width: '70%', height: 6, borderRadius: radii.full, backgroundColor: colors.surface },
});
