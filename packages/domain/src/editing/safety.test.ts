import { buildSopContent } from '@sop/fakes';
import { expect, it } from 'vitest';

import { formatEnergySourceLabel } from '../content/energy-sources';
import type { SopContent } from '../content/schema';
import { removeItem } from './items';
import { addEnergySource, addPpeItem, setEnergyType, setPpeNotRequired } from './safety';

function buildContentWithSources() {
  const content = addEnergySource(buildSopContent(), 'first', 'electrical');
  return addEnergySource(addEnergySource(content, 'second', 'electrical'), 'third', 'water');
}

function listLabels(content: SopContent) {
  return content.energySources.map(formatEnergySourceLabel);
}

it('clears "No PPE required" when an item is added', () => {
  const content = buildSopContent({ ppeItems: [], isPpeNotRequired: true });

  expect(addPpeItem(content, { id: 'hat', name: 'Hard hat' }).isPpeNotRequired).toBe(false);
});

it('clears the items when no PPE is required', () => {
  expect(setPpeNotRequired(buildSopContent(), true).ppeItems).toEqual([]);
});

it('does not add a PPE item twice in another letter case', () => {
  expect(addPpeItem(buildSopContent(), { id: 'copy', name: 'SAFETY glasses' }).ppeItems).toHaveLength(1);
});

it('numbers energy sources per type', () => {
  expect(listLabels(buildContentWithSources())).toEqual(['E-1', 'E-2', 'W-1']);
});

it('does not renumber energy sources after a removal', () => {
  expect(listLabels(removeItem(buildContentWithSources(), 'energySources', 'first'))).toEqual(['E-2', 'W-1']);
});

it('relabels only the source whose type changes', () => {
  expect(listLabels(setEnergyType(buildContentWithSources(), 'first', 'water'))).toEqual([
    'W-2',
    'E-2',
    'W-1',
  ]);
});

it('keeps the label when the same type is chosen again', () => {
  expect(listLabels(setEnergyType(buildContentWithSources(), 'first', 'electrical'))[0]).toBe('E-1');
});
