import { buildStep, buildSteps, recordVoiceNote } from '@sop/fakes';
import { fireEvent } from '@testing-library/react-native';

import { listShownStepTexts, openDraft, type TestDevice } from '../../../../../test/support/authoring';
import { advanceTime, enterText, press, restartApp, screen } from '../../../../../test/support/render-app';
import { openVoiceDraft } from '../../../../../test/support/voice';
import { TAP_GUARD_MS } from '../run/guarded-button';

function openBuilder(arrangeDevice?: (device: TestDevice) => unknown) {
  return openVoiceDraft('edit', arrangeDevice, {
    title: 'Pump P-3 lockout',
    isPpeNotRequired: true,
    steps: buildSteps('Stop the pump.'),
  });
}

async function openWithDictatedStep() {
  const draft = await openBuilder();
  await press('Tools for step 1');
  await press('Dictate step');
  await draft.say('Close V-31.');
  await press('Done');
  await advanceTime(1000);
  return draft;
}

async function pressGuarded(name: string) {
  await advanceTime(TAP_GUARD_MS);
  await press(name);
}

const CARD_HEIGHT = 100;

/** Reports the layout of a list whose viewport holds `visibleCardCount` cards. */
async function layOutItems(visibleCardCount: number) {
  const emitLayout = (element, y: number, height: number) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { y, height } } });
  await emitLayout(await screen.findByTestId('dictated-items'), 0, visibleCardCount * CARD_HEIGHT);
  for (const [index, card] of screen.getAllByTestId('dictated-item').entries())
    await emitLayout(card, index * CARD_HEIGHT, CARD_HEIGHT);
}

async function openThreeUnconfirmedSteps() {
  const steps = ['a', 'b', 'c'].map((id) => buildStep({ id, text: 'Open DS-12 at 480 V.' }));
  const draft = await openDraft({
    steps,
    unconfirmedDictations: steps.map(({ id }) => ({
      id,
      fieldPath: `steps.${id}`,
      voiceCaptureId: 'remote',
    })),
  });
  await press('Check');
  return draft;
}

it('confirms the items that are wholly on screen, and no other', async () => {
  const { getSavedDraft } = await openThreeUnconfirmedSteps();
  await layOutItems(2.5);

  await pressGuarded('Confirm 2 items');

  expect((await getSavedDraft()).unconfirmedDictations).toMatchObject([{ fieldPath: 'steps.c' }]);
});

it('includes the items that a scroll has shown', async () => {
  await openThreeUnconfirmedSteps();
  await layOutItems(2);

  await fireEvent.scroll(screen.getByTestId('dictated-items'), {
    nativeEvent: { contentOffset: { y: CARD_HEIGHT } },
  });

  expect(screen.getByRole('button', { name: 'Confirm 3 items' })).toBeOnTheScreen();
});

it('offers no confirmation before the end of a tall item has been on screen', async () => {
  await openThreeUnconfirmedSteps();

  await layOutItems(0.5);

  expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull();
});

it('keeps an equipment tag on one line', async () => {
  await openThreeUnconfirmedSteps();

  expect(await screen.findAllByText('DS-\u206012')).toHaveLength(3);
});

it('adds dictation to the end of a step', async () => {
  await openWithDictatedStep();

  expect(listShownStepTexts()).toEqual(['Stop the pump. Close V-31.']);
});

it('highlights the equipment tag of a dictated step', async () => {
  await openWithDictatedStep();

  expect(screen.getByText('V-31')).toBeOnTheScreen();
});

it('plays the recording of a dictated step in one tap', async () => {
  const { voice, listCaptures } = await openWithDictatedStep();

  await press('Play recording');

  expect(voice.playedUris).toEqual([expect.stringContaining((await listCaptures())[0].id)]);
});

it('leads from the blocked sheet through the confirmation to a submission', async () => {
  await openWithDictatedStep();

  await press('Submit for review');
  await press('Check what was heard');
  await layOutItems(1);
  await pressGuarded('Confirm 1 item');
  await pressGuarded('Back to the draft');
  await press('Submit for review');

  expect(await screen.findByRole('button', { name: /^Approve/ })).toBeOnTheScreen();
});

it('stores a correction made during the confirmation', async () => {
  const { getSavedDraft } = await openWithDictatedStep();
  await press('Check');

  await press('Correct Step 1');
  await enterText('Step 1', 'Close V-13.');
  await pressGuarded('Confirm');

  expect(await getSavedDraft()).toMatchObject({
    steps: [{ text: 'Close V-13.' }],
    unconfirmedDictations: [],
  });
});

it('shows a mark without its recording on another phone', async () => {
  await openDraft({
    steps: [buildStep({ id: 'step-a' })],
    unconfirmedDictations: [{ id: 'mark', fieldPath: 'steps.step-a', voiceCaptureId: 'remote-capture' }],
  });

  expect(screen.getByText('From speech')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play recording' })).toBeNull();
});

it('asks before a submission that leaves out an untranscribed recording', async () => {
  const draft = await openBuilder(({ state }) => (state.voice.support.modes = []));
  const stepId = (await draft.getSavedDraft()).steps[0].id;
  await recordVoiceNote(draft.client, draft.sopId, { stepId }, { speech: 'Close V-31.' });
  await restartApp(draft, `/sop/${draft.sopId}/edit`);

  await press('Submit for review');

  expect(screen.getByText('Some of what you said is not in the draft')).toBeOnTheScreen();
});

it('offers the settings instead of dictation when the microphone is denied', async () => {
  const { services } = await openBuilder(({ state }) => (state.voice.permission = 'blocked'));
  await press('Tools for step 1');

  await press('Dictate step');
  await press('Open settings');

  expect(services.device.openSettings).toHaveBeenCalled();
});
