import { computeNextLabelNumber } from '../content/energy-sources';
import { createEnergySource, type EnergyType, type PpeItem, type SopContent } from '../content/schema';
import { normalizeName } from '../workspace';
import { appendItem, updateItem } from './items';

export function hasPpeItem(ppeItems: PpeItem[], name: string): boolean {
  return ppeItems.some((item) => normalizeName(item.name) === normalizeName(name));
}

/** Clears "No PPE required", which excludes any item. */
export function addPpeItem(content: SopContent, item: PpeItem): SopContent {
  const ppeItems = hasPpeItem(content.ppeItems, item.name) ? content.ppeItems : [...content.ppeItems, item];
  return { ...content, ppeItems, isPpeNotRequired: false };
}

export function removePpeItem(content: SopContent, name: string): SopContent {
  return { ...content, ppeItems: content.ppeItems.filter((item) => !hasPpeItem([item], name)) };
}

export function setPpeNotRequired(content: SopContent, isPpeNotRequired: boolean): SopContent {
  return { ...content, isPpeNotRequired, ppeItems: isPpeNotRequired ? [] : content.ppeItems };
}

export function addEnergySource(content: SopContent, id: string, type: EnergyType): SopContent {
  const labelNumber = computeNextLabelNumber(content.energySources, type);
  return appendItem(content, 'energySources', createEnergySource({ id, type, labelNumber }));
}

/** The source takes the next label of `type`. No other source is renumbered. */
export function setEnergyType(content: SopContent, id: string, type: EnergyType): SopContent {
  if (content.energySources.some((source) => source.id === id && source.type === type)) return content;
  const labelNumber = computeNextLabelNumber(content.energySources, type);
  return updateItem(content, 'energySources', id, { type, labelNumber });
}
