import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, COMPACT_FONT_SCALE, radii, shadows, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  /** The colour of the icon, and of the fill once selected. */
  color?: string;
  /** Over the map, text scaling is limited; 'floating' also casts a shadow. */
  variant?: 'form' | 'compact' | 'floating';
}

/** Looks 34 high and takes touches over 44. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon: Icon,
  color = colors.primary,
  variant = 'form',
}: ChipProps): ReactNode {
  const handlePress = () => {
    playSelectionHaptic();
    onPress();
  };

  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      rippleColor="transparent"
      onPress={handlePress}
      style={styles.touchArea}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            variant === 'floating' && styles.floating,
            isSelected && { backgroundColor: color, borderColor: color },
            pressed && styles.pressed,
          ]}
        >
          {Icon && <Icon size={17} color={isSelected ? colors.onPrimary : color} />}
          <Text
            variant="label"
            color={isSelected ? colors.onPrimary : colors.textSecondary}
            maxFontSizeMultiplier={variant === 'form' ? undefined : COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  floating: { borderColor: colors.surface, boxShadow: shadows.floating },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
});
