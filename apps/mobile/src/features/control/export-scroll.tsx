import type { ReactNode } from 'react';

import { ScreenScroll } from '../../ui/screen';
import { ExportFailureBanner } from '../export/export-failure-banner';
import { ExportProgressView } from '../export/export-progress';
import type { useExport } from '../export/use-export';

interface ExportScrollProps {
  fileExport: ReturnType<typeof useExport>;
  children: ReactNode;
}

/** A ScreenScroll that shows the progress of `fileExport` instead of `children`, or its failure above them. */
export function ExportScroll({ fileExport, children }: ExportScrollProps): ReactNode {
  const { progress, failure, cancelExport } = fileExport;
  if (progress) return <ExportProgressView progress={progress} onCancel={cancelExport} />;
  return (
    <ScreenScroll key={failure?.message}>
      {failure && <ExportFailureBanner failure={failure} />}
      {children}
    </ScreenScroll>
  );
}
