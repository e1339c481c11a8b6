import { forbidsList, isCommand } from './wording';

/** "other" holds no steps. An "unknown" section holds steps if its lists read like instructions. */
export type SectionKind =
  'purpose' | 'scope' | 'ppe' | 'safety' | 'tools' | 'references' | 'procedure' | 'other' | 'unknown';

const MAX_NAME_LENGTH = 90;
const PPE_NAME_PATTERN =
  /\b(?:personal |personnel )?(?:protective|protection) (?:equipment|clothing|gear)\b|\bp\.p\.e\b|\bsafety (?:equipment|gear)\b/g;
const FILLER_PATTERN =
  /^(?:and|or|of|the|for|this|to|be|you|will|what|list|required|requirements?|needed|need|necessary|used|minimum|mandatory|recommended|special|specific|important|additional|key|standard|detailed|potential|known|present|s)$/;

/** Patterns of the first word that is no filler. */
const WORD_PATTERNS: [SectionKind, RegExp][] = [
  ['ppe', /^ppe$/],
  ['purpose', /^(?:purpose|objectives?|aims?|goals?|intent)$/],
  ['scope', /^(?:scope|applicability|application|applies)$/],
  ['safety', /^(?:safety|hazards?|precautions?|warnings|cautions|dangers|health|risks|ehs|hse)$/],
  [
    'tools',
    /^(?:tools?|tooling|materials?|equipment|supplies|parts|spares|reagents|consumables|apparatus|chemicals|ingredients)$/,
  ],
  ['references', /^(?:references?|related|referenced|associated|bibliography)$/],
  [
    'procedure',
    /^(?:procedures?|steps|instructions?|methods?|directions|protocol|process|sequence|step-by-step)$/,
  ],
  [
    'other',
    /^(?:definitions?|abbreviations|acronyms|glossary|terms|responsibilit(?:y|ies)|roles|revisions?|history|contents|approvals?|signatures?|authors|authorship|introduction|background|overview|summary|records|training|troubleshooting|attachments|distribution|policy|disclaimers?|notes|hints|tips|acknowledge?ments?|changelog|contacts)$/,
  ],
];
/** Words that may accompany those above without making a heading specific. */
const QUALIFIER_PATTERN =
  /^(?:general|work|job|task|operating|table|document|documents|documentation|change|version|log|record|information|considerations|controls?|limitations|environment|environmental|rules|statement|spare|helpful|applicable|measures|identification|assessment|other|imported|text)$/;

/** Patterns for a heading that also has words of its own, such as "Tools for the seal change". */
const KEYWORD_PATTERNS: [SectionKind, RegExp][] = [
  [
    'other',
    /\b(?:history|definitions|responsibilities|troubleshooting|consequences|faq|contacts|related|compliance|prohibited|optional|not (?:allowed|permitted|required))\b/,
  ],
  ['ppe', /^(?!.*\b(?:donning|doffing|removal|removing|putting|inspection|procedure)\b).*\bppe\b/],
  ['safety', /\b(?:precautions|hazards)\b|^safety procedures?$|\bsafety$/],
  ['procedure', /\b(?:procedures?|steps|instructions|sequence)\b/],
  [
    'tools',
    /\b(?:tools|materials|supplies|reagents|consumables|parts list|you will need)\b|\b(?:equipment|items|parts) (?:required|needed|list)\b|\brequired (?:equipment|items|parts)\b/,
  ],
];

function normalizeHeading(text: string): string {
  return text.toLowerCase().replace(PPE_NAME_PATTERN, 'ppe');
}

function getWordKind(word: string): SectionKind | undefined {
  return WORD_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

/** Returns the kind of a heading that has only the usual words, such as "Required PPE", or else null. */
export function getStandardKind(text: string): SectionKind | null {
  if (text.length > MAX_NAME_LENGTH || /\d|^this\b|: *\S/i.test(text)) return null;
  const name = normalizeHeading(text);
  if (/^(?:what )?you(?:['’]ll| will)? need\W*$/.test(name)) return 'tools';
  if (/^(?:general|other imported text|energy sources|change (?:log|record))\W*$/.test(name)) return 'other';
  const words = (name.match(/\p{L}[\p{L}-]*/gu) ?? []).filter((word) => !FILLER_PATTERN.test(word));
  const kinds = words.filter((word) => !QUALIFIER_PATTERN.test(word)).map(getWordKind);
  if (kinds.includes(undefined)) return null;
  return kinds.includes('ppe') ? 'ppe' : (kinds[0] ?? null);
}

export function getSectionKind(text: string): SectionKind {
  const standardKind = getStandardKind(text);
  if (standardKind) return standardKind;
  if (forbidsList(text)) return 'safety';
  const name = normalizeHeading(text);
  const kind = KEYWORD_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'unknown';
  return kind !== 'procedure' && kind !== 'other' && isCommand(text) ? 'unknown' : kind;
}
