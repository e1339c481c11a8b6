import { computeNextCode } from '../content/codes';
import { computeNextLabelNumber } from '../content/energy-sources';
import type { ImportedContent, ImportedImage } from '../content/generated-content';
import { MAX_CODE_LENGTH } from '../content/limits';
import {
  createChecklistItem,
  createEnergySource,
  createReference,
  createSafetyNote,
  createSopContent,
  createStep,
  type EnergySource,
  type Photo,
  type Reference,
  type SopContent,
  type Step,
} from '../content/schema';

export interface ImportedContentOptions {
  /** The stored photo for each index of `images`, or null where the device could not decode the image. */
  photos: (Photo | null)[];
  /** The codes of the workspace's other SOPs. */
  usedCodes: string[];
  /** Starts the id of every list item. */
  idPrefix: string;
}

type StoredImage = ImportedImage & { photo: Photo | null };

function getStepId(idPrefix: string, stepIndex: number): string {
  return `${idPrefix}-step-${stepIndex}`;
}

function listSteps(imported: ImportedContent, images: StoredImage[], idPrefix: string): Step[] {
  return imported.steps.map(({ text, critical, sectionTitle = '', checklist = [] }, stepIndex) => {
    const id = getStepId(idPrefix, stepIndex);
    return createStep({
      id,
      text,
      sectionTitle,
      isCritical: critical,
      photo: images.find((image) => image.stepIndex === stepIndex)?.photo ?? null,
      checklist: checklist.map((itemText, index) =>
        createChecklistItem({ id: `${id}-${index}`, text: itemText }),
      ),
    });
  });
}

function listEnergySources(
  imported: ImportedContent,
  images: StoredImage[],
  idPrefix: string,
): EnergySource[] {
  const sources: EnergySource[] = [];
  for (const [index, source] of imported.energySources.entries()) {
    sources.push(
      createEnergySource({
        ...source,
        id: `${idPrefix}-energy-${index}`,
        labelNumber: source.labelNumber ?? computeNextLabelNumber(sources, source.type),
        photo: images.find((image) => image.energySourceIndex === index)?.photo ?? null,
      }),
    );
  }
  return sources;
}

function listReferences(imported: ImportedContent, images: StoredImage[], idPrefix: string): Reference[] {
  const textReferences = imported.references.map(({ title, url }, index) =>
    createReference({ id: `${idPrefix}-reference-${index}`, kind: url ? 'link' : 'document', title, url }),
  );
  const photoReferences = images.flatMap(({ photo, caption, stepIndex, energySourceIndex }, index) =>
    photo && stepIndex === undefined && energySourceIndex === undefined
      ? createReference({ id: `${idPrefix}-image-${index}`, kind: 'photo', title: caption, photo })
      : [],
  );
  return [...textReferences, ...photoReferences];
}

function describeMissingImage({ extension, stepIndex, caption }: ImportedImage): string {
  const position = stepIndex === undefined ? '' : ` in step ${stepIndex + 1}`;
  const sentence = `A picture (.${extension})${position} could not be imported.`;
  return caption ? `${sentence} Its caption: ${caption}` : sentence;
}

function isUsableCode(documentNumber: string, usedCodes: string[]): boolean {
  return (
    documentNumber !== '' &&
    documentNumber.length <= MAX_CODE_LENGTH &&
    !usedCodes.some((code) => code.toUpperCase() === documentNumber.toUpperCase())
  );
}

/**
 * Returns the content of a new draft. A document number that cannot be the code and an image without a
 * photo are named in `unassignedText`.
 */
export function createImportedContent(
  imported: ImportedContent,
  { photos, usedCodes, idPrefix }: ImportedContentOptions,
): SopContent {
  const { documentNumber, documentType, revisionLabel } = imported;
  const images = imported.images.map((image, index) => ({ ...image, photo: photos[index] ?? null }));
  const isNumberUsable = isUsableCode(documentNumber, usedCodes);
  const unassignedParts = [
    documentNumber && !isNumberUsable ? `Document number: ${documentNumber}` : '',
    ...images.filter((image) => image.photo === null).map(describeMissingImage),
    imported.unassignedText,
  ];

  return createSopContent({
    title: imported.title,
    code: isNumberUsable ? documentNumber : computeNextCode(documentType, usedCodes),
    documentType,
    equipment: imported.equipment,
    purpose: imported.purpose,
    scope: imported.scope,
    isPpeNotRequired: imported.isPpeNotRequired,
    ppeItems: imported.ppe.map((name, index) => ({ id: `${idPrefix}-ppe-${index}`, name })),
    safetyNotes: imported.safetyNotes.map(({ level, text, stepIndex }, index) =>
      createSafetyNote({
        id: `${idPrefix}-note-${index}`,
        level,
        text,
        stepId: stepIndex === undefined ? null : getStepId(idPrefix, stepIndex),
      }),
    ),
    energySources: listEnergySources(imported, images, idPrefix),
    references: listReferences(imported, images, idPrefix),
    steps: listSteps(imported, images, idPrefix),
    importedRevisionLabel: revisionLabel && `Rev ${revisionLabel}`,
    unassignedText: unassignedParts.filter(Boolean).join('\n\n'),
  });
}
