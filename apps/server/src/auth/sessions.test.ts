import { createApiCaller, createTeam, startTestServer } from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, MS_PER_DAY, MS_PER_MINUTE } from '@sop/domain';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, expect, it } from 'vitest';

const { getAccount, signOut, signOutOthers } = ACCOUNT_ENDPOINTS;

const server = await startTestServer();
afterAll(() => server.close());

function decodeClaims({ headers }) {
  return decodeJwt(headers.authorization.replace('Bearer ', ''));
}

it('names the user, the session and the roles in the access token', async () => {
  const owner = await createTeam(await server.signIn());

  await owner.refreshAccessToken();

  expect(decodeClaims(owner)).toEqual({
    sub: owner.user.id,
    sid: expect.any(String),
    scope: 'owner',
    exp: expect.any(Number),
  });
});

it('rejects an access token after 15 minutes', async () => {
  const user = await server.signIn();

  server.clock.advanceTime(15 * MS_PER_MINUTE);

  await expect(user.call(getAccount)).rejects.toMatchObject({ reason: 'token_invalid' });
});

it('rejects an unsigned access token', async () => {
  const user = await server.signIn();

  user.headers.authorization = `Bearer ${new UnsecuredJWT(decodeClaims(user)).encode()}`;

  await expect(user.call(getAccount)).rejects.toMatchObject({ reason: 'token_invalid' });
});

it('rejects an access token that another secret signed', async () => {
  const { headers } = await server.signIn();
  const { app } = await server.startInstance({ SIGNING_SECRET: 'another-secret'.repeat(3) });

  const response = await createApiCaller(app, { getHeaders: () => headers }).send(getAccount);

  expect(response.json().reason).toBe('token_invalid');
});

it('keeps a session through three weeks offline', async () => {
  const user = await server.signIn();

  server.clock.advanceTime(21 * MS_PER_DAY);
  await user.refreshAccessToken();

  expect((await user.send(getAccount)).statusCode).toBe(200);
});

it('extends a session with each refresh of the same token', async () => {
  const user = await server.signIn();
  server.clock.advanceTime(60 * MS_PER_DAY);
  await user.refreshAccessToken();

  server.clock.advanceTime(60 * MS_PER_DAY);
  await user.refreshAccessToken();

  expect((await user.send(getAccount)).statusCode).toBe(200);
});

it('ends a session after 90 days without a refresh', async () => {
  const user = await server.signIn();

  server.clock.advanceTime(90 * MS_PER_DAY);

  await expect(user.refreshAccessToken()).rejects.toMatchObject({ reason: 'session_ended' });
});

it('does not store the refresh token', async () => {
  const { refreshToken } = await server.signIn();

  const rows = await server.database.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(refreshToken);
});

it('stops both tokens at sign-out', async () => {
  const user = await server.signIn();

  await user.call(signOut);

  await expect(user.call(getAccount)).rejects.toMatchObject({ reason: 'session_ended' });
  await expect(user.refreshAccessToken()).rejects.toMatchObject({ reason: 'session_ended' });
});

it("signs out only the user's other sessions", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.user.email);
  const colleague = await server.signIn();

  await phone.call(signOutOthers);

  const responses = await Promise.all([phone, tablet, colleague].map((caller) => caller.send(getAccount)));
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 401, 200]);
});
