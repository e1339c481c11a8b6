/** Advice on an SOP's text. No hint blocks a submission. */
export interface WritingHint {
  kind:
    | 'vague_term'
    | 'step_too_long'
    | 'unit_missing'
    | 'ppe_unlisted'
    | 'source_not_isolated'
    | 'verification_missing';
  /** Null for a hint about the whole SOP. */
  stepId: string | null;
  /** By `kind`: the term, the word count, the number, the PPE item, the source's label, or ''. */
  subject: string;
}
