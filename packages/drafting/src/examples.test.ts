import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createDraftFromAnswers, findFactDifferences, normalizeDictation } from './index';

const EXPECTED_PREFIX = '=> ';

/** An example is the lines of an answer, then one "=> " line for each expected item, then a blank line. */
function readExamples(fileName) {
  const text = readFileSync(new URL(`../examples/${fileName}.txt`, import.meta.url), 'utf8');
  return text
    .trim()
    .split('\n\n')
    .map((block) => {
      const lines = block.split('\n');
      return [
        lines.filter((line) => !line.startsWith(EXPECTED_PREFIX)).join('\n'),
        lines
          .filter((line) => line.startsWith(EXPECTED_PREFIX))
          .map((line) => line.slice(EXPECTED_PREFIX.length)),
      ];
    });
}

const listSteps = (content) => content.steps.map((step) => step.text);
const listNotes = (content) => content.safetyNotes.map((note) => note.text);
const listLabelledNotes = (content) => listNotes(content).map((text) => `note: ${text}`);

function listPpe(content) {
  return [
    ...content.ppe,
    ...listLabelledNotes(content),
    ...(content.isPpeNotRequired ? ['(not required)'] : []),
  ];
}

function listEnergySources(content) {
  const rows = content.energySources.map(({ type, magnitude, isolationPoint, method }) =>
    [type, magnitude, isolationPoint, method].map((cell) => cell || '-').join(' | '),
  );
  return [...rows, ...listLabelledNotes(content)];
}

describe.each([
  ['steps-spoken', 'steps', listSteps],
  ['steps-written', 'steps', listSteps],
  ['steps-conditions', 'steps', listSteps],
  ['steps-negations', 'steps', listSteps],
  ['steps-corrections', 'steps', listSteps],
  ['ppe', 'ppe', listPpe],
  ['energy-sources', 'energySources', listEnergySources],
  ['hazards', 'hazards', listNotes],
  ['titles', 'purpose', (content) => [content.title]],
])('%s', (fileName, answerKey, listItems) => {
  const examples = readExamples(fileName);

  it.each(examples)('drafts %j', (answer, expectedItems) => {
    expect(listItems(createDraftFromAnswers({ [answerKey]: answer }))).toEqual(expectedItems);
  });

  it('passes the fact check on every draft', () => {
    const differences = examples
      .map(([answer]) => ({ [answerKey]: answer }))
      .flatMap((answers) => findFactDifferences(answers, createDraftFromAnswers(answers)));

    expect(differences).toEqual([]);
  });
});

describe.each(['dictation', 'dictation-corrections'])('%s', (fileName) => {
  const examples = readExamples(fileName);

  it.each(examples)('normalizes %j', (text, [expectedText]) => {
    expect(normalizeDictation(text)).toBe(expectedText);
  });

  it('changes nothing in its own output', () => {
    const texts = examples.map(([, [expectedText]]) => expectedText);

    expect(texts.map(normalizeDictation)).toEqual(texts);
  });
});
