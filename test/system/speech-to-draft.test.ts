import {
  beginVoiceCapture,
  createSop,
  endVoiceCapture,
  finishInterview,
  getDraftContent,
  getServerApi,
  listVoiceCaptures,
  runVoiceJobsOnce,
} from '@sop/client';
import { createPocketSphinxTranscriber, encodeRecording, startTestServer } from '@sop/dev-server/testing';
import { createFfmpegDecoder } from '@sop/server';
import { afterAll, expect, it, vi } from 'vitest';

import { createOwnerDevice } from '../teams/support/team-devices';
import { SPEECH_INPUT, SPEECH_TEXT } from './speech-sample';

const transcriber = createPocketSphinxTranscriber();
const server = await startTestServer({ audioDecoder: createFfmpegDecoder(), transcriber });
afterAll(() => server.close());

/** Records the answer on the steps with a phone that has no recognizer, finishes the interview and runs the jobs. */
async function dictateSteps({ client, session }, format) {
  const bytes = new Uint8Array(await encodeRecording(SPEECH_INPUT, format));
  const recordings = { readRecording: async () => ({ bytes, format }), deleteRecording: async () => {} };
  const sopId = await createSop(client, { documentType: 'other' });
  const captureId = await beginVoiceCapture(client, sopId, { answerKey: 'steps' });
  await endVoiceCapture(client, recordings, captureId, {
    durationMs: 2800,
    transcript: '',
    isTranscriptComplete: false,
  });
  await finishInterview(client, sopId);
  await runVoiceJobsOnce(client, {
    api: getServerApi(session),
    isOnline: () => true,
    recognizer: { getRecognitionSupport: async () => ({ modes: [] }) },
  });
  return sopId;
}

it.each(['wav', 'm4a', 'aac'])('turns speech in the format %s into a step of the draft', async (format) => {
  const device = await createOwnerDevice(server);

  const sopId = await dictateSteps(device, format);

  expect(await listVoiceCaptures(device.client, sopId)).toMatchObject([
    { state: 'done', transcript: SPEECH_TEXT },
  ]);
  expect((await getDraftContent(device.client, sopId)).steps).toMatchObject([
    { text: expect.stringMatching(/^Go forward (10|ten) m/) },
  ]);
});

it("gives the transcriber the tags of the team's synced procedures", async () => {
  const device = await createOwnerDevice(server);
  await createSop(device.client, { title: 'Pump P-3 lockout' });
  await device.sync();
  const transcribeAudio = vi.spyOn(transcriber, 'transcribeAudio');

  await dictateSteps(device, 'wav');

  expect(transcribeAudio.mock.lastCall[0].equipmentTags).toEqual(['P-3']);
});
