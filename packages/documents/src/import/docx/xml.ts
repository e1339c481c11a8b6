import { SaxesParser } from 'saxes';

import { ImportError, MAX_PARAGRAPH_COUNT } from '../import-error';
import type { ReportProgress } from '../progress';

const CHUNK_LENGTH = 32_768;
/** Word nests far less. The readers are recursive, so the limit protects the stack. */
const MAX_ELEMENT_DEPTH = 200;
const MAX_ELEMENT_COUNT = 50 * MAX_PARAGRAPH_COUNT;

/** Names have no namespace prefix, so that Strict and Transitional files read alike. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns an element whose only child is the root element of `xml`. */
export async function parseXml(xml: string, reportProgress?: ReportProgress): Promise<XmlElement> {
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const ancestors: XmlElement[] = [];
  let current = document;
  let elementCount = 0;
  let paragraphCount = 0;
  const appendText = (text: string): void => {
    current.text += text;
  };

  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('error', (cause) => {
    throw new ImportError('damaged', { cause });
  });
  parser.on('opentag', (tag) => {
    const element: XmlElement = { name: removePrefix(tag.name), attributes: {}, children: [], text: '' };
    for (const [name, value] of Object.entries(tag.attributes))
      element.attributes[removePrefix(name)] = value;
    current.children.push(element);
    ancestors.push(current);
    current = element;
    if (ancestors.length > MAX_ELEMENT_DEPTH) throw new ImportError('damaged');
    elementCount += 1;
    if (element.name === 'p') paragraphCount += 1;
    if (elementCount > MAX_ELEMENT_COUNT || paragraphCount > MAX_PARAGRAPH_COUNT)
      throw new ImportError('too_long');
  });
  parser.on('closetag', () => {
    current = ancestors.pop() ?? document;
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    await reportProgress?.(offset / xml.length);
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.close();
  return document;
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

/** Returns the `val` attribute of the child called `name`. */
export function getChildValue(element: XmlElement | undefined, name: string): string | undefined {
  return findChild(element, name)?.attributes.val;
}

/** Returns the outermost descendants called `name`. */
export function findDescendants(element: XmlElement | undefined, name: string): XmlElement[] {
  return (element?.children ?? []).flatMap((child) =>
    child.name === name ? child : findDescendants(child, name),
  );
}

/** Returns the text of `element` without formatting, with a space after each paragraph. */
export function getPlainText(element: XmlElement): string {
  if (element.name === 't' || element.name === 'delText') return element.text;
  const text = element.children.map(getPlainText).join('');
  return ['p', 'tab', 'br'].includes(element.name) ? `${text} ` : text;
}

/** The children of an `AlternateContent` element hold the same content, and the fallback is the plainest. */
export function selectAlternative(element: XmlElement): XmlElement | undefined {
  return element.children.findLast((child) => child.children.length > 0);
}
