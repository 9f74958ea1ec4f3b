import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Field } from '@/components/ui/field';
import { MAX_LEASH_PERIOD_COUNT } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import {
  addPeriod,
  EMPTY_SCHEDULE,
  findPresetName,
  LEASH_PRESET_NAMES,
  LEASH_PRESETS,
  removePeriod,
  replacePeriod,
} from '@/lib/leash/editing';
import type { LeashSchedule } from '@/lib/leash/schedule';

import { LeashCard } from './leash-card';
import { LeashPeriodEditor } from './leash-period-editor';
import { LeashRuleField } from './leash-rule-field';

interface LeashScheduleFieldProps {
  value: LeashSchedule;
  /** Receives only schedules that the server accepts. */
  onChange: (value: LeashSchedule) => void;
}

/** Offers no presets for a custom schedule, which a stray press would replace. */
function PresetField({ value, onChange }: LeashScheduleFieldProps): ReactNode {
  const { t } = useTranslation();
  const presetName = findPresetName(value);
  const isCustom = value.leashPeriods.length > 0 && !presetName;

  return (
    <ChoiceChips
      isOptional
      label={t('leash.editor.label')}
      hint={t(value.leashPeriods.length > 0 ? 'leash.editor.checkHint' : 'leash.editor.hint')}
      options={(isCustom ? [] : LEASH_PRESET_NAMES).map((name) => ({
        value: name,
        label: t(`leash.editor.presets.${name}`),
      }))}
      value={presetName}
      onChange={(name) => onChange(name === presetName ? EMPTY_SCHEDULE : LEASH_PRESETS[name])}
    />
  );
}

function PeriodList({ value, onChange }: LeashScheduleFieldProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();

  const handleAdd = () => {
    setOpenIndex(value.leashPeriods.length);
    onChange(addPeriod(value));
  };
  const handleRemove = (index: number) => {
    setOpenIndex(undefined);
    onChange(removePeriod(value, index));
  };

  return (
    <View style={styles.periods}>
      {value.leashPeriods.map((period, index) => (
        <LeashPeriodEditor
          key={index}
          period={period}
          isOpen={index === openIndex}
          onToggle={() => setOpenIndex(index === openIndex ? undefined : index)}
          onChange={(newPeriod) => onChange(replacePeriod(value, index, newPeriod))}
          onRemove={() => handleRemove(index)}
        />
      ))}
      {value.leashPeriods.length < MAX_LEASH_PERIOD_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('leash.editor.addPeriod')}
          onPress={handleAdd}
        />
      )}
    </View>
  );
}

/** The periods of a seasonal zone, read back as others will see them. */
export function LeashScheduleField({ value, onChange }: LeashScheduleFieldProps): ReactNode {
  const { t } = useTranslation();
  const { leashPeriods, defaultLeashRule } = value;

  return (
    <View style={styles.field}>
      <PresetField value={value} onChange={onChange} />
      <PeriodList value={value} onChange={onChange} />
      {leashPeriods.length > 0 && (
        <>
          <LeashRuleField
            label={t('leash.editor.defaultRule')}
            hint={leashPeriods.length > 1 ? t('leash.editor.overlap') : undefined}
            value={defaultLeashRule}
            onChange={(rule) => onChange({ leashPeriods, defaultLeashRule: rule })}
          />
          <Field label={t('leash.editor.preview')}>
            <LeashCard place={{ leashPeriods, defaultLeashRule, seasonal: true }} />
          </Field>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.md }, periods: { gap: spacing.sm } });
