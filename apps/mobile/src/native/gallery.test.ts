import { launchImageLibraryAsync } from 'expo-image-picker';
import { gallery } from './gallery';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

beforeEach(() => {
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

it('returns the URIs in the order of selection', async () => {
  const assets = [{ uri: 'file:///b.heic' }, { uri: 'file:///a.png' }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await gallery.pickImages(2)).toEqual(['file:///b.heic', 'file:///a.png']);
});

it('returns no URI when the user cancels', async () => {
  expect(await gallery.pickImages(1)).toEqual([]);
});

it('does not open the picker when maxCount is 0', async () => {
  await gallery.pickImages(0);

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it("caps selectionLimit at the limit of Android's picker", async () => {
  await gallery.pickImages(200);

  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(100);
});
