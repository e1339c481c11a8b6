import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { DialogProvider, useShowDialog } from './dialogs/dialog-provider';
import { useAndroidBack } from './use-android-back';

function renderScreenHandler() {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { result, rerender } = renderHook(
    (isEnabled) => {
      useAndroidBack(isEnabled, () => {});
      return useShowDialog();
    },
    { initialProps: false, wrapper: DialogProvider },
  );
  return { addEventListener, showDialog: result.current, enableHandler: () => rerender(true) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => jest.restoreAllMocks());

it('handles the back button once it is enabled', () => {
  const { addEventListener, enableHandler } = renderScreenHandler();

  enableHandler();

  expect(addEventListener).toHaveBeenCalledTimes(1);
});

it('leaves the back button to a dialog that covers the screen', () => {
  const { addEventListener, showDialog, enableHandler } = renderScreenHandler();
  act(() => void showDialog(() => null));

  enableHandler();

  expect(addEventListener).not.toHaveBeenCalled();
});
