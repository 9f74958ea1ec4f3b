import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

export function GroupCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

interface GroupRowProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** The current setting, shown after the label. */
  value?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function GroupRow({
  label,
  onPress,
  icon: Icon,
  value,
  isDestructive,
  isLoading = false,
}: GroupRowProps): ReactNode {
  const color = isDestructive ? colors.error : colors.text;
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {Icon && (
        <Icon size={22} strokeWidth={1.75} color={isDestructive ? color : colors.textSecondary} />
      )}
      <View style={styles.texts}>
        <Text color={color} style={styles.label}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <ChevronRight size={20} color={colors.textCaption} />
      )}
    </Touchable>
  );
}

interface RadioRowProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow({ label, isChecked, onPress }: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      <Text variant={isChecked ? 'button' : 'body'} style={[styles.texts, styles.label]}>
        {label}
      </Text>
      {isChecked && <Check size={22} color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  title: { marginTop: spacing.sm },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 16 },
  value: { flexShrink: 1, minWidth: 0 },
});
