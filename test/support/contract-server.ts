import { openSession, signIn, type HttpResponse } from '@sop/client';
import { ACCOUNT_ENDPOINTS, API_ERROR_STATUSES, type ApiErrorReason, type Endpoint } from '@sop/domain';

import type { createFakeServices } from './fake-services';

type TestDevice = ReturnType<typeof createFakeServices>;

export const SERVER_URL = 'https://sop.example.com';
export const USER = { id: 'user-1', email: 'supervisor@example.com', displayName: 'Shift Supervisor' };
export const VERIFIED_SESSION = { accessToken: 'access', refreshToken: 'refresh', user: USER };

function createResponse(status: number, body: unknown): HttpResponse {
  return { status, text: async () => JSON.stringify(body), arrayBuffer: async () => new ArrayBuffer(0) };
}

/**
 * Gives the device a server that answers each endpoint with a body, which must satisfy the contract, or
 * with an error reason. Other requests fail like a lost connection. Returns the requests so far.
 */
export function answerRequests({ state }: TestDevice, answers: [Endpoint, object | ApiErrorReason][]) {
  const requests: { url: string; body: unknown }[] = [];
  state.fetch = async (url, { method, body }) => {
    requests.push({ url, body: typeof body === 'string' ? JSON.parse(body) : body });
    const match = answers.find(([endpoint]) => endpoint.method === method && url.endsWith(endpoint.url));
    if (!match) throw new TypeError('Network request failed');
    const [endpoint, answer] = match;
    return typeof answer === 'string'
      ? createResponse(API_ERROR_STATUSES[answer], { reason: answer, message: answer })
      : createResponse(200, endpoint.response.parse(answer));
  };
  return requests;
}

/** Signs the device in to an account without teams. Call it before `renderApp`. */
export async function signInTestAccount(device: TestDevice, { canCreateTeam = true } = {}) {
  const requests = answerRequests(device, [
    [ACCOUNT_ENDPOINTS.verifyCode, VERIFIED_SESSION],
    [ACCOUNT_ENDPOINTS.refreshToken, { accessToken: 'access' }],
    [ACCOUNT_ENDPOINTS.getAccount, { user: USER, memberships: [], canCreateTeam, otherSessionCount: 0 }],
  ]);
  await signIn(await openSession(device.services), SERVER_URL, USER.email, '123456');
  return requests;
}
