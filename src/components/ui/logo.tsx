import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';

import { Text } from './text';

/** The mark of assets/logo.svg, above the app's name. */
export function Logo({ size }: { size: number }): ReactNode {
  const nameSize = { fontSize: size * 0.35, lineHeight: size * 0.46 };
  return (
    <View style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path
          d="M48 90C36 77 16 61 16 39a32 32 0 0 1 64 0C80 61 60 77 48 90Z"
          fill={colors.primary}
        />
        <G fill={colors.highlight}>
          <Ellipse cx={31.5} cy={36} rx={4.8} ry={6.3} transform="rotate(-22 31.5 36)" />
          <Ellipse cx={42} cy={26} rx={5.1} ry={6.9} transform="rotate(-8 42 26)" />
          <Ellipse cx={54} cy={26} rx={5.1} ry={6.9} transform="rotate(8 54 26)" />
          <Ellipse cx={64.5} cy={36} rx={4.8} ry={6.3} transform="rotate(22 64.5 36)" />
          <Path d="M48 37c-7 0-14 10-14 15.5 0 7 8 5 14 4s14 3 14-4C62 47 55 37 48 37Z" />
        </G>
        <Path
          d="M78 12c4 4 7 9 8.5 15M86 6c3 3.5 5.5 7.5 7 12"
          fill="none"
          stroke={colors.logoAccent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <Text
        allowFontScaling={false}
        color={colors.onPrimaryContainer}
        style={[styles.name, nameSize]}
      >
        Kwispel
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center' },
  name: { fontFamily: fonts.extraBold },
});
