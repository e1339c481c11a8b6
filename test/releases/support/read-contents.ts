// The fixtures hold what these functions returned in their release. When the client's API changes, change the
// functions so that they return the same values, and leave the fixtures as they are.
import {
  findInterview,
  getMediaPath,
  getPreferences,
  getRevisionView,
  getRunRecord,
  getSopHistory,
  getWorkspace,
  listLibraryRows,
  listMasterListEntries,
  listMembers,
  listOpenProblems,
  listRecoveredItems,
  listRunRows,
  listTags,
  listTrailEntries,
  listUnfinishedRuns,
  listVoiceCaptures,
  listWaitingItems,
  type Client,
} from '@sop/client';

const LOCATIONS = ['library', 'archive', 'trash'] as const;
const SEARCH_TEXTS = ['pump', 'p3', 'ds 12', 'olwechsel', 'LOTO-001', 'belt', 'casing gau', 'no such words'];
const MAX_ROW_COUNT = 100;

function pickProperties(object: object, keys: string[]) {
  return Object.fromEntries(keys.map((key) => [key, object[key]]));
}

async function readRevisions(client: Client, sopId: string) {
  const revisions = [];
  for (const { revision, status, authorName } of (await getSopHistory(client, sopId)).revisions) {
    const view = revision.state === 'discarded' ? null : await getRevisionView(client, sopId, revision.id);
    revisions.push({ number: revision.number, status, authorName, content: view?.content ?? null });
  }
  return revisions;
}

async function readRuns(client: Client, sopId: string) {
  const runs = [];
  for (const row of await listRunRows(client, MAX_ROW_COUNT, sopId)) {
    const { resolutions, continuations } = await getRunRecord(client, row.runId);
    runs.push({
      ...pickProperties(row, ['runId', 'outcome', 'memberName', 'revisionNumber']),
      resolutionNotes: resolutions.map(({ note }) => note),
      continuationIds: continuations.map(({ runId }) => runId),
    });
  }
  return runs;
}

async function readEvents(client: Client, sopId: string) {
  // The server sets these two times when it accepts an event, so they differ between runs of a test.
  return (await listTrailEntries(client, sopId)).map(
    ({ event: { receivedAtMs, timestampMs, ...event }, isUnsynced }) => ({ ...event, isUnsynced }),
  );
}

/** Returns the SHA-256 of the stored file of each photo that `value` refers to at any depth, by media id. */
async function hashPhotoFiles(client: Client, value: unknown) {
  const hashes: Record<string, string> = {};
  for (const [, mediaId] of JSON.stringify(value).matchAll(/"mediaId":"([\w-]+)"/g))
    hashes[mediaId] = await client.computeSha256(await client.fileStore.readFile(getMediaPath(mediaId)));
  return hashes;
}

async function readSops(client: Client) {
  const sops = [];
  for (const location of LOCATIONS) {
    for (const row of await listLibraryRows(client, { location, sort: 'code' })) {
      const { sopId } = row;
      sops.push({
        ...pickProperties(row, ['sopId', 'code', 'title', 'status', 'approvedRevisionNumber', 'isSuspended']),
        location,
        revisions: await readRevisions(client, sopId),
        events: await readEvents(client, sopId),
        runs: await readRuns(client, sopId),
        openProblemNotes: (await listOpenProblems(client, sopId, MAX_ROW_COUNT)).map(({ note }) => note),
      });
    }
  }
  return sops;
}

async function listCodes(client: Client, query) {
  return (await listLibraryRows(client, query)).map(({ code }) => code).toSorted();
}

/** Returns what every device of a workspace holds, and what its backup restores. */
export async function readSharedContents(client: Client) {
  const { name, categories } = await getWorkspace(client);
  const sops = await readSops(client);
  const codesBySearchText = {};
  for (const searchText of SEARCH_TEXTS)
    codesBySearchText[searchText] = await listCodes(client, { searchText });
  return {
    name,
    categories,
    tags: await listTags(client),
    masterList: (await listMasterListEntries(client)).map((entry) =>
      pickProperties(entry, ['code', 'title', 'status', 'reviewDueDate']),
    ),
    codesBySearchText,
    photoHashes: await hashPhotoFiles(client, sops),
    sops,
  };
}

/** Returns what belongs to one member, and goes into a solo backup. */
async function readPersonalContents(client: Client) {
  const interviews = [];
  for (const { sopId } of await listLibraryRows(client, { sort: 'code' })) {
    const interview = await findInterview(client, sopId);
    if (!interview) continue;
    const captures = [];
    for (const { id, audioFormat, transcript } of await listVoiceCaptures(client, sopId)) {
      const audioBytes = await client.fileStore.readFile(`audio/${id}.${audioFormat}`);
      captures.push({ id, transcript, audioHash: await client.computeSha256(audioBytes) });
    }
    interviews.push({ sopId, typedTexts: interview.answers.map(({ typedText }) => typedText), captures });
  }
  return {
    displayName: (await getWorkspace(client)).member.displayName,
    favouriteCodes: await listCodes(client, { isFavouriteOnly: true }),
    unsignedCodes: (await listLibraryRows(client, { sort: 'code' }))
      .filter(({ isUnsigned }) => isUnsigned)
      .map(({ code }) => code),
    interviews,
  };
}

/** Returns everything that a device shows. */
export async function readDeviceContents(client: Client) {
  const unfinishedRuns = (await listUnfinishedRuns(client)).map(({ sopId, run }) => ({ sopId, run }));
  const recoveredItems = (await listRecoveredItems(client)).map((item) =>
    pickProperties(item, ['sopId', 'title', 'reason', 'isOwn', 'editedContent', 'submittedContent']),
  );
  return {
    shared: await readSharedContents(client),
    personal: await readPersonalContents(client),
    local: {
      members: (await listMembers(client)).map((member) => pickProperties(member, ['displayName', 'roles'])),
      preferences: await getPreferences(client),
      waitingItems: (await listWaitingItems(client)).map((item) => pickProperties(item, ['sopId', 'kind'])),
      unfinishedRuns,
      recoveredItems,
      photoHashes: await hashPhotoFiles(client, [unfinishedRuns, recoveredItems]),
    },
  };
}
