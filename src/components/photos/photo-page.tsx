import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { Photo } from '@/lib/api/types';
import type { Size } from '@/lib/geometry/viewport';

import { MediaImage } from './media-image';
import { useZoom } from './use-zoom';

interface PhotoPageProps {
  photo: Photo;
  label: string;
  frame: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function fitInside({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

/** The thumbnail, which the strip has cached, shows until the full image covers it. */
export function PhotoPage({
  photo,
  label,
  frame,
  isCurrent,
  isZoomed,
  onZoomChange,
}: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const size = fitInside(photo, frame);
  const { gesture, style } = useZoom(size, frame, isZoomed, onZoomChange);

  return (
    <View aria-hidden={!isCurrent} style={frame}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.frame}>
          <Animated.View style={[size, style]}>
            <MediaImage mediaId={photo.mediaId} size="thumbnail" style={StyleSheet.absoluteFill} />
            {loadState !== 'failed' && (
              <MediaImage
                mediaId={photo.mediaId}
                size="full"
                // Only the photo in view is decoded at full size, to stay sharp when zoomed in.
                allowDownscaling={!isCurrent}
                onLoad={() => setLoadState('loaded')}
                onError={() => setLoadState('failed')}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
          {loadState === 'loading' && (
            <ActivityIndicator color={colors.onInverseSurface} style={styles.spinner} />
          )}
        </View>
      </GestureDetector>
      {loadState === 'failed' && (
        <View style={styles.failure}>
          <Text variant="label" style={styles.failureText}>
            {t('place.photo.loadFailed')}
          </Text>
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => setLoadState('loading')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  spinner: { position: 'absolute' },
  failure: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  failureText: { flex: 1 },
});
