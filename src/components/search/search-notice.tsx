import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Holds a compact empty or error state near the top, where the keyboard does not cover it. */
export function SearchNotice({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.notice}>{children}</View>;
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.xxl } });
