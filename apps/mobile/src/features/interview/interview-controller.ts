import {
  findInterview,
  finishInterview,
  saveTypedAnswer,
  setInterviewPosition,
  subscribeToCommits,
  type Client,
  type Interview,
} from '@sop/client';
import type { AnswerKey, DocumentType } from '@sop/domain';
import { parseVoiceCommand, type VoiceCommand } from '@sop/drafting';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NoteRecorder, type RecorderEndCause, type RecorderServices } from '../voice/note-recorder';
import { getQuestion, listAnswerKeys, type Question } from './questions';

const SPOKEN_NOTICES = {
  limit: 'That is three minutes, and it is saved. Continue now, in another note.',
  recognitionFailed:
    'The live transcript stopped. I am still recording. Say the last part again, then tap Next.',
  recordingFailed: 'Recording stopped. Check the phone.',
  finished: 'That is everything. I am writing your draft.',
};

export interface InterviewState {
  phase: 'loading' | 'paused' | 'speaking' | 'listening' | 'typing' | 'finished';
  question: Question;
  interview: Interview | null;
  /** The answer as typed, until it is stored. */
  unsavedText: string | null;
  /** Why the interview paused by itself. */
  endCause: RecorderEndCause | null;
  error: unknown;
}

/** `isCurrent` turns false as soon as the user, or a command, asks for something else. */
type Action = (isCurrent: () => boolean) => Promise<void>;

/** Runs one SOP's interview: it speaks a question, then listens, until a command or a tap moves on. */
export class InterviewController {
  readonly store: StoreApi<InterviewState>;
  readonly recorder: NoteRecorder;
  readonly answerKeys: AnswerKey[];
  private readonly client: Client;
  private readonly sopId: string;
  private readonly documentType: DocumentType;
  private readonly services: RecorderServices;
  private actionCount = 0;
  private lastAction: Promise<void> = Promise.resolve();
  private isRecognitionOff = false;

  constructor(client: Client, sopId: string, documentType: DocumentType, services: RecorderServices) {
    this.client = client;
    this.sopId = sopId;
    this.documentType = documentType;
    this.services = services;
    this.answerKeys = listAnswerKeys(documentType);
    this.recorder = new NoteRecorder(client, sopId, services);
    this.store = createStore<InterviewState>(() => ({
      phase: 'loading',
      question: getQuestion(documentType, 'purpose'),
      interview: null,
      unsavedText: null,
      endCause: null,
      error: null,
    }));
  }

  /** Loads the stored position, paused. The returned function stores the current answer and closes the interview. */
  open(): () => void {
    const unsubscribe = subscribeToCommits(this.client, () => {
      this.loadInterview().catch((error: unknown) => this.store.setState({ error }));
    });
    this.runAction(async () => {
      const interview = await this.loadInterview();
      const answerKey = this.answerKeys.find((key) => key === interview?.answerKey) ?? 'purpose';
      const phase = interview?.isFinished ? 'finished' : 'paused';
      this.store.setState({ phase, question: getQuestion(this.documentType, answerKey) });
    });
    return () => {
      unsubscribe();
      this.pause();
    };
  }

  /** Speaks the question, and then listens. */
  askQuestion(): void {
    this.runAction(async (isCurrent) => this.speakThenListen(this.store.getState().question.text, isCurrent));
  }

  /** Listens at once. What is said is added to the answer. */
  listen(): void {
    this.runAction((isCurrent) => this.startListening(isCurrent));
  }

  pause(endCause: RecorderEndCause | null = null): void {
    this.runAction(async () => {
      if (this.isHandsFree()) this.store.setState({ phase: 'paused', endCause });
    });
  }

  startTyping(): void {
    this.runAction(async () => this.store.setState({ phase: 'typing' }));
  }

  typeAnswer(text: string): void {
    this.store.setState({ unsavedText: text });
    this.runAction(async () => {});
  }

  /** Moves `offset` questions on, or back. Past the last question, it finishes. */
  move(offset: 1 | -1): void {
    this.runAction(async (isCurrent) => {
      const { question, phase } = this.store.getState();
      const answerKey = this.answerKeys[Math.max(0, this.answerKeys.indexOf(question.answerKey) + offset)];
      if (!answerKey) return this.completeInterview();
      await setInterviewPosition(this.client, this.sopId, answerKey);
      const nextQuestion = getQuestion(this.documentType, answerKey);
      this.isRecognitionOff = false;
      this.store.setState({ question: nextQuestion });
      if (phase !== 'typing') this.speakThenListen(nextQuestion.text, isCurrent);
    });
  }

