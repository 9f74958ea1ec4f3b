import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.onPrimaryContainer,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.inset,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.border,
    outlineVariant: colors.divider,
    error: colors.error,
    errorContainer: colors.errorContainer,
    backdrop: colors.scrim,
  },
};

// Each weight is a font family of its own; Android falls back to the system font if one is asked for.
const toNavigationFont = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.surface,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
  fonts: {
    regular: toNavigationFont(fonts.regular),
    medium: toNavigationFont(fonts.semiBold),
    bold: toNavigationFont(fonts.bold),
    heavy: toNavigationFont(fonts.extraBold),
  },
};
