import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { sheetStyles } from './sheet-styles';

/** A screen reader stops at the library's own background, and announces it in English. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

/** A BottomSheet in the app's style, whose content a screen reader reaches element by element. */
export function BaseSheet(props: BottomSheetProps & { ref: Ref<BottomSheet> }): ReactNode {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      backgroundStyle={sheetStyles.backgroundStyle}
      enableDynamicSizing={false}
      {...props}
    />
  );
}
