import { MAX_TITLE_LENGTH } from '@sop/domain';

import type { Paragraph } from '../blocks';
import { getControlField, isControlLabel } from './control-labels';
import { getStandardKind } from './section-names';
import { isCommand, isHeadingLike } from './wording';

const LABELLED_VALUE_PATTERN = /^([^:\t]{2,30})[:\t]\s*(\S[^]*)$/;
const GENERIC_TITLE_PATTERN =
  /^(?:(?:standard|safe) (?:operating|work|working) (?:procedures?|instructions?)(?: \(\w+\))?|job (?:safety|hazard) analysis(?: \(\w+\))?|job breakdown(?: sheet)?|work instructions?|sop|(?:un)?controlled (?:copy|document|when|if).*|printed cop(?:y|ies).*|confidential|draft|page \d.*|(?:rev|revision|version)\b.{0,12}|\S*\d\S*)$/i;
/** "SOP No. 4.12 Rev C" has a title's keyword and none of its words. */
const NUMBER_LINE_PATTERN =
  /^(?:sop|wi|swp|swms|jsa|jha|procedure)\.? ?(?:no\.?|number)?[\s:#-]*[\w.-]*\d\S*(?:[\s,|–-]+(?:rev|ver|issue).{0,14})?$/i;
const CROSS_REFERENCE_PATTERN = /^(?:see|refer to|supersedes|replaces)\b/i;
/** What mail programs put before the subject of a reply, a forward or a message from outside. */
const SUBJECT_PREFIX_PATTERN = /^(?:(?:re|fwd?) ?: *|\[ext(?:ernal)?\]:? *)+(?=\S)/i;
const TITLE_WORD_PATTERN = /\b(?:procedure|sop|protocol|instructions?|lockout|checklist)\b/i;
const COMPANY_PATTERN = /\b(?:inc|ltd|llc|gmbh|corp|corporation|company|university|department|college)\b/i;
/** "Acme Paper Mill" names a site, and "Cleaning the Ball Mill" a task. */
const SITE_PATTERN =
  /^(?:(?!\w+ing )[\w&.'’-]+ ){2,3}(?:mills?|works|plant)$|^(?:[\w&.'’-]+ ){1,3}(?:co\.?|group|industries|manufacturing|foods|foundry|dairy|refinery|brewery|plastics|chemicals)$/i;
/** A title is among the first paragraphs. */
const MAX_CANDIDATE_COUNT = 12;

function getLabelledTitle({ text, marker }: Paragraph): string | undefined {
  const [, label = '', value] = LABELLED_VALUE_PATTERN.exec(text) ?? [];
  const isTitleLabel =
    getControlField(label) === 'title' ||
    (/^procedure$/i.test(label) && isHeadingLike(value ?? '') && !isCommand(value ?? ''));
  return isTitleLabel && marker === '' && !/\t| \| /.test(value ?? '') ? value : undefined;
}

function isCandidate({ text, role, headingLevel }: Paragraph): boolean {
  const label = LABELLED_VALUE_PATTERN.exec(text)?.[1];
  if (role || GENERIC_TITLE_PATTERN.test(text) || !/\p{L}{2}/u.test(text)) return false;
  if (NUMBER_LINE_PATTERN.test(text) || CROSS_REFERENCE_PATTERN.test(text)) return false;
  if (headingLevel !== null) return true;
  const isLabelled =
    label !== undefined &&
    !/^sop$/i.test(label) &&
    (isControlLabel(label) || getStandardKind(label) !== null);
  return !isLabelled && text.length <= MAX_TITLE_LENGTH && !/[.,;:]$|\t/.test(text);
}

/** Returns the paragraphs before the first list item or standard section. */
function listFrontMatter(paragraphs: Paragraph[]): Paragraph[] {
  const firstParagraphs = paragraphs
    .filter(({ text, role }) => text !== '' && role !== 'aside')
    .slice(0, MAX_CANDIDATE_COUNT);
  const endIndex = firstParagraphs.findIndex(
    ({ text, marker, role }) =>
      marker !== '' ||
      (!role &&
        getStandardKind(text.split(':', 1).join('')) !== null &&
        !GENERIC_TITLE_PATTERN.test(text) &&
        !isControlLabel(text.split(':', 1).join(''))),
  );
  return endIndex < 0 ? firstParagraphs : firstParagraphs.slice(0, endIndex);
}

function getRank({ text, fontSize, isEmphasized }: Paragraph): number {
  if (COMPANY_PATTERN.test(text) || SITE_PATTERN.test(text)) return -1;
  return fontSize + (TITLE_WORD_PATTERN.test(text) ? 0.25 : 0) + (isEmphasized ? 0.125 : 0);
}

/** Returns the first of the candidates that stand out most. */
function findBestCandidate(candidates: Paragraph[]): Paragraph | undefined {
  return candidates.reduce<Paragraph | undefined>(
    (best, candidate) => (!best || getRank(candidate) > getRank(best) ? candidate : best),
    undefined,
  );
}

/** A header's title follows a line such as "Standard Operating Procedure", and the company precedes it. */
function findMarginTitle(margins: Paragraph[]): Paragraph | undefined {
  const listCandidates = (lines: Paragraph[]): Paragraph[] =>
    lines.filter((line) => isCandidate(line) && getRank(line) >= 0);
  const typeIndex = margins.findIndex(
    ({ text }) => GENERIC_TITLE_PATTERN.test(text) && TITLE_WORD_PATTERN.test(text),
  );
  const [lineAfterType] = typeIndex < 0 ? [] : listCandidates(margins.slice(typeIndex + 1, typeIndex + 2));
  return lineAfterType ?? listCandidates(margins)[0];
}

function findUnlabelledTitle(paragraphs: Paragraph[]): Paragraph | undefined {
  const frontMatter = listFrontMatter(paragraphs);
  // Pasted steps may have neither a title nor markers.
  const startsWithSteps =
    frontMatter.length > 1 &&
    frontMatter
      .slice(0, 2)
      .every(
        (line) =>
          isCommand(line.text) &&
          !line.text.includes(':') &&
          line.headingLevel === null &&
          !line.isEmphasized &&
          !TITLE_WORD_PATTERN.test(line.text),
      );
  if (startsWithSteps) return undefined;
  const candidates = frontMatter.filter(isCandidate);
  const heading = candidates.find((candidate) => candidate.headingLevel !== null);
  const isOnlyOneOfLevel =
    paragraphs.filter(({ headingLevel }) => headingLevel === heading?.headingLevel).length === 1;
  if (heading && isOnlyOneOfLevel && (heading === candidates[0] || heading.headingLevel === 1))
    return heading;

  const headsSteps =
    frontMatter.length === 1 &&
    paragraphs.filter(({ text, role }) => text !== '' && role !== 'aside')[1]?.headingLevel === null;
  // Text that follows a sentence heads a section, not the document.
  const proseIndex = frontMatter.findIndex(
    ({ text, role }) => !role && text.endsWith('.') && text.length > MAX_TITLE_LENGTH / 2,
  );
  const lines = candidates.filter(
    (candidate) =>
      (proseIndex < 0 || frontMatter.indexOf(candidate) < proseIndex) &&
      (candidate.headingLevel === null || (candidate === frontMatter[0] && !headsSteps)),
  );
  return findBestCandidate(lines);
}

export interface Title {
  text: string;
  /** The paragraph that holds the title and at most its label. */
  paragraph: Paragraph;
}

function findLabelledTitle(paragraphs: Paragraph[]): Title | undefined {
  const paragraph = paragraphs.find((item) => getLabelledTitle(item) !== undefined);
  return paragraph && { text: getLabelledTitle(paragraph) ?? '', paragraph };
}

export function findTitle(paragraphs: Paragraph[], margins: Paragraph[]): Title | undefined {
  const createTitle = (paragraph: Paragraph | undefined): Title | undefined =>
    paragraph && { text: getLabelledTitle(paragraph) ?? paragraph.text, paragraph };
  const styledTitles = paragraphs.filter(({ role, text }) => role === 'title' && text !== '');
  const [firstStyledTitle] = styledTitles;
  const styledTitle = styledTitles.find(({ text }) => !GENERIC_TITLE_PATTERN.test(text));
  const title =
    (styledTitle && { text: styledTitle.text, paragraph: styledTitle }) ??
    findLabelledTitle([...listFrontMatter(paragraphs), ...margins]) ??
    createTitle(findUnlabelledTitle(paragraphs) ?? firstStyledTitle ?? findMarginTitle(margins));
  return title && { ...title, text: title.text.replace(SUBJECT_PREFIX_PATTERN, '') };
}
