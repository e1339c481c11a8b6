import { buildPhoto, buildStep, createDraftSop } from '@sop/fakes';
import { useEffect } from 'react';

import {
  listShownStepTexts,
  openDraft,
  openSop,
  type TestDevice,
} from '../../../../../test/support/authoring';
import {
  createTestDevice,
  enterText,
  press,
  screen,
  setAppState,
} from '../../../../../test/support/render-app';
import type { CameraViewProps } from '../../services';

/** The microphone is off, so each note is typed. */
async function openCapture(arrangeDevice: (device: TestDevice) => unknown = () => {}) {
  const device = await createTestDevice();
  device.state.voice.permission = 'blocked';
  arrangeDevice(device);
  return openSop(device, await createDraftSop(device.client, { steps: [] }), 'capture');
}

function openWithBlockedCamera() {
  return openCapture(({ state }) => (state.cameraPermission = 'blocked'));
}

function openWithThreeGalleryImages() {
  return openCapture(
    ({ state }) => (state.galleryUris = ['a', 'b', 'c'].map((name) => `file:///${name}.jpg`)),
  );
}

it('stores each shot as a step before its note is typed', async () => {
  const { getSavedDraft } = await openCapture();

  await press('Take photo');

  expect((await getSavedDraft()).steps).toMatchObject([{ text: '', photo: { width: 3 } }]);
});

it('leads to the Builder with the notes in order', async () => {
  await openCapture();

  await press('Take photo');
  await enterText('What to do in step 1', 'Open DS-12.');
  await press('Next step');
  await press('Type a step without a photo');
  await enterText('What to do in step 2', 'Wait 5 minutes.');
  await press('Finish');

  expect(await screen.findByText('Draft · Rev 1')).toBeOnTheScreen();
  expect(listShownStepTexts()).toEqual(['Open DS-12.', 'Wait 5 minutes.']);
});

it('says that a retake replaces the markup of the old photo', async () => {
  const annotations = [{ id: 'box', shape: 'box', start: { x: 0.2, y: 0.2 }, end: { x: 0.6, y: 0.7 } }];
  await openDraft({ steps: [buildStep({ photo: buildPhoto({ annotations }) })] }, 'capture');
  await press('Edit step 1');

  await press('Retake photo');
  await press('Take photo');

  expect(await screen.findByText('Photo and its markup replaced')).toBeOnTheScreen();
});

it('keeps the note when the photo is retaken', async () => {
  const { getSavedDraft } = await openCapture();
  await press('Take photo');
  await enterText('What to do in step 1', 'Open DS-12.');
  const firstMediaId = (await getSavedDraft()).steps[0].photo?.mediaId;

  await press('Retake photo');
  await press('Take photo');

  const { steps } = await getSavedDraft();
  expect(steps).toMatchObject([{ text: 'Open DS-12.', photo: { width: 3 } }]);
  expect(steps[0].photo?.mediaId).not.toBe(firstMediaId);
});

it('asks for the note of each gallery image in turn', async () => {
  await openWithThreeGalleryImages();

  await press('Choose from gallery');
  await press('Next step');
  await press('Next step');

  expect(screen.getByLabelText('What to do in step 3')).toBeOnTheScreen();
});

it('adds the other gallery images when one cannot be read', async () => {
  const { services, getSavedDraft } = await openWithThreeGalleryImages();
  services.imageEncoder.encodeJpeg.mockRejectedValueOnce(new Error('unsupported format'));

  await press('Choose from gallery');

  expect(await screen.findByText(/1 photo could not be added/)).toBeOnTheScreen();
  expect((await getSavedDraft()).steps).toHaveLength(2);
});

it('keeps the torch on for the next shot', async () => {
  const { services } = await openCapture();

  await press('Turn torch on');
  await press('Take photo');
  await press('Next step');

  await screen.findByTestId('camera-view');
  expect(screen.UNSAFE_getByType(services.camera.View).props.isTorchOn).toBe(true);
});

it('refuses a shot past the step limit', async () => {
  await openDraft({ steps: Array.from({ length: 200 }, () => buildStep()) }, 'capture');

  await press('Take photo');

  expect(await screen.findByText('This procedure already has 200 steps.')).toBeOnTheScreen();
});

it('asks for the camera on first use', async () => {
  await openCapture(({ state }) => (state.cameraPermission = 'undetermined'));

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

it('shows the camera on return from the settings', async () => {
  const { state } = await openWithBlockedCamera();
  await screen.findByText('Camera access is off');

  state.cameraPermission = 'granted';
  await setAppState('active');

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

it('says that the camera did not start', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  function FailingCameraView({ onError }: CameraViewProps) {
    useEffect(() => onError(new Error('camera in use')), [onError]);
    return <></>;
  }

  await openCapture(({ services }) => (services.camera.View = FailingCameraView));

  expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
  warnSpy.mockRestore();
});
