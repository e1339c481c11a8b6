import type { HttpRequest } from '@sop/client';
import {
  createChangedFields,
  deriveSopState,
  hasPermission,
  isVisibleToReader,
  isWorkflowEvent,
  listFieldConflicts,
  mergeDraftFields,
  type Change,
  type ChangeRejection,
  type Member,
  type Role,
  type SopChanges,
} from '@sop/domain';

const WORKSPACE_ID = 'north-plant';
const SERVER_TIME_MS = Date.UTC(2027, 0, 10, 14);
const SETTINGS_FIELDS = createChangedFields(
  {},
  { name: 'North Plant' },
  { deviceId: 'owner', timeMs: SERVER_TIME_MS },
);

function createResponse(body: unknown, status = 200) {
  return { status, text: async () => JSON.stringify(body), arrayBuffer: async () => new ArrayBuffer(0) };
}

/**
 * Relays changes between the devices of one team, in memory, so that screen tests can arrange a team's
 * states. It validates nothing: the rules are tested against the real server.
 */
export function createFakeTeamServer() {
  const members: Member[] = [];
  const removedIds = new Set<string>();
  const sops = new Map<string, SopChanges>();
  const photos = new Map<string, Uint8Array>();
  const waitingPulls = new Set<() => void>();
  /** While `rejection` is set, it is the answer to every pushed change. */
  const behavior = { rejection: null as ChangeRejection | null, isMediaFailing: false };
  let version = 0;

  function publishVersion() {
    version += 1;
    waitingPulls.forEach((resolve) => resolve());
    waitingPulls.clear();
  }

  function acceptChange(change: Change, member: Member) {
    if (change.kind === 'settings') return;
    const sopId = change.kind === 'draft' ? change.sopId : change.event.sopId;
    const sop = sops.get(sopId) ?? { sopId, fields: {}, events: [] };
    sops.set(sopId, sop);
    if (change.kind === 'event')
      return void sop.events.push({ ...change.event, receivedAtMs: SERVER_TIME_MS });
    for (const { path, losingField, cause } of listFieldConflicts(sop.fields, change.fields)) {
      sop.events.push({
        kind: 'conflictLogged',
        id: `conflict-${sop.events.length}`,
        sopId,
        actor: { memberId: member.id, name: member.displayName },
        time: { timeMs: SERVER_TIME_MS, utcOffsetMinutes: 0 },
        timestampMs: SERVER_TIME_MS,
        revisionId: deriveSopState(sop.events.filter(isWorkflowEvent)).revisions.at(-1)?.id ?? sopId,
        fieldPath: path,
        losingValue: losingField.value,
        cause,
      });
    }
    sop.fields = mergeDraftFields(sop.fields, change.fields);
  }

  function selectReaderChanges({ sopId, events }: SopChanges) {
    const state = deriveSopState(events.filter(isWorkflowEvent));
    return { sopId, fields: {}, events: events.filter((event) => isVisibleToReader(state, event)) };
  }

  function createPage(member: Member, results: unknown[] = []) {
    if (removedIds.has(member.id)) return createResponse({ reason: 'member_removed', message: '' }, 403);
    return createResponse({
      cursor: String(version),
      hasMore: false,
      roster: { memberId: member.id, members, settingsFields: SETTINGS_FIELDS },
      sops: [...sops.values()].map((sop) =>
        hasPermission(member, 'readDrafts') ? sop : selectReaderChanges(sop),
      ),
      results,
    });
  }

  function push(member: Member, changes: Change[]) {
    const { rejection } = behavior;
    if (!rejection && !removedIds.has(member.id)) changes.forEach((change) => acceptChange(change, member));
    publishVersion();
    return createPage(
      member,
      changes.map(({ id }) => ({ id, rejection })),
    );
  }

  async function pull(member: Member, url: string, signal: AbortSignal) {
    if (url.includes(`since=${version}&wait=`)) {
      await new Promise<void>((resolve, reject) => {
        waitingPulls.add(resolve);
        signal.addEventListener('abort', () => reject(new TypeError('Aborted')));
      });
    }
    return createPage(member);
  }

  function transferPhoto(url: string, body: HttpRequest['body']) {
    if (behavior.isMediaFailing) return createResponse({ reason: 'internal', message: '' }, 500);
    if (body instanceof Uint8Array) photos.set(url, body);
    const bytes = photos.get(url);
    if (!bytes) return createResponse({ reason: 'not_found', message: '' }, 404);
    return { ...createResponse({}), arrayBuffer: async () => new Uint8Array(bytes).buffer };
  }

  function addMember(displayName: string, roles: Role[]) {
    const member = { id: `member-${members.length}`, displayName, roles, joinedAtMs: SERVER_TIME_MS };
    const user = { id: member.id, email: `${member.id}@example.com`, displayName };
    const membership = {
      workspaceId: WORKSPACE_ID,
      workspaceName: 'North Plant',
      memberId: member.id,
      roles,
    };
    members.push(member);
    publishVersion();
    return {
      async fetch(url: string, { body, signal }: HttpRequest) {
        if (url.includes('/sync/push')) return push(member, JSON.parse(String(body)).changes);
        if (url.includes('/sync/pull')) return pull(member, url, signal);
        if (url.includes('/media/')) return transferPhoto(url, body);
        if (url.includes('/auth/'))
          return createResponse({ accessToken: 'access', refreshToken: 'refresh', user });
        if (url.endsWith('/account'))
          return createResponse({
            user,
            memberships: [membership],
            canCreateTeam: true,
            otherSessionCount: 0,
          });
        throw new TypeError(`url ${url} has no fake route`);
      },
      setRoles(newRoles: Role[]) {
        member.roles = newRoles;
        publishVersion();
      },
      remove() {
        removedIds.add(member.id);
        publishVersion();
      },
    };
  }

  return { behavior, addMember };
}
