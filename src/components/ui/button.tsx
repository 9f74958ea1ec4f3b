import type { ComponentType, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Text } from './text';

const VARIANTS = {
  primary: { fill: colors.primary, border: colors.primary, content: colors.onPrimary },
  secondary: { fill: colors.surface, border: colors.border, content: colors.text },
  danger: { fill: colors.error, border: colors.error, content: colors.onPrimary },
  text: { fill: 'transparent', border: 'transparent', content: colors.primary },
};

const DISABLED = { fill: colors.inset, border: colors.inset, content: colors.textCaption };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: ComponentType<{ size: number; color: string }>;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

// Built on TouchableRipple because Paper's Button cuts its label to one line.
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { fill, border, content } = isDisabled ? DISABLED : VARIANTS[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      rippleColor={colors.ripple}
      onPress={() => void onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={content} />}
        {Icon && !isLoading && <Icon size={20} color={content} />}
        <Text variant="button" color={content} isCentered style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
