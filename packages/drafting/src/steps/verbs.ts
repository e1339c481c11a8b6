import { createPhraseSet, createWordSet, getKey, hasPhraseAt, matchPhrase } from '../text/phrases';
import { isFact, isPause, type Token } from '../text/tokens';
import { DETERMINERS, isAuxiliary, isContentWord, OBJECT_PRONOUNS } from '../text/vocabulary';

/** Verbs that are rarely a noun or an adjective on a plant floor. */
const PLAIN_VERBS = createWordSet(`
  add adjust align allow apply ask assemble attach bring calibrate carry choose collect compare confirm connect
  continue de-energize deenergize depressurize detach dilute disable disassemble discard disengage dispose don
  enable energize engage ensure enter examine find follow get give go grab hang identify inform insert inspect
  install isolate keep lay leave let listen locate look loosen lubricate make measure move notify observe obtain
  pour prepare put raise re-energize read reassemble reattach recheck reconnect reduce refill refit reinstall
  relieve remove reopen repeat replace restore retighten retorque rotate sanitize secure select send shut soak
  take tell throw tighten try unbolt unclip unhook unload unlock unplug unscrew verify wait wear weigh wipe write
  acknowledge activate deactivate deburr decontaminate degrease deploy discontinue disinfect
  dissolve evacuate extend fasten gather initiate introduce neutralize perform pressurize proceed pry
   recharge recover relight reload remount repack reposition reseat retest retract retrieve review rub
  submit tare terminate uncouple unfasten unlatch unthread unwrap update upload`);

/** Verbs that are also nouns or adjectives: "the drain", "the check valve", "the open door". */
const AMBIGUOUS_VERBS = createWordSet(`
  back blank bleed block blow bolt break brush bump call cap change charge check chock clamp clean clear climb
  clip close coat contact cool count cover crack cut cycle dip discharge disconnect do drain drill drive drop dry
  dump empty feed feel file fill fit flip flush grease ground hand heat hit hold hook hose increase jack jog kill
  label lift light line load lock log lower lube mark mix monitor mount note oil open pack park pick place plug
  position power press prime pull pump purge push radio record release repair report reset restart return rinse
  roll run scan scrape screw scrub seal seat set sign slide slip snug spin spray squeeze stack stand start stay
  step stir stop store strap swap sweep swing switch tag tap tape test thread tie top torque touch turn use
  vacuum vent walk wash watch wrap zero barricade bend bond brace bypass couple crank crimp hoist jumper latch
  level mop plumb pop post tension rack rig sample sand shake shim solder splice strip tilt transfer trim trip twist weld wire`);

/** An ambiguous verb that starts one of these phrases is a verb when an object follows the phrase. */
const VERB_PHRASES = createPhraseSet(`
  back off, back out, bleed off, bleed down, blow down, blow out, check for, check that, clean up, clean out,
  clean off, close up, fill out, fill in, fill up, hook up, hose down, hose off, line up, lock out, lock and tag,
  open up, pick up, plug in, power down, power up, power off, pull out, pull off, set up, sign off, start up,
  switch off, switch on, tag out, test for, top off, top up, turn off, turn on, wash down, watch for, walk around,
  stand to, stand on, return to, slide out, lift off, lift out`);

const COMPLETE_COMMANDS = createPhraseSet(`
  make sure, be sure, be careful, double check, double-check, press start, press stop, press reset, press enter,
  hit start, hit stop, hit reset, stand clear, stand back, stay clear, remember to, call maintenance,
  look at, look for, look inside, go to, go back, go in, go up, go down, go over, go around, try to, shut off, shut down,
  wear safety, wear gloves`);

/** These plain verbs often end a clause, so they need an object: "check for wear", "swing the door shut". */
const CLAUSE_FINAL_VERBS = createWordSet(
  'wear shut secure go enter look read move engage rotate soak try make',
);

/** These verbs take an object without an article in terse speech: "close inlet valve". */
const TERSE_VERBS = createWordSet('open close check record call');
const TERSE_NOUN_PHRASES = createPhraseSet(`
  check valve, check valves, check list, check sheet, check mark, open end, open ended, open position, open flame,
  open flames, open button, open light, open circuit, close button, close position, call button, record book, record sheet`);

