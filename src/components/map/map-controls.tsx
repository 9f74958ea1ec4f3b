import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { colors, spacing } from '@/constants/theme';
import type { Position } from '@/lib/api/types';

import { LocateButton } from './locate-button';
import { MapAttribution } from './map-attribution';

const HEIGHT = 144;

interface MapControlsProps {
  /** The top of the sheet, from the top of the map. The controls stay above it. */
  sheetTop: SharedValue<number>;
  /** The controls rise no further than this, and the sheet then covers them. */
  minSheetTop: number;
  onLocate: (position: Position) => void;
  onAddPress: () => void;
}

export function MapControls({
  sheetTop,
  minSheetTop,
  onLocate,
  onAddPress,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minSheetTop) - HEIGHT }],
  }));

  return (
    <Animated.View style={[styles.controls, positionStyle]}>
      <View style={styles.buttons}>
        <LocateButton onLocate={onLocate} />
        <IconButton
          variant="floating"
          icon={Plus}
          iconSize={28}
          color={colors.onPrimary}
          label={t('map.addPlace')}
          onPress={onAddPress}
          style={styles.addButton}
        />
      </View>
      <MapAttribution style={styles.attribution} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEIGHT,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 26,
    alignItems: 'center',
    gap: spacing.md,
  },
  addButton: { width: 56, height: 56, backgroundColor: colors.primary },
  attribution: { position: 'absolute', right: spacing.sm, bottom: 5 },
});
