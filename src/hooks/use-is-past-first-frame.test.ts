import { act, renderHook } from '@testing-library/react-native';

import { useIsPastFirstFrame } from './use-is-past-first-frame';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is false after the first render and its effects', () => {
  const { result } = renderHook(useIsPastFirstFrame);

  expect(result.current).toBe(false);
});

it('is true from the next frame', () => {
  const { result } = renderHook(useIsPastFirstFrame);

  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toBe(true);
});
