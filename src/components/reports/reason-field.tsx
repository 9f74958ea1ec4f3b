import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { REPORT_REASONS } from '@/constants/enums';
import { colors, radii, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

interface ReasonFieldProps {
  targetType: Schemas['TargetType'];
  value: Schemas['ReportReason'] | undefined;
  onChange: (reason: Schemas['ReportReason']) => void;
}

export function ReasonField({ targetType, value, onChange }: ReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('moderation.report.reason');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {REPORT_REASONS.map((reason, index) => (
          <Fragment key={reason}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={reason === value}
              onPress={() => onChange(reason)}
              style={[styles.option, reason === value && styles.selectedOption]}
            >
              <View style={[styles.radio, reason === value && styles.selectedRadio]} />
              <View style={styles.text}>
                <Text variant="rowTitle">{t(`moderation.reasons.${reason}`)}</Text>
                <Text variant="caption" color={colors.textSecondary}>
                  {t(`moderation.report.hints.${targetType}.${reason}`)}
                </Text>
              </View>
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
  radio: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.textCaption,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedRadio: { borderWidth: 6, borderColor: colors.primary },
  text: { flex: 1 },
});
