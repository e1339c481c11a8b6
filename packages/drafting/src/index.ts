export { createDraftFromAnswers, normalizeDictation } from './create-draft';
export { findFactDifferences } from './facts/fact-differences';
export { listEquipmentTags, listFactRanges } from './facts/recognize-facts';
export { createRawDraft } from './raw-draft';
export { parseVoiceCommand, type VoiceCommand } from './voice-commands';
