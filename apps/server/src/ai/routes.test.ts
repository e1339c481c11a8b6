import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import {
  addMember,
  createFakeDrafter,
  createPcm,
  createTeam,
  getSpeechLikeSample,
  postRecording,
  startTestServer,
} from '@sop/dev-server/testing';
import {
  AI_ENDPOINTS,
  ANSWER_KEYS,
  MAX_ANSWER_LENGTH,
  MAX_AUDIO_BYTE_COUNT,
  MAX_VOICE_NOTE_MS,
  TEAM_ENDPOINTS,
} from '@sop/domain';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

const SPEECH = createPcm(1000, getSpeechLikeSample);
const TRANSCRIPT = 'close the suction valve';

const transcriber = { transcribeAudio: vi.fn(async () => TRANSCRIPT) };
const drafter = { createDraft: vi.fn(createFakeDrafter().createDraft) };
// These tests upload PCM, which needs no decoding.
const audioDecoder = { verifyInstallation: async () => {}, decodeAudio: async (file) => file };
const server = await startTestServer({
  transcriber,
  drafter,
  audioDecoder,
  environment: { AI_CONCURRENCY: '3' },
});
afterAll(() => server.close());
afterEach(() => vi.resetAllMocks());

const owner = await createTeam(await server.signIn());
const { workspaceId } = owner;
const createMember = async (role) => addMember(owner, await server.signIn(), [role]);
const author = await createMember('author');

async function postAnswers(member, answers = { steps: TRANSCRIPT }) {
  return (await member.send(AI_ENDPOINTS.draft, { body: { workspaceId, answers } })).json();
}

/** Announces a body and never sends it, so only a refusal before the body is read gets an answer. */
async function postHeaders({ url }, { headers }, byteCount = 1_000_000) {
  const contentType = url === AI_ENDPOINTS.draft.url ? 'application/json' : 'audio/wav';
  const pendingRequest = request(`${server.url}${url}?workspaceId=${workspaceId}`, {
    method: 'POST',
    headers: { ...headers, 'content-type': contentType, 'content-length': byteCount },
  });
  pendingRequest.flushHeaders();
  const [response] = await once(pendingRequest, 'response');
  return json(response).finally(() => pendingRequest.destroy());
}

describe('access', async () => {
  const removedAuthor = await createMember('author');
  await owner.call(TEAM_ENDPOINTS.removeMember, { params: removedAuthor });
  const otherOwner = await createTeam(await server.signIn());
  const callers = {
    'no token': { headers: {} },
    'a reader': await createMember('reader'),
    'an approver': await createMember('approver'),
    'a removed author': removedAuthor,
    "another team's owner": otherOwner,
  };

  it.each([
    ['transcribe', 'no token', 'token_invalid'],
    ['transcribe', 'a reader', 'role_missing'],
    ['transcribe', 'an approver', 'role_missing'],
    ['transcribe', 'a removed author', 'member_removed'],
    ['transcribe', "another team's owner", 'workspace_unknown'],
    ['draft', 'no token', 'token_invalid'],
    ['draft', 'a reader', 'role_missing'],
    ['draft', 'an approver', 'role_missing'],
    ['draft', 'a removed author', 'role_missing'],
  ])('refuses to %s for %s with %s before the body arrives', async (name, caller, expectedReason) => {
    expect((await postHeaders(AI_ENDPOINTS[name], callers[caller])).reason).toBe(expectedReason);
  });

  it("refuses to draft for another team's owner", async () => {
    expect((await postAnswers(otherOwner)).reason).toBe('workspace_unknown');
  });
});

