import { CHECKED_BOX, EMPTY_BOX, normalizeCharacters, type SourceImage } from '../blocks';
import { getExtension } from '../detect-format';
import { formatStruckText, formatSubscript, formatSuperscript } from '../script-text';
import type { Archive } from './archive';
import { formatEquation } from './equations';
import type { Relationship } from './parts';
import { findProperty, isOn, type GetStyle } from './styles';
import { convertSymbolText } from './symbol-fonts';
import {
  findChild,
  findDescendants,
  getChildValue,
  getPlainText,
  selectAlternative,
  type XmlElement,
} from './xml';

const TEXT_BY_ELEMENT_NAME = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
]);

/** In half points. A smaller offset only aligns text. */
const MIN_SCRIPT_OFFSET = 4;
/** Word splits the text of a link into runs, but not into more than these. */
const MAX_LINK_SPAN_COUNT = 50;

export interface InlineContext {
  archive: Archive;
  relationships: Map<string, Relationship>;
  getStyle: GetStyle;
  /** The text of each footnote and endnote, by the name of its reference element and its id. */
  noteTexts: Map<string, string>;
}

interface RunFormat {
  font?: string;
  fontSize: number;
  isEmphasized: boolean;
  formatText?: (text: string) => string;
}

interface Span extends RunFormat {
  text: string;
}

/** Collects what the children of one paragraph element show. */
export class InlineReader {
  readonly images: SourceImage[] = [];
  readonly textBoxes: XmlElement[] = [];
  /** Text that Word does not show in the finished document. */
  readonly asides: string[] = [];
  private readonly spans: Span[] = [];
  private format: RunFormat = { fontSize: 0, isEmphasized: false };
  private altText = '';
  /** The address of the open HYPERLINK field. */
  private fieldAddress: string | undefined;

  constructor(
    private readonly context: InlineContext,
    private readonly inheritedRunProperties: XmlElement[],
  ) {}

  getText(): string {
    const groups: Span[] = [];
    for (const span of this.spans) {
      const lastGroup = groups.at(-1);
      if (lastGroup && lastGroup.formatText === span.formatText) lastGroup.text += span.text;
      else groups.push({ ...span });
    }
    return normalizeCharacters(groups.map(({ text, formatText }) => formatText?.(text) ?? text).join(''));
  }

  getFormat(): Pick<RunFormat, 'fontSize' | 'isEmphasized'> {
    const spans = this.spans.filter((span) => /\p{L}/u.test(span.text));
    return {
      fontSize: spans[0]?.fontSize ?? 0,
      isEmphasized: spans.length > 0 && spans.every((span) => span.isEmphasized),
    };
  }

  readChildren(element: XmlElement | undefined): void {
    for (const child of element?.children ?? []) this.readElement(child);
  }

