import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

import {
  BULLET,
  CHECKED_BOX,
  createParagraph,
  EMPTY_BOX,
  NESTING_INDENT,
  normalizeCharacters,
  type Block,
  type Paragraph,
  type SourceDocument,
} from '../blocks';
import { convertAdmonitions } from './admonitions';
import {
  finishText,
  formatHtml,
  formatTokens,
  listBuiltInTokens,
  type InlineContent,
} from './markdown-inline';

const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\n(\s*[\w -]+:[^]*?)\n---[ \t]*(?:\n|$)/;
const EMPHASIZED_LINE_PATTERN = /^\s*(\*\*|__)(?:(?!\1).)+\1:?\s*$/;
/** "> 5 bar" at the start of a line is a comparison. */
const COMPARISON_PATTERN = /^\s*>\s*\d+(?:[.,]\d+)?(?![.)\d])/;

function createParagraphs(
  format: (content: InlineContent) => string,
  values: Partial<Paragraph>,
): Paragraph[] {
  const content: InlineContent = { images: [], asides: [] };
  const text = normalizeCharacters(finishText(format(content)));
  return [
    createParagraph(text, { ...values, images: content.images }),
    ...content.asides.map((aside) => createParagraph(aside, { role: 'aside' })),
  ];
}

function readInline(tokens: Token[] | undefined, values: Partial<Paragraph>): Paragraph[] {
  return createParagraphs((content) => formatTokens(tokens, content), values);
}

function getMarker(list: Tokens.List, item: Tokens.ListItem, index: number): string {
  if (!list.ordered) {
    if (!item.task) return BULLET;
    return item.checked ? CHECKED_BOX : EMPTY_BOX;
  }
  // A list in which every item is "1." counts up. Any other number may be a value, so it stays.
  const typedNumber = parseInt(item.raw, 10);
  return `${typedNumber === list.start ? typedNumber + index : typedNumber}.`;
}

function readList(list: Tokens.List, indent: number): Block[] {
  return list.items.flatMap((item, index) => {
    const marker = getMarker(list, item, index);
    const blocks = readTokens(item.tokens, indent + NESTING_INDENT);
    const [first] = blocks;
    return first?.kind === 'paragraph' && first.marker === '' && !first.role
      ? [{ ...first, marker, indent }, ...blocks.slice(1)]
      : [createParagraph('', { marker, indent }), ...blocks];
  });
}

/** The blocks after the first are nested under it, so that they stay with its signal word. */
function readQuote(quote: Tokens.Blockquote, indent: number): Block[] {
  if (COMPARISON_PATTERN.test(quote.raw))
    return [createParagraph(quote.raw, { indent, mayContinueLine: true })];
  const blocks = readSource(quote.text, indent + 1);
  const [first] = blocks;
  return first?.kind === 'paragraph' && first.marker === ''
    ? [{ ...first, indent }, ...blocks.slice(1)]
    : blocks;
}

function readToken(token: MarkedToken, indent: number): Block[] {
  switch (token.type) {
    case 'space':
    case 'hr':
    case 'checkbox':
      return [];
    case 'heading':
      return readInline(token.tokens, { headingLevel: token.depth, indent });
    case 'paragraph':
    case 'text': {
      const isEmphasized = EMPHASIZED_LINE_PATTERN.test(token.text.split('\n', 1).join(''));
      return readInline(token.tokens, { indent, isEmphasized, mayContinueLine: true });
    }
    case 'list':
      return readList(token, indent);
    case 'blockquote':
      return readQuote(token, indent);
    case 'table': {
      const rows = [token.header, ...token.rows].map((row) => row.map((cell) => readInline(cell.tokens, {})));
      return [{ kind: 'table', rows }, ...listExcessCells(token)];
    }
    case 'code':
      return token.codeBlockStyle === 'indented'
        ? readSource(token.text, indent + NESTING_INDENT)
        : [createParagraph(token.text, { role: 'data', indent })];
    case 'html':
      return createParagraphs((content) => formatHtml(token.text, content), { indent });
    default:
      return token.raw.includes('data:image/') ? [] : [createParagraph(token.raw, { role: 'aside' })];
  }
}

/** marked drops the cells of a row that has more of them than the header. */
function listExcessCells({ raw, header }: Tokens.Table): Block[] {
  return raw
    .split('\n')
    .filter((line) => line.replace(/^\s*\||\|\s*$|\\\|/g, '').split('|').length > header.length)
    .map((line) => createParagraph(line, { role: 'aside' }));
}

function readTokens(tokens: Token[], indent: number): Block[] {
  return listBuiltInTokens(tokens).flatMap((token) => readToken(token, indent));
}

function readSource(markdown: string, indent: number): Block[] {
  return readTokens(Lexer.lex(convertAdmonitions(markdown)), indent);
}

export function readMarkdown(source: string): SourceDocument {
  const [frontMatter = '', fields = ''] = FRONT_MATTER_PATTERN.exec(source) ?? [];
  return {
    body: readSource(source.slice(frontMatter.length), 0),
    margins: fields.split('\n').map((line) => createParagraph(line.replace(/: ["'](.*)["']$/, ': $1'))),
  };
}
