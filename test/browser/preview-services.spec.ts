import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getServices } from './support/services';

const JPEG_START_MARKER_LENGTH = 2;
/** An APP1 segment whose only EXIF tag is Orientation 6: rotate 90° clockwise. */
const ROTATED_EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function createRotatedJpeg(page: Page, width: number, height: number): Promise<Buffer> {
  const jpeg = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width, height } });
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    ROTATED_EXIF_SEGMENT,
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
}

test.beforeEach(({ device }) => device.launch('empty'));

test('encodes a gallery photo upright and scaled down', async ({ page }) => {
  const buffer = await createRotatedJpeg(page, 300, 150);
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }),
  );
  const services = await getServices(page);

  const size = await services.evaluate(async ({ gallery, imageEncoder }) => {
    const [uri = ''] = await gallery.pickImages(1);
    const { width, height } = await imageEncoder.encodeJpeg(uri, 100);
    return { width, height };
  });

  expect(size).toEqual({ width: 50, height: 100 });
});

test('serves a stored file from its URI after a restart', async ({ page, device }) => {
  const services = await getServices(page);
  await services.evaluate(({ fileStore }) =>
    fileStore.writeFile('media/a.txt', new TextEncoder().encode('kept')),
  );

  await device.restart();

  const restartedServices = await getServices(page);
  const text = await restartedServices.evaluate(async ({ fileStore }) =>
    (await fetch(fileStore.getUri('media/a.txt'))).text(),
  );
  expect(text).toBe('kept');
});

test('rejects an SQL write on a full disk', async ({ page, device }) => {
  const services = await getServices(page);
  await device.setDiskFull(true);

  const write = services.evaluate(({ openSqlConnection }) =>
    openSqlConnection('test').execute('create table notes (text)', []),
  );

  await expect(write).rejects.toThrow('database or disk is full');
});

test('answers an SQL read on a full disk', async ({ page, device }) => {
  const services = await getServices(page);
  await services.evaluate(({ openSqlConnection }) =>
    openSqlConnection('test').execute('create table notes as select 1', []),
  );
  await device.setDiskFull(true);

  const rows = await services.evaluate(({ openSqlConnection }) =>
    openSqlConnection('test').execute('select * from notes', []),
  );

  expect(rows).toHaveLength(1);
});

test('keeps 12 databases apart after a restart', async ({ page, device }) => {
  const names = Array.from({ length: 12 }, (_, index) => `team-${index}`);
  const services = await getServices(page);
  await services.evaluate(
    ({ openSqlConnection }, databaseNames) =>
      Promise.all(
        databaseNames.map((name) =>
          openSqlConnection(name).execute(`create table notes as select '${name}' as name`, []),
        ),
      ),
    names,
  );

  await device.restart();

  const restartedServices = await getServices(page);
  const results = await restartedServices.evaluate(
    ({ openSqlConnection }, databaseNames) =>
      Promise.all(databaseNames.map((name) => openSqlConnection(name).execute('select name from notes', []))),
    names,
  );
  expect(results).toEqual(names.map((name) => [{ name }]));
});

test.describe('with a stored secret', () => {
  async function readSecret(page: Page): Promise<string | null> {
    return (await getServices(page)).evaluate(({ secretStore }) => secretStore.getSecret('token'));
  }

  test.beforeEach(async ({ page }) => {
    await (await getServices(page)).evaluate(({ secretStore }) => secretStore.setSecret('token', 'abc'));
  });

  test('keeps it after a restart', async ({ page, device }) => {
    await device.restart();

    expect(await readSecret(page)).toBe('abc');
  });

  test('erases it with the device', async ({ page, device }) => {
    await device.launch('none');

    expect(await readSecret(page)).toBeNull();
  });

  test('hides it from another device', async ({ createDevice }) => {
    const other = await createDevice();
    await other.device.launch('none');

    expect(await readSecret(other.page)).toBeNull();
  });
});

test('hands shared text to the test', async ({ page, device }) => {
  const services = await getServices(page);

  await services.evaluate(({ sharing }) => sharing.shareText('Join North Plant'));

  expect(await device.readSharedText()).toBe('Join North Plant');
});

test('renders HTML as a PDF', async ({ page }) => {
  const services = await getServices(page);
  const layout = { width: 612, height: 792, margins: { top: 0, right: 0, bottom: 0, left: 0 } };

  const signature = await services.evaluate(async ({ printer }, pageLayout) => {
    const bytes = await printer.renderPdf('<h1>Pump P-3 lockout</h1>', pageLayout);
    return new TextDecoder().decode(bytes.subarray(0, 5));
  }, layout);

  expect(signature).toBe('%PDF-');
});
