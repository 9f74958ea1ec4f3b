import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/photos/media-image';
import { CATEGORY_STYLES } from '@/constants/categories';
import { radii } from '@/constants/theme';
import type { Category } from '@/lib/api/types';

interface CategoryThumbnailProps {
  category: Category;
  size?: number;
  isRound?: boolean;
  /** A photo that covers the icon once it has loaded. */
  mediaId?: string | null;
}

/** A category's icon on its tint. */
export const CategoryThumbnail = memo(function CategoryThumbnail({
  category,
  size = 64,
  isRound,
  mediaId,
}: CategoryThumbnailProps): ReactNode {
  const { color, tint, icon: Icon } = CATEGORY_STYLES[category];
  const borderRadius = isRound ? radii.full : radii.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon size={Math.min(size / 2, 28)} color={color} />
      {mediaId && (
        <MediaImage
          mediaId={mediaId}
          size="thumbnail"
          recyclingKey={mediaId}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
