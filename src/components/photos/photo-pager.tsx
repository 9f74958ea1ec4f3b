import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
// This list gives way to a pinch on Android, where React Native's own would take the touch.
import { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Photo } from '@/lib/api/types';
import type { Size } from '@/lib/geometry/viewport';
import { describePhoto } from '@/lib/places/describe-photo';

import { PhotoPage } from './photo-page';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  size: Size;
  onPhotoChange: (photo: Photo) => void;
}

/** Only the photo in view and its neighbours are mounted. */
export function PhotoPager({ photos, index, size, onPhotoChange }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  const [isZoomed, setIsZoomed] = useState(false);
  const isMotionReduced = useReducedMotion();

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const photo = photos[Math.round(nativeEvent.contentOffset.x / size.width)];
    if (photo) onPhotoChange(photo);
  };

  const renderArrow = (step: -1 | 1) =>
    !isZoomed &&
    photos[index + step] && (
      <IconButton
        icon={step < 0 ? ChevronLeft : ChevronRight}
        label={t(step < 0 ? 'place.photo.previous' : 'place.photo.next')}
        color={colors.onInverseSurface}
        onPress={() =>
          listRef.current?.scrollToIndex({ index: index + step, animated: !isMotionReduced })
        }
        style={[styles.arrow, step < 0 ? styles.left : styles.right]}
      />
    );

  return (
    <>
      <FlatList
        ref={listRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={3}
        getItemLayout={(_, itemIndex) => ({
          length: size.width,
          offset: size.width * itemIndex,
          index: itemIndex,
        })}
        onScroll={handleScroll}
        renderItem={({ item, index: itemIndex }) => (
          <PhotoPage
            photo={item}
            label={describePhoto(item, photos)}
            frame={size}
            isCurrent={itemIndex === index}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      {renderArrow(-1)}
      {renderArrow(1)}
    </>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -sizes.touchTarget / 2,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
