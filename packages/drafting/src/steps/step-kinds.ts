export interface LockoutContext {
  isLockout: boolean;
  /** The tags of the energy sources' isolation points. */
  isolationTags: Set<string>;
}

/** Up to five words. The bounds keep every pattern linear. */
const GAP = String.raw`(?: \S{1,30}){0,5}? `;
const LOCK = String.raw`(?:pad)?locks?\b(?! ?(?:nut|washer|ring|pin|screw|collar))`;
const SWITCH = String.raw`(?:disconnect|breaker|isolator|main switch|fuses?\b|power\b|(?:CB|DS)-\d)`;

function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${alternatives.join('|')})`, 'i');
}

const LOCK_APPLICATION = createPattern(
  String.raw`(?:lock|tag)(?:${GAP}|-)?out\b`,
  String.raw`(?:apply|put|hang|attach|place|install|add|throw|fit|snap)${GAP}(?:${LOCK}|hasp)`,
  String.raw`lock (?:and tag|it|them|off|both|each|all|[A-Z]{1,4}-\d|the${GAP}(?:${SWITCH}|valve|handle))`,
  String.raw`loto\b`,
);
const LOCK_REMOVAL = createPattern(
  String.raw`(?:remove|removes|take|takes|pull|pulls)${GAP}(?:${LOCK}|lockout|loto\b)`,
  String.raw`unlock${GAP}(?:${SWITCH}|valve)`,
);
const ISOLATION = createPattern(
  'isolat',
  'de-?energi[sz]',
  'depressuri[sz]',
  String.raw`unplug\b`,
  String.raw`chock\b`,
  String.raw`rack${GAP}out\b`,
  String.raw`(?:open|pull|throw|trip|kill|cut|remove|(?:turn|switch|shut|flip) off)${GAP}${SWITCH}`,
  String.raw`${SWITCH}${GAP}off\b`,
  String.raw`(?:close|shut|turn off)${GAP}(?:gas|steam|air|fuel|supply)\b`,
  String.raw`disconnect${GAP}(?:battery|air|supply|power)`,
  String.raw`(?:bleed|relieve|release|vent|dump)${GAP}(?:pressure|air|tension|accumulator|steam|line)`,
  String.raw`bleed (?:it )?(?:off|down)\b`,
  String.raw`to discharge\b|discharge${GAP}cap`,
  String.raw`(?:block|pin)${GAP}(?:ram|platen|blade|arm|bed|boom)\b`,
  String.raw`(?:insert|install|put|set)${GAP}(?:safety (?:block|pin|prop)|blind|blank|grounds)`,
);
const LOCKOUT_ISOLATION = createPattern(
  String.raw`(?:close|shut)${GAP}(?:valves?\b|[A-Z]?V-\d)`,
  String.raw`(?:bleed|vent|drain)\b`,
);
const ZERO_ENERGY_TEST = createPattern(
  String.raw`zero\b(?! the)|dead\b|(?<![\d.,])0 ?(?:V|psi|bar)`,
  String.raw`(?:no|absence of|for) (?:voltage|power|pressure|movement|motion|flow)`,
  String.raw`nothing (?:\S{1,30} )?(?:mov|happen|start|run|turn|com)`,
  String.raw`(?:not|\w{2,6}n['’]t|cannot|never) (?:start|run|move|turn|come on|energi|spin)`,
  String.raw`try${GAP}(?:start|run|cycl)`,
);
const VERIFICATION = createPattern(String.raw`verify\b`, String.raw`test${GAP}(?:atmosphere|oxygen|LEL)\b`);
const FUNCTIONAL_TEST = createPattern(
  'leak',
  String.raw`run(?:s|ning)?\b`,
  'vibrat',
  'normal',
  'smooth',
  'noise',
);
const PREPARATION =
  /^(?:[^,.]{1,80}, )?(?:wait|let|allow|tell|notify|call|keep|close|shut|stop|turn off|sign|(?:don't|do not|never)|put (?:the|your) key|(?:open|crack) (?:\S{1,30} ){0,3}(?:valve|drain|vent|bleeder|V-\d+))\b/i;

export function appliesLock(text: string): boolean {
  return LOCK_APPLICATION.test(text) && !LOCK_REMOVAL.test(text);
}

export function isZeroEnergyTest(text: string): boolean {
  return ZERO_ENERGY_TEST.test(text);
}

export function isFunctionalTest(text: string): boolean {
  return FUNCTIONAL_TEST.test(text);
}

/** True for a step that makes the machine safe. Any other step after the lock counts as work on the machine. */
export function isPreparationStep({ text, critical }: { text: string; critical: boolean }): boolean {
  return !LOCK_REMOVAL.test(text) && (critical || PREPARATION.test(text));
}

export function isCriticalStep(text: string, { isLockout, isolationTags }: LockoutContext): boolean {
  if (
    [LOCK_APPLICATION, LOCK_REMOVAL, ISOLATION, ZERO_ENERGY_TEST, VERIFICATION].some((pattern) =>
      pattern.test(text),
    )
  )
    return true;
  return (
    isLockout &&
    (LOCKOUT_ISOLATION.test(text) || text.split(/[\s,.]+/).some((word) => isolationTags.has(word)))
  );
}
