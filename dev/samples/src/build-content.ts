import {
  createChecklistItem,
  createEnergySource,
  createReference,
  createSafetyNote,
  createSopContent,
  createStep,
  type Category,
  type Photo,
  type Reference,
  type SopContent,
} from '@sop/domain';

import type { IllustrationName } from './illustrations/illustrations';
import type { SampleContent, SampleReference } from './sample-sop';

export function listIllustrations(sample: SampleContent): IllustrationName[] {
  const { steps, energySources = [], references = [] } = sample;
  return [...steps, ...energySources, ...references].flatMap((item) => item.illustration ?? []);
}

function getReferenceKind({ illustration, url }: SampleReference): Reference['kind'] {
  if (illustration) return 'photo';
  return url ? 'link' : 'document';
}

/** Item ids derive from `sample`, so that an item keeps its id from one revision to the next. */
export function buildContent(
  sample: SampleContent,
  categories: Category[],
  photos: Map<IllustrationName, Photo>,
): SopContent {
  const { categoryName, ppe, notes = [], energySources = [], references = [], steps, ...header } = sample;
  const findPhoto = (name?: IllustrationName): Photo | undefined => name && photos.get(name);
  const ppeNames = ppe === 'not_required' ? [] : ppe;

  return createSopContent({
    ...header,
    category: categories.find(({ name }) => name === categoryName),
    isPpeNotRequired: ppe === 'not_required',
    ppeItems: ppeNames.map((name) => ({ id: name.toLowerCase().replaceAll(' ', '-'), name })),
    safetyNotes: [
      ...notes.map((note, index) => createSafetyNote({ ...note, id: `note-${index}` })),
      ...steps.flatMap(({ id, note }) =>
        note ? createSafetyNote({ ...note, id: `${id}-note`, stepId: id }) : [],
      ),
    ],
    energySources: energySources.map(({ illustration, ...source }) =>
      createEnergySource({
        ...source,
        id: `${source.type}-${source.labelNumber}`,
        photo: findPhoto(illustration),
      }),
    ),
    references: references.map((reference, index) =>
      createReference({
        id: `reference-${index}`,
        kind: getReferenceKind(reference),
        title: reference.title,
        url: reference.url,
        photo: findPhoto(reference.illustration),
      }),
    ),
    steps: steps.map(({ id, text, sectionTitle, isCritical, illustration, checks = [] }) =>
      createStep({
        id,
        text,
        sectionTitle,
        isCritical,
        photo: findPhoto(illustration),
        checklist: checks.map((check, index) =>
          createChecklistItem({
            id: `${id}-check-${index}`,
            ...(typeof check === 'string' ? { text: check } : check),
          }),
        ),
      }),
    ),
  });
}
