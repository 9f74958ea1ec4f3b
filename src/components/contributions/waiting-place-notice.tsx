import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useOwnUploads, useUploadState } from '@/hooks/use-uploads';
import { navigationRef } from '@/lib/navigation';
import { promptForDiscard, promptForUpload } from '@/lib/uploads/prompts';
import type { Upload } from '@/lib/uploads/upload';
import { describeUploadReason } from '@/lib/uploads/upload-state';

function UploadNotice({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const state = useUploadState(upload);
  const Icon = upload.refusal ? TriangleAlert : Clock;
  const color = upload.refusal ? colors.error : colors.onPrimaryContainer;

  return (
    <View style={[styles.notice, upload.refusal && styles.refused]}>
      <View style={styles.heading}>
        <Icon size={20} color={color} />
        <Text variant="rowTitle" color={color} style={styles.title}>
          {t(`contribute.queue.state.${state}`)}
        </Text>
        {state !== 'sending' && (
          <View style={styles.actions}>
            <IconButton
              icon={Pencil}
              iconSize={20}
              color={color}
              label={t('common.edit')}
              onPress={() => navigationRef.navigate('EditUpload', { uploadId: upload.id })}
            />
            <IconButton
              icon={Trash}
              iconSize={20}
              color={color}
              label={t('contribute.discard')}
              onPress={() => promptForDiscard(upload)}
            />
          </View>
        )}
      </View>
      <Text color={colors.textSecondary}>
        {describeUploadReason(upload) ?? t('contribute.queue.waitingMessage')}
      </Text>
      {upload.refusal && (
        <Button label={t('contribute.queue.resolve')} onPress={() => promptForUpload(upload)} />
      )}
    </View>
  );
}

/** Says why a place is still in the upload queue. Renders nothing for any other place. */
export function WaitingPlaceNotice({ placeId }: { placeId: string }): ReactNode {
  const upload = useOwnUploads().find(({ id }) => id === placeId);
  return upload && <UploadNotice upload={upload} />;
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  refused: { backgroundColor: colors.errorContainer },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', margin: -spacing.md, marginLeft: 0 },
});
