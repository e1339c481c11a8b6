import type { ExportProgress } from '@sop/documents/export';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useClient } from '../../data/client-provider';
import { formatError } from '../../data/format-error';
import type { ExportedFile } from '../../services/services';
import { useServices } from '../../services/services-context';
import { UnreadablePhotoError, type ExportContext } from './export-options';

interface ExportRequest {
  destination: 'share' | 'print';
  createFile(context: ExportContext): Promise<ExportedFile>;
}

export interface ExportFailure {
  message: string;
  isPhotoUnreadable: boolean;
}

export interface FileExport {
  /** Null unless a file is being made. */
  progress: ExportProgress | null;
  failure: ExportFailure | null;
  startExport(request: ExportRequest): void;
  cancelExport(): void;
}

/** Makes one file at a time and hands it to the share sheet or the printer. Leaving the screen cancels it. */
export function useExport(): FileExport {
  const client = useClient();
  const services = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelExport = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  }, []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  async function runExport(request: ExportRequest, signal: AbortSignal): Promise<void> {
    try {
      const controls: ExportContext['controls'] = {
        isCancelled: () => signal.aborted,
        onProgress: (nextProgress) => {
          if (!signal.aborted) setProgress(nextProgress);
        },
      };
      const file = await request.createFile({ client, services, controls });
      if (signal.aborted) return;
      setProgress(null);
      await (request.destination === 'print'
        ? services.printer.printPdf(file)
        : services.sharing.shareFile(file));
    } catch (error) {
      // A cancelled export rejects at its next stage, and nobody waits for its result any more.
      if (signal.aborted) return;
      services.device.playHaptic('error');
      setProgress(null);
      setFailure({ message: formatError(error), isPhotoUnreadable: error instanceof UnreadablePhotoError });
    }
  }

  function startExport(request: ExportRequest): void {
    cancelExport();
    controllerRef.current = new AbortController();
    setFailure(null);
    setProgress({ stage: 'photos', fraction: 0 });
    void runExport(request, controllerRef.current.signal);
  }

  return { progress, failure, startExport, cancelExport };
}
