export { isAwaitingTranscription, listVoiceCaptures, type VoiceCapture } from './capture-store';
export { deliverTranscript } from './deliver-transcript';
export * from './interview';
export * from './recognition';
export {
  acceptTranscriptOffer,
  dismissTranscriptOffer,
  listTranscriptOffers,
  type TranscriptOffer,
} from './transcript-offers';
export * from './voice-captures';
export type * from './voice-job-context';
export * from './voice-jobs';
