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
/** Blank lines between two rows, unless the second row is the header of another table. */
const GAP_IN_TABLE_PATTERN = /\| *\n(?: *\n)+(?= *\|(?!.*\n\s*\|[ :]*-[-:| ]*\n))/g;
const HTML_TABLE_PATTERN = /^([^]*?)<table\b[^>]*>([^]*?)<\/table>([^]*)$/i;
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

/** Returns an empty string for a number out of sequence, which may be a value of a wrapped sentence. */
function getMarker(list: Tokens.List, item: Tokens.ListItem, index: number): string {
  if (!list.ordered) {
    if (!item.task) return BULLET;
    return item.checked ? CHECKED_BOX : EMPTY_BOX;
  }
  const typedNumber = parseInt(item.raw, 10);
  // A list in which every item is "1." counts up.
  if (typedNumber === list.start) return `${typedNumber + index}.`;
  return typedNumber === parseInt(list.items[index - 1]?.raw ?? '', 10) + 1 ? `${typedNumber}.` : '';
}

/**
 * Markdown counts an unindented line right below an item as part of it. Unless that line continues a
 * sentence, it is read as if a blank line preceded it.
 */
function splitItem(item: Tokens.ListItem): [ownTokens: Token[], sourceAfter: string] {
  const endIndex = item.raw.search(/\n(?=[^\sa-z]|[a-z ]{3,30}:? *(?:\n|$))/);
  const [list] = endIndex < 0 ? [] : listBuiltInTokens(Lexer.lex(item.raw.slice(0, endIndex)));
  const ownTokens = list?.type === 'list' && list.items.length === 1 ? list.items[0]?.tokens : undefined;
  return ownTokens ? [ownTokens, item.raw.slice(endIndex)] : [item.tokens, ''];
}

function readItem(list: Tokens.List, item: Tokens.ListItem, index: number, indent: number): Block[] {
  const marker = getMarker(list, item, index);
  const [ownTokens, sourceAfter] = splitItem(item);
  const blocks = readTokens(ownTokens, indent + NESTING_INDENT);
  const [first] = blocks;
  const hasOwnText = first?.kind === 'paragraph' && first.marker === '' && !first.role;
  const paragraph = hasOwnText ? first : createParagraph('');
  const text = marker === '' ? `${parseInt(item.raw, 10)}. ${paragraph.text}` : paragraph.text;
  return [
    { ...paragraph, text, marker, indent },
    ...blocks.slice(hasOwnText ? 1 : 0),
    ...(sourceAfter ? readSource(sourceAfter, indent) : []),
  ];
}

/** A bold line starts a paragraph of its own, because it may be a heading. */
function readParagraph({ text, tokens }: Tokens.Paragraph | Tokens.Text, indent: number): Paragraph[] {
  const parts = text.split(/\n(?=\*\*[^*\n]+\*\*:?(?:\n|$))/);
  return parts.flatMap((part) =>
    readInline(parts.length > 1 ? Lexer.lexInline(part) : tokens, {
      indent,
      isEmphasized: EMPHASIZED_LINE_PATTERN.test(part.split('\n', 1).join('')),
      mayContinueLine: true,
    }),
  );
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
    case 'text':
      return readParagraph(token, indent);
    case 'list':
      return token.items.flatMap((item, index) => readItem(token, item, index, indent));
    case 'blockquote':
      return readQuote(token, indent);
    case 'table': {
      const rows = [token.header, ...token.rows].map((row) => row.map((cell) => readInline(cell.tokens, {})));
      return [{ kind: 'table', rows }, ...listExcessCells(token)];
    }
    case 'code':
      return token.codeBlockStyle === 'indented'
        ? readSource(token.text, indent + NESTING_INDENT)
        : [
            createParagraph(token.text, { role: 'data', indent }),
            createParagraph(token.lang ?? '', { role: 'aside' }),
          ];
    case 'html':
      return readHtml(token.text, indent);
    default:
      return token.raw.includes('data:image/') ? [] : [createParagraph(token.raw, { role: 'aside' })];
  }
}

function readHtml(html: string, indent: number): Block[] {
  const readFragment = (fragment: string): Paragraph[] =>
    createParagraphs((content) => formatHtml(fragment, content), { indent });
  const [, before = '', table, after = ''] = HTML_TABLE_PATTERN.exec(html) ?? [];
  if (table === undefined) return readFragment(html);
  const rows = table
    .split(/<\/tr>/i)
    .map((row) =>
      row
        .split(/<\/t[dh]>/i)
        .map(readFragment)
        .filter(
          (cell, index, cells) => index < cells.length - 1 || cell.some(({ text }) => text.trim() !== ''),
        ),
    )
    .filter((cells) => cells.length > 0);
  return [...readFragment(before), { kind: 'table', rows }, ...readHtml(after, indent)];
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
    body: readSource(source.slice(frontMatter.length).replace(GAP_IN_TABLE_PATTERN, '|\n'), 0),
    margins: fields.split('\n').map((line) => createParagraph(line.replace(/: ["'](.*)["']$/, ': $1'))),
  };
}
