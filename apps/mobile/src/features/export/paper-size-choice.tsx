import { setPreference } from '@sop/client';
import { PAPER_SIZE_LABELS, PAPER_SIZES, type PaperSize } from '@sop/domain';
import { useState, type ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { formatError } from '../../data/format-error';
import { SegmentedControl } from '../../ui/segmented-control';
import { showErrorToast } from '../../ui/toast';
import { usePaperSize } from '../settings/use-paper-size';

const PAPER_SIZE_OPTIONS = PAPER_SIZES.map((value) => ({ value, label: PAPER_SIZE_LABELS[value] }));

export function PaperSizeControl(props: {
  value: PaperSize;
  onChange(paperSize: PaperSize): void;
}): ReactNode {
  return <SegmentedControl options={PAPER_SIZE_OPTIONS} {...props} />;
}

/** The choice applies at once, even when it cannot be remembered. */
export function usePaperSizeChoice(): [PaperSize, (paperSize: PaperSize) => void] {
  const client = useClient();
  const storedSize = usePaperSize();
  const [chosenSize, setChosenSize] = useState<PaperSize | null>(null);
  function choosePaperSize(paperSize: PaperSize): void {
    setChosenSize(paperSize);
    setPreference(client, 'paperSize', paperSize).catch((error: unknown) =>
      showErrorToast(formatError(error)),
    );
  }
  return [chosenSize ?? storedSize, choosePaperSize];
}
