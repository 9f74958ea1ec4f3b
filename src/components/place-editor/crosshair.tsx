import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getPinSize, Pin } from '@/components/map/pin';
import { colors } from '@/constants/theme';
import type { Category } from '@/lib/api/types';

const SIZE = 44;
const PIN_SCALE = 1.3;
const ARMS = 'M-20 0h12M8 0h12M0 8v12';

interface CrosshairProps {
  category: Category;
  /** The map's own, so that the crosshair is on the centre of its camera. */
  bottomInset: number;
}

export function Crosshair({ category, bottomInset }: CrosshairProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: bottomInset }]}>
      <Svg width={SIZE} height={SIZE} viewBox="-22 -22 44 44">
        <Path d={ARMS} stroke={colors.surface} strokeWidth={4} strokeLinecap="round" />
        <Path d={ARMS} stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
        <Circle r={3} fill={colors.text} stroke={colors.surface} />
      </Svg>
      <View style={styles.pin}>
        <Pin category={category} state="verified" scale={PIN_SCALE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pin: { position: 'absolute', top: '50%', marginTop: -getPinSize(PIN_SCALE).height },
});