/** After a verb-like word, these phrases measure the previous action: "open the tank drain a little". */
const MEASURES = createPhraseSet(`
  all the way, a little, a bit, a few, a couple, a quarter, a half, a full, a turn, a crack, a second, a minute, the whole,
  the entire, the rest of the way, the same way, each time, every, this time, this way, that way, all day`);

/** "Disconnect DS-12" names equipment when it follows "main". */
const NOUNS_BEFORE_TAG = createWordSet('disconnect pump drain vent switch line drive press light lift hose');
const MAX_SUBJECT_LENGTH = 3;

export function isActionVerb(key: string): boolean {
  return PLAIN_VERBS.has(key) || AMBIGUOUS_VERBS.has(key);
}

export function isAdverb(key: string): boolean {
  return (key.endsWith('ly') && !/(pply|mbly|finally|lastly)$/.test(key)) || key === 'always';
}

/** True when a subject and an auxiliary start at `index`, as in "the water will". */
export function startsStatement(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  if (/^(it|that|they|there)'(s|ll|re)$/.test(key)) return true;
  if (/^(it|they|there|that|this)$/.test(key) && isAuxiliary(getKey(tokens, index + 1))) return true;
  if (!DETERMINERS.has(key)) return false;
  for (let offset = 1; offset <= MAX_SUBJECT_LENGTH; offset += 1) {
    const token = tokens[index + offset];
    if (!isContentWord(token) && !isFact(token)) return false;
    const next = getKey(tokens, index + offset + 1);
    if (isAuxiliary(next) || /^(gets|stays?|goes|comes|needs)$/.test(next))
      return !/^(do|don't|have)$/.test(next);
  }
  return false;
}

export function startsObject(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  return (DETERMINERS.has(key) && key !== 'that') || OBJECT_PRONOUNS.has(key);
}

/** True for a content word that does not start the next command. */
function startsBareObject(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  const isCommand = PLAIN_VERBS.has(key) || (AMBIGUOUS_VERBS.has(key) && startsObject(tokens, index + 1));
  return isContentWord(tokens[index]) && !isAdverb(key) && !isCommand;
}

function startsAmbiguousAction(tokens: Token[], index: number): boolean {
  const verb = getKey(tokens, index);
  const phraseEnd = index + matchPhrase(tokens, index, VERB_PHRASES);
  if (phraseEnd > index)
    return (
      verb === 'check' ||
      startsObject(tokens, phraseEnd) ||
      isFact(tokens[phraseEnd]) ||
      startsBareObject(tokens, phraseEnd)
    );
  if (hasPhraseAt(tokens, index + 1, MEASURES) || verb === 'back') return false;
  // "Drain" is a noun in "open the tank drain the water will run out".
  if (startsObject(tokens, index + 1)) return verb === 'check' || !startsStatement(tokens, index + 1);
  if (tokens[index + 1]?.kind === 'tag') return !NOUNS_BEFORE_TAG.has(verb);
  return (
    TERSE_VERBS.has(verb) &&
    !hasPhraseAt(tokens, index, TERSE_NOUN_PHRASES) &&
    startsBareObject(tokens, index + 1)
  );
}

/** True when the words from `index` on read as a command, whatever precedes them. */
export function startsAction(tokens: Token[], index: number): boolean {
  if (hasPhraseAt(tokens, index, COMPLETE_COMMANDS)) return true;
  const verb = getKey(tokens, index);
  if (AMBIGUOUS_VERBS.has(verb)) return startsAmbiguousAction(tokens, index);
  if (!PLAIN_VERBS.has(verb) || isPause(tokens[index + 1])) return false;
  if (CLAUSE_FINAL_VERBS.has(verb))
    return startsObject(tokens, index + 1) && !hasPhraseAt(tokens, index + 1, MEASURES);
  const next = getKey(tokens, index + 1);
  return !isAuxiliary(next) && !['and', 'or', 'then', 'of'].includes(next);
}
