import { render, screen } from '@testing-library/react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { ConfirmationRing } from './confirmation-ring';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getFillDurationMs(): number {
  return screen.UNSAFE_getByType(AnimatedCircularProgress).props.duration;
}

it('shows its first count without an animation', () => {
  render(<ConfirmationRing confirmCount={1} isVerified={false} />);

  expect(getFillDurationMs()).toBe(0);
});

it('animates to a new count', () => {
  render(<ConfirmationRing confirmCount={1} isVerified={false} />);

  screen.rerender(<ConfirmationRing confirmCount={2} isVerified={false} />);

  expect(getFillDurationMs()).toBeGreaterThan(0);
});
