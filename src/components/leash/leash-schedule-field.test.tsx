import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';

import { EMPTY_SCHEDULE, LEASH_PRESETS } from '@/lib/leash/editing';

import { LeashScheduleField } from './leash-schedule-field';

const [BREEDING_PERIOD] = LEASH_PRESETS.breeding.leashPeriods;
const onChange = jest.fn();

function Form({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  const handleChange = (schedule) => {
    onChange(schedule);
    setValue(schedule);
  };
  return <LeashScheduleField value={value} onChange={handleChange} />;
}

const renderField = (value = EMPTY_SCHEDULE) =>
  render(<Form initialValue={value} />, { wrapper: PaperProvider });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const chooseOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const getSchedule = () => onChange.mock.lastCall[0];

function openFirstPeriod(schedule) {
  renderField(schedule);
  fireEvent.press(screen.getAllByRole('button', { expanded: false, name: /:/ })[0]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads a preset back after one press', () => {
  renderField();

  chooseOption('Breeding season');

  expect(screen.getByText('15 Mar – 15 Jul: on the leash')).toBeOnTheScreen();
});

it('clears a preset that is pressed again', () => {
  renderField(LEASH_PRESETS.breeding);

  chooseOption('Breeding season');

  expect(getSchedule()).toEqual(EMPTY_SCHEDULE);
});

it('offers no preset that would replace a custom schedule', () => {
  renderField({ ...LEASH_PRESETS.breeding, defaultLeashRule: 'prohibited' });

  expect(screen.queryByRole('radio', { name: 'Breeding season' })).toBeNull();
});

it('sets a default rule with the first period', () => {
  renderField();

  pressButton('Add a period');

  expect(getSchedule().defaultLeashRule).toBe('off_leash');
});

it('drops the default rule with the last period', () => {
  openFirstPeriod(LEASH_PRESETS.breeding);

  pressButton('Remove this period');

  expect(getSchedule()).toEqual(EMPTY_SCHEDULE);
});

it('takes at most 6 periods', () => {
  renderField({ leashPeriods: Array(5).fill(BREEDING_PERIOD), defaultLeashRule: 'off_leash' });

  pressButton('Add a period');

  expect(screen.queryByRole('button', { name: 'Add a period' })).toBeNull();
});

it('moves the 30th to the 29th when February is chosen', () => {
  openFirstPeriod(LEASH_PRESETS.beach);

  pressButton(/^Last day/);
  chooseOption('Feb');
  pressButton('Done');

  expect(getSchedule().leashPeriods[0].endDate).toBe('02-29');
});

it('keeps a date whose dialog is cancelled', () => {
  openFirstPeriod(LEASH_PRESETS.breeding);

  pressButton(/^First day/);
  chooseOption('20');
  pressButton('Cancel');

  expect(screen.getByRole('button', { name: /^First day, 15\sMarch/ })).toBeOnTheScreen();
});

it('sets a time from its hour and its minutes', () => {
  openFirstPeriod(LEASH_PRESETS.beach);

  pressButton(/^From/);
  chooseOption('07');
  chooseOption(':30');
  pressButton('Done');

  expect(getSchedule().leashPeriods[0].startTime).toBe('07:30');
});

it('refuses a start time that equals the end time', () => {
  openFirstPeriod(LEASH_PRESETS.beach);

  pressButton(/^From/);
  chooseOption('19');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('drops both times for a whole day', () => {
  openFirstPeriod(LEASH_PRESETS.beach);

  chooseOption('All day');

  expect(getSchedule().leashPeriods[0]).toMatchObject({ startTime: null, endTime: null });
});
