import {
  DICTATED_FIELD_NAMES,
  DICTATED_LIST_NAMES,
  PPE_NOT_REQUIRED_PATH,
  type DictationMark,
} from '../content/dictations';
import type { SopContent } from '../content/schema';
import { removeStep } from './steps';

/** Replaces a mark that has the same id. */
export function markDictation(content: SopContent, mark: DictationMark): SopContent {
  const otherMarks = content.unconfirmedDictations.filter(({ id }) => id !== mark.id);
  return { ...content, unconfirmedDictations: [...otherMarks, mark] };
}

export function confirmDictation(content: SopContent, itemPath: string): SopContent {
  return {
    ...content,
    unconfirmedDictations: content.unconfirmedDictations.filter((mark) => mark.fieldPath !== itemPath),
  };
}

/** `textPath` is the `path` of a DictatedText. */
export function setDictatedText(content: SopContent, textPath: string, text: string): SopContent {
  const [name, itemId, fieldName] = textPath.split('.');
  const topFieldName = DICTATED_FIELD_NAMES.find((candidate) => candidate === name);
  if (topFieldName) return { ...content, [topFieldName]: text };
  const listName = DICTATED_LIST_NAMES.find((candidate) => candidate === name);
  if (!listName || !fieldName) throw new RangeError(`textPath "${textPath}" names no dictated text`);
  return {
    ...content,
    [listName]: content[listName].map((item) => (item.id === itemId ? { ...item, [fieldName]: text } : item)),
  };
}

/** Empties a field or removes a list item, with its mark. A step's safety notes stay, for the whole SOP. */
export function removeDictatedItem(markedContent: SopContent, itemPath: string): SopContent {
  const content = confirmDictation(markedContent, itemPath);
  if (itemPath === PPE_NOT_REQUIRED_PATH) return { ...content, isPpeNotRequired: false };
  const [name, itemId = ''] = itemPath.split('.');
  const listName = DICTATED_LIST_NAMES.find((candidate) => candidate === name);
  if (!listName) return setDictatedText(content, itemPath, '');
  if (listName === 'steps') return removeStep(content, itemId, { keepNotes: true });
  return { ...content, [listName]: content[listName].filter((item) => item.id !== itemId) };
}

/** Joins with a space, unless `text` is empty or ends in white space, such as the line break that starts a step. */
export function appendText(text: string, addition: string): string {
  return addition === '' || /(^|\s)$/.test(text) || /^\s/.test(addition)
    ? text + addition
    : `${text} ${addition}`;
}
