import type { RevisionView } from '@sop/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScroll } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/theme';
import { ExportFailureBanner } from './export-failure-banner';
import { getExportMark } from './export-mark';
import { ExportProgressView } from './export-progress';
import type { FileExport } from './use-export';

interface ExportBodyProps {
  fileExport: FileExport;
  children: ReactNode;
}

interface ExportScrollProps extends ExportBodyProps {
  /** The revision that is exported, if the file is of one. */
  view?: RevisionView;
}

/** A ScreenScroll that shows the progress of `fileExport` instead of `children`, or its failure above them. */
export function ExportScroll({ fileExport, view, children }: ExportScrollProps): ReactNode {
  const { progress, failure, cancelExport } = fileExport;
  if (progress) {
    const watermark = view && getExportMark(view).watermark;
    return <ExportProgressView progress={progress} watermark={watermark} onCancel={cancelExport} />;
  }
  // The key scrolls to the top, where the banner is, when the share sheet or the printer fails.
  return (
    <ScreenScroll key={failure?.message}>
      {failure && <ExportFailureBanner failure={failure} view={view} />}
      {children}
    </ScreenScroll>
  );
}

/** Like ExportScroll, for `children` that are a list with its own scrolling. */
export function ExportListFrame({ fileExport, children }: ExportBodyProps): ReactNode {
  const { progress, failure, cancelExport } = fileExport;
  if (progress) return <ExportProgressView progress={progress} onCancel={cancelExport} />;
  return (
    <>
      {failure && (
        <View style={styles.failure}>
          <ExportFailureBanner failure={failure} />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
