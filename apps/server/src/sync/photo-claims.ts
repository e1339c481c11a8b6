import { isProblemMediaId, photoSchema, type FieldMap, type Photo } from '@sop/domain';

import type { WorkspaceWrite } from './workspace-write';

/** Includes the photos of removed items. */
export function listFieldPhotos(fields: FieldMap): Photo[] {
  return Object.entries(fields)
    .filter(([path]) => path.endsWith('.photo'))
    .flatMap(([, field]) => photoSchema.safeParse(field.value).data ?? []);
}

/**
 * Binds the id of each of `photos` to `sopId` and to its hash. A device stores a photo under its id alone,
 * so a second meaning would put other bytes into an approved revision. Returns false, and changes
 * nothing, when an id already has another.
 */
async function storeClaims(
  { transaction, workspaceId }: WorkspaceWrite,
  sopId: string,
  photos: Photo[],
): Promise<boolean> {
  if (photos.length === 0) return true;
  const hashesById = new Map(photos.map(({ mediaId, sha256 }) => [mediaId, sha256]));
  const claims = await transaction
    .selectFrom('photoClaims')
    .select(['mediaId', 'sopId', 'sha256'])
    .where('workspaceId', '=', workspaceId)
    .where('mediaId', 'in', [...hashesById.keys()])
    .execute();
  const isConsistent =
    claims.every((claim) => claim.sopId === sopId) &&
    [...photos, ...claims].every(({ mediaId, sha256 }) => hashesById.get(mediaId) === sha256);
  if (!isConsistent) return false;

  await transaction
    .insertInto('photoClaims')
    .values([...hashesById].map(([mediaId, sha256]) => ({ workspaceId, mediaId, sopId, sha256 })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return true;
}

/** Claims the photos of a draft or a submission. A problem's id is refused, because any member may upload to it. */
export async function claimPhotos(write: WorkspaceWrite, sopId: string, photos: Photo[]): Promise<boolean> {
  return !photos.some(({ mediaId }) => isProblemMediaId(mediaId)) && storeClaims(write, sopId, photos);
}

/** Claims the photos of a run's problems. Any other id is refused, because it may be that of a draft's photo. */
export async function claimProblemPhotos(
  write: WorkspaceWrite,
  sopId: string,
  photos: Photo[],
): Promise<boolean> {
  return photos.every(({ mediaId }) => isProblemMediaId(mediaId)) && storeClaims(write, sopId, photos);
}
