import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_PHOTOS_PER_ADDITION } from '@/constants/limits';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { getPhotoUri } from '@/lib/uploads/photo-files';

const TILE_SIZE = 96;

interface PhotoFieldProps {
  photoIds: string[];
  isAdding: boolean;
  onAdd: () => void;
  onRemove: (photoId: string) => void;
}

export function PhotoField({ photoIds, isAdding, onAdd, onRemove }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const counter = {
    count: photoIds.length,
    limit: Math.max(MAX_PHOTOS_PER_ADDITION, photoIds.length),
  };

  return (
    <Field label={t('contribute.photos.label')} counter={counter} isOptional>
      <View style={styles.tiles}>
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={styles.tile}>
            <Image alt="" source={getPhotoUri(photoId)} style={StyleSheet.absoluteFill} />
            <Touchable
              aria-label={t('contribute.photos.remove', { number: index + 1 })}
              disabled={isAdding}
              onPress={() => onRemove(photoId)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <X size={16} color={colors.onPrimary} strokeWidth={2.5} />
              </View>
            </Touchable>
          </View>
        ))}
        {counter.count < counter.limit && (
          <Touchable
            aria-busy={isAdding}
            disabled={isAdding}
            onPress={onAdd}
            style={[styles.tile, styles.addTile]}
          >
            {isAdding ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Camera size={22} color={colors.textCaption} />
            )}
            <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
              {t('contribute.photos.add')}
            </Text>
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, overflow: 'hidden', borderRadius: radii.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textCaption,
  },
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.scrim },
});
