import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HiddenPhotoBadge, PhotoCaption } from '@/components/photos/photo-caption';
import { PhotoPager } from '@/components/photos/photo-pager';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorState } from '@/components/ui/list-states';
import { MeasuredView } from '@/components/ui/measured-view';
import { Text } from '@/components/ui/text';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { usePlace } from '@/hooks/use-place';
import type { RootScreenProps } from '@/lib/navigation';

function ViewerHeader({
  title,
  counter,
  onClose,
}: {
  title?: string;
  counter?: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const textProps = { color: colors.onInverseSurface, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        iconSize={26}
        label={t('common.close')}
        color={colors.onInverseSurface}
        onPress={onClose}
      />
      <Text variant="subtitle" numberOfLines={1} style={styles.fill} {...textProps}>
        {title}
      </Text>
      <Text variant="label" {...textProps}>
        {counter}
      </Text>
    </View>
  );
}

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { place, detail, isGone, error, refetch } = usePlace(route.params.placeId);
  const [photoId, setPhotoId] = useState<string | undefined>(route.params.photoId);
  const photos = detail?.photos ?? [];
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index];
  const neighborId = (photos[index + 1] ?? photos[index - 1])?.id;

  const isEmpty = isGone || detail?.photos.length === 0;
  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  return (
    <SafeAreaView testID="photo-viewer" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ViewerHeader
        title={place?.title}
        counter={photo && t('place.photo.position', { position: index + 1, total: photos.length })}
        onClose={navigation.goBack}
      />
      {photo ? (
        <>
          <MeasuredView>
            {(size) => (
              <>
                {/* A new key puts the pager back on `index` when its pages move. */}
                <PhotoPager
                  key={`${photos.length}x${size.width}`}
                  {...{ photos, index, size }}
                  onPhotoChange={({ id }) => setPhotoId(id)}
                />
                {photo.hidden && <HiddenPhotoBadge photo={photo} />}
              </>
            )}
          </MeasuredView>
          <PhotoCaption photo={photo} onDeleted={() => setPhotoId(neighborId)} />
        </>
      ) : (
        <View style={styles.state}>
          {error ? (
            <View style={styles.errorCard}>
              <ErrorState isCompact error={error} onRetry={refetch} />
            </View>
          ) : (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.onInverseSurface} />
          )}
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.lg,
  },
  fill: { flex: 1 },
  state: { flex: 1, justifyContent: 'center', padding: spacing.xl },
  errorCard: {
    paddingVertical: spacing.lg,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
});
