import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';

import { LEASH_PRESETS } from '@/lib/leash/editing';

import { LeashLine } from './leash-line';

const BEACH = { seasonal: true, ...LEASH_PRESETS.beach };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-07-01T18:59:30+02:00') }));

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

it('changes when the rule does', () => {
  render(<LeashLine place={BEACH} />);

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByText('Off-leash now')).toBeOnTheScreen();
});

it('catches up on a return from the background', () => {
  render(<LeashLine place={BEACH} />);

  jest.setSystemTime(Date.parse('2027-07-01T22:00+02:00'));
  act(() => focusManager.setFocused(true));

  expect(screen.getByText('Off-leash now')).toBeOnTheScreen();
});

it('shares one timer among all lines', () => {
  render(<LeashLine place={BEACH} />);
  const timerCount = jest.getTimerCount();

  render(<LeashLine place={BEACH} />);

  expect(jest.getTimerCount()).toBe(timerCount);
});
