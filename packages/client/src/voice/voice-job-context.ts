import type { ServerApi } from '../server/server-api';
import type { FileRecognizer } from './recognition';

/** What the transcribe and draft jobs need besides their client. */
export interface VoiceJobContext {
  /** The signed-in account's server. A solo workspace never calls it. */
  api: ServerApi | null;
  recognizer: FileRecognizer;
  isOnline(): boolean;
}
