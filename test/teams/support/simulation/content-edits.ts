import { createHash } from 'node:crypto';

import { getWorkspace, storePhoto, type ContentUpdate } from '@sop/client';
import { buildJpeg } from '@sop/dev-server/testing';
import { createChecklistItem, createStep, type Step } from '@sop/domain';

import type { SimulatedDevice, World } from './world';

/** There are few, so that offline devices choose the same. */
const CODES = ['LOTO-001', 'loto-002', 'PUMP-1'];

/** The photo's id is a token, so that the ledger follows it like a text. */
async function takePhoto({ ledger }: World, { client }: SimulatedDevice, sopId: string) {
  const bytes = await buildJpeg(8, 8);
  const mediaId = ledger.createToken();
  const ids = [mediaId];
  const generateId = () => ids.pop() ?? client.generateId();
  ledger.photoHashes.set(mediaId, createHash('sha256').update(bytes).digest('hex'));
  return storePhoto({ ...client, generateId }, sopId, { bytes, width: 8, height: 8 });
}

/** Returns one edit that an author could make in the Builder. */
export async function drawContentEdit(
  world: World,
  device: SimulatedDevice,
  sopId: string,
): Promise<{ name: string; update: ContentUpdate }> {
  const { random, ledger } = world;
  const text = ledger.createToken();
  const id = random.drawId();
  const position = random.drawInteger(60);
  const code = random.drawItem(CODES);
  const category = random.drawItem((await getWorkspace(device.client)).categories) ?? null;
  const updateSteps =
    (update: (steps: Step[], index: number) => Step[]): ContentUpdate =>
    (content) => ({
      ...content,
      steps: update(content.steps, position % Math.max(1, content.steps.length)),
    });
  const updateStep = (update: (step: Step) => Partial<Step>) =>
    updateSteps((steps, index) =>
      steps.map((step) => (step === steps[index] ? { ...step, ...update(step) } : step)),
    );

  if (random.drawBoolean(0.1)) {
    const photo = await takePhoto(world, device, sopId);
    return { name: `set photo ${photo.mediaId}`, update: updateStep(() => ({ photo })) };
  }
  const edits: { name: string; weight: number; update: ContentUpdate }[] = [
    { name: 'set title', weight: 2, update: (content) => ({ ...content, title: text }) },
    { name: 'set tags', weight: 1, update: (content) => ({ ...content, tags: [text] }) },
    { name: 'set code', weight: 2, update: (content) => ({ ...content, code }) },
    // The id alone, because a category's name belongs to the settings.
    {
      name: 'set category',
      weight: 1,
      update: (content) => ({ ...content, category: category && { id: category.id, name: '' } }),
    },
    { name: 'set step text', weight: 5, update: updateStep(() => ({ text })) },
    { name: 'set section title', weight: 2, update: updateStep(() => ({ sectionTitle: text })) },
    { name: 'toggle critical', weight: 2, update: updateStep((step) => ({ isCritical: !step.isCritical })) },
    {
      name: 'add check',
      weight: 2,
      update: updateStep((step) => ({ checklist: [...step.checklist, createChecklistItem({ id, text })] })),
    },
    {
      name: 'remove check',
      weight: 1,
      update: updateStep((step) => ({ checklist: step.checklist.slice(1) })),
    },
    {
      name: 'add step',
      weight: 4,
      update: updateSteps((steps, index) => steps.toSpliced(index, 0, createStep({ id, text }))),
    },
    { name: 'remove step', weight: 3, update: updateSteps((steps, index) => steps.toSpliced(index, 1)) },
    { name: 'reorder steps', weight: 1, update: updateSteps((steps) => steps.toReversed()) },
  ];
  const { name, update } = random.drawWeighted(edits);
  return { name: `${name} ${text} at ${position}`, update };
}
