import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

export const SHEET_HANDLE_HEIGHT = 20;

/** Shared by the sheets and by the panels that look like one. */
export const sheetStyles = StyleSheet.create({
  backgroundStyle: {
    borderRadius: 0,
    borderTopLeftRadius: radii.section,
    borderTopRightRadius: radii.section,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  handleStyle: { height: SHEET_HANDLE_HEIGHT, padding: spacing.sm },
  handleIndicatorStyle: { width: 40, height: 4, backgroundColor: colors.border },
});
