export * from './backup';
export { openClient, runTransaction, subscribeToCommits, type Client } from './client';
export { ClientError, type ClientErrorReason } from './client-error';
export * from './control';
export type { JobFailureReason, MediaState, RecoveryReason } from './database/tables';
export type * from './dependencies';
export * from './editor/change-document-type';
export {
  CODE_TYPING_KEY,
  type CodeConflict,
  type ContentUpdate,
  type DraftEditor,
  type DraftEditorState,
} from './editor/draft-editor';
export * from './editor/editor-registry';
export * from './import';
export { makeJobsDue } from './jobs/job-queue';
export * from './labels';
export type { SopLocation } from './library/library-tables';
export * from './library/library-query';
export { assertPhotosOnDevice, findMediaState, getMediaPath, storePhoto } from './media/photos';
export * from './onedrive';
export * from './reviews/review-actions';
export * from './reviews/review-queries';
export * from './runs';
export type { ServerApi } from './server/server-api';
export * from './server/server-error';
export * from './server/server-url';
export {
  deleteAccount,
  forgetTeam,
  refreshAccount,
  requestSignInCode,
  setAccountName,
  signIn,
  signOut,
  type AccountOverview,
} from './session/account';
export * from './session/background-sync';
export type { Account } from './session/registry';
export {
  getServerApi,
  getSoloWorkspace,
  openSession,
  selectWorkspace,
  startSoloWorkspace,
  type OpenWorkspace,
  type Session,
  type SessionState,
} from './session/session';
export type { ImportProgress } from './session/solo-import';
export * from './session/teams';
export { findCodeHolder, suggestCode, type CodeHolder } from './sops/codes';
export * from './sops/conflicts';
export * from './sops/drafts';
export * from './sops/lifecycle';
export * from './sops/revision-view';
export * from './sops/revisions';
export { loadSopState } from './sops/stored-sop';
export * from './sops/suspended-rows';
export * from './sync/recovered-items';
export { drawBusyPauseMs } from './sync/sync-jobs';
export * from './sync/sync-status';
export * from './system-clock';
export * from './voice';
export * from './workspace/categories';
export * from './workspace/members';
export * from './workspace/preferences';
export {
  createSoloWorkspace,
  getWorkspace,
  renameWorkspace,
  setDisplayName,
  type Workspace,
} from './workspace/workspace';
