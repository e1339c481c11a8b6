import { addCategory } from '@sop/client';
import { createDraftSop } from '@sop/fakes';
import { fireEvent } from 'expo-router/testing-library';

import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

async function submitCategoryName(name: string, submitLabel: string) {
  await enterText('Category name', name);
  await press(submitLabel);
}

it('shows the workspace name above the Library', async () => {
  await renderApp(device, '/settings');
  await press('Workspace name');
  await enterText('Name', 'North Plant');
  await press('Save');

  fireEvent.press(screen.getByLabelText('Library'));

  expect(await screen.findByText('No procedures yet')).toBeOnTheScreen();
  expect(screen.getByText('North Plant')).toBeOnTheScreen();
});

it('adds a category', async () => {
  await renderApp(device, '/categories');
  await press('Add category');

  await submitCategoryName('Line 2', 'Add');

  expect(await screen.findByText('Line 2')).toBeOnTheScreen();
});

it('refuses to rename a category to a name in use', async () => {
  await renderApp(device, '/categories');
  await press('Rename Production');

  await submitCategoryName('utilities', 'Save');

  expect(await screen.findByText('That name is already in use.')).toBeOnTheScreen();
});

it('says how many procedures lose a category before removing it', async () => {
  await createDraftSop(device.client, { category: await addCategory(device.client, 'Line 2') });
  await renderApp(device, '/categories');

  await press('Remove Line 2');

  expect(await screen.findByText(/1 procedure will have no category/)).toBeOnTheScreen();
});
