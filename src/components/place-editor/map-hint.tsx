import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, COMPACT_FONT_SCALE, shadows, spacing } from '@/constants/theme';

/** The instruction or the fault, at the top of a map. It lets touches through. */
export function MapHint({ text, isError }: { text: string; isError: boolean }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <View style={styles.area}>
      <View style={[styles.hint, isError && styles.error]}>
        {isError && <TriangleAlert size={18} color={colors.onInverseSurface} />}
        <Text
          variant="label"
          color={colors.onInverseSurface}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isCentered={!isError}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: 18,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.error },
  text: { flexShrink: 1 },
});
