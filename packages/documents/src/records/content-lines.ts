import {
  formatEnergySourceLabel,
  formatEnergyTypeAndMagnitude,
  listPhotos,
  type SopContent,
} from '@sop/domain';

import { joinParts } from '../export/text';

/** Returns text such as "8 steps, 2 critical", or an empty string without items. */
function formatCounts(itemCount: number, noun: string, subsetCount: number, subsetLabel: string): string {
  if (itemCount === 0) return '';
  const itemText = `${itemCount} ${noun}${itemCount === 1 ? '' : 's'}`;
  return subsetCount === 0 ? itemText : `${itemText}, ${subsetCount} ${subsetLabel}`;
}

/** Summarizes `content`: its counts, then one line for each energy source. */
export function listContentLines(content: SopContent): string[] {
  const { steps, energySources } = content;
  const photos = listPhotos(content);
  const criticalCount = steps.filter((step) => step.isCritical).length;
  const markedCount = photos.filter((photo) => photo.annotations.length > 0).length;
  return [
    joinParts([
      formatCounts(steps.length, 'step', criticalCount, 'critical'),
      formatCounts(photos.length, 'photo', markedCount, 'marked up'),
    ]),
    ...energySources.map((source) =>
      [`${formatEnergySourceLabel(source)} ${formatEnergyTypeAndMagnitude(source)}`, source.isolationPoint]
        .filter(Boolean)
        .join(', '),
    ),
  ];
}
