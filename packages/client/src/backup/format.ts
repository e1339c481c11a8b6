import {
  fieldMapSchema,
  idSchema,
  listEventPhotos,
  photoSchema,
  sopEventSchema,
  type AudioFormat,
  type FieldMap,
  type Photo,
  type SopEvent,
} from '@sop/domain';
import { z } from 'zod';

/** Raise it for any change that an older app would refuse or drop. docs/backup-format.md describes the format. */
export const FORMAT_VERSION = 1;

const MEGABYTE = 1024 * 1024;
/** Applies to `backup.zip`, which is held in memory. */
export const MAX_BACKUP_BYTE_COUNT = 100 * MEGABYTE;
/** Applies to the manifest, an SOP's JSON, a photo, a recording and the zip's central directory. */
export const MAX_ENTRY_BYTE_COUNT = 64 * MEGABYTE;
/** Applies to the JSON of all SOPs together. */
export const MAX_UNPACKED_BYTE_COUNT = 1024 * MEGABYTE;

export const BACKUP_FILE_NAME = 'backup.zip';
export const MANIFEST_NAME = 'manifest.json';
export const MEDIA_DIRECTORY = 'media';
export const TEAMS_DIRECTORY = 'workspaces';

export function getSopEntryName(sopId: string): string {
  return `sops/${sopId}.json`;
}

/** Returns what the paths of a team's backup start with. Those of the solo backup have no prefix. */
export function getTeamPrefix(workspaceId: string): string {
  return `${TEAMS_DIRECTORY}/${workspaceId}/`;
}

export const AUDIO_FORMATS = ['wav', 'm4a', 'aac'] as const satisfies AudioFormat[];
export type MediaFormat = 'jpg' | AudioFormat;

export interface MediaFile {
  id: string;
  format: MediaFormat;
  sopId: string;
  sha256: string;
}

export function getMediaName({ id, format }: Pick<MediaFile, 'id' | 'format'>): string {
  return `${MEDIA_DIRECTORY}/${id}.${format}`;
}

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  workspace: z.object({
    id: idSchema,
    mode: z.enum(['solo', 'team']),
    /** The member who made the backup. */
    memberId: idSchema,
    fields: fieldMapSchema,
    personalFields: fieldMapSchema,
  }),
  /** The SHA-256 of each SOP's entry, by the SOP's id. */
  sopHashes: z.record(z.string(), z.string()),
  /** Present in a solo backup whose workspace has become a team. */
  isMovedToTeam: z.literal(true).optional(),
  /** Present in a workspace file: the media entries that it holds. */
  mediaNames: z.array(z.string()).optional(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** What a device had seen of an SOP. */
export const coverageSchema = z.object({
  eventIds: z.array(idSchema),
  /** The latest timestamp in the draft's history, by device id. */
  latestWritesMs: z.record(idSchema, z.number()),
  /** The same for the personal fields. */
  latestPersonalWritesMs: z.record(idSchema, z.number()),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const backupSopSchema = z.object({
  sopId: idSchema,
  fields: fieldMapSchema,
  events: z.array(sopEventSchema),
  personalFields: fieldMapSchema,
  /** For an SOP that a solo device purged, what the purge erased. Otherwise null. */
  purgeCoverage: coverageSchema.nullable(),
});
export type BackupSop = z.infer<typeof backupSopSchema>;

/** Equal states must give equal JSON, whatever the order of their writes. */
export function sortKeys<Value>(record: Record<string, Value>): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).sort(([left], [right]) => (left < right ? -1 : 1)));
}

/** Includes the photos of removed items, which a conflict can bring back. */
export function listSopPhotos({ fields, events }: { fields: FieldMap; events: SopEvent[] }): Photo[] {
  const fieldPhotos = Object.entries(fields)
    .filter(([path]) => path.endsWith('.photo'))
    .flatMap(([, field]) => photoSchema.safeParse(field.value).data ?? []);
  return [...fieldPhotos, ...events.flatMap(listEventPhotos)];
}
