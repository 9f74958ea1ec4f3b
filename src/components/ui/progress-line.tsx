import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/theme';

interface ProgressLineProps {
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text or the control around it names the progress. */
export function ProgressLine({ fraction, style }: ProgressLineProps): ReactNode {
  return (
    <View style={[styles.track, style]}>
      <View testID="progress" style={[styles.fill, { width: `${Math.round(fraction * 100)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, overflow: 'hidden', backgroundColor: colors.divider },
  fill: { flex: 1, backgroundColor: colors.primary },
});
