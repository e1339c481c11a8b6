const MAX_ENTRY_COUNT = 100;
/** A longer pause in typing starts a new entry. */
export const TYPING_PAUSE_MS = 3000;

export class UndoHistory<Value> {
  private entries: Value[] = [];
  private lastTyping: { key: string; timeMs: number } | null = null;

  /** Records the value from before an edit, unless the edit continues the typing of the previous one. */
  record(previousValue: Value, typingKey: string | undefined, timeMs: number): void {
    const { lastTyping } = this;
    const isContinuation =
      lastTyping !== null && lastTyping.key === typingKey && timeMs - lastTyping.timeMs <= TYPING_PAUSE_MS;
    if (!isContinuation) this.entries = [...this.entries, previousValue].slice(-MAX_ENTRY_COUNT);
    this.lastTyping = typingKey === undefined ? null : { key: typingKey, timeMs };
  }

  pop(): Value | undefined {
    this.lastTyping = null;
    return this.entries.pop();
  }

  clear(): void {
    this.entries = [];
    this.lastTyping = null;
  }

  isEmpty(): boolean {
    return this.entries.length === 0;
  }
}
