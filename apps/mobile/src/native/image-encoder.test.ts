import UPNG from '@pdf-lib/upng';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { isDiskFullError } from '../data/format-error';
import { imageEncoder } from './image-encoder';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const outputFile = new File(Paths.cache, 'output');
let unreleasedObjects;
let savedFormats;

function createSharedObject(properties) {
  const sharedObject = { ...properties, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** The mock reports `sourceSize`, and saves the source's bytes unchanged in every format. */
function mockManipulator(sourceSize, saveError) {
  ImageManipulator.manipulate.mockImplementation((uri) => {
    let size = sourceSize;
    async function saveAsync({ format }) {
      if (saveError) throw saveError;
      savedFormats.push(format);
      outputFile.write(await new File(uri).bytes());
      return { uri: outputFile.uri, ...size };
    }
    const context = createSharedObject({
      resize(targetSize) {
        size = targetSize;
        return context;
      },
      renderAsync: async () => createSharedObject({ ...size, saveAsync }),
    });
    return context;
  });
}

function writeSourceFile(fileName, bytes = Uint8Array.of(1)) {
  const file = new File(Paths.cache, fileName);
  file.write(bytes);
  return file;
}

/** Encodes a 32 by 32 image of one colour. */
function encodePng(rgba) {
  const pixels = Uint8Array.from({ length: 32 * 32 * 4 }, (_, index) => rgba[index % 4]);
  return new Uint8Array(UPNG.encode([pixels.buffer], 32, 32, 0));
}

function readFirstPixel(png) {
  return [...new Uint8Array(UPNG.toRGBA8(UPNG.decode(png.buffer))[0], 0, 4)];
}

beforeEach(() => {
  unreleasedObjects = new Set();
  savedFormats = [];
  mockManipulator({ width: 4032, height: 3024 });
});

it.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [9000, 2, 2048, 1],
])('scales %i by %i to %i by %i', async (width, height, expectedWidth, expectedHeight) => {
  mockManipulator({ width, height });

  const image = await imageEncoder.encodeJpeg(writeSourceFile('photo.heic').uri, 2048);

  expect(image).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

it('encodes a small JPEG again, which removes its metadata', async () => {
  mockManipulator({ width: 800, height: 600 });

  await imageEncoder.encodeJpeg(writeSourceFile('photo.jpg').uri, 2048);

  expect(savedFormats).toEqual(['jpeg']);
});

it('deletes its output file and keeps the source', async () => {
  const sourceFile = writeSourceFile('photo.jpg');

  await imageEncoder.encodeJpeg(sourceFile.uri, 2048);

  expect({ source: sourceFile.exists, output: outputFile.exists }).toEqual({ source: true, output: false });
});

it('releases every native object', async () => {
  await imageEncoder.encodeJpeg(writeSourceFile('photo.jpg').uri, 2048);

  expect(unreleasedObjects.size).toBe(0);
});

it('releases every native object when saving fails', async () => {
  mockManipulator({ width: 4032, height: 3024 }, new Error('ENOSPC'));

  await expect(imageEncoder.encodeJpeg(writeSourceFile('photo.jpg').uri, 2048)).rejects.toThrow('ENOSPC');

  expect(unreleasedObjects.size).toBe(0);
});

it.each([
  { rgba: [0, 0, 0, 0], expectedRgba: [255, 255, 255, 255] },
  { rgba: [200, 0, 100, 51], expectedRgba: [244, 204, 224, 255] },
])('draws the PNG pixel $rgba over white', async ({ rgba, expectedRgba }) => {
  const image = await imageEncoder.encodeJpeg(writeSourceFile('diagram.png', encodePng(rgba)).uri, 2048);

  expect(readFirstPixel(image.bytes)).toEqual(expectedRgba);
});

it('decodes only a thumbnail of an opaque PNG', async () => {
  await imageEncoder.encodeJpeg(writeSourceFile('screenshot.png', encodePng([9, 9, 9, 255])).uri, 2048);

  expect(savedFormats).toEqual(['png', 'jpeg']);
});

describe('on Android', () => {
  const jpeg = Uint8Array.of(0xff, 0xd8, 1, 0xff, 0xd9);

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('accepts a complete JPEG', async () => {
    const image = await imageEncoder.encodeJpeg(writeSourceFile('photo.jpg', jpeg).uri, 2048);

    expect(image.bytes).toEqual(jpeg);
  });

  it.each([
    ['photo.jpg', jpeg],
    ['diagram.png', encodePng([0, 0, 0, 0])],
  ])('reports a truncated %s as a full disk', async (fileName, bytes) => {
    const { uri } = writeSourceFile(fileName, bytes.slice(0, -1));

    expect(await imageEncoder.encodeJpeg(uri, 2048).catch(isDiskFullError)).toBe(true);
  });
});
