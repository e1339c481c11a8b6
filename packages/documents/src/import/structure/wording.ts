const ACTION_VERBS = new Set(
  `accept acknowledge acquire activate add adjust advise agitate alert align aliquot allow analyze answer apply approach approve arrange ask aspirate assemble assess assign attach autoclave avoid
  back bag bake barricade begin bleed blend block blow boil bolt bring brush build calculate calibrate call cancel cap capture carry center centrifuge change charge check chock choose clamp clean clear click climb close coat collect combine compare complete conduct configure confirm connect consult contact continue cool copy count couple cover crack create cut cycle
  de-activate de-energise de-energize deactivate decant decontaminate decrease deenergize define delete depress depressurize describe detach determine develop dial dilute dip disable disassemble discard discharge disconnect disengage disinfect dispense dispose dissipate dissolve do document don doff double-check double-click download drag drain draw dress drill drive drop dry dump
  edit eject elute empty enable energise energize engage ensure enter establish estimate evacuate evaluate examine execute exit expose extend extract fasten feed fill filter find finish fit fix flip flush focus fold follow freeze gather get give go grab grasp grease grind ground guide
  hand hang harvest have heat hit hold home homogenize hook identify immerse increase incubate inflate inform initiate inject inoculate input insert inspect install instruct invert investigate isolate jack jog keep label latch launch lay leave let level lift light line list listen load locate lock lockout log look loosen lower lubricate
  maintain make mark measure mix modify monitor mop mount move navigate neutralize note notify observe obtain open operate order pack park pass paste pause perform photograph pick pipet pipette place plug point position post pour power pre-heat preheat prepare press pressurize prime print proceed provide pull pump purge push put
  raise re-energize re-install reach read reassemble reassess reattach recheck reconnect record reduce reenergize refer refill refit reinstall release relieve remove repair repeat replace report request reset restart restore restrain resume resuspend retighten retract retrieve return review right-click rinse roll rotate run
  sample sanitize save scan scrape screw scroll scrub seal search secure see seek select send separate set shake shut sift sign slacken slide soak sonicate specify spin spray spread squeeze stand start stay sterilize stir stop store submerge submit swab swap sweep swing swipe swirl switch
  tag take tap tape tare tell test thaw thread tie tighten tilt titrate toggle top torque touch transfer transport trim try turn twist type unbolt uncap unclamp uncouple undo unhook unlatch unload unlock unplug unscrew update upload use vacuum vent verify view vortex wait walk warm wash watch wear weigh weld wet wipe withdraw wrap write zero`.split(
    /\s+/,
  ),
);

const LEADING_ADVERBS_PATTERN =
  /^(?:(?:[a-z]{3,}ly|always|never|then|now|next|first|also|please|again|don['’]t(?= ))\b,? +)+/;
const CONDITION_PATTERN =
  /^(?:if|when|whenever|once|after|before|while|using|with|to|for|in|on|at|from|upon|prior|during|as|based|under)\b/;
const OBLIGATION_PATTERN = /\b(?:shall|must|should|will|needs? to|is to be|are to be)\b/;
/** In "Test results are stored", the first word is a noun. */
const STATEMENT_PATTERN =
  /^\S+ (?:(?!that\b|if\b|the\b|sure\b|all\b|it\b|you\b|there\b)\S+ )?(?:is|are|was|were|should|will|can|may|has|looks)\b/;
const PROHIBITION_PATTERN = /^(?:do not|don['’]t|never)\b/i;
const FORBIDDING_HEADING_PATTERN =
  /^(?:do nots?|don['’]?ts?|never|avoid|(?:prohibited|forbidden)(?: \w+)?|not (?:allowed|permitted)|you must (?:not|never)|(?:what|things) (?:\w+ ){0,2}(?:not to do|(?:not|never) do|to avoid))\W*$/i;
const FORBIDDING_LEAD_IN_PATTERN =
  /(?:\b(?:(?:do|must|shall|should|may) not|never|avoid|prohibited|forbidden|not allowed|not permitted)|don['’]t)(?: (?:do|use|wear|to|any|of|the|following|these|this|things|from|ever))*:$|^(?:under no circumstances?|at no time|on no account)\b.{0,60}:$/i;
const MAX_HEADING_WORD_COUNT = 10;
/** A shorter line ends where its author ended it. */
export const MIN_WRAPPED_LINE_LENGTH = 40;
/** The wording of a sentence shows in its start. */
const MAX_INSPECTED_LENGTH = 300;

export function countWords(text: string): number {
  return text.split(/\s+/).length;
}

function startsWithVerb(clause: string): boolean {
  const text = clause.trim();
  const firstWords = [text, text.replace(LEADING_ADVERBS_PATTERN, '')].map(
    (part) => /^[a-z-]+/.exec(part)?.[0],
  );
  return firstWords.some((word) => ACTION_VERBS.has(word ?? '')) && !STATEMENT_PATTERN.test(text);
}

export function isProhibition(text: string): boolean {
  return PROHIBITION_PATTERN.test(text);
}

/** Returns true for an English command, also after a condition: "If it leaks, close the valve". */
export function isCommand(text: string): boolean {
  const start = text.slice(0, MAX_INSPECTED_LENGTH).toLowerCase();
  if (isProhibition(start) || startsWithVerb(start)) return true;
  return (
    CONDITION_PATTERN.test(start) &&
    start
      .split(/,| then /)
      .slice(1)
      .some(startsWithVerb)
  );
}

/** Returns true for a command, or for a duty such as "The operator shall close the valve". */
export function isInstruction(text: string): boolean {
  const textAfterLabel = text.replace(/^[^:.]{1,40}: +/, '');
  return isCommand(text) || isCommand(textAfterLabel) || OBLIGATION_PATTERN.test(text);
}

export function startsWithCondition(text: string): boolean {
  return CONDITION_PATTERN.test(text.toLowerCase());
}

/** Returns true for text that has a subject and a verb, as "This procedure applies to:" has. */
export function isClause(text: string): boolean {
  return /\b(?:is|are|will|you|this|these|includes?|applies|needs?|requires?)\b/i.test(text);
}

/** Returns true for a heading or a line that forbids each item of the list under it, such as "Never:". */
export function forbidsList(text: string): boolean {
  return FORBIDDING_HEADING_PATTERN.test(text) || FORBIDDING_LEAD_IN_PATTERN.test(text);
}

/** Returns true for a line whose last word cannot end a sentence. */
export function endsMidSentence(text: string): boolean {
  return /(?:,|\b(?:and|or))$/.test(text) || endsMidPhrase(text);
}

/** Returns true for a line whose last word cannot end a list item either. */
export function endsMidPhrase(text: string): boolean {
  // In capitals, a final "A" is more often a name or a unit than an article.
  const words = isUppercase(text) && !text.endsWith(' A') ? text.toLowerCase() : text;
  return /\b(?:the|an?|of|to|with|for|than|from|is|are|be|not|at|by|into|before|after|until|if|when|between|exceeds?|least|approximately)$/.test(
    words,
  );
}

export function isUppercase(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);
}

/** Returns true for a short phrase that is neither a sentence, a formula nor a label with its value. */
export function isHeadingLike(text: string): boolean {
  return (
    /^[\p{L}\d]/u.test(text) &&
    !/[.,;!]$|[=\t_]|: \S/.test(text) &&
    countWords(text) <= MAX_HEADING_WORD_COUNT
  );
}

export function isMajority<Item>(items: Item[], isMatch: (item: Item) => boolean): boolean {
  return items.length > 0 && items.filter(isMatch).length * 2 >= items.length;
}
