import { MAX_STEP_COUNT } from '../content/limits';
import {
  createSafetyNote,
  createStep,
  type SafetyLevel,
  type SafetyNote,
  type SopContent,
  type Step,
} from '../content/schema';
import { appendItem, removeItem, updateItem } from './items';
import { fitLines, parseListLines } from './parse-list';

/** The answers that become steps, in the order of their sections. */
const STEP_TOPICS = ['steps', 'verification', 'restoration'] as const;
export type StepTopic = (typeof STEP_TOPICS)[number];

const SECTION_TITLES: Record<StepTopic, string> = {
  steps: '',
  verification: 'Verification',
  restoration: 'Restoring to service',
};

// An item's id names the answer that it came from, so the draft alone is enough to resume an interview.
const HAZARD_NOTE_ID = 'interview-hazards';

function getStepIdPrefix(topic: StepTopic): string {
  return `interview-${topic}-`;
}

function listTopicSteps(content: SopContent, topic: StepTopic): Step[] {
  return content.steps.filter((step) => step.id.startsWith(getStepIdPrefix(topic)));
}

function createTopicSteps(topic: StepTopic, texts: string[]): Step[] {
  return texts.map((text, index) =>
    createStep({
      id: getStepIdPrefix(topic) + index,
      sectionTitle: index === 0 ? SECTION_TITLES[topic] : '',
      text,
    }),
  );
}

/** Returns false once the steps hold anything that `applyStepAnswer` would not reproduce from their text. */
export function canResumeInterview(content: SopContent): boolean {
  const rebuiltSteps = STEP_TOPICS.flatMap((topic) =>
    createTopicSteps(
      topic,
      listTopicSteps(content, topic).map((step) => step.text),
    ),
  );
  return (
    JSON.stringify(rebuiltSteps) === JSON.stringify(content.steps) &&
    content.safetyNotes.every((note) => note.stepId === null)
  );
}

export function getStepAnswer(content: SopContent, topic: StepTopic): string {
  return listTopicSteps(content, topic)
    .map((step) => step.text)
    .join('\n');
}

/** Replaces the steps of `topic` with one step per line of `answer`. It requires `canResumeInterview`. */
export function applyStepAnswer(
  content: SopContent,
  topic: StepTopic,
  answer: string,
): { content: SopContent; overflowLineCount: number } {
  // Each other topic keeps room for one step, so that no answer is ever left without a step to hold it.
  const reservedCount = STEP_TOPICS.filter((other) => other !== topic).reduce(
    (count, other) => count + Math.max(1, listTopicSteps(content, other).length),
    0,
  );
  const { texts, overflowLineCount } = fitLines(parseListLines(answer), MAX_STEP_COUNT - reservedCount);
  const steps = STEP_TOPICS.flatMap((other) =>
    other === topic ? createTopicSteps(topic, texts) : listTopicSteps(content, other),
  );
  return { content: { ...content, steps }, overflowLineCount };
}

export function findHazardNote(content: SopContent): SafetyNote | null {
  return content.safetyNotes.find((note) => note.id === HAZARD_NOTE_ID) ?? null;
}

/** Stores `text` verbatim as one safety note for the whole SOP. Empty text removes the note. */
export function applyHazardAnswer(content: SopContent, text: string, level: SafetyLevel): SopContent {
  if (text === '') return removeItem(content, 'safetyNotes', HAZARD_NOTE_ID);
  return findHazardNote(content)
    ? updateItem(content, 'safetyNotes', HAZARD_NOTE_ID, { text, level })
    : appendItem(content, 'safetyNotes', createSafetyNote({ id: HAZARD_NOTE_ID, text, level }));
}
