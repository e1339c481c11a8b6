import { startHttpStub } from '@sop/dev-server/testing';
import { DRAFT_TIMEOUT_MS } from '@sop/domain';
import { createRawDraft } from '@sop/drafting';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createVerifiedDraft } from './drafting';
import { createLanguageModelDrafter } from './language-model-drafter';

const ANSWERS = { steps: 'open CB-12 and check for 480 V and do not touch the bus' };
const STEP_TEXTS = ['Open CB-12.', 'Check for 480 V.', 'Do not touch the bus.'];
const RAW_RESULT = { ...createRawDraft(ANSWERS), isRawTranscript: true };

function buildDraft(stepTexts = STEP_TEXTS) {
  return { title: 'Panel check', ppe: [], steps: stepTexts.map((text) => ({ text, critical: false })) };
}

async function startModel(content, { statusCode = 200, apiKey = null } = {}) {
  const stub = await startHttpStub(JSON.stringify({ choices: [{ message: { content } }] }), statusCode);
  onTestFinished(() => stub.close());
  const drafter = createLanguageModelDrafter({ baseUrl: `${stub.url}/v1`, name: 'plant-model', apiKey });
  return { requests: stub.requests, drafter };
}

function createDraft(drafter, { answers = ANSWERS, log = { warn() {} } } = {}) {
  return createVerifiedDraft(drafter, { answers, log, signal: new AbortController().signal });
}

it("returns the model's draft when it has the facts of the answers", async () => {
  const { drafter } = await startModel(JSON.stringify(buildDraft()));

  expect(await createDraft(drafter)).toEqual({ ...buildDraft(), isRawTranscript: false });
});

it('asks for a chat completion with the schema in the nested form', async () => {
  const { drafter, requests } = await startModel(JSON.stringify(buildDraft()));

  await createDraft(drafter);

  expect(requests[0].path).toBe('/v1/chat/completions');
  expect(await requests[0].message.json()).toMatchObject({
    model: 'plant-model',
    messages: [{ role: 'system' }, { role: 'user', content: JSON.stringify(ANSWERS) }],
    response_format: {
      type: 'json_schema',
      json_schema: { schema: { required: ['title', 'ppe', 'steps'] } },
    },
  });
});

it.each([
  ['key', 'Bearer key'],
  [null, null],
])('sends the API key %s as the Authorization header %s', async (apiKey, expectedHeader) => {
  const { drafter, requests } = await startModel(JSON.stringify(buildDraft()), { apiKey });

  await createDraft(drafter);

  expect(requests[0].message.headers.get('authorization')).toBe(expectedHeader);
});

it.each([
  ['is not JSON', 'Here is your procedure:'],
  ['is cut off', JSON.stringify(buildDraft()).slice(0, -10)],
  ['has another shape', JSON.stringify({ steps: STEP_TEXTS })],
  ['is null', null],
])("returns the raw transcript when the model's output %s", async (_description, content) => {
  const { drafter } = await startModel(content);

  expect(await createDraft(drafter)).toEqual(RAW_RESULT);
});

it.each([
  ['changes a quantity', STEP_TEXTS.with(1, 'Check for 240 V.')],
  ['adds a quantity', [...STEP_TEXTS, 'Wait 5 min.']],
  ['changes a tag', STEP_TEXTS.with(0, 'Open CB-21.')],
  ['drops a tag', STEP_TEXTS.with(0, 'Open the breaker.')],
  ['drops a negation', STEP_TEXTS.with(2, 'Touch the bus.')],
])('returns the raw transcript when the model %s', async (_description, stepTexts) => {
  const { drafter } = await startModel(JSON.stringify(buildDraft(stepTexts)));

  expect(await createDraft(drafter)).toEqual(RAW_RESULT);
});

it('returns the raw transcript when the model drops every step', async () => {
  const { drafter } = await startModel(JSON.stringify(buildDraft([])));

  const result = await createDraft(drafter, { answers: { steps: 'close the valve' } });

  expect(result).toMatchObject({ steps: [{ text: 'close the valve' }], isRawTranscript: true });
});

it("returns the raw transcript when the model's server fails", async () => {
  const { drafter } = await startModel(JSON.stringify(buildDraft()), { statusCode: 503 });

  expect(await createDraft(drafter)).toEqual(RAW_RESULT);
});

it('aborts the drafter and returns the raw transcript after DRAFT_TIMEOUT_MS', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const drafter = { createDraft: vi.fn(() => new Promise(() => {})) };

  const result = createDraft(drafter);
  const [, signal] = drafter.createDraft.mock.lastCall;
  await vi.advanceTimersByTimeAsync(DRAFT_TIMEOUT_MS - 1);
  expect(signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1);

  expect(signal.aborted).toBe(true);
  expect(await result).toEqual(RAW_RESULT);
});

it.each(['Open CB-12', JSON.stringify(buildDraft(STEP_TEXTS.slice(1)))])(
  'logs the fallback from %s without the words of the answers',
  async (content) => {
    const { drafter } = await startModel(content);
    const log = { warn: vi.fn() };

    await createDraft(drafter, { log });

    expect(log.warn.mock.lastCall[0].err.stack).not.toMatch(/CB-12/i);
  },
);
