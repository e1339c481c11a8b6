import { applyResult, finalizeUtterance, INITIAL_TRANSCRIPT_STATE } from './utterance-tracker';

const PAUSE = Symbol('pause');

function createFinal(transcript) {
  return { transcript, isFinal: true };
}

/** A string is a partial result. The end of `events` is the end of the session. */
function listFinalTexts(platform, events) {
  let state = INITIAL_TRANSCRIPT_STATE;
  const utterances = [];
  for (const event of [...events, PAUSE]) {
    const result = typeof event === 'string' ? { transcript: event, isFinal: false } : event;
    const update =
      event === PAUSE ? finalizeUtterance(state) : applyResult(state, result, platform === 'ios');
    state = update.state;
    utterances.push(...update.utterances);
  }
  return utterances.filter(({ isFinal }) => isFinal).map(({ text }) => text);
}

describe('one growing transcript (iOS before 18)', () => {
  it.each([
    [
      'splits at each pause',
      ['Open', 'Open the valve', PAUSE, 'Open the valve next', 'Open the valve next question'],
      ['Open the valve', 'next question'],
    ],
    [
      'keeps a repeated word',
      ['Next', PAUSE, 'Next next', PAUSE, 'Next next next'],
      ['Next', 'next', 'next'],
    ],
    [
      'ignores punctuation added to reported words',
      ['open the valve', PAUSE, 'Open the valve. Skip'],
      ['open the valve', 'Skip'],
    ],
    [
      'keeps the boundary when reported words become a number',
      ['It runs on four eighty volts', PAUSE, 'It runs on 480 V next question'],
      ['It runs on four eighty volts', 'next question'],
    ],
    [
      'keeps the boundary when a reported word is split',
      ['Apply the lockout', PAUSE, 'Apply the lock out finish'],
      ['Apply the lockout', 'finish'],
    ],
    [
      'keeps the boundary when an early word is removed',
      ['Um open the main valve', PAUSE, 'Open the main valve skip'],
      ['Um open the main valve', 'skip'],
    ],
    [
      'does not repeat the session in its final result',
      ['Open it', PAUSE, 'Open it finish', PAUSE, createFinal('Open it. Finish.')],
      ['Open it', 'finish'],
    ],
    [
      'detects an unmarked reset after a pause',
      ['Next step', PAUSE, 'Next', 'Next question'],
      ['Next step', 'Next question'],
    ],
    [
      'detects an unmarked reset without a pause',
      ['Close the main supply valve', 'Drain', 'Drain the line'],
      ['Close the main supply valve', 'Drain the line'],
    ],
  ])('%s', (_title, events, expectedTexts) => {
    expect(listFinalTexts('ios', events)).toEqual(expectedTexts);
  });
});

describe('inferred final results (iOS 18)', () => {
  it.each([
    [
      'starts an utterance after each final result',
      ['Open it', createFinal('Open it.'), ' Next', createFinal(' Next'), ' Next', ' Next question'],
      ['Open it.', 'Next', 'Next question'],
    ],
    ['ignores a final result that follows the pause', ['Skip', PAUSE, createFinal('Skip.')], ['Skip']],
    ['ignores the empty last result', ['Skip', createFinal('Skip'), createFinal('')], ['Skip']],
    ['ignores a repeated last result', ['Skip', createFinal('Skip'), createFinal(' Skip')], ['Skip']],
    [
      'does not repeat text when the transcript keeps growing',
      ['Open it', createFinal('Open it'), ' Open it go', ' Open it go back'],
      ['Open it', 'go back'],
    ],
  ])('%s', (_title, events, expectedTexts) => {
    expect(listFinalTexts('ios', events)).toEqual(expectedTexts);
  });
});

describe('segments (Android)', () => {
  it.each([
    ['keeps equal segments', [createFinal('next'), createFinal(' next')], ['next', 'next']],
    [
      'prefers the final text of a segment',
      ['close the bell', createFinal('Close the valve')],
      ['Close the valve'],
    ],
    [
      'keeps the partial text of an empty segment',
      ['drain it', createFinal(''), 'skip'],
      ['drain it', 'skip'],
    ],
    [
      'reports only the rest of a segment that spans a pause',
      ['drain it', PAUSE, 'drain it finish', createFinal('Drain it. Finish.')],
      ['drain it', 'Finish.'],
    ],
  ])('%s', (_title, events, expectedTexts) => {
    expect(listFinalTexts('android', events)).toEqual(expectedTexts);
  });
});

it('reports nothing for an unchanged partial result', () => {
  const result = { transcript: 'Open', isFinal: false };
  const { state } = applyResult(INITIAL_TRANSCRIPT_STATE, result, true);

  expect(applyResult(state, result, true).utterances).toEqual([]);
});
