import { findChild, findDescendants, getChildValue, type XmlElement } from './xml';

const OFF_VALUES = ['0', 'false', 'off', 'none'];

export interface Style {
  /** Lowercase, as in "heading 1". Unlike the id, it is English in every language of Word. */
  name: string;
  /** The `pPr` elements of the style and of its ancestors, nearest first. */
  paragraphProperties: XmlElement[];
  /** The `rPr` elements, in the same order. */
  runProperties: XmlElement[];
}

export type GetStyle = (styleId: string | undefined) => Style;

export function readStyles(stylesPart: XmlElement | undefined): GetStyle {
  const elements = new Map(
    findDescendants(stylesPart, 'style').map((style) => [style.attributes.styleId, style]),
  );
  const styles = new Map<string, Style>();

  function resolveStyle(styleId: string): Style {
    const lineage: XmlElement[] = [];
    let element = elements.get(styleId);
    while (element && !lineage.includes(element)) {
      lineage.push(element);
      element = elements.get(getChildValue(element, 'basedOn') ?? '');
    }
    return {
      name: (getChildValue(lineage[0], 'name') ?? styleId).toLowerCase(),
      paragraphProperties: lineage.flatMap((style) => findChild(style, 'pPr') ?? []),
      runProperties: lineage.flatMap((style) => findChild(style, 'rPr') ?? []),
    };
  }

  return (styleId = '') => {
    const style = styles.get(styleId) ?? resolveStyle(styleId);
    styles.set(styleId, style);
    return style;
  };
}

/** Returns the property called `name` from the first of `propertySets` that has it. */
export function findProperty(propertySets: (XmlElement | undefined)[], name: string): XmlElement | undefined {
  for (const properties of propertySets) {
    const property = findChild(properties, name);
    if (property) return property;
  }
  return undefined;
}

/** A toggle property without a value is on. */
export function isOn(property: XmlElement | undefined): boolean {
  return property !== undefined && !OFF_VALUES.includes(property.attributes.val ?? '');
}
