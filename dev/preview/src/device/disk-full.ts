/** SQLite's text for SQLITE_FULL. */
export const DISK_FULL_MESSAGE = 'database or disk is full';
