import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { REQUIRED_CONFIRMATION_COUNT } from '@/constants/limits';
import { colors, fonts } from '@/constants/theme';

const RING_SIZE = 52;
const FILL_DURATION_MS = 500;
const BURST_DURATION_MS = 700;
const SPARK_SIZE = 7;
const SPARK_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

function Spark({ angle, burst }: { angle: number; burst: SharedValue<number> }): ReactNode {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.1, 0.6, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${angle}deg` },
      { translateY: interpolate(burst.get(), [0, 1], [RING_SIZE / 2, RING_SIZE * 0.8]) },
    ],
  }));
  const backgroundColor = angle % 90 === 0 ? colors.success : colors.star;
  return <Animated.View style={[styles.spark, { backgroundColor }, style]} />;
}

/** Runs from 0 to 1 after the ring has closed. Reanimated skips it under reduced motion. */
function useBurst(isVerified: boolean): SharedValue<number> {
  const burst = useSharedValue(0);
  const wasVerified = useRef(isVerified);
  useEffect(() => {
    if (isVerified && !wasVerified.current) {
      burst.set(0);
      burst.set(withDelay(FILL_DURATION_MS, withTiming(1, { duration: BURST_DURATION_MS })));
    }
    wasVerified.current = isVerified;
  }, [burst, isVerified]);
  return burst;
}

interface ConfirmationRingProps {
  confirmCount: number;
  isVerified: boolean;
}

export function ConfirmationRing({ confirmCount, isVerified }: ConfirmationRingProps): ReactNode {
  const fill = isVerified ? 100 : (100 * confirmCount) / REQUIRED_CONFIRMATION_COUNT;
  const [initialFill] = useState(fill);
  const [hasFillChanged, setHasFillChanged] = useState(false);
  if (fill !== initialFill && !hasFillChanged) setHasFillChanged(true);
  const isMotionReduced = useReducedMotion();
  // The library also animates on mount, which renders the same ring on each frame.
  const isAnimated = hasFillChanged && !isMotionReduced;
  const burst = useBurst(isVerified);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(burst.get(), [0, 0.25, 0.6, 1], [1, 1.2, 0.97, 1]) }],
  }));

  return (
    <View aria-hidden style={styles.frame}>
      {isAnimated && SPARK_ANGLES.map((angle) => <Spark key={angle} angle={angle} burst={burst} />)}
      <Animated.View style={pulseStyle}>
        <AnimatedCircularProgress
          size={RING_SIZE}
          width={6}
          rotation={0}
          lineCap="round"
          fill={fill}
          prefill={initialFill}
          duration={isAnimated ? FILL_DURATION_MS : 0}
          tintColor={isVerified ? colors.success : colors.primary}
          backgroundColor={isVerified ? colors.successTint : colors.primaryTint}
        >
          {() =>
            isVerified ? (
              <Check size={24} color={colors.success} strokeWidth={3} />
            ) : (
              <Text color={colors.primary} allowFontScaling={false} style={styles.count}>
                {confirmCount}/{REQUIRED_CONFIRMATION_COUNT}
              </Text>
            )
          }
        </AnimatedCircularProgress>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  spark: { position: 'absolute', width: SPARK_SIZE, height: SPARK_SIZE, borderRadius: SPARK_SIZE },
  count: { fontFamily: fonts.extraBold },
});
