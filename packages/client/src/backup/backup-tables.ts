export interface BackupTables {}
