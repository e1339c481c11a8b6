import {
  addCategory,
  getWorkspace,
  renameWorkspace,
  runTransaction,
  setDisplayName,
  type Client,
} from '@sop/client';

import { getIllustrationUri, type IllustrationName } from './illustrations/illustrations';
import { createReplayClock } from './replay-clock';
import { replaySop, type EncodedImage } from './replay-sop';
import { CATEGORY_NAMES, type MemberName } from './sample-sop';
import { AIR_RECEIVER_CHECK, EXTINGUISHER_INSPECTION } from './sops/inspections';
import { BALER_LOCKOUT, COMPRESSOR_LOCKOUT } from './sops/machine-lockouts';
import { BELT_TENSIONING, FILM_CHANGE, FILTER_CHANGE } from './sops/maintenance';
import { COOLING_LOOP_STARTUP, PARTS_WASHER_SHUTDOWN, SHIFT_HANDOVER } from './sops/operations';
import { PUMP_LOCKOUT } from './sops/pump-lockout';
import { BATTERY_SPILL_RESPONSE, EYEWASH_TEST } from './sops/safety';

const WORKSPACE_NAME = 'North Plant';
const USER_NAME: MemberName = 'Maintenance Tech';
const PHOTO_EDGE_PX = 1200;

const SAMPLE_SOPS = [
  PARTS_WASHER_SHUTDOWN,
  COMPRESSOR_LOCKOUT,
  BALER_LOCKOUT,
  PUMP_LOCKOUT,
  EXTINGUISHER_INSPECTION,
  COOLING_LOOP_STARTUP,
  SHIFT_HANDOVER,
  FILM_CHANGE,
  BATTERY_SPILL_RESPONSE,
  FILTER_CHANGE,
  BELT_TENSIONING,
  EYEWASH_TEST,
  AIR_RECEIVER_CHECK,
];

type EncodeJpeg = (uri: string, maxEdgePx: number) => Promise<EncodedImage>;

function createCachedEncoder(encodeJpeg: EncodeJpeg): (name: IllustrationName) => Promise<EncodedImage> {
  const images = new Map<IllustrationName, EncodedImage>();
  return async (name) => {
    const image =
      images.get(name) ?? (await encodeJpeg(getIllustrationUri(name, PHOTO_EDGE_PX), PHOTO_EDGE_PX));
    images.set(name, image);
    return image;
  };
}

async function setUpWorkspace(client: Client): Promise<void> {
  await renameWorkspace(client, WORKSPACE_NAME);
  const { categories } = await getWorkspace(client);
  for (const name of CATEGORY_NAMES) {
    if (!categories.some((category) => category.name === name)) await addCategory(client, name);
  }
}

/** Fills a new device-only workspace with the samples, all or nothing. Returns the SOPs' ids by code. */
export async function loadSampleWorkspace(
  soloClient: Client,
  encodeJpeg: EncodeJpeg,
): Promise<Record<string, string>> {
  const clock = createReplayClock(soloClient.clock);
  const encodeIllustration = createCachedEncoder(encodeJpeg);

  return runTransaction(soloClient, async (transaction) => {
    const client = { ...transaction, clock };
    await setUpWorkspace(client);
    const sopIdsByCode: Record<string, string> = {};
    for (const sample of SAMPLE_SOPS) {
      sopIdsByCode[sample.content.code] = await replaySop(client, sample, encodeIllustration);
    }
    await setDisplayName(client, USER_NAME);
    return sopIdsByCode;
  });
}
