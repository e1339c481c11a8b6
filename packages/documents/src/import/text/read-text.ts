import { normalizeCharacters, type SourceDocument } from '../blocks';
import { getExtension } from '../detect-format';
import { ImportError, MAX_PARAGRAPH_COUNT } from '../import-error';
import { readMarkdown } from './read-markdown';
import { readPlainText } from './read-plain-text';

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const MARKDOWN_EXTENSIONS = ['md', 'markdown', 'mdx'];
/** A heading, or bold text that starts a line or a list item. */
const MARKDOWN_PATTERN = /^#{1,6} +\p{L}|^(?:(?:[-*>]|\d+\.) )?\*\*\p{L}[^*\n]*\*\*/mu;

/** marked is recursive, so nesting without a bound overflows the stack. */
const DEEP_NESTING_PATTERN = /^(?:[ \t>]|[-*] ){150,}[^\s|]/m;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('not_utf8', { cause });
  }
}

function assertLineCountWithinLimit(text: string): void {
  const linePattern = /\S.*/g;
  for (let lineCount = 1; linePattern.test(text); lineCount += 1) {
    if (lineCount > MAX_PARAGRAPH_COUNT) throw new ImportError('too_long');
  }
}

export function readText(fileName: string, bytes: Uint8Array): SourceDocument {
  const text = normalizeCharacters(decodeUtf8(bytes)).replace(LINE_BREAK_PATTERN, '\n');
  // ASCII saved as UTF-16 is valid UTF-8 with a null character after each letter.
  if (text.includes('\0')) throw new ImportError('not_utf8');
  assertLineCountWithinLimit(text);
  const isMarkdown = MARKDOWN_EXTENSIONS.includes(getExtension(fileName)) || MARKDOWN_PATTERN.test(text);
  return isMarkdown && !DEEP_NESTING_PATTERN.test(text) ? readMarkdown(text) : readPlainText(text);
}
