import { getItemPath, PPE_NOT_REQUIRED_PATH, type DictatedFieldName } from '../content/dictations';
import { computeNextLabelNumber } from '../content/energy-sources';
import type { GeneratedContent } from '../content/generated-content';
import { MAX_TITLE_LENGTH } from '../content/limits';
import { createEnergySource, createSafetyNote, createStep, type SopContent } from '../content/schema';
import { appendItem, updateItem } from './items';
import { addPpeItem, hasPpeItem } from './safety';
import { countFreeSteps, insertSteps } from './steps';

export interface GeneratedText {
  /** The item's path, as in a dictation mark. */
  path: string;
  text: string;
}

export interface GeneratedContentResult {
  content: SopContent;
  addedTexts: GeneratedText[];
  /** The text for fields that already held other text, which stays as it is. */
  refusedTexts: GeneratedText[];
}

function addField(result: GeneratedContentResult, name: DictatedFieldName, text = ''): void {
  const currentText = result.content[name].trim();
  if (text.trim() === '' || currentText === text.trim()) return;
  if (currentText === '') {
    result.content = { ...result.content, [name]: text };
    result.addedTexts.push({ path: name, text });
  } else if (name !== 'title') {
    // A title only repeats words of the other answers, so none are lost without it.
    result.refusedTexts.push({ path: name, text });
  }
}

function addPpe(result: GeneratedContentResult, generated: GeneratedContent, idPrefix: string): void {
  for (const [index, name] of generated.ppe.entries()) {
    if (hasPpeItem(result.content.ppeItems, name)) continue;
    const id = `${idPrefix}-ppe-${index}`;
    result.content = addPpeItem(result.content, { id, name });
    result.addedTexts.push({ path: getItemPath('ppeItems', id), text: name });
  }
  const { ppeItems, isPpeNotRequired } = result.content;
  if (!generated.isPpeNotRequired || isPpeNotRequired || ppeItems.length > 0) return;
  result.content = { ...result.content, isPpeNotRequired: true };
  result.addedTexts.push({ path: PPE_NOT_REQUIRED_PATH, text: 'No PPE required' });
}

function addSafetyItems(result: GeneratedContentResult, generated: GeneratedContent, idPrefix: string): void {
  for (const [index, note] of (generated.safetyNotes ?? []).entries()) {
    const id = `${idPrefix}-note-${index}`;
    result.content = appendItem(result.content, 'safetyNotes', createSafetyNote({ id, ...note }));
    result.addedTexts.push({ path: getItemPath('safetyNotes', id), text: note.text });
  }
  for (const [index, source] of (generated.energySources ?? []).entries()) {
    const id = `${idPrefix}-energy-${index}`;
    const labelNumber = computeNextLabelNumber(result.content.energySources, source.type);
    const item = createEnergySource({ id, labelNumber, ...source });
    result.content = appendItem(result.content, 'energySources', item);
    result.addedTexts.push({ path: getItemPath('energySources', id), text: Object.values(source).join(' ') });
  }
}

/** Past MAX_STEP_COUNT, each further step becomes a line of the last one. */
function addSteps(result: GeneratedContentResult, generated: GeneratedContent, idPrefix: string): void {
  for (const [index, { text, critical, sectionTitle = '' }] of generated.steps.entries()) {
    const { content } = result;
    const sharedStep = countFreeSteps(content) === 0 ? content.steps.at(-1) : undefined;
    const id = sharedStep?.id ?? `${idPrefix}-step-${index}`;
    result.content = sharedStep
      ? updateItem(content, 'steps', id, {
          text: [sharedStep.text, sectionTitle, text].filter(Boolean).join('\n'),
          isCritical: sharedStep.isCritical || critical,
        })
      : insertSteps(content, content.steps.length, [
          createStep({ id, text, sectionTitle, isCritical: critical }),
        ]);
    result.addedTexts.push({ path: getItemPath('steps', id), text });
  }
}

/** Fills empty fields and appends list items, whose ids start with `idPrefix`. It replaces no text. */
export function addGeneratedContent(
  content: SopContent,
  generated: GeneratedContent,
  idPrefix: string,
): GeneratedContentResult {
  const result: GeneratedContentResult = { content, addedTexts: [], refusedTexts: [] };
  addField(result, 'title', generated.title.slice(0, MAX_TITLE_LENGTH));
  addField(result, 'purpose', generated.purpose);
  addField(result, 'scope', generated.scope);
  addField(result, 'equipment', generated.equipment);
  addPpe(result, generated, idPrefix);
  addSafetyItems(result, generated, idPrefix);
  addSteps(result, generated, idPrefix);
  return result;
}
