import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './text-field';

it('announces a new error to the screen reader', () => {
  render(<TextField label="Email" />);

  screen.rerender(<TextField label="Email" error="Enter an email address." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter an email address.']]);
});
