import { MS_PER_DAY, type SopContent } from '@sop/domain';
import {
  buildStep,
  createDraftSop,
  createFakeDependencies,
  createFakeRecordingStore,
  createFakeVoiceContext,
  createTestClient,
  recordVoiceNote,
} from '@sop/fakes';
import { expect, it, vi } from 'vitest';

import * as sop from '..';
import { clearWorkspace } from '../sync/clear-workspace';

const STEP = { stepId: 'step-a' };

async function createDraft(stepText = '') {
  const dependencies = createFakeDependencies();
  const client = await createTestClient(dependencies);
  const sopId = await createDraftSop(client, { steps: [buildStep({ id: STEP.stepId, text: stepText })] });
  const context = createFakeVoiceContext(dependencies.fileStore.files);
  return {
    dependencies,
    client,
    sopId,
    context,
    runJobs: () => sop.runVoiceJobsOnce(client, context),
    getContent: () => sop.getDraftContent(client, sopId),
    listCaptures: () => sop.listVoiceCaptures(client, sopId),
    listOffers: () => sop.listTranscriptOffers(client, sopId),
    record: (speech: string, liveTranscript?: string) =>
      recordVoiceNote(client, sopId, STEP, { speech, liveTranscript }),
    async typeStep(text: string) {
      const editor = await sop.getDraftEditor(client, sopId);
      editor.edit((content: SopContent) => ({ ...content, steps: [{ ...content.steps[0], text }] }));
    },
  };
}

it('appends a live transcript to its step and marks the step', async () => {
  const draft = await createDraft('Stop the pump.');

  const id = await draft.record('', 'Close V-31.');

  expect(await draft.getContent()).toMatchObject({
    steps: [{ text: 'Stop the pump. Close V-31.' }],
    unconfirmedDictations: [{ fieldPath: 'steps.step-a', voiceCaptureId: id }],
  });
});

it('refuses the submission of an unconfirmed step', async () => {
  const { client, sopId, record } = await createDraft();
  await record('', 'Close V-31.');

  await expect(sop.submitForReview(client, sopId)).rejects.toMatchObject({ reason: 'content_invalid' });
});

it('puts a late transcript into an untouched step', async () => {
  const draft = await createDraft();
  await draft.record('Close V-31.');

  await draft.runJobs();

  expect((await draft.getContent()).steps[0].text).toBe('Close V-31.');
});

it('offers a late transcript when the step has unsaved typing', async () => {
  const draft = await createDraft();
  await draft.record('Close V-31.');
  await draft.typeStep('Close V-13.');

  await draft.runJobs();

  expect((await draft.getContent()).steps[0].text).toBe('Close V-13.');
  expect(await draft.listOffers()).toMatchObject([{ fieldPath: 'steps.step-a', text: 'Close V-31.' }]);
});

it('offers a late transcript when the draft has been submitted', async () => {
  const draft = await createDraft('Stop the pump.');
  await draft.record('Close V-31.');
  await sop.submitForReview(draft.client, draft.sopId);

  await draft.runJobs();

  expect(await draft.listOffers()).toMatchObject([{ text: 'Close V-31.' }]);
});

it('replaces only the earlier transcript when a second one is accepted', async () => {
  const draft = await createDraft();
  const id = await draft.record('Close V-31.', 'Close V-30.');
  await draft.typeStep('Close V-30. Chain it.');
  await sop.requestTranscription(draft.client, id);
  await draft.runJobs();

  await sop.acceptTranscriptOffer(draft.client, (await draft.listOffers())[0]);

  expect((await draft.getContent()).steps[0].text).toBe('Close V-31. Chain it.');
});

it('adds an accepted transcript as a new step when its step was deleted', async () => {
  const draft = await createDraft();
  await draft.record('Close V-31.');
  await sop.updateDraft(draft.client, draft.sopId, (content) => ({ ...content, steps: [] }));
  await draft.runJobs();

  await sop.acceptTranscriptOffer(draft.client, (await draft.listOffers())[0]);

  expect((await draft.getContent()).steps).toMatchObject([{ text: 'Close V-31.' }]);
});

it('recovers the live text and the audio after a kill', async () => {
  const { dependencies, client, sopId, getContent } = await createDraft();
  const id = await sop.beginVoiceCapture(client, sopId, STEP);
  await sop.saveLiveTranscript(client, id, { transcript: 'Close V-31.', durationMs: 2000 });

  await sop.recoverVoiceCaptures(await sop.openClient(dependencies), createFakeRecordingStore('Close V-31.'));

  expect((await getContent()).steps[0].text).toBe('Close V-31.');
  expect([...dependencies.fileStore.files.keys()]).toEqual([`audio/${id}.wav`]);
});

it('leaves a running recording out of the recovery', async () => {
  const { client, sopId, listCaptures } = await createDraft();
  await sop.beginVoiceCapture(client, sopId, STEP);

  await sop.recoverVoiceCaptures(client, createFakeRecordingStore(''));

  expect(await listCaptures()).toMatchObject([{ state: 'recording' }]);
});

it('keeps audio off the online service until the user agrees', async () => {
  const { context, record, runJobs, listCaptures } = await createDraft();
  context.recognizer.getRecognitionSupport = async () => ({ modes: ['online'] });
  const transcribeFile = vi.spyOn(context.recognizer, 'transcribeFile');
  await record('Close V-31.');

  await runJobs();

  expect(transcribeFile).not.toHaveBeenCalled();
  expect(await listCaptures()).toMatchObject([{ state: 'recorded', failureReason: 'transcriber_missing' }]);
});

it('leaves the closing voice command out of a transcript of the file', async () => {
  const { client, sopId, runJobs, listOffers } = await createDraft();
  const id = await sop.beginVoiceCapture(client, sopId, STEP);
  await sop.endVoiceCapture(client, createFakeRecordingStore('Close V-31. Next question.'), id, {
    durationMs: 3000,
    transcript: 'Close V-30.',
    commandText: 'next question',
    isTranscriptComplete: false,
  });

  await runJobs();

  expect(await listOffers()).toMatchObject([{ text: 'Close V-31.' }]);
});

it('deletes the recordings with the purge of their SOP', async () => {
  const { dependencies, client, sopId, record, listCaptures } = await createDraft();
  await record('Close V-31.');
  await sop.deleteSop(client, sopId);
  dependencies.clock.advance(30 * MS_PER_DAY);

  await sop.purgeExpiredSops(client);

  expect(await listCaptures()).toEqual([]);
  expect(dependencies.fileStore.files.size).toBe(0);
});

it('deletes the recordings and answers of a cleared workspace', async () => {
  const { dependencies, client, sopId, record } = await createDraft();
  await record('Close V-31.');
  await sop.saveTypedAnswer(client, sopId, 'purpose', 'Seal change');

  await clearWorkspace(client, { keepOwnWork: false });

  expect(await sop.findInterview(client, sopId)).toBeNull();
  expect(dependencies.fileStore.files.size).toBe(0);
});

it('queues nothing for the team when a note is recorded', async () => {
  const { client, record } = await createDraft();
  await client.database.updateTable('workspace').set({ mode: 'team' }).execute();

  await record('Close V-31.');

  expect(await sop.listWaitingItems(client)).toEqual([]);
});
