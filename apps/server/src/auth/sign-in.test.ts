import { createApiCaller, createUniqueEmail, getSignInCode, startTestServer } from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, MS_PER_MINUTE } from '@sop/domain';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { getNetworkKey, RATE_LIMIT_WINDOW_MS, RATE_LIMITS } from './rate-limits';

const server = await startTestServer();
const secondInstance = await server.startInstance();
afterAll(() => server.close());
beforeEach(() => server.clock.advanceTime(RATE_LIMIT_WINDOW_MS));

function requestCode(email, { app = server.app, ip = '127.0.0.1', headers = {} } = {}) {
  const caller = createApiCaller(app, { ip, getHeaders: () => headers });
  return caller.send(ACCOUNT_ENDPOINTS.requestCode, { body: { email } });
}

function verifyCode(email, code, { app = server.app, ip = '127.0.0.1' } = {}) {
  return createApiCaller(app, { ip }).send(ACCOUNT_ENDPOINTS.verifyCode, { body: { email, code } });
}

async function receiveCode(email = createUniqueEmail()) {
  await requestCode(email);
  const code = getSignInCode(server.inbox, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_value, index) => sendRequest(index)));
}

function countStatus(responses, expectedStatus) {
  return responses.filter(({ statusCode }) => statusCode === expectedStatus).length;
}

describe('codes', () => {
  it('creates the account at first use', async () => {
    const { email, code } = await receiveCode();

    expect((await verifyCode(email, code)).json().user).toMatchObject({ email, displayName: '' });
  });

  it('signs in to the same account whatever the case of the email', async () => {
    const { user } = await server.signIn();

    expect((await server.signIn(user.email.toUpperCase())).user.id).toBe(user.id);
  });

  it('gives the same answer for a known and an unknown email', async () => {
    const { user } = await server.signIn();

    const responses = await Promise.all([requestCode(user.email), requestCode(createUniqueEmail())]);

    expect(responses.map(({ statusCode, body }) => `${statusCode} ${body}`)).toEqual(['200 {}', '200 {}']);
  });

  it('rejects a wrong code', async () => {
    const { email, wrongCode } = await receiveCode();

    expect((await verifyCode(email, wrongCode)).json().reason).toBe('code_invalid');
  });

  it('rejects the code of another email', async () => {
    const { code } = await receiveCode();

    expect((await verifyCode(createUniqueEmail(), code)).json().reason).toBe('code_invalid');
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('answers a code that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
    const { email, code } = await receiveCode();

    server.clock.advanceTime(ageMinutes * MS_PER_MINUTE);

    expect((await verifyCode(email, code)).statusCode).toBe(expectedStatus);
  });

  it('replaces an earlier code', async () => {
    const { email, code } = await receiveCode();

    await receiveCode(email);

    expect((await verifyCode(email, code)).json().reason).toBe('code_invalid');
  });

  it('accepts a code once among concurrent requests to two instances', async () => {
    const { email, code } = await receiveCode();
    const apps = [server.app, secondInstance.app];

    const responses = await repeatRequest(4, (index) => verifyCode(email, code, { app: apps[index % 2] }));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400]);
  });

  it('stores a hash that is useless without the signing secret', async () => {
    const { email, code } = await receiveCode();
    const { app } = await server.startInstance({ SIGNING_SECRET: 'another-secret'.repeat(3) });

    expect((await verifyCode(email, code, { app })).json().reason).toBe('code_invalid');
  });

  it('answers unavailable when the mail server refuses the message', async () => {
    server.inbox.isRefusingMail = true;
    onTestFinished(() => void (server.inbox.isRefusingMail = false));

    expect((await requestCode(createUniqueEmail())).json().reason).toBe('unavailable');
  });
});

describe('rate limits', () => {
  it('checks no more concurrent guesses than the limit, across instances', async () => {
    const { email, wrongCode } = await receiveCode();
    const apps = [server.app, secondInstance.app];

    const responses = await repeatRequest(20, (index) =>
      verifyCode(email, wrongCode, { app: apps[index % 2] }),
    );

    expect(countStatus(responses, 400)).toBe(RATE_LIMITS.guessesPerEmailAndNetwork);
  });

  it('limits the guesses for one email from many networks', async () => {
    const { email, wrongCode } = await receiveCode();

    const responses = await repeatRequest(20, (index) =>
      verifyCode(email, wrongCode, { ip: `127.2.0.${index}` }),
    );

    expect(countStatus(responses, 400)).toBe(RATE_LIMITS.guessesPerEmail);
  });

  it('refuses even the right code over the limit', async () => {
    const { email, code, wrongCode } = await receiveCode();

    await repeatRequest(RATE_LIMITS.guessesPerEmailAndNetwork, () => verifyCode(email, wrongCode));

    expect((await verifyCode(email, code)).json().reason).toBe('rate_limited');
  });

  it('allows a sign-in again after the window', async () => {
    const { email, wrongCode } = await receiveCode();
    await repeatRequest(20, () => verifyCode(email, wrongCode));

    server.clock.advanceTime(RATE_LIMIT_WINDOW_MS);

    const { code } = await receiveCode(email);
    expect((await verifyCode(email, code)).statusCode).toBe(200);
  });

  it('lets a user sign in while a stranger on another network is over the limits', async () => {
    const email = createUniqueEmail();
    await repeatRequest(20, () => requestCode(email, { ip: '127.2.0.1' }));
    await repeatRequest(20, () => verifyCode(email, '000000', { ip: '127.2.0.1' }));

    const { code } = await receiveCode(email);

    expect((await verifyCode(email, code)).statusCode).toBe(200);
  });

  it('limits the codes sent to one email from many networks', async () => {
    const email = createUniqueEmail();

    await repeatRequest(20, (index) => requestCode(email, { ip: `127.2.0.${index}` }));

    expect(server.inbox.messages.filter(({ to }) => to === email)).toHaveLength(RATE_LIMITS.codesPerEmail);
  });

  it('limits the codes requested from one network', async () => {
    const email = createUniqueEmail();
    await repeatRequest(RATE_LIMITS.codesPerNetwork, () => requestCode(email));

    expect((await requestCode(createUniqueEmail())).json().reason).toBe('rate_limited');
  });

  it('lets 20 people sign in from one network, each with a second code and a mistake', async () => {
    const responses = await repeatRequest(20, async () => {
      const { email, code, wrongCode } = await receiveCode((await receiveCode()).email);
      await verifyCode(email, wrongCode);
      return verifyCode(email, code);
    });

    expect(countStatus(responses, 200)).toBe(20);
  });

  it.each([
    [undefined, RATE_LIMITS.codesPerEmailAndNetwork],
    ['loopback', 8],
  ])(
    'with TRUST_PROXY %s accepts %i of 8 requests that name different addresses',
    async (proxy, expectedCount) => {
      const { app } = await server.startInstance({ TRUST_PROXY: proxy });
      const email = createUniqueEmail();

      const responses = await repeatRequest(8, (index) =>
        requestCode(email, { app, headers: { 'x-forwarded-for': `127.3.0.${index}` } }),
      );

      expect(countStatus(responses, 200)).toBe(expectedCount);
    },
  );

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['::ffff:127.0.0.9', '127.0.0.9'],
  ])('counts %s and %s as one network', (firstIp, secondIp) => {
    expect(getNetworkKey(firstIp)).toBe(getNetworkKey(secondIp));
  });
});
