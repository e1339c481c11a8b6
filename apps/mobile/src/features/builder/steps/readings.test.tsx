import { createChecklistItem } from '@sop/domain';
import { buildStep } from '@sop/fakes';

import { openDraft } from '../../../../../../test/support/authoring';
import { enterText, press, screen } from '../../../../../../test/support/render-app';

async function openLimits(reading = null) {
  const checklist = [createChecklistItem({ id: 'gauge', text: 'Pressure', reading })];
  const { getSavedDraft } = await openDraft({ steps: [buildStep({ checklist })] });
  await press('Tools for step 1');
  await press(reading ? /^Limits of check 1/ : 'Add a reading to check 1 of step 1');
  return async () => (await getSavedDraft()).steps[0].checklist[0].reading;
}

it('saves a unit, a negative minimum and a maximum with a decimal comma', async () => {
  const getReading = await openLimits();
  await enterText('Unit', 'bar');
  await enterText('Minimum', '-1');
  await enterText('Maximum', '0,5');

  await press('Save');

  expect(await getReading()).toEqual({ unit: 'bar', minimum: -1, maximum: 0.5 });
});

it('asks what an ambiguous limit means', async () => {
  const getReading = await openLimits();
  await enterText('Maximum', '1,500');
  await press('Save');

  await press(/^1500/);

  expect(await getReading()).toMatchObject({ minimum: null, maximum: 1500 });
});

it('refuses a minimum above the maximum', async () => {
  const getReading = await openLimits();
  await enterText('Minimum', '6');
  await enterText('Maximum', '4');

  await press('Save');

  expect(screen.getByText('This is above the maximum.')).toBeOnTheScreen();
  expect(await getReading()).toBeNull();
});

it('removes a reading and keeps its check', async () => {
  const getReading = await openLimits({ unit: 'bar', minimum: 4, maximum: 6 });

  await press('Remove the reading');

  expect(await getReading()).toBeNull();
});
