import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { ScreenScroll } from '../../ui/screen';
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
      {failure && (
        <Banner tone="danger" icon={CircleAlert} title="Nothing was exported" message={failure.message} />
      )}
      {children}
    </ScreenScroll>
  );
}
