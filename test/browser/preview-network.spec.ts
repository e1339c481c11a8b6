import { expect, test } from './support/fixtures';
import { requestSignInCode } from './support/services';

/** One more than the server sends to one email for one client address in 10 minutes. */
const EXCESSIVE_CODE_COUNT = 6;

test.beforeEach(({ device }) => device.launch('none'));

test('fails a request while offline', async ({ page, device, createEmail }) => {
  await device.setOffline(true);

  await expect(requestSignInCode(page, createEmail('ana'))).rejects.toThrow('The device is offline');
});

test('fails a request in flight when the device goes offline', async ({
  page,
  device,
  serverUrl,
  createEmail,
}) => {
  // The route never answers.
  await page.route(`${serverUrl}/**`, () => device.setOffline(true));

  await expect(requestSignInCode(page, createEmail('ana'))).rejects.toThrow('The device is offline');
});

test('reaches the server after reconnecting', async ({ page, device, createEmail }) => {
  await device.setOffline(true);

  await device.setOffline(false);

  expect(await requestSignInCode(page, createEmail('ana'))).toBe(200);
});

test('waits for a new sign-in code after reading one', async ({
  page,
  createEmail,
  readSignInCode,
  listMail,
}) => {
  const email = createEmail('ana');
  await requestSignInCode(page, email);
  await readSignInCode(email);

  const [code] = await Promise.all([readSignInCode(email), requestSignInCode(page, email)]);

  expect((await listMail(email))[1]?.text).toContain(code);
});

test("keeps one device's rate limit from affecting another", async ({ page, createDevice, createEmail }) => {
  const email = createEmail('ana');
  const requests = Array.from({ length: EXCESSIVE_CODE_COUNT }, () => requestSignInCode(page, email));
  expect(await Promise.all(requests)).toContain(429);
  const other = await createDevice();
  await other.device.launch('none');

  expect(await requestSignInCode(other.page, email)).toBe(200);
});
