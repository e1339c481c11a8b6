import { Paragraph, TextRun, type IParagraphOptions, type IRunOptions, type ParagraphChild } from 'docx';

import { getStyleId, type StyleName } from './styles';

/** Word shows "\n" inside a run as a space, so each line gets a run that starts with a break. */
export function createRuns(text: string, format: IRunOptions = {}): TextRun[] {
  return text
    .split('\n')
    .map((line, index) => new TextRun({ ...format, text: line, break: index > 0 ? 1 : 0 }));
}

export function createParagraph(
  styleName: StyleName,
  content: string | ParagraphChild[],
  format: IParagraphOptions = {},
): Paragraph {
  const children = typeof content === 'string' ? createRuns(content) : content;
  return new Paragraph({ ...format, style: getStyleId(styleName), children });
}
