export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
export const MAX_CODE_LENGTH = 20;
export const MAX_STEP_COUNT = 200;
export const MAX_PHOTO_EDGE_PX = 2048;
/** Applies to names and labels: members, workspaces, categories, tags and PPE items. */
export const MAX_NAME_LENGTH = 60;
export const MAX_UNIT_LENGTH = 16;
export const TRASH_RETENTION_DAYS = 30;
export const DEFAULT_REVIEW_INTERVAL_MONTHS = 12;
