import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, COMPACT_FONT_SCALE, radii, sizes } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/haptics';

interface OptionGridProps {
  label: string;
  options: number[];
  formatOption: (option: number) => string;
  value: number;
  onChange: (value: number) => void;
  /** Keeps the height the same when the number of options varies. */
  minRowCount?: number;
}

/** Six options a row, which leaves each a full touch target on the narrowest phone. */
export function OptionGrid({
  label,
  options,
  formatOption,
  value,
  onChange,
  minRowCount = 0,
}: OptionGridProps): ReactNode {
  const handlePress = (option: number) => {
    playSelectionHaptic();
    onChange(option);
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.grid, { minHeight: minRowCount * sizes.touchTarget }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => handlePress(option)}
          style={styles.cell}
        >
          <View style={[styles.pill, option === value && styles.selected]}>
            <Text
              variant="label"
              color={option === value ? colors.onPrimary : colors.text}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatOption(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: { width: '16.66%', height: sizes.touchTarget, padding: 2 },
  pill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  selected: { backgroundColor: colors.primary },
});
