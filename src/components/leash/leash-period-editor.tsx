import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { describePeriod, describePeriodTimes } from '@/lib/leash/describe';
import { ALL_DAY, DAYTIME } from '@/lib/leash/editing';
import type { LeashPeriod } from '@/lib/leash/schedule';

import { LeashRuleField } from './leash-rule-field';
import { LEASH_STYLES } from './leash-styles';
import { MonthDayPicker, TimePicker } from './pickers';

interface PeriodProps {
  period: LeashPeriod;
  onChange: (period: LeashPeriod) => void;
}

function DateFields({ period, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      <MonthDayPicker
        label={t('leash.editor.startDate')}
        value={period.startDate}
        onChange={(startDate) => onChange({ ...period, startDate })}
      />
      <MonthDayPicker
        label={t('leash.editor.endDate')}
        value={period.endDate}
        onChange={(endDate) => onChange({ ...period, endDate })}
      />
    </View>
  );
}

function TimeFields({ period, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const { startTime, endTime } = period;
  const isAllDay = !startTime || !endTime;

  const setAllDay = (value: boolean) => {
    if (value !== isAllDay) onChange({ ...period, ...(value ? ALL_DAY : DAYTIME) });
  };

  return (
    <>
      <ChoiceChips
        label={t('leash.editor.hours')}
        options={[
          { value: true, label: t('leash.editor.allDay') },
          { value: false, label: t('leash.editor.partOfDay') },
        ]}
        value={isAllDay}
        onChange={setAllDay}
      />
      {!isAllDay && (
        <View style={styles.pair}>
          <TimePicker
            label={t('leash.editor.startTime')}
            value={startTime}
            otherTime={endTime}
            onChange={(time) => onChange({ ...period, startTime: time })}
          />
          <TimePicker
            label={t('leash.editor.endTime')}
            value={endTime}
            otherTime={startTime}
            onChange={(time) => onChange({ ...period, endTime: time })}
          />
        </View>
      )}
      {!isAllDay && endTime < startTime && (
        <Text variant="caption">{t('leash.editor.overnight')}</Text>
      )}
    </>
  );
}

interface LeashPeriodEditorProps extends PeriodProps {
  isOpen: boolean;
  onToggle: () => void;
  onRemove: () => void;
}

/** A period in one row, which opens to show its fields. */
export function LeashPeriodEditor({
  period,
  onChange,
  isOpen,
  onToggle,
  onRemove,
}: LeashPeriodEditorProps): ReactNode {
  const { t } = useTranslation();
  const { color, icon: Icon } = LEASH_STYLES[period.rule];
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  return (
    <View style={[styles.card, isOpen && styles.openCard]}>
      <Touchable
        aria-label={describePeriod(period)}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={styles.summary}
      >
        <Icon size={20} color={color} />
        <View style={styles.lines}>
          <Text variant="rowTitle">{t(`leash.rule.${period.rule}`)}</Text>
          <Text variant="caption">{describePeriodTimes(period)}</Text>
        </View>
        <Chevron size={20} color={colors.textCaption} />
      </Touchable>
      {isOpen && (
        <View style={styles.fields}>
          <LeashRuleField
            label={t('leash.editor.rule')}
            value={period.rule}
            onChange={(rule) => onChange({ ...period, rule })}
          />
          <DateFields period={period} onChange={onChange} />
          <TimeFields period={period} onChange={onChange} />
          <Button
            variant="text"
            icon={Trash2}
            label={t('leash.editor.removePeriod')}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  openCard: { borderColor: colors.primary },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  lines: { flex: 1 },
  fields: {
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
