import { createPhraseSet, createWordSet } from './phrases';
import type { Token } from './tokens';

export const DETERMINERS = createWordSet(`
  the a an your my our their its his her this that these those each every all both any some another either`);

export const OBJECT_PRONOUNS = createWordSet('it them everything everyone everybody anything yourself');

export const SUBJECT_PRONOUNS = createWordSet(`
  i you we they he she who which nobody someone somebody anyone
  i'm you're we're they're i'll you'll we'll they'll it'll that'll you've we've you'd`);

/** These can end a clause, as in "turn it off". */
export const PARTICLES = createWordSet('on off in out up down back over away around through');

export const PREPOSITIONS = createWordSet(`
  to of for with without from at by into onto near under above below between behind inside outside across
  against along toward towards past per than as like about within during via`);

export const CONJUNCTIONS = createWordSet('and or but nor so then because plus otherwise');

export const COPULAS = createWordSet(`is are was were be been being am isn't aren't wasn't weren't`);

const MODALS = createWordSet(`
  will would can could should must may might shall won't wouldn't can't cannot couldn't shouldn't mustn't
  do does did don't doesn't didn't has have had hasn't haven't gonna gotta wanna`);

/** These words make an action depend on something that may not happen. */
export const HYPOTHETICAL_CONDITIONS = createPhraseSet(
  'if, only if, even if, unless, in case, provided, as long as',
);

export const TEMPORAL_CONDITIONS = createPhraseSet(`
  when, whenever, once, after, before, while, as soon as, now that, only when, only after, only once, prior to`);

export const PROHIBITIONS = createPhraseSet(`
  don't, dont, do not, never, must not, avoid, under no circumstances, at no time, at no point, on no account`);

/** These phrases contain a negation and ask for something. */
export const REMINDERS = createPhraseSet(`don't forget, dont forget, do not forget, never forget`);

/** A number after one of these nouns names the item: "boiler two". */
export const EQUIPMENT_NOUNS = createWordSet(`
  pump valve breaker disconnect panel motor fan blower boiler tank line unit conveyor compressor chiller mixer
  oven dock door bay aisle zone cell station circuit feeder bucket cabinet heater reactor kettle filler tower
  room building number step terminal position channel class category level grade type size bank press`);

const NEGATIONS = createWordSet(`
  no not never none nothing nobody nowhere neither without cannot dont doesnt cant wont isnt arent shouldnt`);

const SUBORDINATORS = createWordSet(
  'if when whenever once after before while until till unless whether where',
);

const FUNCTION_WORDS = new Set(
  [
    DETERMINERS,
    OBJECT_PRONOUNS,
    SUBJECT_PRONOUNS,
    PARTICLES,
    PREPOSITIONS,
    CONJUNCTIONS,
    COPULAS,
    MODALS,
    NEGATIONS,
    SUBORDINATORS,
    createWordSet(`it's that's there's there here next finally first now again only also just okay`),
  ].flatMap((words) => [...words]),
);

export function isNegation(key: string): boolean {
  return NEGATIONS.has(key) || key.endsWith("n't");
}

export function isAuxiliary(key: string): boolean {
  return COPULAS.has(key) || MODALS.has(key);
}

/** True for a word that may be a noun, a verb or an adjective. */
export function isContentWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && !FUNCTION_WORDS.has(token.key);
}
