import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';

interface EditorNoticeProps {
  text: string;
  action?: { label: string; onPress: () => void };
}

export function EditorNotice({ text, action }: EditorNoticeProps): ReactNode {
  return (
    <View style={styles.notice}>
      <Text
        variant="label"
        color={colors.onPrimaryContainer}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '60%', marginRight: -spacing.md },
});
