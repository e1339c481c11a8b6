import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Screen, ScreenScroll } from './screen';

const FOOTER_HEIGHT = 76;

/** Returns how far above the keyboard the scroll view keeps a focused field. */
function measureKeyboardClearance(isFooterAboveKeyboard) {
  render(
    <Screen footer={<Text>Save</Text>} isFooterAboveKeyboard={isFooterAboveKeyboard}>
      <ScreenScroll testID="scroll" />
    </Screen>,
  );
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: FOOTER_HEIGHT } } });
  return screen.getByTestId('scroll').props.bottomOffset;
}

it('keeps a focused field clear of a bottom bar that moves with the keyboard', () => {
  expect(measureKeyboardClearance(true) - measureKeyboardClearance(false)).toBe(FOOTER_HEIGHT);
});
