import { createParagraph, type Paragraph } from '../blocks';
import { isStepLabel, parseOrdinal } from '../structure/markers';
import { getSectionKind } from '../structure/section-names';
import { countWords, isCommand } from '../structure/wording';
import { INFERRED_LEVELS, isStandardName, splitAtHeadings } from './heading-traits';

/** "Shut down." is a name, and "Stop the pump." is a sentence. */
const MIN_SENTENCE_WORD_COUNT = 3;
const MAX_NUMBERED_HEADING_WORD_COUNT = 14;
/** Left of the margin, so that every paragraph under the step is nested in it. */
const STEP_HEADING_INDENT = -1;

/** A heading style on a sentence is only a way to number or to stress it. */
function demoteSentence(paragraph: Paragraph): Paragraph {
  const { headingLevel, role, text, marker } = paragraph;
  if (headingLevel === null || role || isStandardName(text) || isStepLabel(marker)) return paragraph;
  const isSentence = text.endsWith('.') && countWords(text) >= MIN_SENTENCE_WORD_COUNT;
  const isTooLong = marker !== '' && countWords(text) > MAX_NUMBERED_HEADING_WORD_COUNT;
  return isSentence || isTooLong || text === '' ? { ...paragraph, headingLevel: null } : paragraph;
}

/** Returns true for "Step 2: Draining", and for "2. Drain the tank" above text without a numbered list. */
function isStepHeading({ marker, text, headingLevel }: Paragraph, body: Paragraph[]): boolean {
  if (isStepLabel(marker)) return true;
  if (marker === '' || headingLevel === 1 || headingLevel === INFERRED_LEVELS.minor) return false;
  const isInstruction =
    isCommand(text) && countWords(text) >= MIN_SENTENCE_WORD_COUNT && getSectionKind(text) === 'unknown';
  return isInstruction && !body.some((paragraph) => paragraph.isStep || parseOrdinal(paragraph.marker));
}

/** Turns the paragraphs that have a heading style, but are sentences or steps, into body text. */
export function demoteStyledHeadings(paragraphs: Paragraph[]): Paragraph[] {
  const groups = splitAtHeadings(paragraphs.map(demoteSentence));
  let openLevel = 0;
  return groups.flatMap((group, index) => {
    const [heading, ...body] = group;
    if (!heading || heading.headingLevel === null) return group;
    const { headingLevel } = heading;
    const hasSubheadings = (groups[index + 1]?.[0]?.headingLevel ?? 0) > headingLevel;
    if (hasSubheadings || !isStepHeading(heading, body)) {
      openLevel = headingLevel;
      return group;
    }
    // A heading without text still ends the section before the step.
    const sectionEnd = openLevel >= headingLevel ? [createParagraph('', { headingLevel, role: 'data' })] : [];
    openLevel = 0;
    return [
      ...sectionEnd,
      { ...heading, headingLevel: null, isStep: true, indent: STEP_HEADING_INDENT },
      ...body,
    ];
  });
}
