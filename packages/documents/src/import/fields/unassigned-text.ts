import { formatParagraph, type Paragraph } from '../blocks';
import type { Outline } from '../structure/create-outline';
import { parseOrdinal } from '../structure/markers';
import { getStandardKind } from '../structure/section-names';
import type { Assignment } from './assignment';

const STEP_REFERENCE_PATTERN = /\bsteps? +#?\(?\d/i;

/** The app numbers steps from 1 without a restart, so "repeat step 2" may now name another step. */
function describeRenumbering({ content, stepIndexes }: Assignment): string {
  const markers = new Map<number, string>();
  for (const [{ marker }, stepIndex] of stepIndexes) {
    if (parseOrdinal(marker) && !markers.has(stepIndex)) markers.set(stepIndex, marker);
  }
  const changes = [...markers].filter(
    ([stepIndex, marker]) => parseOrdinal(marker)?.path.join('.') !== String(stepIndex + 1),
  );
  const referringSteps = content.steps.flatMap(({ text }, index) =>
    STEP_REFERENCE_PATTERN.test(text) ? index + 1 : [],
  );
  if (changes.length === 0 || referringSteps.length === 0) return '';
  const changeList = changes
    .map(([stepIndex, marker]) => `${stepIndex + 1} was ${marker.replace(/\.$/, '')}`)
    .join(', ');
  return `The steps have new numbers. Check the step numbers that are mentioned in step ${referringSteps.join(', ')}.\nStep ${changeList}.`;
}

/** Returns every paragraph that no field holds, under its heading. */
export function formatUnassignedText({ sections, margins }: Outline, assignment: Assignment): string {
  const listLines = (paragraphs: Paragraph[]): string[] =>
    paragraphs
      .filter(
        (paragraph) =>
          !assignment.assigned.has(paragraph) && (paragraph.text !== '' || /\d/.test(paragraph.marker)),
      )
      .map(formatParagraph);
  const sectionTexts = sections.map(({ heading, kind, paragraphs }) => {
    const lines = listLines(paragraphs);
    if (!heading || heading.text.toLowerCase() === 'other imported text') return lines.join('\n');
    const isRepresented =
      assignment.assigned.has(heading) ||
      (getStandardKind(heading.text) !== null && (kind === 'procedure' || paragraphs.length > 0));
    return lines.length === 0 && isRepresented ? '' : [formatParagraph(heading), ...lines].join('\n');
  });
  return [describeRenumbering(assignment), ...sectionTexts, listLines(margins).join('\n')]
    .filter(Boolean)
    .join('\n\n');
}
