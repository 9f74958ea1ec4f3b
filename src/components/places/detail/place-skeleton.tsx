import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PHOTO_STRIP_HEIGHT } from '@/components/photos/photo-strip';
import { SkeletonBlock } from '@/components/ui/list-states';
import { sizes, spacing } from '@/constants/theme';

export function PlaceSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock width="50%" />
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock height={sizes.control} />
      <SkeletonBlock height={PHOTO_STRIP_HEIGHT} />
      <SkeletonBlock height={76} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
