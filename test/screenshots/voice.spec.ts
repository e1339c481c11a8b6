import { expect, test } from '../browser/support/fixtures';
import { createLockout, getInput, press, waitForText } from './authoring-actions';

/** Longer than the Confirm button ignores a double tap. */
const TAP_GUARD_TIMEOUT_MS = 800;

test('voice interview', async ({ page, device, capture }) => {
  await createLockout(page, device, /Voice interview/);
  await waitForText(page, 'Listening');
  await capture('interview-start');
  await device.say('skip', 'skip', 'skip', 'skip', 'skip');
  await device.say(
    'It’s 480 volts from disconnect DS-12 on the north wall, and there’s water pressure, about 60 psi,',
  );
  await device.say('you close that at valve…');
  await capture('interview-listening');
  await device.setVoiceConditions({ isOnCall: true });
  await waitForText(page, /was interrupted/);
  await capture('interview-interrupted');
  await press(page, 'Resume');
  await waitForText(page, /microphone did not start/);
  await capture('interview-microphone-busy');
  await press(page, 'Type or correct the answer');
  await capture('interview-typing');
  await press(page, 'Voice options');
  await waitForText(page, 'Record only');
  await capture('interview-options');
});

test('interview without a microphone', async ({ page, device, capture }) => {
  await createLockout(page, device, /Voice interview/, { microphonePermission: 'blocked' });
  await waitForText(page, 'Microphone access is off');
  await capture('interview-denied');
});

test('interview without recognition', async ({ page, device, capture }) => {
  await createLockout(page, device, /Voice interview/, { recognitionSupport: 'downloadable' });
  await waitForText(page, 'Use the online speech service?');
  await capture('interview-consent');
  await press(page, /^Do not use it/);
  await device.say('this is for changing the seal on pump P-3');
  await capture('interview-record-only');
  await press(page, 'Pause');
  await waitForText(page, 'Awaiting transcription');
  await capture('interview-awaiting');
  for (let count = 0; count < 8; count += 1) await press(page, 'Skip');
  await press(page, 'Finish');
  await page.getByRole('textbox', { name: 'Purpose' }).fill('Seal change');
  await press(page, 'View');
  await capture('recordings-awaiting');
  await press(page, 'Download');
  await waitForText(page, /^New transcript/);
  await press(page, 'Back');
  await page.getByRole('button', { name: 'Add this text' }).scrollIntoViewIfNeeded();
  await capture('builder-late-transcript');
});

test('confirmation', async ({ page, device, capture }) => {
  await createLockout(page, device, /Voice interview/);
  await device.say('this is for locking out pump p three', 'next', 'skip', 'skip');
  await device.say('the casing can hold hot water', 'next', 'safety glasses and insulated gloves', 'next');
  await device.say('four hundred eighty volts at disconnect d s twelve', 'next');
  await device.say('tell the control room then open disconnect d s twelve and apply your lock', 'next');
  await device.say('wait five minutes then close valve v thirty one', 'finish');
  await waitForText(page, /spoken items to confirm/);
  await capture('builder-marked-steps');
  await press(page, 'Tools for step 2');
  await capture('builder-marked-active');
  await press(page, 'Dictate step');
  await device.say('Then try the handle…');
  await capture('builder-dictating');
  await press(page, 'Done');
  await press(page, 'Safety', 'tab');
  await capture('builder-marked-safety');
  await press(page, 'Submit for review');
  await waitForText(page, /that came from speech/);
  await capture('builder-blocked-speech');
  await page.getByText(/that came from speech/).click();
  await waitForText(page, 'Check the text');
  await capture('confirm-list');
  await press(page, 'Correct Step 2');
  await capture('confirm-editing');
  await press(page, 'Back');
  while (await page.getByRole('heading', { name: 'All confirmed' }).isHidden()) {
    await page.waitForTimeout(TAP_GUARD_TIMEOUT_MS);
    await page.getByRole('button', { name: /^Confirm \d|^Read the rest/ }).click();
  }
  await capture('confirm-done');
});

test('photo and voice', async ({ page, device, capture }) => {
  await createLockout(page, device, /Photo \+ voice/);
  await press(page, 'Take photo');
  await device.say('Open disconnect DS-12 and apply your lock.', 'next');
  await press(page, 'Take photo');
  await device.say('Close suction valve V-31', 'and chain it…');
  await capture('capture-voice-note');
  await press(page, 'Type the note');
  await waitForText(page, 'From speech');
  await capture('capture-note');
  await press(page, 'Next step');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await capture('capture-camera');
  await device.setVoiceConditions({ microphonePermission: 'blocked' });
  await press(page, 'Type a step without a photo');
  await capture('capture-text-step');
  await press(page, 'Next step');
  await device.setCameraPermission('blocked');
  await waitForText(page, 'Camera access is off');
  await capture('capture-denied');
});

test('note at its time limit', async ({ page, device, capture }) => {
  await page.clock.install();
  await createLockout(page, device, /Photo \+ voice/);
  await press(page, 'Take photo');
  await device.say('Close suction valve V-31');
  await page.clock.fastForward('03:00');
  await waitForText(page, 'Continue in another');
  await capture('capture-time-limit');
});

test('interview on a full disk', async ({ page, device, capture }) => {
  await createLockout(page, device, /Voice interview/, { microphonePermission: 'blocked' });
  await waitForText(page, 'Microphone access is off');
  await device.setDiskFull(true);
  await getInput(page, 'Your answer').fill('Change the seal on pump P-3');
  await waitForText(page, /out of storage/);
  await capture('interview-save-failed');
});

test('builder without a microphone', async ({ page, device, capture }) => {
  await createLockout(page, device, /Blank/, { microphonePermission: 'blocked' });
  await press(page, 'Add step');
  await press(page, 'Dictate step');
  await waitForText(page, 'Microphone access is off');
  await capture('builder-dictation-denied');

  await press(page, 'Type instead');
  await press(page, 'Back');
  await press(page, 'New SOP');
  await waitForText(page, 'Microphone is off. Type the answers');
  await capture('create-chooser-microphone-off');
});

test('a draft without recordings', async ({ page, device, capture }) => {
  await device.launch('samples');
  await device.restart(`/sop/${device.getSopId('OPS-002')}/recordings`);
  await waitForText(page, 'No recordings');
  await capture('recordings-empty');
});

test('photo and voice on a full disk', async ({ page, device, capture }) => {
  await createLockout(page, device, /Photo \+ voice/);
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await device.setDiskFull(true);
  await press(page, 'Take photo');
  await waitForText(page, /could not be added/);
  await capture('capture-save-failed');
});
