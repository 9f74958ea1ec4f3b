import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? colors.textCaption : colors.text,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const alignment = isCentered && ({ textAlign: 'center' } as const);
  return <NativeText {...props} style={[typography[variant], { color }, alignment, style]} />;
}
