import { getItemPath } from '../content/dictations';
import { createChecklistItem, createStep, type SopContent } from '../content/schema';
import { updateItem } from './items';
import { fitLines, parseListLines, splitLines, startsWithListMarker } from './parse-list';
import {
  countFreeSteps,
  findStep,
  findStepIndex,
  insertChecklistItem,
  insertSteps,
  setChecklistItemText,
} from './steps';

export interface StepTextResult {
  content: SopContent;
  addedStepIds: string[];
  /** The number of lines that share the last step because of MAX_STEP_COUNT. */
  overflowLineCount: number;
}

function splitIntoItemTexts(previousText: string, text: string): string[] {
  const ownText = previousText.trim();
  const ownTextIndex = ownText === '' ? -1 : text.indexOf(ownText);
  if (ownTextIndex >= 0) {
    const textBefore = text.slice(0, ownTextIndex);
    const textAfter = text.slice(ownTextIndex + ownText.length).trim();
    const linesAfter = parseListLines(textAfter);
    const isListAppended =
      linesAfter.length > 1 && (startsWithListMarker(textAfter) || /^[A-Z]/.test(textAfter));
    // A list pasted at the end of a step must not run into the step's own text.
    if (textBefore.trim() === '' && isListAppended) return [ownText, ...linesAfter];
  }
  const lines = parseListLines(text);
  const isReturnAtEnd = lines.length === 1 && text.endsWith('\n');
  return isReturnAtEnd ? [...lines, ''] : lines;
}

/**
 * Applies the new `text` of a step's input. When the edit adds a line break, each line becomes a step,
 * and the photo, checklist and safety notes stay with the line that was the step's text.
 */
export function applyStepText(
  content: SopContent,
  stepId: string,
  text: string,
  generateId: () => string,
): StepTextResult {
  const index = findStepIndex(content, stepId);
  const step = content.steps[index];
  if (!step || splitLines(text).length <= splitLines(step.text).length)
    return {
      content: updateItem(content, 'steps', stepId, { text }),
      addedStepIds: [],
      overflowLineCount: 0,
    };

  const { texts, overflowLineCount } = fitLines(
    splitIntoItemTexts(step.text, text),
    countFreeSteps(content) + 1,
  );
  if (texts.length === 0) texts.push('');
  const ownText = step.text.trim();
  const ownLineIndex = Math.max(
    0,
    texts.includes(ownText) && ownText !== ''
      ? texts.indexOf(ownText)
      : texts.findIndex((line) => line.includes(ownText)),
  );
  const steps = texts.map((line, lineIndex) => ({
    ...(lineIndex === ownLineIndex ? step : createStep({ id: generateId() })),
    sectionTitle: lineIndex === 0 ? step.sectionTitle : '',
    text: line,
  }));
  const otherSteps = content.steps.filter((other) => other !== step);
  const addedStepIds = steps.map(({ id }) => id).filter((id) => id !== stepId);
  // Any of the lines may hold the step's unconfirmed speech.
  const copiedMarks = content.unconfirmedDictations
    .filter((mark) => mark.fieldPath === getItemPath('steps', stepId))
    .flatMap((mark) =>
      addedStepIds.map((id) => ({ ...mark, id: generateId(), fieldPath: getItemPath('steps', id) })),
    );
  const unconfirmedDictations = [...content.unconfirmedDictations, ...copiedMarks];
  return {
    content: insertSteps({ ...content, steps: otherSteps, unconfirmedDictations }, index, steps),
    addedStepIds,
    overflowLineCount,
  };
}

/** Applies the new `text` of a check's input. When the edit adds a line break, each line becomes a check. */
export function applyChecklistItemText(
  content: SopContent,
  stepId: string,
  itemId: string,
  text: string,
  generateId: () => string,
): { content: SopContent; addedItemIds: string[] } {
  const checklist = findStep(content, stepId)?.checklist ?? [];
  const index = checklist.findIndex(({ id }) => id === itemId);
  const item = checklist[index];
  if (!item || splitLines(text).length <= splitLines(item.text).length)
    return { content: setChecklistItemText(content, stepId, itemId, text), addedItemIds: [] };

  const [ownText = '', ...addedTexts] = splitIntoItemTexts(item.text, text);
  const addedItems = addedTexts.map((line) => createChecklistItem({ id: generateId(), text: line }));
  let newContent = setChecklistItemText(content, stepId, itemId, ownText);
  for (const [offset, addedItem] of addedItems.entries())
    newContent = insertChecklistItem(newContent, stepId, index + 1 + offset, addedItem);
  return { content: newContent, addedItemIds: addedItems.map(({ id }) => id) };
}
