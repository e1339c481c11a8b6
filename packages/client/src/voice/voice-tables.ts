import type { AnswerKey, AudioFormat } from '@sop/domain';
import type { Generated } from 'kysely';

/** "recording" lasts until the audio is in the file store, and "recorded" means that it awaits transcription. */
export type VoiceCaptureState = 'recording' | 'recorded' | 'transcribing' | 'done' | 'failed';

/** None of these is synced. A column named `is…` holds 0 or 1. */
export interface VoiceTables {
  voiceCaptures: {
    sequence: Generated<number>;
    id: string;
    sopId: string;
    /** Exactly one of `answerKey` and `stepId` is set. */
    answerKey: AnswerKey | null;
    stepId: string | null;
    state: VoiceCaptureState;
    /** Null while there is no audio file. */
    audioFormat: AudioFormat | null;
    durationMs: Generated<number>;
    transcript: Generated<string>;
    /** The voice command that ended the recording. It is in the audio, and belongs in no transcript. */
    commandText: Generated<string>;
    /** A late transcript goes into its step only while the step still has this text. */
    stepTextAtStart: Generated<string>;
    /** Set when the author has typed in the answer since, so that `typedText` stands for this capture. */
    isSuperseded: Generated<number>;
    /** Set when the phone made the transcript because the team's server has no transcriber. */
    isServerFallback: Generated<number>;
  };
  interviews: {
    sopId: string;
    /** The question on screen. */
    answerKey: AnswerKey;
    isFinished: Generated<number>;
    /** The prefix of the ids of the items that the next draft job adds. */
    batchId: string;
    isRawTranscript: Generated<number>;
  };
  interviewAnswers: {
    sopId: string;
    answerKey: AnswerKey;
    typedText: Generated<string>;
    isDrafted: Generated<number>;
  };
  /** Text that could not go into its answer or field without replacing other text. */
  transcriptOffers: {
    id: string;
    sopId: string;
    /** Exactly one of `answerKey` and `fieldPath` is set. */
    answerKey: AnswerKey | null;
    /** An item's path, as in a dictation mark. */
    fieldPath: string | null;
    voiceCaptureId: string | null;
    text: string;
    /** The earlier transcript of the same recording, or an empty string. */
    replacedText: string;
  };
}
