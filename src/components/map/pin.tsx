import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { CATEGORY_STYLES } from '@/constants/categories';
import { colors } from '@/constants/theme';
import type { Category } from '@/lib/api/types';
import type { Size } from '@/lib/geometry/viewport';

const WIDTH = 48;
const HEIGHT = 52;
const HEAD_CENTER_Y = 23;
const ICON_SIZE = 20;
const OUTLINE = 'M24 48.5 16.2 38.6A17.5 17.5 0 1 1 31.8 38.6Z';

const GLYPHS = {
  unverified: 'M-2.2-1.9a2.3 2.3 0 0 1 4.5.6C2.3.2 0 .4 0 1.5M0 3.9v.1',
  waiting: 'M0-3.6V0l2.4 1.8',
  hidden: 'M-3.2 0h6.4',
};

type PinState = 'verified' | keyof typeof GLYPHS;

interface PinProps {
  category: Category;
  state: PinState;
  scale?: number;
}

export function getPinSize(scale = 1): Size {
  return { width: Math.round(WIDTH * scale), height: Math.round(HEIGHT * scale) };
}

/** A map pin whose tip is at the bottom centre: filled when verified, else dashed with a badge. */
export function Pin({ category, state, scale = 1 }: PinProps): ReactNode {
  const { color, icon: Icon } = CATEGORY_STYLES[category];
  const isVerified = state === 'verified';
  const size = getPinSize(scale);

  return (
    <View style={size}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Ellipse cx={24} cy={49.5} rx={6} ry={2.2} fill={colors.text} opacity={0.2} />
        <Path d={OUTLINE} stroke={colors.text} strokeWidth={5} opacity={0.12} />
        <Path
          d={OUTLINE}
          fill={isVerified ? color : colors.surface}
          stroke={colors.surface}
          strokeWidth={isVerified ? 2.5 : 3.5}
          strokeLinejoin="round"
        />
        {!isVerified && (
          <>
            <Path d={OUTLINE} fill="none" stroke={color} strokeWidth={2} strokeDasharray="4.5 3" />
            <G transform="translate(38.5 9.5)">
              <Circle r={8} fill={colors.highlight} stroke={colors.surface} strokeWidth={1.5} />
              <Path
                d={GLYPHS[state]}
                fill="none"
                stroke={colors.text}
                strokeWidth={1.7}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          </>
        )}
      </Svg>
      <View style={[styles.icon, { top: (HEAD_CENTER_Y - ICON_SIZE / 2) * scale }]}>
        <Icon size={ICON_SIZE * scale} color={isVerified ? colors.onPrimary : color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute', alignSelf: 'center' } });
