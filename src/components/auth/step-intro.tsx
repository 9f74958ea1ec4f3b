import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

/** Says what a sign-in step is for. It is low, to leave room for the keyboard. */
export function StepIntro({
  icon: Icon,
  message,
}: {
  icon: LucideIcon;
  message: string;
}): ReactNode {
  return (
    <View style={styles.intro}>
      <View style={styles.circle}>
        <Icon size={22} color={colors.primary} />
      </View>
      <Text color={colors.onPrimaryContainer} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  circle: { padding: 10, borderRadius: radii.full, backgroundColor: colors.primaryTint },
  message: { flex: 1, minWidth: 0 },
});
