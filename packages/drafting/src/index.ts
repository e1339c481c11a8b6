export { createDraftFromAnswers, normalizeDictation } from './create-draft';
export { findFactDifferences } from './facts/fact-differences';
export { listEquipmentTags, listFactRanges } from './facts/recognize-facts';
export { createRawDraft } from './raw-draft';
export { parseVoiceCommand, type VoiceCommand } from './voice-commands';
export { listWritingHints } from './checks/list-writing-hints';
export type { WritingHint } from './checks/writing-hint';
export { createTemplateContent, type Template } from './templates/template';
export { TEMPLATES } from './templates/templates';
