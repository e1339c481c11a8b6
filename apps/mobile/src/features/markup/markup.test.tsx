import { MAX_ANNOTATION_COUNT } from '@sop/domain';
import { buildPhoto, buildStep } from '@sop/fakes';
import { fireEvent } from 'expo-router/testing-library';

import { openDraft } from '../../../../../test/support/authoring';
import { advanceTime, enterText, press, screen } from '../../../../../test/support/render-app';

/** The canvas then shows the photo at 300 by 200, with a margin of 20. */
const CANVAS_LAYOUT = { width: 340, height: 240 };
const BOX = { id: 'box', shape: 'box', start: { x: 0.2, y: 0.2 }, end: { x: 0.6, y: 0.7 } };
const LABEL = { id: 'label', shape: 'label', start: { x: 0.5, y: 0.5 }, text: 'OFF' };

async function openEditor(annotations = []) {
  const photo = buildPhoto({ annotations });
  const { getSavedDraft } = await openDraft({ steps: [buildStep({ photo })] });
  await press('Tools for step 1');
  await press('Mark up: Photo of step 1');
  fireEvent(await screen.findByTestId('markup-canvas'), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
  const getSavedPhoto = async () => (await getSavedDraft()).steps[0].photo;
  return { photo, getSavedPhoto, getSavedShapes: async () => (await getSavedPhoto()).annotations };
}

/** Points are in pixels from the photo's corner. */
async function drag([startX, startY], [endX, endY]) {
  const canvas = screen.getByTestId('markup-canvas');
  const createEvent = (x, y) => ({
    nativeEvent: { locationX: x + 20, locationY: y + 20, pageX: x, pageY: y },
  });
  fireEvent(canvas, 'responderGrant', createEvent(startX, startY));
  fireEvent(canvas, 'responderMove', createEvent(endX, endY));
  fireEvent(canvas, 'responderRelease', createEvent(endX, endY));
  await advanceTime(10);
}

const tap = (point) => drag(point, point);

it.each(['arrow', 'circle', 'box'])('saves a new %s while the editor is still open', async (shape) => {
  const { getSavedShapes } = await openEditor();

  await press(`Add ${shape}`);

  expect(await getSavedShapes()).toMatchObject([{ shape }]);
});

it('leaves the photo itself untouched', async () => {
  const { photo, getSavedPhoto } = await openEditor();

  await press('Add arrow');
  await press('Done');

  expect({ ...(await getSavedPhoto()), annotations: [] }).toEqual(photo);
});

it('keeps the markup after Back', async () => {
  await openEditor();
  await press('Add label');
  await enterText('Label text', ' 关闭阀 ');
  await press('Add');

  await press('Back');

  expect(
    await screen.findByRole('button', { name: 'Photo of step 1, marked with: Label “关闭阀”' }),
  ).toBeOnTheScreen();
});

it('refuses an empty label', async () => {
  const { getSavedShapes } = await openEditor();

  await press('Add label');
  await press('Add');

  expect(screen.getByText('Type the label’s text.')).toBeOnTheScreen();
  expect(await getSavedShapes()).toEqual([]);
});

it('moves a shape that is dragged', async () => {
  const { getSavedShapes } = await openEditor([BOX]);

  await drag([120, 90], [150, 110]);

  expect(await getSavedShapes()).toMatchObject([{ start: { x: 0.3, y: 0.3 }, end: { x: 0.7, y: 0.8 } }]);
});

it('resizes the selected shape by a corner', async () => {
  const { getSavedShapes } = await openEditor([BOX]);
  await tap([120, 90]);

  await drag([180, 140], [240, 160]);

  expect(await getSavedShapes()).toMatchObject([{ start: BOX.start, end: { x: 0.8, y: 0.8 } }]);
});

it('does not move a shape when a tap slips', async () => {
  const { getSavedShapes } = await openEditor([BOX]);

  await drag([120, 90], [123, 92]);

  expect(await getSavedShapes()).toEqual([BOX]);
});

it('moves a shape without a drag, as with a screen reader', async () => {
  const { getSavedShapes } = await openEditor([BOX]);

  fireEvent(screen.getByRole('button', { name: 'Select: Box' }), 'accessibilityAction');
  await press('Move right');

  expect(await getSavedShapes()).toMatchObject([{ start: { x: 0.215, y: 0.2 } }]);
});

it('edits the text of a label', async () => {
  const { getSavedShapes } = await openEditor([LABEL]);
  await tap([150, 100]);

  await press('Edit label');
  await enterText('Label text', 'DS-12');
  await press('Save');

  expect(await getSavedShapes()).toEqual([{ ...LABEL, text: 'DS-12' }]);
});

it('deletes only the selected shape', async () => {
  const { getSavedShapes } = await openEditor([BOX, LABEL]);
  await tap([150, 100]);

  await press('Delete label');

  expect(await getSavedShapes()).toEqual([BOX]);
});

it('undoes one change at a time', async () => {
  const { getSavedShapes } = await openEditor([BOX]);
  await press('Add arrow');
  await press('Delete arrow');

  await press('Undo');

  expect(await getSavedShapes()).toMatchObject([BOX, { shape: 'arrow' }]);
});

it('refuses a shape past the limit', async () => {
  const annotations = Array.from({ length: MAX_ANNOTATION_COUNT }, (_, index) => ({
    ...BOX,
    id: `box-${index}`,
  }));
  const { getSavedShapes } = await openEditor(annotations);

  await press('Add arrow');

  expect(await screen.findByText('A photo can have up to 20 marks.')).toBeOnTheScreen();
  expect(await getSavedShapes()).toEqual(annotations);
});

it('shows a label unchanged in the full-screen viewer', async () => {
  await openEditor([{ ...LABEL, text: '50%25 & "x"' }]);
  await press('Done');

  await press(/^Photo of step 1/);
  const hidden = { includeHiddenElements: true };
  fireEvent(screen.getAllByTestId('photo-markup', hidden).at(-1), 'layout', {
    nativeEvent: { layout: CANVAS_LAYOUT },
  });

  expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
  expect(screen.getByText('50%25 & "x"', hidden)).toBeOnTheScreen();
});
