import type { DocumentType } from '@sop/domain';

import { listShownStepTexts, openDraft, waitForAutosave } from '../../../../../test/support/authoring';
import { enterText, press, restartApp, screen } from '../../../../../test/support/render-app';

function openInterview(documentType: DocumentType = 'lockout_tagout') {
  return openDraft({ documentType, title: '', steps: [], ppeItems: [] }, 'interview');
}

async function answerQuestions(...answers: string[]) {
  for (const answer of answers) {
    await enterText('Your answer', answer);
    await press(/^(Next|Finish)$/);
  }
}

async function skipQuestions(questionCount: number) {
  for (let count = 0; count < questionCount; count += 1) await press('Skip');
}

it('puts every answer of a lockout into the draft verbatim', async () => {
  const { getSavedDraft } = await openInterview();

  await answerQuestions('to change the seal', 'Fitters', 'Pump P-3', 'casing holds 2.5 bar');
  await press('Hard hat', 'checkbox');
  await press('Next');
  await press('Add energy source');
  await press('Electrical');
  await enterText('Magnitude of E-1', '480 V');
  await press('Next');
  await answerQuestions('Stop it\nLock DS-12', 'Press START', 'Remove your lock');

  expect(await getSavedDraft()).toMatchObject({
    purpose: 'to change the seal',
    scope: 'Fitters',
    equipment: 'Pump P-3',
    safetyNotes: [{ level: 'warning', text: 'casing holds 2.5 bar' }],
    ppeItems: [{ name: 'Hard hat' }],
    energySources: [{ magnitude: '480 V' }],
    steps: [
      { text: 'Stop it' },
      { text: 'Lock DS-12' },
      { text: 'Press START', sectionTitle: 'Verification' },
      { text: 'Remove your lock', sectionTitle: 'Restoring to service' },
    ],
  });
});

it('ends in the Builder after seven questions for other document types', async () => {
  await openInterview('maintenance');

  await skipQuestions(5);
  await answerQuestions('Drain the oil', 'Check the level');

  expect(await screen.findByText('Draft · Rev 1')).toBeOnTheScreen();
  expect(listShownStepTexts()).toEqual(['Drain the oil', 'Check the level']);
});

it('shows the previous answer on going back', async () => {
  await openInterview();
  await answerQuestions('to change the seal');

  await press('Previous question');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('to change the seal');
});

it('stores the level chosen for the hazards', async () => {
  const { getSavedDraft } = await openInterview();
  await skipQuestions(3);

  await enterText('Your answer', 'Arc flash');
  await press('Danger', 'radio');

  expect((await getSavedDraft()).safetyNotes).toMatchObject([{ level: 'danger', text: 'Arc flash' }]);
});

it('resumes at an unfinished answer after a restart', async () => {
  const draft = await openInterview();
  await skipQuestions(6);
  await enterText('Your answer', 'Stop it\nLock DS');
  await waitForAutosave();

  await restartApp(draft, `/sop/${draft.sopId}/interview`);

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('Stop it\nLock DS');
});

it('opens the Builder for a draft whose steps it did not write', async () => {
  await openDraft({}, 'interview');

  expect(await screen.findByText('Draft · Rev 1')).toBeOnTheScreen();
});
