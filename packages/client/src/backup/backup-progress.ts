export interface BackupProgress {
  /** "merging" and "packing" count SOPs, the media phases count files, and the others have a `totalCount` of 0. */
  phase:
    | 'checking'
    | 'downloading'
    | 'merging'
    | 'packing'
    | 'uploading_media'
    | 'uploading'
    | 'downloading_media';
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: BackupProgress) => void;
