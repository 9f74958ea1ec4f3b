import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { tileMetadataQuery } from '@/lib/map/tiles';

/** Every screen that shows a BaseMap must show this on it: the data's licences require it. */
export function MapAttribution({ style }: { style?: StyleProp<TextStyle> }): ReactNode {
  const { data: metadata } = useQuery(tileMetadataQuery);
  if (!metadata) return null;
  return (
    <Text allowFontScaling={false} color={colors.textSecondary} style={[styles.text, style]}>
      {metadata.attribution}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.translucentSurface,
    fontSize: 10,
    lineHeight: 15,
    pointerEvents: 'none',
  },
});
