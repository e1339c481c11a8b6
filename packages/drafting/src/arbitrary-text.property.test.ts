import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { createDraftFromAnswers, listFactRanges } from './index';

const PARAMETERS = { seed: 1910119, numRuns: 500 };

vi.setConfig({ testTimeout: 60_000 });

const VOCABULARY =
  `open close the a valve drain lock check then and if not don't never no sorry wait i mean you're gonna
  want to two four twenty hundred point oh half one v c b volts p s i inches minus to between step next okay so um
  scratch that actually gloves air 12 0.5 3/8 DS-12 480V , . ; ( ) ... \n`.split(/ +/);
const shuffledSpeech = fc
  .array(fc.constantFrom(...VOCABULARY), { maxLength: 40, size: 'max' })
  .map((words) => words.join(' '));

describe('createDraftFromAnswers', () => {
  it('keeps every negation and digit of shuffled words that hold no correction', () => {
    const countFacts = (text) => text.match(/\b(not|don't|never)\b|DS-12|0\.5|3\/8|480V/gi)?.length ?? 0;
    const uncorrectedSpeech = shuffledSpeech.map((text) =>
      text.replace(/\b(sorry|no|mean|scratch|actually|step)\b/g, ''),
    );

    fc.assert(
      fc.property(uncorrectedSpeech, (text) => {
        const { steps } = createDraftFromAnswers({ steps: text });

        expect(countFacts(steps.map((step) => step.text).join(' '))).toBeGreaterThanOrEqual(countFacts(text));
      }),
      PARAMETERS,
    );
  });

  it('returns no empty step, note or item for any text', () => {
    fc.assert(
      fc.property(fc.oneof(shuffledSpeech, fc.string({ unit: 'binary' })), (text) => {
        const content = createDraftFromAnswers({
          purpose: text,
          hazards: text,
          ppe: text,
          energySources: text,
          steps: text,
        });

        expect([
          ...content.ppe,
          ...[...content.steps, ...content.safetyNotes].map((item) => item.text),
        ]).not.toContain('');
      }),
      PARAMETERS,
    );
  });
});

describe('listFactRanges', () => {
  it('returns ordered ranges that do not overlap', () => {
    fc.assert(
      fc.property(shuffledSpeech, (text) => {
        const offsets = listFactRanges(text).flatMap(({ start, end }) => [start, end]);

        expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
      }),
      PARAMETERS,
    );
  });
});
