import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';

import { getMediaSource } from '@/lib/api/media';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  mediaId: string;
  size: 'thumbnail' | 'full';
}

/** A stored photo without a label of its own. A new `source` object would load it again. */
export function MediaImage({ mediaId, size, ...props }: MediaImageProps): ReactNode {
  const source = useMemo(() => getMediaSource(mediaId, size), [mediaId, size]);
  return <Image alt="" source={source} {...props} />;
}