  /** True while the interview speaks or listens. */
  isHandsFree(): boolean {
    const { phase } = this.store.getState();
    return phase === 'speaking' || phase === 'listening';
  }

  /** Every action first stores what was said or typed, and does not run if that fails. */
  private runAction(action: Action): void {
    this.actionCount += 1;
    const actionNumber = this.actionCount;
    if (this.store.getState().phase === 'speaking') this.services.speaker.stop();
    this.lastAction = this.lastAction
      .then(async () => {
        if (this.store.getState().phase === 'finished') return;
        await this.recorder.stop();
        await this.saveTypedText();
        this.store.setState({ error: null });
        await action(() => actionNumber === this.actionCount);
      })
      .catch((error: unknown) => this.handleError(error));
  }

  private handleError(error: unknown): void {
    const { phase } = this.store.getState();
    // The author may not be looking at the screen.
    if (this.isHandsFree()) void this.services.speaker.speak(SPOKEN_NOTICES.recordingFailed);
    this.store.setState({ error, endCause: null, phase: phase === 'typing' ? phase : 'paused' });
  }

  private async loadInterview(): Promise<Interview | null> {
    const interview = await findInterview(this.client, this.sopId);
    this.store.setState({ interview });
    return interview;
  }

  private async saveTypedText(): Promise<void> {
    const { unsavedText, question } = this.store.getState();
    if (unsavedText === null) return;
    await saveTypedAnswer(this.client, this.sopId, question.answerKey, unsavedText);
    await this.loadInterview();
    if (this.store.getState().unsavedText !== unsavedText) return this.saveTypedText();
    this.store.setState({ unsavedText: null });
  }

  /** The microphone is off during the speech, so the interview never transcribes its own voice. */
  private speakThenListen(text: string, isCurrent: () => boolean): void {
    this.store.setState({ phase: 'speaking', endCause: null });
    if (!isCurrent()) return;
    void this.services.speaker
      .speak(text)
      .catch(console.warn)
      .then(() => isCurrent() && this.listen());
  }

  private async startListening(isCurrent: () => boolean): Promise<void> {
    if (!isCurrent()) return;
    const { answerKey } = this.store.getState().question;
    await this.recorder.start({
      target: { answerKey },
      isRecognitionOff: this.isRecognitionOff,
      parseCommand: (utterance) => parseVoiceCommand(utterance, answerKey),
      onCommand: (command) => this.runCommand(command),
      onEnded: (cause) => this.handleEnd(cause),
    });
    this.store.setState({ phase: 'listening', endCause: null });
  }

  private runCommand(command: Exclude<VoiceCommand, 'next_step'>): void {
    if (command === 'finish') this.runAction(() => this.completeInterview());
    else if (command === 'repeat') this.askQuestion();
    else this.move(command === 'go_back' ? -1 : 1);
  }

  /** Goes on by itself where someone is evidently still talking, and otherwise waits for a tap. */
  private handleEnd(cause: RecorderEndCause): void {
    const { recognition, finalText, partialText } = this.recorder.store.getState();
    if (cause === 'limit' && finalText + partialText !== '') {
      this.runAction(async (isCurrent) => this.speakThenListen(SPOKEN_NOTICES.limit, isCurrent));
    } else if (cause === 'failed' && recognition) {
      this.isRecognitionOff = true;
      this.runAction(async (isCurrent) => this.speakThenListen(SPOKEN_NOTICES.recognitionFailed, isCurrent));
    } else {
      this.runAction(async () => {
        this.store.setState({ phase: 'paused', endCause: cause });
        if (cause !== 'interrupted') void this.services.speaker.speak(SPOKEN_NOTICES.recordingFailed);
      });
    }
  }

  private async completeInterview(): Promise<void> {
    await finishInterview(this.client, this.sopId);
    await this.loadInterview();
    if (this.isHandsFree()) void this.services.speaker.speak(SPOKEN_NOTICES.finished);
    this.store.setState({ phase: 'finished' });
  }
}
