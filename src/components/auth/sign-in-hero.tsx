import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Pin } from '@/components/map/pin';
import { Logo } from '@/components/ui/logo';
import { colors, spacing } from '@/constants/theme';

const SHORT_WINDOW_HEIGHT = 700;

const PINS = [
  { category: 'offleash_zone', position: { top: '30%', left: '15%' } },
  { category: 'water_point', position: { top: '22%', right: '8%' } },
  { category: 'hospitality', position: { bottom: '4%', left: '9%' } },
  { category: 'dog_beach', position: { bottom: '8%', right: '12%' } },
] as const;

/** The logo among pins. It takes the height that the buttons leave. */
export function SignInHero(): ReactNode {
  const { top } = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View aria-hidden style={styles.hero}>
      <View style={[styles.background, { paddingTop: top + spacing.xl }]}>
        {PINS.map(({ category, position }) => (
          <View key={category} style={[styles.pin, position]}>
            <Pin category={category} state="verified" scale={isShortWindow ? 0.7 : 1} />
          </View>
        ))}
        <Logo size={isShortWindow ? 72 : 112} />
      </View>
      <Svg
        width="100%"
        height={isShortWindow ? 20 : 40}
        viewBox="0 0 2 1"
        preserveAspectRatio="none"
        style={styles.curve}
      >
        <Path d="M0 0A1 1 0 0 0 2 0Z" fill={colors.primaryContainer} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  background: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.primaryContainer },
  pin: { position: 'absolute' },
  // The overlap closes the seam that rounding to pixels can leave.
  curve: { marginTop: -1 },
});
