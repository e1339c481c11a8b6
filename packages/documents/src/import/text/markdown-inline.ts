import { decodeHTMLStrict } from 'entities/decode';
import type { MarkedToken, Token } from 'marked';

import { CELL_SEPARATOR, type SourceImage } from '../blocks';
import { formatStruckText, formatSubscript, formatSuperscript } from '../script-text';

const DATA_URL_PATTERN = /^data:image\/(\w+);base64,((?:[A-Za-z\d+/]+)={0,2})$/;
const HTML_COMMENT_PATTERN = /<!--([^]*?)-->/g;
const HTML_TAG_PATTERN = /<(\/?)([a-z][a-z\d]*)\b([^<>]*)>/gi;
const LINE_TAG_PATTERN =
  /^(?:br|p|div|tr|h[1-6]|[uo]l|table|figure|figcaption|details|summary|blockquote|hr)$/;
const INLINE_TAG_PATTERN =
  /^(?:[abiu]|em|strong|span|font|mark|code|kbd|pre|center|small|t[dh]|tbody|thead|li)$/;

export interface InlineContent {
  images: SourceImage[];
  /** Link targets, comments and the names of pictures that the text does not contain. */
  asides: string[];
}

/** marked's `Token` includes the tokens of extensions, and no extension is in use. */
export function listBuiltInTokens(tokens: Token[] | undefined): MarkedToken[] {
  return (tokens ?? []).filter((token): token is MarkedToken => typeof token.type === 'string');
}

function addImage(address: string, altText: string, content: InlineContent): void {
  const [, extension, base64] = DATA_URL_PATTERN.exec(address) ?? [];
  if (extension && base64 && base64.length % 4 === 0) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    content.images.push({ bytes, extension, altText });
  } else {
    content.asides.push(`Picture that is not in the file: ${altText ? `${altText} (${address})` : address}`);
  }
}

function getAttribute(attributes: string, name: string): string {
  return new RegExp(`\\b${name}=["'“]([^"'”]*)`).exec(attributes)?.[1] ?? '';
}

/** Returns the text of an HTML fragment. An unknown tag, such as the placeholder `<tag number>`, is text. */
export function formatHtml(html: string, content: InlineContent): string {
  return html
    .replace(HTML_COMMENT_PATTERN, (_, comment: string) => {
      if (comment.trim() !== '') content.asides.push(`Comment: ${comment.trim()}`);
      return '';
    })
    .replace(HTML_TAG_PATTERN, (tag, slash: string, tagName: string, attributes: string) => {
      const name = tagName.toLowerCase();
      const address = getAttribute(attributes, 'href');
      if (address) content.asides.push(`Link: ${address}`);
      if (name === 'img') addImage(getAttribute(attributes, 'src'), getAttribute(attributes, 'alt'), content);
      if (name === 'li' && !slash) return '\n- ';
      if (/^t[dh]$/.test(name) && slash) return CELL_SEPARATOR;
      if (LINE_TAG_PATTERN.test(name)) return '\n';
      return name === 'img' || INLINE_TAG_PATTERN.test(name) ? '' : tag;
    });
}

/** Converts the tags whose start and end are separate tokens, and the character references. */
export function finishText(text: string): string {
  return decodeHTMLStrict(
    text
      .replace(/<sup>([^<]*)<\/sup>/gi, (_, inner: string) => formatSuperscript(inner))
      .replace(/<sub>([^<]*)<\/sub>/gi, (_, inner: string) => formatSubscript(inner))
      .replace(/<(?:s|del|strike)>([^<]*)<\/\w+>/gi, (_, inner: string) => formatStruckText(inner)),
  );
}

function formatToken(token: MarkedToken, textBefore: string, content: InlineContent): string {
  const formatChildren = (): string => ('tokens' in token ? formatTokens(token.tokens, content) : '');
  switch (token.type) {
    case 'em':
    case 'strong':
      // The asterisks of "2*3*4" are operators.
      return /[\w)]$/.test(textBefore) && /^\*+[\w(]/.test(token.raw) && token.type === 'em'
        ? token.raw
        : formatChildren();
    case 'del':
      // A single tilde means "about".
      return token.raw.startsWith('~~') ? formatStruckText(formatChildren()) : `~${formatChildren()}~`;
    case 'link': {
      const text = formatChildren();
      if (token.title) content.asides.push(token.title);
      if (token.href.endsWith(text) && text !== '' && !token.href.startsWith('#')) {
        if (/^https?:/.test(token.href)) return token.href;
        if (token.href.replace('mailto:', '') === text) return text;
      }
      if (/^https?:/.test(token.href)) return `${text} (${token.href})`;
      content.asides.push(`Link: ${text} (${token.href})`);
      return text;
    }
    case 'image':
      addImage(token.href, [token.text, token.title].filter(Boolean).join(' '), content);
      return '';
    case 'html':
      return formatHtml(token.text, content);
    case 'br':
      return '\n';
    case 'checkbox':
      return '';
    case 'text':
      return token.tokens ? formatChildren() : token.text;
    case 'escape':
    case 'codespan':
      return token.text;
    default:
      return token.raw;
  }
}

/** Returns the text of inline `tokens`, and adds to `content` what is not text. */
export function formatTokens(tokens: Token[] | undefined, content: InlineContent): string {
  const texts: string[] = [];
  for (const token of listBuiltInTokens(tokens)) texts.push(formatToken(token, texts.at(-1) ?? '', content));
  return texts.join('');
}
