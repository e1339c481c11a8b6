import { runTransaction, type Client } from '../client';
import { enqueueJobs, listJobs } from '../jobs/job-queue';
import { runJobsOnce, runJobsUntilAborted, type JobHandler } from '../jobs/job-runner';
import type { Session } from '../session/session';
import { runDraftJob } from './draft-job';
import { runTranscribeJob } from './transcribe-job';
import { recoverVoiceCaptures, type RecordingStore } from './voice-captures';
import type { VoiceJobContext } from './voice-job-context';

const VOICE_JOB_KINDS = ['transcribe', 'draft'] as const;

function createHandlers(
  client: Client,
  getContext: () => VoiceJobContext,
): Record<(typeof VOICE_JOB_KINDS)[number], JobHandler> {
  return {
    transcribe: (voiceCaptureId, signal) => runTranscribeJob(client, getContext(), voiceCaptureId, signal),
    draft: (sopId, signal) => runDraftJob(client, getContext(), sopId, signal),
  };
}

/** Runs every transcription, then every drafting, once. Failures go to the job queue. */
export async function runVoiceJobsOnce(client: Client, context: VoiceJobContext): Promise<void> {
  const handlers = createHandlers(client, () => context);
  for (const kind of VOICE_JOB_KINDS) await runJobsOnce(client, kind, handlers[kind]);
}

/** Makes the voice jobs due now. One that is running repeats at once if it fails. */
export async function retryVoiceJobs(client: Client): Promise<void> {
  for (const kind of VOICE_JOB_KINDS) {
    const subjectIds = (await listJobs(client, kind)).map((job) => job.subjectId);
    if (subjectIds.length > 0)
      await runTransaction(client, (transaction) => enqueueJobs(transaction, kind, subjectIds));
  }
}

export interface VoiceJobs {
  /** Recovers cut-off recordings and retries every job: after a reconnect, or a return to the foreground. */
  retry(): void;
  stop(): void;
}

/** Runs the voice jobs of every open workspace, with or without an account. */
export function startVoiceJobs(
  session: Session,
  device: Omit<VoiceJobContext, 'api'> & { recordings: RecordingStore },
): VoiceJobs {
  const controllers = new Map<Client, AbortController>();
  const getContext = (): VoiceJobContext => ({ ...device, api: session.store.getState().api });

  function resumeJobs(client: Client): void {
    // Both fail only on a full disk, lose nothing, and are repeated at the next retry.
    recoverVoiceCaptures(client, device.recordings).catch(console.warn);
    retryVoiceJobs(client).catch(console.warn);
  }

  function updateRuns(clients: Client[]): void {
    for (const [client, controller] of controllers) {
      if (clients.includes(client)) continue;
      controller.abort();
      controllers.delete(client);
    }
    for (const client of clients.filter((candidate) => !controllers.has(candidate))) {
      const controller = new AbortController();
      controllers.set(client, controller);
      const handlers = createHandlers(client, getContext);
      for (const kind of VOICE_JOB_KINDS)
        void runJobsUntilAborted(client, kind, handlers[kind], controller.signal);
      resumeJobs(client);
    }
  }

  const followSession = (): void =>
    updateRuns(session.store.getState().workspaces.map(({ client }) => client));
  const unsubscribe = session.store.subscribe(followSession);
  followSession();
  return {
    retry: () => [...controllers.keys()].forEach(resumeJobs),
    stop() {
      unsubscribe();
      updateRuns([]);
    },
  };
}
