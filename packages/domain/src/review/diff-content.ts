import { formatEnergySourceLabel, formatEnergyTypeAndMagnitude } from '../content/energy-sources';
import { DOCUMENT_TYPE_LABELS, SAFETY_LEVEL_STYLES } from '../content/labels';
import type { ChecklistItem, EnergySource, Reference, SafetyNote, SopContent, Step } from '../content/schema';
import {
  comparePhoto,
  compareText,
  compareValue,
  type ChangeAction,
  type ChangeDetail,
  type ContentChange,
} from './content-change';
import { diffWords } from './diff-words';
import { formatChecklistItem } from './format-checklist-item';
import { matchItems, type ItemMatch } from './match-items';

const NO_PPE_LABEL = 'No PPE required';

function createChange(
  key: string,
  subject: string,
  action: ChangeAction,
  details: ChangeDetail[],
): ContentChange {
  return { key, subject, action, movedFromNumber: null, isCritical: false, details };
}

function formatMonthCount(monthCount: number): string {
  return monthCount === 1 ? '1 month' : `${monthCount} months`;
}

function diffHeader(before: SopContent, after: SopContent): ContentChange[] {
  const isSameCategory = before.category?.id === after.category?.id;
  const detailsBySubject: Record<string, ChangeDetail[]> = {
    Title: compareText('', before.title, after.title),
    Code: compareValue('', before.code, after.code),
    'Document type': compareValue(
      '',
      DOCUMENT_TYPE_LABELS[before.documentType],
      DOCUMENT_TYPE_LABELS[after.documentType],
    ),
    Category: isSameCategory ? [] : compareValue('', before.category?.name, after.category?.name),
    Tags: compareText('', before.tags.join(', '), after.tags.join(', ')),
    Equipment: compareText('', before.equipment, after.equipment),
    Purpose: compareText('', before.purpose, after.purpose),
    Scope: compareText('', before.scope, after.scope),
    'Review interval': compareValue(
      '',
      formatMonthCount(before.reviewIntervalMonths),
      formatMonthCount(after.reviewIntervalMonths),
    ),
    'Imported from': compareValue('', before.importedRevisionLabel, after.importedRevisionLabel),
    'Other imported text': compareText('', before.unassignedText, after.unassignedText),
  };
  return Object.entries(detailsBySubject)
    .filter(([, details]) => details.length > 0)
    .map(([subject, details]) => createChange(subject, subject, 'edited', details));
}

function diffPpe(before: SopContent, after: SopContent): ContentChange[] {
  const listChanges = (source: SopContent, other: SopContent, action: ChangeAction): ContentChange[] => {
    const changes = source.ppeItems
      .filter(({ name }) => !other.ppeItems.some((item) => item.name === name))
      .map(({ id, name }) => createChange(`${action}.${id}`, 'PPE', action, [{ kind: 'ppe', name }]));
    if (!source.isPpeNotRequired || other.isPpeNotRequired) return changes;
    const details =
      action === 'added' ? compareValue('', '', NO_PPE_LABEL) : compareValue('', NO_PPE_LABEL, '');
    return [...changes, createChange(NO_PPE_LABEL, 'PPE', action, details)];
  };
  return [...listChanges(before, after, 'removed'), ...listChanges(after, before, 'added')];
}

interface ItemDescription {
  subject: string;
  /** The text that identifies the item. It is shown even when only something else changed. */
  mainText: { before: string | undefined; after: string | undefined };
  otherDetails: ChangeDetail[];
  isCritical?: boolean;
}

function diffItems<Item extends { id: string }>(
  before: Item[],
  after: Item[],
  describeItem: (match: ItemMatch<Item>) => ItemDescription,
): ContentChange[] {
  return matchItems(before, after).flatMap((match) => {
    const { subject, mainText, otherDetails, isCritical = false } = describeItem(match);
    const isEdited = mainText.before !== mainText.after || otherDetails.length > 0;
    if (!isEdited && !match.isMoved) return [];

    let action: ChangeAction = isEdited ? 'edited' : 'moved';
    if (!match.before) action = 'added';
    if (!match.after) action = 'removed';
    const segments = diffWords(mainText.before ?? '', mainText.after ?? '');
    const mainDetails: ChangeDetail[] = segments.length > 0 ? [{ kind: 'text', label: '', segments }] : [];
    const movedFromNumber = match.isMoved ? match.beforeNumber : null;
    return [
      {
        key: match.item.id,
        subject,
        action,
        movedFromNumber,
        isCritical,
        details: [...mainDetails, ...otherDetails],
      },
    ];
  });
}

