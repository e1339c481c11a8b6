import { Paragraph, TextRun, type IParagraphOptions, type IRunOptions, type ParagraphChild } from 'docx';

import { getStyleId, type StyleName } from './styles';

const EMOJI_FONT = 'Segoe UI Emoji';
/** Captures consecutive characters from U+1F000 to U+1FBFF, with their joiners and variation selectors. */
const EMOJI_SEQUENCE = /((?:[\uD83C-\uD83E][\uDC00-\uDFFF](?:\u200D|\uFE0F)*)+)/;

/** Emoji get runs of their own: LibreOffice otherwise draws no Chinese text that shares a run with one. */
function createLineRuns(line: string, format: IRunOptions): TextRun[] {
  return line
    .split(EMOJI_SEQUENCE)
    .filter(Boolean)
    .map(
      (text) => new TextRun({ ...format, text, font: EMOJI_SEQUENCE.test(text) ? EMOJI_FONT : undefined }),
    );
}

/** Word shows "\n" inside a run as a space, so each one becomes a break element. */
export function createRuns(text: string, format: IRunOptions = {}): TextRun[] {
  return text
    .split('\n')
    .flatMap((line, index) => [
      ...(index > 0 ? [new TextRun({ break: 1 })] : []),
      ...createLineRuns(line, format),
    ]);
}

export function createParagraph(
  styleName: StyleName,
  content: string | ParagraphChild[],
  format: IParagraphOptions = {},
): Paragraph {
  const children = typeof content === 'string' ? createRuns(content) : content;
  return new Paragraph({ ...format, style: getStyleId(styleName), children });
}
