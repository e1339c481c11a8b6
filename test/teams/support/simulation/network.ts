import type { HttpRequest } from '@sop/client';
import { expect } from 'vitest';

import { assertOnlyApprovedReceived, isReader, recordAcceptedKeys } from './invariants';
import { runUserAction } from './user-actions';
import type { SimulatedDevice, World } from './world';

const FAULTS = [
  { name: 'none', weight: 12 },
  { name: 'lost request', weight: 1 },
  { name: 'lost response', weight: 2 },
  { name: 'repeated request', weight: 1 },
  { name: 'actions in flight', weight: 5 },
] as const;

async function inspectResponse(
  world: World,
  device: SimulatedDevice,
  request: HttpRequest,
  response: Response,
) {
  expect(response.status, `the status of ${response.url}`).toBeLessThan(500);
  if (!response.ok || !response.url.includes('/sync/')) return;
  if (request.method === 'POST') await recordAcceptedKeys(world);
  if (await isReader(world, device))
    await assertOnlyApprovedReceived(world, await response.clone().json(), request.headers.authorization);
}

/** Puts a faulty network between `device` and the server, which also checks every response. */
export function attachNetwork(world: World, device: SimulatedDevice) {
  const recordFault = (error: unknown) => void world.requestFaults.push(error);
  device.hasFaults = true;
  device.carryRequest = async (url, request) => {
    const fault = device.hasFaults ? world.random.drawWeighted(FAULTS).name : 'none';
    if (device.hasFaults && !device.network.isOnline) throw new TypeError('Network request failed');
    world.trace.push(
      `    ${device.name}: ${request.method} ${new URL(url).pathname.slice(-11)}, fault: ${fault}`,
    );
    if (fault === 'lost request') throw new TypeError('Network request failed');
    if (fault === 'repeated request') await (await fetch(url, request)).arrayBuffer();

    const response = await fetch(url, request);
    await inspectResponse(world, device, request, response).catch(recordFault);
    if (fault === 'lost response') {
      await response.arrayBuffer();
      throw new TypeError('Network request failed');
    }
    if (fault === 'actions in flight')
      for (let count = 1 + world.random.drawInteger(3); count > 0; count -= 1)
        await runUserAction(world, device).catch(recordFault);
    return response;
  };
}
