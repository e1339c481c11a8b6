import { createEnergySource } from '@sop/domain';
import { buildSteps } from '@sop/fakes';

import { openDraft } from '../../../../../../test/support/authoring';
import { advanceTime, enterText, press, screen } from '../../../../../../test/support/render-app';

const HINT_TIMEOUT_MS = 1000;

function openMaintenanceDraft(...stepTexts) {
  return openDraft({ documentType: 'maintenance', steps: buildSteps(...stepTexts) });
}

it('shows a step’s hint when the draft opens', async () => {
  await openMaintenanceDraft('Close V-31 as needed.');

  expect(await screen.findByText('“As needed” is vague')).toBeOnTheScreen();
});

it('shows no hint while the author is typing', async () => {
  await openMaintenanceDraft('Stop.');

  await enterText('Step 1', 'Torque to 45');

  expect(screen.queryByText('“45” has no unit')).toBeNull();
});

it('removes a hint after the text is fixed', async () => {
  await openMaintenanceDraft('Torque to 45');
  await screen.findByText('“45” has no unit');

  await enterText('Step 1', 'Torque to 45 Nm.');
  await advanceTime(HINT_TIMEOUT_MS);

  expect(screen.queryByText('“45” has no unit')).toBeNull();
});

it('renders no other step for an edit', async () => {
  await openMaintenanceDraft('Stop.', 'Oil it as needed.');
  await screen.findByText('“As needed” is vague');
  const getOtherStepProps = () => [
    screen.getByLabelText('Step 2').props,
    screen.getByLabelText(/^Hint: .*needed/).props,
  ];
  const [inputProps, hintProps] = getOtherStepProps();

  await enterText('Step 1', 'Stop slowly.');
  await advanceTime(HINT_TIMEOUT_MS);

  expect(getOtherStepProps()[0]).toBe(inputProps);
  expect(getOtherStepProps()[1]).toBe(hintProps);
});

it('adds the PPE that a step names to the list', async () => {
  const draft = await openMaintenanceDraft('Put on a face shield.');

  await press(/^Hint: Face shield/);
  await press('Add to the PPE list');

  expect((await draft.getSavedDraft()).ppeItems.map(({ name }) => name)).toContain('Face shield');
});

it('marks the energy source that no step isolates', async () => {
  const source = createEnergySource({ id: 'steam', type: 'steam', labelNumber: 1, isolationPoint: 'SV-4' });
  await openDraft({ energySources: [source], steps: buildSteps('Stop the pump.') });

  await press('Safety', 'tab');

  expect(await screen.findByText('No step isolates S-1')).toBeOnTheScreen();
});

it('submits in spite of hints, and sums them up for the reviewer', async () => {
  await openDraft({ documentType: 'lockout_tagout', steps: buildSteps('Close V-31 as needed.') });

  await press('Submit for review');

  expect(await screen.findByText('2 writing hints')).toBeOnTheScreen();
  expect(screen.getByText('No step verifies the lockout')).toBeOnTheScreen();
});

it('shows the reviewer no summary for a well-written procedure', async () => {
  await openMaintenanceDraft('Torque the bolts to 45 Nm.');

  await press('Submit for review');

  await screen.findByRole('button', { name: 'Approve' });
  expect(screen.queryByText(/writing hint/)).toBeNull();
});
