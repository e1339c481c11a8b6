import { ANSWER_KEYS, type Answers, type GeneratedContent } from '@sop/domain';

import { isNoPpeAnswer } from '../fields/ppe';
import { cleanSpeech, isEmptyAnswer, recognizeSpeech } from '../speech/clean-speech';
import { applyCorrections } from '../speech/corrections';
import { isFact, type Token } from '../text/tokens';
import { findNegationDifferences, findProhibitedPpe } from './negation-differences';
import { findReorderedOpposites, findSwappedOpposites } from './opposite-differences';
import { isBareOne } from './recognize-facts';

const STEP_ANSWER_KEYS = ['steps', 'verification', 'restoration'] as const;

/** Returns each way to read a fact. Two facts are equal when they share a reading; the first is the likeliest. */
function listReadings({ quantity, text }: Token): string[] {
  if (!quantity) return [text.toUpperCase().replace(/^([A-Z]+)-/, '$1')];
  const { number, spokenNumber, unit, isUnitUncertain } = quantity;
  const sign = /^(±|plus or minus)/i.test(spokenNumber) ? '±' : '';
  const values = [spokenNumber.toLowerCase().replace(/(?<=[a-z])-/g, ' ')];
  if (number.value !== null) values.unshift(sign + String(Number(number.value.toPrecision(15))));
  if (!unit) return values;
  return [...values.map((value) => `${value} ${unit.symbol}`), ...(isUnitUncertain ? values : [])];
}

function listFacts(texts: Token[][]): Token[] {
  return texts.flat().filter(isFact);
}

function listMissingFacts(facts: Token[], otherFacts: Token[]): Token[] {
  const readings = new Set(otherFacts.flatMap(listReadings));
  return facts.filter(
    (fact) => !isBareOne(fact) && !listReadings(fact).some((reading) => readings.has(reading)),
  );
}

function getFactClass(fact: Token): string {
  return fact.kind === 'tag' ? 'tag' : (fact.quantity?.unit?.dimension ?? '');
}

/**
 * Returns the facts of `spoken` that `written` does not have in the same order, among those of their class.
 * It finds "close V-2, open V-1" for "close V-1, open V-2", where no fact is absent.
 */
function listMisplacedFacts(spoken: Token[], written: Token[]): Token[] {
  const positionsByReading = new Map<string, number[]>();
  for (let index = written.length - 1; index >= 0; index -= 1) {
    for (const reading of written.slice(index, index + 1).flatMap(listReadings)) {
      const positions = positionsByReading.get(reading) ?? [];
      positions.push(index);
      positionsByReading.set(reading, positions);
    }
  }
  const lastPositions = new Map<string, number>();
  return spoken.filter((fact) => {
    const factClass = getFactClass(fact);
    const positions = positionsByReading.get(listReadings(fact)[0] ?? '');
    if (factClass === '' || fact.quantity?.isUnitUncertain || !positions) return false;
    while ((positions.at(-1) ?? Infinity) < (lastPositions.get(factClass) ?? 0)) positions.pop();
    const position = positions.at(-1);
    if (position !== undefined) lastPositions.set(factClass, position);
    return position === undefined;
  });
}

/** True when a faithful draft may reorder the words: "close V-1 after you open V-2". */
function mayBeReordered(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) => /^(before|after|once|prior)$/.test(token.key) && tokens[index + 1]?.key !== 'that',
  );
}

function readAnswers(answers: Answers, keys: readonly (keyof Answers)[]): Token[][] {
  return keys
    .map((key) => ({ key, tokens: cleanSpeech(answers[key]) }))
    .filter(({ key, tokens }) => !isEmptyAnswer(tokens) && !(key === 'ppe' && isNoPpeAnswer(tokens)))
    .map(({ tokens }) => tokens);
}

function readTexts(texts: (string | undefined)[]): Token[][] {
  return texts.map(recognizeSpeech).filter((tokens) => {
    const afterLabel = tokens.slice(tokens.findIndex((token) => token.key === ':') + 1);
    const saysNone = isEmptyAnswer(afterLabel) || isNoPpeAnswer(afterLabel);
    return !saysNone || tokens.some(isFact);
  });
}

function describeFacts(change: string, facts: Token[]): string[] {
  return facts.map((fact) => `${change} ${fact.kind} "${fact.text}"`);
}

/**
 * Describes each quantity, tag and negation that `content` adds, drops or moves, and each word that it swaps for its
 * opposite, compared with `answers` after the speaker's corrections. The result is empty for a faithful draft.
 */
export function findFactDifferences(answers: Answers, content: GeneratedContent): string[] {
  const stepAnswers = readAnswers(answers, STEP_ANSWER_KEYS);
  const otherAnswers = readAnswers(
    answers,
    ANSWER_KEYS.filter((key) => !STEP_ANSWER_KEYS.some((stepKey) => stepKey === key)),
  );
  const steps = readTexts([content.steps.flatMap((step) => [step.sectionTitle ?? '', step.text]).join('\n')]);
  const notes = readTexts((content.safetyNotes ?? []).map((note) => note.text));
  const fields = readTexts([
    content.purpose,
    content.scope,
    content.equipment,
    ...content.ppe,
    ...(content.energySources ?? []).flatMap((source) => [
      source.magnitude,
      source.isolationPoint,
      source.method,
      source.verification,
    ]),
  ]);
  const title = cleanSpeech(content.title);
  const contentFacts = listFacts([title, ...fields, ...notes, ...steps]);
  const stepFacts = listFacts(steps);
  // A draft may repeat a correction verbatim, which adds neither the withdrawn value nor the "no".
  const correctedSteps = steps.map(applyCorrections);
  const correctedTexts = [...[...fields, ...notes].map(applyCorrections), ...correctedSteps];
  const orderedAnswers = stepAnswers.filter((tokens) => !mayBeReordered(tokens));
  const ppeAnswer = cleanSpeech(answers.ppe);
  const claimsNoPpe = content.isPpeNotRequired === true && !isNoPpeAnswer(ppeAnswer);

  const differences = [
    // A tag in the table of energy sources does not make up for its absence from the step.
    ...describeFacts('dropped', listMissingFacts(listFacts(stepAnswers), listFacts([...steps, ...notes]))),
    ...describeFacts('dropped', listMissingFacts(listFacts(otherAnswers), contentFacts)),
    ...describeFacts(
      'added',
      listMissingFacts(listFacts([title, ...correctedTexts]), listFacts([...stepAnswers, ...otherAnswers])),
    ),
    ...orderedAnswers.flatMap((tokens) =>
      describeFacts('moved', listMisplacedFacts(listFacts([tokens]), stepFacts)),
    ),
    ...findSwappedOpposites([...otherAnswers, ...stepAnswers], correctedTexts),
    // The right word in a note or in the table of energy sources does not make up for the wrong one in a step.
    ...findSwappedOpposites(stepAnswers, correctedSteps),
    ...orderedAnswers.flatMap((tokens) => findReorderedOpposites(tokens, correctedSteps)),
    ...findNegationDifferences([...otherAnswers, ...stepAnswers], correctedTexts, title),
    ...findProhibitedPpe(ppeAnswer, readTexts(content.ppe)),
    ...(claimsNoPpe ? ['added negation "no PPE required"'] : []),
  ];
  return [...new Set(differences)];
}
