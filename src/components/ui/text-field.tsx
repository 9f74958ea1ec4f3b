import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { countCharacters, normalizeForRule, type TextRule } from '@/lib/text';

import { Field, type FieldProps } from './field';

interface TextFieldProps<Values extends FieldValues, Output>
  extends TextInputProps, Pick<FieldProps, 'label' | 'isOptional' | 'hint'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Adds the counter, and makes the input multiline when the rule is. */
  rule?: TextRule;
  /** A control inside the input's border, such as a "show password" button. */
  accessory?: ReactNode;
}

/** A text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  rule,
  accessory,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const counter = rule && {
    count: countCharacters(normalizeForRule(value, rule)),
    limit: rule.maxLength,
  };

  return (
    <Field {...{ label, isOptional, hint, counter }} error={error?.message}>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          multiline={rule?.isMultiline}
          placeholderTextColor={colors.textCaption}
          cursorColor={colors.primary}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, rule?.isMultiline && styles.multiline, style]}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