  private readElement(element: XmlElement): void {
    const { name, attributes } = element;
    switch (name) {
      case 'pPr':
      case 'rPr':
      case 'sdtPr':
      case 'moveFrom':
        return;
      case 'r':
        return this.readRun(element);
      case 't':
        return this.addText(convertSymbolText(element.text, this.format.font));
      case 'sym':
        return this.addText(
          convertSymbolText(String.fromCharCode(parseInt(attributes.char ?? '20', 16)), attributes.font),
        );
      case 'del':
        return this.addAside('Deleted in tracked changes', getPlainText(element));
      case 'oMath':
      case 'oMathPara':
        return this.addPlainText(formatEquation(element));
      case 'footnoteReference':
      case 'endnoteReference':
        return this.addPlainText(` [${this.context.noteTexts.get(`${name} ${attributes.id}`) ?? ''}]`);
      case 'hyperlink':
        this.readChildren(element);
        return this.addAddress(this.context.relationships.get(attributes.id ?? '')?.target);
      case 'instrText':
        this.fieldAddress ??= /HYPERLINK\s+"([^"]+)"/.exec(element.text)?.[1];
        return;
      case 'fldChar':
        return this.readFieldBoundary(element);
      case 'AlternateContent':
        return this.readAlternatives(element);
      case 'txbxContent':
        this.textBoxes.push(element);
        return;
      case 'docPr':
        this.altText = attributes.descr ?? '';
        return;
      case 'blip':
      case 'imagedata':
        return this.addImage(attributes.embed ?? attributes.link ?? attributes.id);
      case 'chart':
        return this.addAside('Not imported', 'a chart');
      default:
        this.addText(TEXT_BY_ELEMENT_NAME.get(name) ?? '');
        return this.readChildren(element);
    }
  }

  private readRun(run: XmlElement): void {
    const ownProperties = findChild(run, 'rPr');
    const runStyle = this.context.getStyle(getChildValue(ownProperties, 'rStyle'));
    const propertySets = [ownProperties, ...runStyle.runProperties, ...this.inheritedRunProperties];
    const getProperty = (name: string): XmlElement | undefined => findProperty(propertySets, name);
    if (isOn(getProperty('vanish'))) return this.addAside('Hidden text', getPlainText(run));

    const alignment = getProperty('vertAlign')?.attributes.val;
    // LibreOffice writes some superscripts as raised text.
    const offset = /^[\d\s+−–.,-]+$/.test(getPlainText(run))
      ? Number(getProperty('position')?.attributes.val ?? 0)
      : 0;
    this.format = {
      font: getProperty('rFonts')?.attributes.ascii,
      fontSize: Number(getProperty('sz')?.attributes.val ?? 0) / 2,
      isEmphasized: isOn(getProperty('b')) || isOn(getProperty('u')),
    };
    if (alignment === 'superscript' || offset >= MIN_SCRIPT_OFFSET)
      this.format.formatText = formatSuperscript;
    if (alignment === 'subscript' || offset <= -MIN_SCRIPT_OFFSET) this.format.formatText = formatSubscript;
    if (isOn(getProperty('strike')) || isOn(getProperty('dstrike')))
      this.format.formatText = formatStruckText;
    this.readChildren(run);
  }

  private readAlternatives(element: XmlElement): void {
    const alternative = selectAlternative(element);
    this.readChildren(alternative);
    if (findDescendants(alternative, 'txbxContent').length > 0) return;
    // The fallback of a picture with markup is the plain picture.
    for (const label of findDescendants(element, 'txbxContent'))
      this.addAside('Label on a picture', getPlainText(label));
  }

  /** A legacy form field keeps its value in its definition, not in a run. */
  private readFieldBoundary(element: XmlElement): void {
    const [checkBox] = findDescendants(element, 'checkBox');
    if (checkBox) {
      const isChecked = isOn(findChild(checkBox, 'checked') ?? findChild(checkBox, 'default'));
      this.addPlainText(isChecked ? CHECKED_BOX : EMPTY_BOX);
    }
    const [dropDown] = findDescendants(element, 'ddList');
    const selectedIndex = Number(getChildValue(dropDown, 'result') ?? 0);
    this.addPlainText(findDescendants(dropDown, 'listEntry')[selectedIndex]?.attributes.val ?? '');
    if (element.attributes.fldCharType !== 'end') return;
    this.addAddress(this.fieldAddress);
    this.fieldAddress = undefined;
  }

  private addText(text: string): void {
    if (text !== '') this.spans.push({ ...this.format, text });
  }

  private addPlainText(text: string): void {
    this.format = { ...this.format, formatText: undefined };
    this.addText(text);
  }

  private addAddress(address = ''): void {
    const displayedAddress = address.replace(/^mailto:|\/$/g, '');
    const linkText = this.spans
      .slice(-MAX_LINK_SPAN_COUNT)
      .map(({ text }) => text)
      .join('');
    if (!normalizeCharacters(linkText).includes(displayedAddress)) this.addPlainText(` (${address})`);
  }

  private addAside(label: string, text: string): void {
    if (text.trim() !== '') this.asides.push(`${label}: ${text.trim()}`);
  }

  private addImage(relationshipId = ''): void {
    const path = this.context.relationships.get(relationshipId)?.target;
    if (path === undefined) return;
    const bytes = this.context.archive.readBytes(path);
    if (bytes) this.images.push({ bytes, extension: getExtension(path), altText: this.altText });
    else this.addAside('Picture that is not in the file', path);
  }
}
