/** Asks for a test of the isolation itself. */
const DIRECT_TEST_PATTERNS = [
  /\b(verif\w+|confirm|prove|test|check)( \S+){0,2} (isolation|lockout)\b(?! (points?|devices?|tags?|locks?|valves?))/,
  /\b(try|tries|attempt)\w*( \S+){0,2} (start|restart|operate|run|cycle)\b/,
  /\btry[- ]?(start|out)\b|\btest[- ]start\b|\blive-dead-live\b|\babsence of voltage\b|\btest for (dead|voltage)\b/,
];
const CHECKING_PATTERN =
  /\b(verif\w+|confirm\w*|prove|test\w*|check\w*|ensure|make (sure|certain)|measure|press|push)\b/;
/** The result that shows zero energy. */
const ZERO_ENERGY_PATTERNS = [
  /(\bnot|n['’]t|\bcannot) (re)?(start|run|move|operate|cycle|turn)\b/,
  /\bnothing (\S+ )?(starts?|moves?|runs?|happens?)\b/,
  /\bno (\S+ )?(voltage|pressure|power|energy|movement|motion|flow)\b/,
  /\bzero\b|(?<![\d.,])0 ?(v|vac|vdc|volts?|psig?|bar|kpa)\b|\breads 0\b(?![.,]\d)/,
  /\b(is|are) (\S+ )?(dead|isolated|de-?energi[sz]ed|depressuri[sz]ed)\b/,
];

/** True when `text`, a step with its checks, tests that the isolation holds. */
export function verifiesIsolation(text: string): boolean {
  const lowercaseText = text.toLowerCase();
  const matchesText = (pattern: RegExp): boolean => pattern.test(lowercaseText);
  return (
    DIRECT_TEST_PATTERNS.some(matchesText) ||
    (matchesText(CHECKING_PATTERN) && ZERO_ENERGY_PATTERNS.some(matchesText))
  );
}
