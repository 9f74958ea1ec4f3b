import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Text } from './text';

const TONES = {
  neutral: { content: colors.textSecondary, fill: colors.inset },
  success: { content: colors.success, fill: colors.successContainer },
  unverified: { content: colors.unverified, fill: colors.unverifiedContainer },
  warning: { content: colors.unverified, fill: colors.unverifiedContainer },
  error: { content: colors.error, fill: colors.errorContainer },
};

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactNode {
  const { content, fill } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: fill, borderColor: fill },
        tone === 'unverified' && styles.dashed,
      ]}
    >
      {Icon && <Icon size={13} color={content} strokeWidth={2.4} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.unverified },
  label: { flexShrink: 1 },
});
