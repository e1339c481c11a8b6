import { DRAFT_TIMEOUT_MS, listDictatedItems, type AnswerKey } from '@sop/domain';
import {
  createFakeDependencies,
  createFakeVoiceContext,
  createTestClient,
  recordVoiceNote,
} from '@sop/fakes';
import { afterEach, describe, expect, it, vi } from 'vitest';

import * as sop from '..';
import { createServerApi } from '../server/server-api';

async function createInterview() {
  const dependencies = createFakeDependencies();
  const client = await createTestClient(dependencies);
  const sopId = await sop.createSop(client, { documentType: 'lockout_tagout' });
  const context = createFakeVoiceContext(dependencies.fileStore.files);
  await sop.setInterviewPosition(client, sopId, 'purpose');
  const getContent = () => sop.getDraftContent(client, sopId);
  const runJobs = () => sop.runVoiceJobsOnce(client, context);
  return {
    client,
    sopId,
    context,
    getContent,
    runJobs,
    listStepTexts: async () => (await getContent()).steps.map((step) => step.text),
    say: (answerKey: AnswerKey, speech: string) =>
      recordVoiceNote(client, sopId, { answerKey }, { speech, liveTranscript: speech }),
    record: (answerKey: AnswerKey, speech: string) =>
      recordVoiceNote(client, sopId, { answerKey }, { speech }),
    async finish() {
      await sop.finishInterview(client, sopId);
      await runJobs();
    },
  };
}

afterEach(() => vi.useRealTimers());

it('links each drafted step to the recording that it came from', async () => {
  const interview = await createInterview();
  const stepsId = await interview.say('steps', 'Close V-31.');
  const verificationId = await interview.say('verification', 'Press the start button.');

  await interview.finish();

  const { steps, unconfirmedDictations } = await interview.getContent();
  const captureIds = steps.map(
    ({ id }) => unconfirmedDictations.find((mark) => mark.fieldPath === `steps.${id}`)?.voiceCaptureId,
  );
  expect(captureIds).toEqual([stepsId, verificationId]);
});

it('marks spoken answers and not typed ones', async () => {
  const interview = await createInterview();
  await interview.say('scope', 'Fitters on the day shift.');
  await sop.saveTypedAnswer(interview.client, interview.sopId, 'steps', 'Close V-31.');

  await interview.finish();

  expect(listDictatedItems(await interview.getContent()).map((item) => item.label)).toEqual(['Scope']);
});

it('keeps the mark on a spoken answer that was corrected', async () => {
  const interview = await createInterview();
  await interview.say('steps', 'Close V-30.');
  await sop.saveTypedAnswer(interview.client, interview.sopId, 'steps', 'Close V-31.');

  await interview.finish();

  expect(listDictatedItems(await interview.getContent())).toMatchObject([
    { texts: [{ text: 'Close V-31.' }] },
  ]);
});

it('keeps the steps in order when the first of them are transcribed late', async () => {
  const interview = await createInterview();
  const { recognizer } = interview.context;
  await interview.record('steps', 'Close V-31.');
  await interview.say('verification', 'Press the start button.');
  vi.spyOn(recognizer, 'getRecognitionSupport').mockResolvedValueOnce({ modes: [] });
  await interview.finish();

  await interview.runJobs();

  expect(await interview.listStepTexts()).toEqual(['Close V-31.', 'Press the start button.']);
});

it('offers a late answer beside a field that was typed meanwhile', async () => {
  const { client, sopId, record, finish, getContent } = await createInterview();
  await record('scope', 'Fitters on the day shift.');
  await sop.updateDraft(client, sopId, (content) => ({ ...content, scope: 'Electricians' }));

  await finish();

  expect((await getContent()).scope).toBe('Electricians');
  expect(await sop.listTranscriptOffers(client, sopId)).toMatchObject([
    { fieldPath: 'scope', text: 'Fitters on the day shift.' },
  ]);
});

