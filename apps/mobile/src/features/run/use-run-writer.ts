import { useState } from 'react';

import { formatError } from '../../data/format-error';
import { useServices } from '../../services/services-context';
import type { HapticKind } from '../../services/services';

interface RunWriter {
  /** Why the last write failed. Null after a write that was stored. */
  writeError: string | null;
  /** Plays `haptic` once `write` is stored. Overlapping calls all run, and the database takes them in order. */
  runWrite(haptic: HapticKind, write: () => Promise<void>): Promise<void>;
}

export function useRunWriter(): RunWriter {
  const { device } = useServices();
  const [writeError, setWriteError] = useState<string | null>(null);
  return {
    writeError,
    async runWrite(haptic, write) {
      try {
        await write();
        setWriteError(null);
        device.playHaptic(haptic);
      } catch (error) {
        setWriteError(formatError(error));
        device.playHaptic('error');
      }
    },
  };
}
