import type { ImportedImage } from '@sop/domain';

import type { Paragraph, SourceImage } from '../blocks';
import type { Assignment } from './assignment';

const CAPTION_PATTERN = /^(?:figure|fig\.|photo|picture) ?\d/i;
/** The alternative texts that our own export writes. */
const EXPORTED_ALT_TEXT_PATTERN =
  /^Photo for (?:step \d+|reference \d+|energy source ([\w-]+))(?:$|, marked with)/;

function isCaption(paragraph: Paragraph | undefined): paragraph is Paragraph {
  return paragraph !== undefined && (paragraph.role === 'caption' || CAPTION_PATTERN.test(paragraph.text));
}

function findOwner(
  image: SourceImage,
  paragraph: Paragraph,
  sourceRows: Paragraph[],
  { content, stepIndexes }: Assignment,
): Pick<ImportedImage, 'stepIndex' | 'energySourceIndex'> {
  const label = EXPORTED_ALT_TEXT_PATTERN.exec(image.altText)?.[1];
  const energySourceIndex = sourceRows.findIndex((row) => row === paragraph || row.text === label);
  if (energySourceIndex >= 0) {
    return content.images.some((other) => other.energySourceIndex === energySourceIndex)
      ? {}
      : { energySourceIndex };
  }
  const stepIndex = stepIndexes.get(paragraph);
  const isFree = stepIndex !== undefined && !content.images.some((other) => other.stepIndex === stepIndex);
  return isFree && paragraph.role !== 'note' ? { stepIndex } : {};
}

/** A step or an energy source gets its first image. Any other image becomes a reference, once. */
export function assignImages(paragraphs: Paragraph[], assignment: Assignment): void {
  const { content, assigned, stepIndexes } = assignment;
  const sourceRows = paragraphs.filter((paragraph) => paragraph.energySource);
  const referenceKeys = new Map<Uint8Array, Set<string>>();
  for (const [index, paragraph] of paragraphs.entries()) {
    for (const image of paragraph.images) {
      const { bytes, extension, altText } = image;
      const owner = findOwner(image, paragraph, sourceRows, assignment);
      const next = paragraphs[index + 1];
      const stepIndex = stepIndexes.get(paragraph);
      const isExported = EXPORTED_ALT_TEXT_PATTERN.test(altText);
      const ownCaption = isCaption(next) ? next.text : isExported ? '' : altText;
      const isReference = Object.keys(owner).length === 0;
      const caption =
        isReference && stepIndex !== undefined
          ? [`Step ${stepIndex + 1}`, ownCaption].filter(Boolean).join(': ')
          : ownCaption;
      if (isCaption(next) && (isReference || isExported)) assigned.add(next);

      const captions = referenceKeys.get(bytes) ?? new Set();
      if (isReference && !isExported && captions.has(ownCaption)) continue;
      if (isReference) referenceKeys.set(bytes, captions.add(ownCaption));
      content.images.push({ bytes, extension, caption, ...owner });
    }
  }
}
