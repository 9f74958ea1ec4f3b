import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#825500',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FAF3E6',
  onPrimaryContainer: '#633F00',
  primaryTint: '#F4E3BF',
  highlight: '#FFC46B',
  logoAccent: '#E2A958',

  surface: '#FFFFFF',
  background: '#F9FAFB',
  inset: '#F3F4F6',
  inverseSurface: '#1F2937',
  onInverseSurface: '#FFFFFF',
  photoBackground: '#000000',
  scrim: 'rgba(17, 24, 39, 0.55)',
  ripple: 'rgba(17, 24, 39, 0.1)',
  translucentSurface: 'rgba(255, 255, 255, 0.88)',

  text: '#111827',
  textSecondary: '#374151',
  textCaption: '#6B7280',
  border: '#D1D5DB',
  divider: '#E5E7EB',

  error: '#C91D1D',
  errorContainer: '#FEE2E2',
  success: '#15803D',
  successContainer: '#F0FAF1',
  unverified: '#92400E',
  unverifiedContainer: '#FFF5E0',
  star: '#FBBF24',
  starOutline: '#B7791F',
  successTint: '#CDEBD3',

  mapLand: '#F4F4E4',
  clusterHalo: 'rgba(130, 85, 0, 0.2)',
  userPosition: '#2563EB',
} as const;

export const googleBrandColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
} as const;

export const fonts = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const typography = {
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 8, card: 12, section: 16, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, header: 52, tabBar: 56 } as const;

export const shadows = {
  floating: '0 2px 8px rgba(17, 24, 39, 0.18)',
  sheet: '0 -2px 12px rgba(17, 24, 39, 0.14)',
} as const;

/** The cap on text scaling in bars and on the map, whose height is fixed. */
export const COMPACT_FONT_SCALE = 1.3;
