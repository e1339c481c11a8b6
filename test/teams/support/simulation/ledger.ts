import type { SimulatedDevice } from './world';

const TOKEN_PATTERN = /tx\d{5}/g;

/** Returns the unique texts in `value`. A photo's id is one too. */
export function listTokens(value: unknown): string[] {
  return [...new Set(JSON.stringify(value).match(TOKEN_PATTERN) ?? [])];
}

interface SavedValue {
  device: SimulatedDevice;
  /** Null for the settings. */
  sopId: string | null;
}

/** What the users did, recorded without the sync's own bookkeeping. The invariants are checked against it. */
export function createLedger() {
  let tokenCount = 0;
  const writtenTokens = new Set<string>();
  const ledger = {
    createToken: () => `tx${String(tokenCount++).padStart(5, '0')}`,
    /** The saved texts and photos that nobody has knowingly replaced or removed, by token. */
    savedValues: new Map<string, SavedValue>(),
    /** The events that users created, by id. */
    savedEvents: new Map<string, SavedValue>(),
    /** The tokens and event ids that the server has held at some time. */
    acceptedKeys: new Set<string>(),
    /** The members who may not approve each submission, with its content at the time, by id. */
    submissions: new Map<string, { contentJson: string; changeSummary: string; authorIds: string[] }>(),
    /** The accepted tokens and event ids that a restore took from the server. */
    takenBackKeys: new Set<string>(),
    photoHashes: new Map<string, string>(),
    /** The tokens of the revisions that were approved at the time of a purge. */
    publishedTokens: new Set<string>(),

    /** Records that a user who saw `before` turned it into `after`. Returns the tokens that are new. */
    recordEdit(device: SimulatedDevice, sopId: string | null, before: unknown, after: unknown) {
      const tokens = listTokens(after);
      for (const token of listTokens(before)) if (!tokens.includes(token)) ledger.savedValues.delete(token);
      const newTokens = tokens.filter((token) => !writtenTokens.has(token));
      for (const token of newTokens) {
        writtenTokens.add(token);
        ledger.savedValues.set(token, { device, sopId });
      }
      return newTokens;
    },
  };
  return ledger;
}
