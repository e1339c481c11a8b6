const PPE_NOUN_PATTERN =
  /\b(?:gloves?(?! ?box)|gauntlets|glasses|goggles|spectacles|eyewear|face ?(?:shield|guard|mask)s?|visors?|hard ?hats?|helmets?|bump caps?|ear ?(?:plugs|muffs|defenders)|(?:hearing|eye|ear|face|head|hand|foot|fall|respiratory) protection|respirators?|scba|breathing apparatus|(?:dust|face|n95|surgical|gas) masks?|boots|shoes|footwear|(?:lab|laboratory) ?coats?|aprons?|gowns?|coveralls?|overalls|(?:safety|fall|body) harness(?:es)?|vests?|hair ?nets?|(?:flash|tyvek|chemical|protective|bunny) suits?|(?:fr|rated|resistant|protective) clothing|long pants|(?:gas|h2s) (?:monitors?|detectors?)|spats|chaps|(?:acid|rain|hazmat) suits?|(?:aluminized|welding|leather|fr) (?:jackets?|coats?|sleeves)|knee ?pads|beard ?nets?|welding hoods?|hi-?vis(?:ibility)? (?:clothing|jackets?))\b/i;
/** Words that cannot be part of an item's name. */
const BOUNDARY_WORD_PATTERN =
  /^(?:wear|wears|wearing|worn|use|using|have|don|put|on|an?|the|your|their|of|with|in|as|to|is|are|be|must|shall|should|always|proper|appropriate|suitable|required|requires?|following|includes?|including|minimum|ppe|pair|pairs|both|also|plus|for|when|that|e\.g\.?|i\.e\.?|[-–—•])$/i;
const NEGATION_PATTERN =
  /\b(?:not|no|never|avoid|without|remove|removed|removing|take off|prohibited|forbidden|dangerous|unsafe|catch|caught|entangle\w*|banned|unnecessary|optional|n\/a|instead of|rather than)\b|n['’]t\b|cannot|[✗✘❌🚫]/iu;
/** "(not latex)" narrows an item down. "(not required)" rules it out. */
const QUALIFIER_PATTERN =
  /, not (?:latex|vinyl|cotton|cloth|leather|disposable)$|\((?:not|no) (?!required|needed|allowed|permitted|necessary|mandatory|recommended|applicable|worn|used)\w+\)/gi;
const FORBIDDING_PATTERN =
  /\b(?:(?:do|must|shall|should|may) not|don['’]t|cannot|never|avoid|prohibited|forbidden|banned|dangerous|unsafe|not (?:allowed|permitted|to be))\b|^(?:no|remove|take off) \p{L}/iu;
/** "No respirator needed" has a negation and forbids nothing. */
const EXEMPTION_PATTERN =
  /(?:not|n['’]t) (?:need|require|have to|forget)\b|^no\b.{0,80}\b(?:required|needed|necessary|exceptions?)\b|^no (?:\w+ )?ppe\W*$/i;
const CLAUSE_BOUNDARY_PATTERN =
  /[.;!]\s+|\n|,? (?:but|however)\b|(?:,| and) (?=do not|don['’]t|never|not\b|no\b)/i;
const ITEM_BOUNDARY_PATTERN = /[,;:()|+&]|\b(?:and|or)\b/i;
const MAX_MODIFIER_COUNT = 4;

export function namesPpe(text: string): boolean {
  return PPE_NOUN_PATTERN.test(text);
}

export function isNegated(text: string): boolean {
  return NEGATION_PATTERN.test(text.replace(QUALIFIER_PATTERN, ''));
}

/** Returns true when a clause of `text`, a line of a PPE section, forbids something. */
export function hasForbiddingClause(text: string): boolean {
  return text
    .split(CLAUSE_BOUNDARY_PATTERN)
    .some((clause) => FORBIDDING_PATTERN.test(clause) && !EXEMPTION_PATTERN.test(clause));
}

export function capitalizeFirstLetter(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function extractName(phrase: string): string | null {
  const match = PPE_NOUN_PATTERN.exec(phrase);
  if (!match) return null;
  const wordsBefore = phrase.slice(0, match.index).split(/\s+/);
  const boundaryIndex = wordsBefore.findLastIndex((word) => BOUNDARY_WORD_PATTERN.test(word));
  return capitalizeFirstLetter(
    (
      wordsBefore
        .slice(boundaryIndex + 1)
        .slice(-MAX_MODIFIER_COUNT - 1)
        .join(' ') + match[0]
    ).trim(),
  );
}

/** Returns the PPE that `text` names in clauses that match `clausePattern` and have no negation. */
export function extractPpeNames(text: string, clausePattern = /./): string[] {
  if (!namesPpe(text)) return [];
  return text
    .split(CLAUSE_BOUNDARY_PATTERN)
    .filter((clause) => clausePattern.test(clause) && !isNegated(clause))
    .flatMap((clause) => clause.split(ITEM_BOUNDARY_PATTERN))
    .flatMap((phrase) => extractName(phrase) ?? []);
}
