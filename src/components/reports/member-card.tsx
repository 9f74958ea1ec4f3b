import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { Member } from '@/lib/api/types';

interface MemberCardProps {
  member: Member;
  caption?: string;
  action: ButtonProps;
}

export function MemberCard({ member, caption, action }: MemberCardProps): ReactNode {
  return (
    <View role="article" aria-label={member.displayName} style={styles.card}>
      <Avatar name={member.displayName} />
      <View style={styles.text}>
        <Text variant="rowTitle">{member.displayName}</Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      <Button variant="secondary" {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The name takes the free width. A button that does not fit beside it fills a row of its own.
  text: { flexGrow: 100, maxWidth: '75%' },
  action: { flexGrow: 1 },
});