function formatNoteTarget(content: SopContent, note: SafetyNote): string {
  const stepIndex = content.steps.findIndex((step) => step.id === note.stepId);
  return stepIndex === -1 ? 'the whole procedure' : `step ${stepIndex + 1}`;
}

function diffSafetyNotes(beforeContent: SopContent, afterContent: SopContent): ContentChange[] {
  return diffItems(beforeContent.safetyNotes, afterContent.safetyNotes, ({ item, before, after }) => {
    const otherDetails: ChangeDetail[] = [];
    if (before && after) {
      otherDetails.push(
        ...compareValue(
          'Level',
          SAFETY_LEVEL_STYLES[before.level].label,
          SAFETY_LEVEL_STYLES[after.level].label,
        ),
      );
    }
    if (before && after && before.stepId !== after.stepId) {
      otherDetails.push(
        ...compareValue(
          'Applies to',
          `${formatNoteTarget(beforeContent, before)} (old numbering)`,
          formatNoteTarget(afterContent, after),
        ),
      );
    }
    return {
      subject: `${SAFETY_LEVEL_STYLES[item.level].label} for ${formatNoteTarget(after ? afterContent : beforeContent, item)}`,
      mainText: { before: before?.text, after: after?.text },
      otherDetails,
    };
  });
}

function describeEnergySource({ item, before, after }: ItemMatch<EnergySource>): ItemDescription {
  return {
    subject: `Energy source ${formatEnergySourceLabel(item)}`,
    mainText: {
      before: before && formatEnergyTypeAndMagnitude(before),
      after: after && formatEnergyTypeAndMagnitude(after),
    },
    otherDetails: [
      ...(before && after
        ? compareValue('Label', formatEnergySourceLabel(before), formatEnergySourceLabel(after))
        : []),
      ...compareText('Isolation point', before?.isolationPoint, after?.isolationPoint),
      ...compareText('Method', before?.method, after?.method),
      ...compareText('Verification', before?.verification, after?.verification),
      ...comparePhoto(before?.photo, after?.photo),
    ],
  };
}

function compareChecklists(
  beforeItems: ChecklistItem[] = [],
  afterItems: ChecklistItem[] = [],
): ChangeDetail[] {
  return matchItems(beforeItems, afterItems).flatMap(
    ({ before, after, beforeNumber, afterNumber, isMoved }) => {
      const beforeText = before ? formatChecklistItem(before) : '';
      const afterText = after ? formatChecklistItem(after) : '';
      if (!isMoved) return compareText('Check', beforeText, afterText);
      return [
        {
          kind: 'text',
          label: `Check, moved from ${beforeNumber} to ${afterNumber}`,
          segments: diffWords(beforeText, afterText),
        },
      ];
    },
  );
}

function describeStep({ item, before, after, beforeNumber, afterNumber }: ItemMatch<Step>): ItemDescription {
  const formatCritical = (step: Step): string => (step.isCritical ? 'Yes' : 'No');
  return {
    subject: `Step ${after ? afterNumber : beforeNumber}`,
    isCritical: item.isCritical,
    mainText: { before: before?.text, after: after?.text },
    otherDetails: [
      ...compareText('Section title', before?.sectionTitle, after?.sectionTitle),
      ...(before && after
        ? compareValue('Critical step', formatCritical(before), formatCritical(after))
        : []),
      ...compareChecklists(before?.checklist, after?.checklist),
      ...comparePhoto(before?.photo, after?.photo),
    ],
  };
}

function describeReference({ before, after }: ItemMatch<Reference>): ItemDescription {
  return {
    subject: 'Reference',
    mainText: { before: before?.title, after: after?.title },
    otherDetails: [
      ...compareValue('Link', before?.url, after?.url),
      ...comparePhoto(before?.photo, after?.photo),
    ],
  };
}

/** Returns every difference that a reader of the two contents could see, in document order. */
export function diffContent(before: SopContent, after: SopContent): ContentChange[] {
  return [
    ...diffHeader(before, after),
    ...diffPpe(before, after),
    ...diffSafetyNotes(before, after),
    ...diffItems(before.energySources, after.energySources, describeEnergySource),
    ...diffItems(before.steps, after.steps, describeStep),
    ...diffItems(before.references, after.references, describeReference),
  ];
}
