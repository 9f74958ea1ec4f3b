import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useFocusedInputScroll } from './use-focused-input-scroll';

/** Opens the keyboard for a 100-point input, leaving 300 points, and returns `scrollTo`. */
function openKeyboard({ inputTop }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, inputTop, 320, 100),
  });
  const props = renderHook(useFocusedInputScroll).result.current;
  props.ref.current = { scrollTo: jest.fn() };

  props.onLayout({ nativeEvent: { layout: { height: 300 } } });
  addListener.mock.lastCall[1]();
  return props.ref.current.scrollTo;
}

it('scrolls a covered input above the keyboard', () => {
  expect(openKeyboard({ inputTop: 400 })).toHaveBeenCalledWith({ y: 232 });
});

it('leaves a visible input where it is', () => {
  expect(openKeyboard({ inputTop: 50 })).not.toHaveBeenCalled();
});
