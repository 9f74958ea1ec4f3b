/** The platforms' own date pickers ask for a year, which a recurring period does not have. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, formatMonthDay } from '@/lib/leash/describe';
import {
  buildMonthDay,
  buildTime,
  countDaysInMonth,
  padNumber,
  splitNumbers,
} from '@/lib/leash/notation';

import { OptionGrid } from './option-grid';
import { PickerButton, type PickerProps } from './picker-button';

function createRange(count: number, first: number, step = 1): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

function MonthDayOptions({ value, onChange }: Omit<PickerProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const [month, day] = splitNumbers(value);
  return (
    <>
      <OptionGrid
        label={t('leash.editor.month')}
        options={createRange(12, 1)}
        formatOption={formatMonth}
        value={month}
        onChange={(newMonth) =>
          onChange(buildMonthDay(newMonth, Math.min(day, countDaysInMonth(newMonth))))
        }
      />
      <OptionGrid
        label={t('leash.editor.day')}
        options={createRange(countDaysInMonth(month), 1)}
        formatOption={String}
        value={day}
        onChange={(newDay) => onChange(buildMonthDay(month, newDay))}
        minRowCount={6}
      />
    </>
  );
}

function TimeOptions({ value, onChange }: Omit<PickerProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const [hour, minute] = splitNumbers(value);
  return (
    <>
      <OptionGrid
        label={t('leash.editor.hour')}
        options={createRange(24, 0)}
        formatOption={padNumber}
        value={hour}
        onChange={(newHour) => onChange(buildTime(newHour, minute))}
      />
      <OptionGrid
        label={t('leash.editor.minute')}
        options={createRange(12, 0, 5)}
        formatOption={(option) => `:${padNumber(option)}`}
        value={minute}
        onChange={(newMinute) => onChange(buildTime(hour, newMinute))}
      />
    </>
  );
}

export function MonthDayPicker(props: PickerProps): ReactNode {
  return (
    <PickerButton
      {...props}
      formatValue={formatMonthDay}
      renderOptions={(draft, setDraft) => <MonthDayOptions value={draft} onChange={setDraft} />}
    />
  );
}

/** `otherTime` is the period's other end, from which this one must differ. */
export function TimePicker({
  otherTime,
  ...props
}: PickerProps & { otherTime: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerButton
      {...props}
      findError={(draft) => (draft === otherTime ? t('leash.editor.sameTime') : undefined)}
      renderOptions={(draft, setDraft) => <TimeOptions value={draft} onChange={setDraft} />}
    />
  );
}
