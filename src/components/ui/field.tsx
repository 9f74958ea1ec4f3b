import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Text } from './text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  counter?: { count: number; limit: number };
  hint?: string;
  error?: string;
}

/** A label above a control, with its counter, and its hint or error below. */
export function Field({
  label,
  isOptional,
  counter,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="rowTitle" style={styles.label}>
          {label}
          {isOptional && <Text color={colors.textCaption}> {t('common.optional')}</Text>}
        </Text>
        {counter && (
          <Text variant="caption" color={counter.count > counter.limit ? colors.error : undefined}>
            {counter.count}/{counter.limit}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text variant="caption" color={colors.error} role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
