import type { WritingHint } from '@sop/drafting';

interface HintTexts {
  /** Short enough for a badge. */
  title: string;
  advice: string;
}

const HINT_TEXTS: Record<WritingHint['kind'], (subject: string) => HintTexts> = {
  vague_term: (term) => ({
    title: `“${term.charAt(0).toUpperCase()}${term.slice(1)}” is vague`,
    advice: 'Two people could read this differently. Give the amount, the limit or the condition instead.',
  }),
  step_too_long: (wordCount) => ({
    title: `Long step: ${wordCount} words`,
    advice: 'It is easy to miss an action in a long step. Give each action its own step.',
  }),
  unit_missing: (number) => ({
    title: `“${number}” has no unit`,
    advice: 'Add the unit, so that nobody has to guess it.',
  }),
  ppe_unlisted: (name) => ({
    title: `${name}: not in the PPE list`,
    advice: 'People collect their PPE from the list before they start, so this item should be on it.',
  }),
  source_not_isolated: (label) => ({
    title: `No step isolates ${label}`,
    advice: `Add a step that isolates ${label}, and name its label or its isolation point.`,
  }),
  verification_missing: () => ({
    title: 'No step verifies the lockout',
    advice:
      'After the locks are on, add a step that proves zero energy, such as trying to start the machine.',
  }),
};

export function getHintTexts({ kind, subject }: WritingHint): HintTexts {
  return HINT_TEXTS[kind](subject);
}

export function getHintKey({ kind, stepId, subject }: WritingHint): string {
  return `${stepId}:${kind}:${subject}`;
}
