import type { BackupProgress } from '@sop/client';
import { useEffect, useRef, useState } from 'react';

import { formatError } from '../../data/format-error';
import { showErrorToast } from '../../ui/toast';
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
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  const runTransfer: Transfer['runTransfer'] = (transfer) =>
    submitForm(async () => {
      try {
        await transfer(setProgress);
      } catch (error) {
        // A transfer goes on after its screen has closed, where `failure` is no longer rendered.
        if (!isMountedRef.current) showErrorToast(formatError(error));
        throw error;
      } finally {
        setProgress(null);
      }
    });

  return { runTransfer, progress, failure };
}