it('offers a late transcript beside an answer that was typed meanwhile', async () => {
  const { client, sopId, record, runJobs } = await createInterview();
  await record('steps', 'Close V-31.');
  await sop.saveTypedAnswer(client, sopId, 'steps', 'Open DS-12.');

  await runJobs();

  expect(sop.findAnswer(await sop.findInterview(client, sopId), 'steps')?.text).toBe('Open DS-12.');
  expect(await sop.listTranscriptOffers(client, sopId)).toMatchObject([
    { answerKey: 'steps', text: 'Close V-31.' },
  ]);
});

it('adds the steps once when the job repeats after a kill', async () => {
  const interview = await createInterview();
  const { client, sopId } = interview;
  await interview.say('steps', 'Close V-31.');
  const batchId = (await sop.findInterview(client, sopId))?.batchId;
  await interview.finish();
  await client.database.updateTable('interviews').set({ batchId }).execute();
  await client.database.deleteFrom('interviewAnswers').execute();

  await interview.finish();

  expect(await interview.listStepTexts()).toEqual(['Close V-31.']);
});

describe('in a team', () => {
  const SPEECH = 'um close valve v thirty one';

  async function createTeamInterview(respond: (signal: AbortSignal) => Promise<Response>) {
    const interview = await createInterview();
    await interview.client.database.updateTable('workspace').set({ mode: 'team' }).execute();
    interview.context.api = createServerApi({
      serverUrl: 'https://sop.example',
      getRefreshToken: async () => 'refresh-token',
      fetch: async (url, { signal }) =>
        url.includes('/ai/') ? respond(signal) : Response.json({ accessToken: 'access-token' }),
    });
    return interview;
  }

  it('uses the raw transcript as step text after invalid JSON', async () => {
    const interview = await createTeamInterview(async () => new Response('{"steps":'));
    await interview.say('steps', SPEECH);

    await interview.finish();

    expect(await interview.listStepTexts()).toEqual([SPEECH]);
  });

  it('uses the raw transcript as step text after 30 s', async () => {
    const interview = await createTeamInterview((signal) => {
      vi.advanceTimersByTime(DRAFT_TIMEOUT_MS);
      return Promise.reject(signal.reason);
    });
    await interview.say('steps', SPEECH);
    vi.useFakeTimers();

    await interview.finish();

    expect(await interview.listStepTexts()).toEqual([SPEECH]);
  });

  it('drafts on the phone when the server cannot be reached', async () => {
    const interview = await createTeamInterview(() =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await interview.say('steps', SPEECH);

    await interview.finish();

    expect(await interview.listStepTexts()).toEqual(['Close valve V-31.']);
  });

  it('transcribes on the phone when the server has no transcriber', async () => {
    const { client, sopId, record, runJobs } = await createTeamInterview(async () =>
      Response.json({ reason: 'transcriber_missing', message: '' }, { status: 501 }),
    );
    await record('steps', SPEECH);

    await runJobs();

    expect(await sop.listVoiceCaptures(client, sopId)).toMatchObject([
      { transcript: SPEECH, isServerFallback: 1 },
    ]);
  });

  it('stops retrying audio that the server cannot read', async () => {
    const { client, sopId, record, runJobs } = await createTeamInterview(async () =>
      Response.json({ reason: 'audio_invalid', message: '' }, { status: 400 }),
    );
    await record('steps', SPEECH);

    await runJobs();

    expect(await sop.listVoiceCaptures(client, sopId)).toMatchObject([
      { state: 'failed', failureReason: null },
    ]);
  });
});

it('drafts the other answers when an untranscribed recording is deleted', async () => {
  const interview = await createInterview();
  const { client, sopId, context } = interview;
  context.recognizer.getRecognitionSupport = async () => ({ modes: [] });
  await interview.record('steps', '');
  await interview.say('verification', 'Press the start button.');
  await interview.finish();

  await sop.discardVoiceCapture(client, (await sop.listVoiceCaptures(client, sopId))[0]);
  await interview.runJobs();

  expect(await interview.listStepTexts()).toEqual(['Press the start button.']);
});
