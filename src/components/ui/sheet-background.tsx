import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A screen reader stops at the library's own background, and announces it in English. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}
