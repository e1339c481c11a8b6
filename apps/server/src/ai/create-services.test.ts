import { createTeam, postRecording, startHttpStub, startTestServer } from '@sop/dev-server/testing';
import { AI_ENDPOINTS } from '@sop/domain';
import { createDraftFromAnswers } from '@sop/drafting';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { createFfmpegDecoder } from './ffmpeg-decoder';

const FILE = Buffer.from('audio');
const answers = { steps: 'open CB-12 then close the valve' };

const server = await startTestServer();
afterAll(() => server.close());
const owner = await createTeam(await server.signIn());
const draftRequest = { workspaceId: owner.workspaceId, answers };

async function startStub(body) {
  const stub = await startHttpStub(JSON.stringify(body));
  onTestFinished(() => stub.close());
  return stub;
}

async function startServerWithoutFfmpeg(environment) {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => void vi.unstubAllEnvs());
  const otherServer = await startTestServer({ audioDecoder: createFfmpegDecoder(), environment });
  onTestFinished(() => otherServer.close());
  return otherServer;
}

it('answers transcriber_missing without WHISPER_URL', async () => {
  expect((await postRecording(server, owner, FILE)).reason).toBe('transcriber_missing');
});

it('transcribes with the server at WHISPER_URL', async () => {
  const whisper = await startStub({ text: ' Open the valve.\n' });
  const instance = await server.startInstance({ WHISPER_URL: whisper.url });

  expect(await postRecording(instance, owner, FILE)).toEqual({ text: 'Open the valve.' });
});

it('drafts by rules without LANGUAGE_MODEL_URL', async () => {
  expect(await owner.call(AI_ENDPOINTS.draft, { body: draftRequest })).toEqual({
    ...createDraftFromAnswers(answers),
    isRawTranscript: false,
  });
});

it('drafts with the model at LANGUAGE_MODEL_URL', async () => {
  const draft = { title: 'From the model', ppe: [], steps: [{ text: answers.steps, critical: true }] };
  const model = await startStub({ choices: [{ message: { content: JSON.stringify(draft) } }] });
  const { app } = await server.startInstance({ LANGUAGE_MODEL_URL: model.url, LANGUAGE_MODEL_NAME: 'model' });

  const response = await app.inject({ ...AI_ENDPOINTS.draft, headers: owner.headers, body: draftRequest });

  expect(response.json()).toEqual({ ...draft, isRawTranscript: false });
});

it('starts without ffmpeg when no transcriber is configured', async () => {
  const { app } = await startServerWithoutFfmpeg({});

  expect((await app.inject('/health')).statusCode).toBe(200);
});

it('does not start without ffmpeg when a transcriber is configured', async () => {
  const whisper = await startStub({ text: '' });

  await expect(startServerWithoutFfmpeg({ WHISPER_URL: whisper.url })).rejects.toThrow(
    'needs ffmpeg on PATH',
  );
});
