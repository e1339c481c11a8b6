import { BULLET, CHECKED_BOX, EMPTY_BOX } from '../blocks';
import { findProperty, isOn, type GetStyle } from './styles';
import { convertSymbolText } from './symbol-fonts';
import { findChild, findDescendants, getChildValue, type XmlElement } from './xml';

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const MAX_ROMAN_VALUE = 39;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

export interface ListPosition {
  marker: string;
  levelIndex: number;
  /** The level's `pPr` element. */
  paragraphProperties: XmlElement | undefined;
}

function formatCounter(value: number, format = 'decimal'): string {
  if (format === 'none') return '';
  let text = String(value);
  if (format.endsWith('Letter')) text = ALPHABET[value - 1] ?? text;
  if (format.endsWith('Roman') && value > 0 && value <= MAX_ROMAN_VALUE) {
    text = 'x'.repeat(Math.floor(value / 10)) + ROMAN_UNITS[value % 10];
  }
  return format.startsWith('upper') ? text.toUpperCase() : text;
}

function formatBullet(level: XmlElement): string {
  const font = findChild(findChild(level, 'rPr'), 'rFonts')?.attributes.ascii;
  const symbol = convertSymbolText(getChildValue(level, 'lvlText') ?? '', font);
  return symbol === EMPTY_BOX || symbol === CHECKED_BOX ? symbol : BULLET;
}

function findLevel(parent: XmlElement | undefined, name: string, levelIndex: number): XmlElement | undefined {
  return parent?.children.find(
    (child) => child.name === name && Number(child.attributes.ilvl ?? 0) === levelIndex,
  );
}

/** Computes Word's automatic numbers, which the file does not store. */
export class Numbering {
  private readonly lists: Map<string | undefined, XmlElement>;
  private readonly definitions: Map<string | undefined, XmlElement>;
  /** Lists that share a definition share its counters. */
  private readonly counters = new Map<XmlElement, number[]>();
  private readonly appliedOverrides = new Set<XmlElement>();

  constructor(
    numberingPart: XmlElement | undefined,
    private readonly getStyle: GetStyle,
  ) {
    this.lists = new Map(findDescendants(numberingPart, 'num').map((list) => [list.attributes.numId, list]));
    this.definitions = new Map(
      findDescendants(numberingPart, 'abstractNum').map((item) => [item.attributes.abstractNumId, item]),
    );
  }

  /** Counts a paragraph, given its `pPr` elements. Call it once per paragraph, in document order. */
  countParagraph(propertySets: (XmlElement | undefined)[]): ListPosition | null {
    const references = propertySets.map((properties) => findChild(properties, 'numPr'));
    const list = this.lists.get(findProperty(references, 'numId')?.attributes.val ?? '');
    const definition = this.findDefinition(list);
    if (!list || !definition) return null;
    const getLevel = (index: number): XmlElement | undefined =>
      findChild(findLevel(list, 'lvlOverride', index), 'lvl') ?? findLevel(definition, 'lvl', index);
    const getStart = (index: number): number => Number(getChildValue(getLevel(index), 'start') ?? 1);

    const levelIndex = Number(findProperty(references, 'ilvl')?.attributes.val ?? 0);
    const level = getLevel(levelIndex);
    if (!level) return { marker: BULLET, levelIndex, paragraphProperties: undefined };

    const previousValues = this.counters.get(definition) ?? [];
    const values = Array.from({ length: levelIndex }, (_, index) => previousValues[index] ?? getStart(index));
    const previousValue = previousValues[levelIndex] ?? getStart(levelIndex) - 1;
    values.push(this.takeStartOverride(list, levelIndex) ?? previousValue + 1);
    this.counters.set(definition, values);

    const isAllDecimal = isOn(findChild(level, 'isLgl'));
    const marker =
      getChildValue(level, 'numFmt') === 'bullet'
        ? formatBullet(level)
        : (getChildValue(level, 'lvlText') ?? '').replace(/%(\d)/g, (_, digit: string) => {
            const index = Number(digit) - 1;
            const format = isAllDecimal ? 'decimal' : getChildValue(getLevel(index), 'numFmt');
            return formatCounter(values[index] ?? getStart(index), format);
          });
    return { marker: marker.trim(), levelIndex, paragraphProperties: findChild(level, 'pPr') };
  }

  /** A definition may only link to a numbering style, whose list names the one with the levels. */
  private findDefinition(list: XmlElement | undefined): XmlElement | undefined {
    const definition = this.definitions.get(getChildValue(list, 'abstractNumId') ?? '');
    const styleId = getChildValue(definition, 'numStyleLink');
    if (!styleId) return definition;
    const listId = getChildValue(findProperty(this.getStyle(styleId).paragraphProperties, 'numPr'), 'numId');
    return this.definitions.get(getChildValue(this.lists.get(listId), 'abstractNumId')) ?? definition;
  }

  /** An override restarts its level at the first paragraph only. */
  private takeStartOverride(list: XmlElement, levelIndex: number): number | null {
    const override = findChild(findLevel(list, 'lvlOverride', levelIndex), 'startOverride');
    if (!override || this.appliedOverrides.has(override)) return null;
    this.appliedOverrides.add(override);
    return Number(override.attributes.val);
  }
}
