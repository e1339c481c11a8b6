export { createDraftFromAnswers, normalizeDictation } from './create-draft';
export { findFactDifferences, listEquipmentTags, listFactRanges } from './facts';
export { createRawDraft } from './raw-draft';
export { parseVoiceCommand, type VoiceCommand } from './voice-commands';
