import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/geometry/viewport';

/** Fills its parent, and renders its children once its size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size>();

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen can report an empty layout; its content keeps the last real size.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View testID="measured-view" onLayout={handleLayout} style={styles.view}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
