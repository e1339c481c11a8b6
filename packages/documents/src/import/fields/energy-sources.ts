import {
  computeNextLabelNumber,
  createEnergySource,
  formatEnergySourceLabel,
  type EnergySource,
} from '@sop/domain';

import type { Paragraph } from '../blocks';
import type { Assignment } from './assignment';

/** A source keeps its label if that has our form, such as "E-2". Another label joins its isolation point. */
export function assignEnergySources(paragraphs: Paragraph[], { content, assigned }: Assignment): void {
  const labelledSources: EnergySource[] = [];
  for (const paragraph of paragraphs) {
    const { energySource, text: label } = paragraph;
    if (!energySource) continue;
    const { type } = energySource;
    const createSource = (labelNumber: number): EnergySource =>
      createEnergySource({ id: 'source', type, labelNumber });
    const ownSource = createSource(Number(/-([1-9]\d{0,3})$/.exec(label)?.[1] ?? 1));
    const isLabelKept =
      formatEnergySourceLabel(ownSource) === label &&
      !labelledSources.some((other) => formatEnergySourceLabel(other) === label);
    const source = isLabelKept ? ownSource : createSource(computeNextLabelNumber(labelledSources, type));
    const isolationPoint =
      isLabelKept || label === ''
        ? energySource.isolationPoint
        : `${energySource.isolationPoint} (${label})`.trim();
    labelledSources.push(source);
    content.energySources.push({ ...energySource, isolationPoint, labelNumber: source.labelNumber });
    assigned.add(paragraph);
  }
}
