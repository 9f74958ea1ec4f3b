import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@/components/ui/list-states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useUserPosition } from '@/hooks/use-user-position';
import type { Position } from '@/lib/api/types';
import { measureDistanceM } from '@/lib/geometry/position';
import { formatDistance } from '@/lib/i18n/format';

import { ResultTitle } from './result-title';

export const ROW_ICON_SIZE = 40;
const SKELETON_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

interface SearchRowProps {
  icon: ReactNode;
  title: string;
  subtitle: string;
  position: Position;
  onPress: () => void;
}

export function SearchRow({ icon, title, subtitle, position, onPress }: SearchRowProps): ReactNode {
  const userPosition = useUserPosition();
  const distance = userPosition && formatDistance(measureDistanceM(userPosition, position));

  return (
    <Touchable
      aria-label={[title, subtitle, distance].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {icon}
      <View style={styles.lines}>
        <ResultTitle title={title} />
        <Text variant="caption">{subtitle}</Text>
      </View>
      {distance && (
        <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {distance}
        </Text>
      )}
    </Touchable>
  );
}

export function SearchSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={styles.skeletonHeading}>
        <SkeletonBlock width="35%" />
      </View>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.skeletonIcon} />
          <View style={[styles.lines, styles.skeletonLines]}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="35%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1 },
  skeletonHeading: { padding: spacing.lg },
  skeletonIcon: {
    width: ROW_ICON_SIZE,
    height: ROW_ICON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  skeletonLines: { gap: spacing.sm },
});