describe('POST /ai/transcribe', () => {
  it.each(['wav', 'm4a', 'aac'])('returns the text of an upload in the format %s', async (format) => {
    expect(await postRecording(server, author, SPEECH, { format })).toEqual({ text: TRANSCRIPT });
  });

  it('returns empty text for silence without calling the transcriber', async () => {
    expect(await postRecording(server, author, Buffer.alloc(SPEECH.length))).toEqual({ text: '' });
    expect(transcriber.transcribeAudio).not.toHaveBeenCalled();
  });

  it.each([
    [2000, { text: TRANSCRIPT }],
    [11_000, { reason: 'audio_too_long' }],
  ])('answers a recording %i ms over the limit with %j', async (excessMs, expectedBody) => {
    const pcm = createPcm(MAX_VOICE_NOTE_MS + excessMs, getSpeechLikeSample);

    expect(await postRecording(server, author, pcm)).toMatchObject(expectedBody);
  });

  it('refuses a file above MAX_AUDIO_BYTE_COUNT', async () => {
    const { reason } = await postHeaders(AI_ENDPOINTS.transcribe, author, MAX_AUDIO_BYTE_COUNT + 1);

    expect(reason).toBe('too_large');
  });

  it('refuses an empty body', async () => {
    expect((await postRecording(server, author, Buffer.alloc(0))).reason).toBe('audio_invalid');
  });

  it.each([
    ['JSON', { query: { workspaceId }, body: {} }],
    ['no workspaceId', {}],
  ])('refuses a request with %s', async (_description, input) => {
    expect((await author.send(AI_ENDPOINTS.transcribe, input)).json().reason).toBe('request_invalid');
  });

  it('answers unavailable when the transcriber fails', async () => {
    transcriber.transcribeAudio.mockRejectedValue(new Error('failed to process audio'));

    expect((await postRecording(server, author, SPEECH)).reason).toBe('unavailable');
  });

  it('aborts the transcriber when the client disconnects', async () => {
    transcriber.transcribeAudio.mockReturnValue(new Promise(() => {}));
    const connection = new AbortController();
    const response = postRecording(server, author, SPEECH, { signal: connection.signal });
    const [{ signal }] = await vi.waitUntil(() => transcriber.transcribeAudio.mock.lastCall, 30_000);

    connection.abort();

    await Promise.allSettled([response, once(signal, 'abort')]);
    expect(signal.aborted).toBe(true);
  });
});

describe('POST /ai/draft', () => {
  it("returns the drafter's draft", async () => {
    expect(await postAnswers(author)).toMatchObject({
      steps: [{ text: TRANSCRIPT }],
      isRawTranscript: false,
    });
  });

  it('accepts every answer at its greatest length', async () => {
    const answers = Object.fromEntries(
      ANSWER_KEYS.map((key) => [key, '阀门 '.repeat(MAX_ANSWER_LENGTH / 3)]),
    );

    expect((await postAnswers(author, answers)).steps).toHaveLength(ANSWER_KEYS.length);
  });

  it('refuses an answer above MAX_ANSWER_LENGTH', async () => {
    const { reason } = await postAnswers(author, { steps: 'a'.repeat(MAX_ANSWER_LENGTH + 1) });

    expect(reason).toBe('request_invalid');
  });
});

describe.each([
  ['transcribe', transcriber.transcribeAudio, (member) => postRecording(server, member, SPEECH)],
  ['draft', drafter.createDraft, (member) => postAnswers(member)],
])('concurrent requests to %s', (name, serviceMethod, postRequest) => {
  /** Starts a request for each of `members`, and returns a function that makes them fail and waits for that. */
  async function startRequests(members) {
    const controller = new AbortController();
    const failure = once(controller.signal, 'abort').then(() => Promise.reject(new Error('failed')));
    members.forEach(() => serviceMethod.mockReturnValueOnce(failure));
    const responses = members.map(postRequest);
    await vi.waitUntil(() => serviceMethod.mock.calls.length === members.length, 30_000);
    return async () => {
      controller.abort();
      await Promise.all(responses);
    };
  }

  it("refuses a user's third before the body arrives", async ({ onTestFinished }) => {
    onTestFinished(await startRequests([author, author]));

    expect((await postHeaders(AI_ENDPOINTS[name], author)).reason).toBe('rate_limited');
  });

  it('serves one user while another is at their limit', async ({ onTestFinished }) => {
    onTestFinished(await startRequests([author, author]));

    expect(await postRequest(owner)).not.toHaveProperty('reason');
  });

  it('refuses any user above AI_CONCURRENCY', async ({ onTestFinished }) => {
    onTestFinished(await startRequests([author, author, owner]));

    expect((await postRequest(owner)).reason).toBe('rate_limited');
  });

  it('serves a user again after their requests have failed', async () => {
    const failRequests = await startRequests([author, author]);
    await failRequests();

    expect(await postRequest(author)).not.toHaveProperty('reason');
  });
});

it('logs neither the transcript nor the answers', async () => {
  await postRecording(server, author, SPEECH);
  await postAnswers(author);

  expect(server.logLines.join('')).toContain(AI_ENDPOINTS.draft.url);
  expect(server.logLines.join('')).not.toContain('suction');
});
