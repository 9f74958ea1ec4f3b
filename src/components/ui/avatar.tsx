import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Text } from './text';

/** A member's initial in a circle. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  // Destructuring takes a code point, where indexing would split an emoji.
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="title"
        color={colors.onPrimaryContainer}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
});
