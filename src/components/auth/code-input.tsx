import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { CODE_LENGTH, normalizeCode } from '@/lib/auth/fields';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box a digit, under a single invisible input, so that pasting and autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(normalizeCode(text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
