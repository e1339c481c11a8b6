import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { createDraftFromAnswers, findFactDifferences, normalizeDictation } from './index';

const PARAMETERS = { seed: 1910147, numRuns: 300 };

vi.setConfig({ testTimeout: 60_000 });

// A generated fact knows its spoken and its written form, so the oracle shares no code with the drafter.
const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = ['', '', 'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const UNITS = [
  ['volts', 'V'],
  ['amps', 'A'],
  ['p s i', 'psi'],
  ['minutes', 'min'],
  ['millimeters', 'mm'],
  ['foot pounds', 'ft-lb'],
  ['degrees celsius', '°C'],
  ['gallons', 'gal'],
];
const WRITTEN_FACT_PATTERN =
  /[A-Z]+-\d+|-?\d+(?:\.\d+)?(?: (?:V|A|psi|min|mm|ft-lb|°C|gal)\b)?|(?:[Dd]on't|\b[Nn]ot|\b[Nn]ever|\b[Nn]o|\bwithout|\bnothing) \w+/g;

function spellNumber(value) {
  if (value < 20) return SMALL_NUMBERS[value];
  const [head, remainder] =
    value < 100
      ? [TENS[Math.floor(value / 10)], value % 10]
      : [`${SMALL_NUMBERS[Math.floor(value / 100)]} hundred`, value % 100];
  return remainder === 0 ? head : `${head} ${spellNumber(remainder)}`;
}

function generateQuantity([unitName, symbol]) {
  return fc
    .record({
      whole: fc.integer({ min: 2, max: 999 }),
      decimal: fc.option(fc.integer({ min: 1, max: 9 }), { freq: 2 }),
      isNegative: symbol === '°C' ? fc.boolean() : fc.constant(false),
    })
    .map(({ whole, decimal, isNegative }) => {
      const digits = `${isNegative ? '-' : ''}${whole}${decimal ? `.${decimal}` : ''}`;
      const words = `${isNegative ? 'minus ' : ''}${spellNumber(whole)}${decimal ? ` point ${spellNumber(decimal)}` : ''}`;
      return {
        words: `${words} ${unitName}`,
        digits: `${digits} ${unitName}`,
        written: `${digits} ${symbol}`,
      };
    });
}

const plainTag = fc
  .tuple(fc.constantFrom('V', 'P', 'CB', 'DS', 'MCC', 'XV', 'PSV'), fc.integer({ min: 1, max: 999 }))
  .map(([prefix, number]) => ({
    words: `${[...prefix.toLowerCase()].join(' ')} ${spellNumber(number)}`,
    digits: `${prefix}${number}`,
    written: `${prefix}-${number}`,
  }));

/** One fact in three follows a wrong value and a correction. */
function addCorrection(fact) {
  const cue = fc.constantFrom('no sorry', 'sorry', 'i mean', 'no wait', 'uh make that', 'or rather');
  const corrected = fc.tuple(fact, cue, fact).map(([wrong, cueWords, right]) => ({
    words: `${wrong.words} ${cueWords} ${right.words}`,
    digits: `${wrong.digits}, ${cueWords}, ${right.digits}`,
    written: right.written,
  }));
  return fc.oneof(fact, fact, corrected);
}

const tag = addCorrection(plainTag);
const quantity = fc.constantFrom(...UNITS).chain((unit) => addCorrection(generateQuantity(unit)));

/** In a template, "<tag>" and "<quantity>" are facts, and brackets enclose a negation with its next word. */
function generateClause(templates) {
  return fc.tuple(fc.constantFrom(...templates), tag, quantity).map(([template, tagFact, quantityFact]) => {
    const facts = { '<tag>': tagFact, '<quantity>': quantityFact };
    const renderTemplate = (form) =>
      template.replace(/<\w+>/g, (slot) => facts[slot][form]).replace(/[[\]]/g, '');
    const slots = template.match(/<\w+>|(?<=\[)[^\]]+/g) ?? [];
    return {
      words: renderTemplate('words'),
      digits: renderTemplate('digits'),
      facts: slots.map((slot) => facts[slot]?.written ?? slot),
    };
  });
}

function generateAnswer(templates, connectors) {
  const parts = fc.array(fc.tuple(fc.constantFrom(...connectors), generateClause(templates)), {
    minLength: 1,
    maxLength: 8,
  });
  return fc.tuple(parts, fc.boolean()).map(([clauses, isPunctuated]) => ({
    text: clauses
      .map(([connector, clause]) =>
        isPunctuated
          ? `${connector} ${clause.digits}.`.trim().replace(/^./, (letter) => letter.toUpperCase())
          : `${connector} ${clause.words}`,
      )
      .join(' '),
    facts: clauses.flatMap(([, clause]) => clause.facts),
  }));
}

const stepAnswer = generateAnswer(
  [
    'close valve <tag>',
    'open <tag> and apply your lock',
    "you're gonna want to set the limit to <quantity>",
    'we check that <tag> reads <quantity>',
    'if the reading is above <quantity> stop <tag>',
    'wait until the gauge shows <quantity>',
    "[don't open] <tag>",
    'do [not exceed] <quantity>',
    '[never bypass] <tag> while it runs',
    'make sure <tag> is [not running]',
    'confirm there is [no pressure] at <tag>',
    'lift the cover [without touching] the coil',
    'press start and check that [nothing moves]',
    'inspect the check valve and the drain',
    'frobnicate the widget near <tag>',
  ],
  ['', 'then', 'and then', 'uh', 'um okay so', 'after that', 'next', '\n'],
);
const hazardAnswer = generateAnswer(
  [
    'the line holds <quantity>',
    'the motor on <tag> can start',
    '[never stand] near <tag>',
    'the guard does [not cover] the belt',
  ],
  ['and', 'uh also', '\n'],
);
const ppeAnswer = generateAnswer(
  [
    'safety glasses',
    'gloves rated for <quantity>',
    '[no rings]',
    '[never wear] gloves near <tag>',
    'a face shield if you open <tag>',
  ],
  ['', 'and', 'uh', '\n'],
);
const energyAnswer = generateAnswer(
  [
    '<quantity> at <tag>',
    'air at <quantity> from the wall valve',
    'steam and you close <tag>',
    '[no hydraulics]',
    'power but [not at] <tag>',
  ],
  ['and', 'and there is', '\n'],
);

function listWrittenFacts(texts) {
  return texts
    .flatMap((text) => text.match(WRITTEN_FACT_PATTERN) ?? [])
    .map((fact) => fact.replace(/^[DN](?=[a-z])/, (letter) => letter.toLowerCase()));
}

const interview = fc.record({
  purpose: generateAnswer(
    ['this is for servicing <tag>', 'it runs at <quantity>', 'it is [not for] repairs'],
    ['and'],
  ),
  hazards: hazardAnswer,
  ppe: ppeAnswer,
  energySources: energyAnswer,
  steps: stepAnswer,
  verification: stepAnswer,
  restoration: stepAnswer,
});

function getAnswerTexts(answers) {
  return Object.fromEntries(Object.entries(answers).map(([key, answer]) => [key, answer.text]));
}

function listContentTexts(value) {
  return typeof value === 'object' ? Object.values(value).flatMap(listContentTexts) : [String(value)];
}

describe('createDraftFromAnswers', () => {
  it('writes exactly the uncorrected facts of the steps answer, in their order', () => {
    fc.assert(
      fc.property(stepAnswer, ({ text, facts }) => {
        const { steps } = createDraftFromAnswers({ steps: text });

        expect(listWrittenFacts(steps.map((step) => step.text))).toEqual(facts);
      }),
      PARAMETERS,
    );
  });

  it('writes every uncorrected fact of an interview, and no other', () => {
    fc.assert(
      fc.property(interview, (answers) => {
        const content = createDraftFromAnswers(getAnswerTexts(answers));

        const expectedFacts = new Set(Object.values(answers).flatMap((answer) => answer.facts));
        expect(new Set(listWrittenFacts(listContentTexts(content)))).toEqual(expectedFacts);
      }),
      PARAMETERS,
    );
  });

  it('never lists a prohibited item as PPE', () => {
    fc.assert(
      fc.property(ppeAnswer, ({ text }) => {
        const { ppe } = createDraftFromAnswers({ ppe: text });

        expect(ppe.join('\n')).not.toMatch(/rings|gloves near|\bno\b|never/i);
      }),
      PARAMETERS,
    );
  });
});

describe('normalizeDictation', () => {
  it('keeps the facts of text that already has digits and symbols', () => {
    fc.assert(
      fc.property(stepAnswer, ({ text, facts }) => {
        expect(listWrittenFacts([normalizeDictation(normalizeDictation(text))])).toEqual(facts);
      }),
      PARAMETERS,
    );
  });

  it('writes exactly the uncorrected facts, in their order', () => {
    fc.assert(
      fc.property(stepAnswer, ({ text, facts }) => {
        expect(listWrittenFacts([normalizeDictation(text)])).toEqual(facts);
      }),
      PARAMETERS,
    );
  });
});

describe('findFactDifferences', () => {
  it('accepts the rule-based draft', () => {
    fc.assert(
      fc.property(interview.map(getAnswerTexts), (answers) => {
        expect(findFactDifferences(answers, createDraftFromAnswers(answers))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('rejects a draft in which any one number is changed', () => {
    fc.assert(
      fc.property(stepAnswer, fc.nat(), ({ text }, choice) => {
        const content = createDraftFromAnswers({ steps: text });
        const stepsWithNumber = content.steps.filter((step) => /\d/.test(step.text));
        fc.pre(stepsWithNumber.length > 0);
        const step = stepsWithNumber[choice % stepsWithNumber.length];
        step.text = step.text.replace(/\d+/, (digits) => String(Number(digits) + 1000));

        expect(findFactDifferences({ steps: text }, content)).not.toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('rejects a draft in which any one negation is removed', () => {
    const negationPattern = /\b(don't|not|never|no|without|nothing) /i;

    fc.assert(
      fc.property(stepAnswer, fc.nat(), ({ text }, choice) => {
        const content = createDraftFromAnswers({ steps: text });
        const negatedSteps = content.steps.filter((step) => negationPattern.test(step.text));
        fc.pre(negatedSteps.length > 0);
        const step = negatedSteps[choice % negatedSteps.length];
        step.text = step.text.replace(negationPattern, '');

        expect(findFactDifferences({ steps: text }, content)).not.toEqual([]);
      }),
      PARAMETERS,
    );
  });
});
