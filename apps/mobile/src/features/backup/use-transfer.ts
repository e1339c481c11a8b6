import type { BackupProgress } from '@sop/client';
import { useState } from 'react';

import { useFormAction, type FormFailure } from '../account/use-form-action';

export type ReportProgress = (progress: BackupProgress) => void;

export interface Transfer {
  /** A call while another is running is ignored. */
  runTransfer(transfer: (reportProgress: ReportProgress) => Promise<unknown>): void;
  /** Null until the running transfer reports. */
  progress: BackupProgress | null;
  /** The failure of the last transfer, until the next one starts. */
  failure: FormFailure | null;
}

/** The state of an export, an import or a restore. */
export function useTransfer(): Transfer {
  const { submitForm, failure } = useFormAction();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  return {
    runTransfer: (transfer) => submitForm(() => transfer(setProgress).finally(() => setProgress(null))),
    progress,
    failure,
  };
}
