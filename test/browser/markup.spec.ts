import { expect, test } from './support/fixtures';
import { dragShape, getShapeBox, openMarkupEditor } from './support/markup-actions';
import { takeStepPhoto, waitUntilSaved, writeDraft } from './support/review-actions';
import { pressButton } from './support/team-actions';

test('keeps a dragged shape where it was dropped, after a restart', async ({ page, device }) => {
  const phone = { page, device };
  await device.launch('empty');
  await writeDraft(phone);
  await takeStepPhoto(phone, 1);
  await openMarkupEditor(page, 1);
  await pressButton(page, 'Add circle');
  const initialBox = await getShapeBox(page, 'Circle');

  await dragShape(page, 'Circle', 40, -30);
  await pressButton(page, 'Done');
  await waitUntilSaved(phone);
  await device.restart(new URL(page.url()).pathname);
  await openMarkupEditor(page, 1);

  const { x, y } = await getShapeBox(page, 'Circle');
  expect([Math.round(x - initialBox.x), Math.round(y - initialBox.y)]).toEqual([40, -30]);
});
