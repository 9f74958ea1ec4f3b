import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes } from '@/constants/theme';

import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'floating';
  color?: string;
  iconSize?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = colors.text,
  iconSize = 22,
  isFilled,
  isDisabled,
  isLoading,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon size={iconSize} color={color} fill={isFilled ? color : 'none'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  outlined: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.control },
  floating: {
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
