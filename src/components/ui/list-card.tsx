import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_FONT_SCALE, fonts, radii, spacing } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface ListCardProps {
  picture: ReactNode;
  title: string;
  subtitle: ReactNode;
  /** A further line, under the subtitle. */
  detail?: ReactNode;
  /** Badges, under the subtitle. */
  children?: ReactNode;
  /** Shown at the end of the row in place of the chevron. */
  trailingText?: string;
  onPress: () => void;
}

export function ListCard({
  picture,
  title,
  subtitle,
  detail,
  children,
  trailingText,
  onPress,
}: ListCardProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      {picture}
      <View style={styles.content}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
        {detail}
        {children !== undefined && <View style={styles.badges}>{children}</View>}
      </View>
      {trailingText === undefined ? (
        <ChevronRight size={20} color={colors.textCaption} />
      ) : (
        <Text
          variant="caption"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.trailingText}
        >
          {trailingText}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    marginTop: spacing.xs,
  },
  trailingText: { fontFamily: fonts.bold },
});
