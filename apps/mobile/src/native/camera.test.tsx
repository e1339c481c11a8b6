import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { isDiskFullError } from '../data/format-error';
import { camera } from './camera';

function renderCameraView() {
  const props = { ref: createRef(), style: null, isTorchOn: false, onReady: jest.fn(), onError: jest.fn() };
  render(<camera.View {...props} />);
  return props;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedStatus) => {
  const response = { status, canAskAgain, granted: status === 'granted' };
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

it('returns the URI of the picture', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///photo.jpg' });
  const { ref } = renderCameraView();

  expect(await ref.current.takePicture()).toBe('file:///photo.jpg');
});

it('reports a picture that was not written as a full disk', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ width: 4032, height: 3024 });
  const { ref } = renderCameraView();

  expect(await ref.current.takePicture().catch(isDiskFullError)).toBe(true);
});

it('rejects takePicture after the view unmounts', async () => {
  const handle = renderCameraView().ref.current;

  screen.unmount();

  await expect(handle.takePicture()).rejects.toThrow('unmounted');
});

it('reports a mount failure as an Error', () => {
  const { onError } = renderCameraView();

  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera failed to start: in use'));
});

describe('QrScanner', () => {
  function renderQrScanner() {
    const props = { style: null, onScan: jest.fn(), onError: jest.fn() };
    render(<camera.QrScanner {...props} />);
    return { ...props, view: screen.UNSAFE_getByType(CameraView) };
  }

  it('scans QR codes only', () => {
    expect(renderQrScanner().view.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  });

  it.each([
    ['iOS', { data: 'sopbuilder://join?code=AB' }],
    ['Android', { data: 'sopbuilder://join', raw: 'sopbuilder://join?code=AB' }],
  ])('reports the whole text of an %s result', (_platform, result) => {
    const { view, onScan } = renderQrScanner();

    fireEvent(view, 'barcodeScanned', result);

    expect(onScan).toHaveBeenCalledWith('sopbuilder://join?code=AB');
  });

  it('reports a mount failure as an Error', () => {
    const { view, onError } = renderQrScanner();

    fireEvent(view, 'mountError', { message: 'in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera failed to start: in use'));
  });
});
