import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './chip';
import { Field, type FieldProps } from './field';

interface ChoiceChipsProps<Value> extends FieldProps {
  options: { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of a few. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -4 },
});
