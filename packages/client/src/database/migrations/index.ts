import { BACKUP_STATEMENTS } from './001-initial/backup';
import { CONTROL_STATEMENTS } from './001-initial/control';
import { LIBRARY_STATEMENTS } from './001-initial/library';
import { RUN_STATEMENTS } from './001-initial/runs';
import { SOP_STATEMENTS } from './001-initial/sops';
import { SYNC_STATEMENTS } from './001-initial/sync';
import { VOICE_STATEMENTS } from './001-initial/voice';

/** The schema of a workspace's database. A released entry never changes. */
export const WORKSPACE_MIGRATIONS: string[][] = [
  [
    ...SOP_STATEMENTS,
    ...LIBRARY_STATEMENTS,
    ...RUN_STATEMENTS,
    ...VOICE_STATEMENTS,
    ...SYNC_STATEMENTS,
    ...CONTROL_STATEMENTS,
    ...BACKUP_STATEMENTS,
  ],
];
