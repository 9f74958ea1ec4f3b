import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapAttribution } from '@/components/map/map-attribution';
import { sheetStyles } from '@/components/ui/sheet-styles';
import { radii, spacing } from '@/constants/theme';

/** The panel's rounded corners cover this much of the map above it. */
export const PANEL_OVERLAP = radii.section;

/** The map's attribution, under an optional button. Render it beside the map. */
export function MapCorner({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.corner}>
      {children}
      <MapAttribution />
    </View>
  );
}

/** The controls below a map. */
export function MapPanel({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[sheetStyles.backgroundStyle, styles.panel, { paddingBottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: spacing.md,
    bottom: PANEL_OVERLAP + 5,
    alignItems: 'flex-end',
    gap: 6,
    pointerEvents: 'box-none',
  },
  panel: { gap: spacing.md, marginTop: -PANEL_OVERLAP, padding: spacing.lg },
});
