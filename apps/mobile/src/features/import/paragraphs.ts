import type { SopContent } from '@sop/domain';

/** Each line of an SOP's `unassignedText` is one paragraph, list item or table row of the document. */
export function listParagraphs(unassignedText: string): string[] {
  return unassignedText.split('\n').filter((line) => line.trim() !== '');
}

/** Removes nothing unless the paragraph at `index` is still `text`, since a sync may have changed the draft. */
export function removeParagraph(content: SopContent, index: number, text: string): SopContent {
  const paragraphs = listParagraphs(content.unassignedText);
  if (paragraphs[index] !== text) return content;
  return {
    ...content,
    unassignedText: paragraphs.filter((_, otherIndex) => otherIndex !== index).join('\n'),
  };
}
