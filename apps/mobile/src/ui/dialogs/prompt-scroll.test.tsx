import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { PromptScroll } from './prompt-scroll';

/** Focuses a field 300 points down the content, resizes the viewport, and returns the requested offsets. */
function resizeViewport({ fieldHeight, viewportHeight }) {
  render(
    <PromptScroll>
      <TextInput aria-label="Reason" />
    </PromptScroll>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.scrollTo.mockClear();
  const target = { measureLayout: (_content, onSuccess) => onSuccess(0, 300, 280, fieldHeight) };
  fireEvent(screen.getByLabelText('Reason'), 'focus', { target });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  return scrollView.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

it('scrolls to a focused field that the keyboard would hide', () => {
  expect(resizeViewport({ fieldHeight: 50, viewportHeight: 200 })).toEqual([182]);
});

it('shows the label of a field that is taller than the viewport', () => {
  expect(resizeViewport({ fieldHeight: 400, viewportHeight: 200 })).toEqual([268]);
});

it('does not scroll to a field that is in view', () => {
  expect(resizeViewport({ fieldHeight: 50, viewportHeight: 500 })).toEqual([]);
});
