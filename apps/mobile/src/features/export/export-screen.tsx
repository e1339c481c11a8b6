import { getRevisionView, setPreference, type RevisionView } from '@sop/client';
import { findContentReview, formatTitle, PAPER_SIZE_LABELS, PAPER_SIZES, type PaperSize } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { formatError } from '../../data/format-error';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { ChoiceList, type Choice } from '../../ui/dialogs/choice-list';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { StatusBadge } from '../../ui/sop/badges';
import { formatRevisionReference, SopHeading } from '../../ui/sop/sop-heading';
import { showErrorToast } from '../../ui/toast';
import { useRequireName } from '../identity/use-require-name';
import { usePaperSize } from '../settings/use-paper-size';
import { ShareLinkSection } from '../share/share-link-section';
import { UnsyncedBanner } from '../sync/unsynced-events';
import { ExportFailureBanner } from './export-failure-banner';
import { getExportMark } from './export-mark';
import { ExportProgressView } from './export-progress';
import { createRevisionFile, type ExportFormat } from './export-revision';
import { RevisionSummaryCard } from './revision-summary-card';
import { useExport } from './use-export';

const TITLE = 'Export or share';

const FORMAT_CHOICES: Choice<ExportFormat>[] = [
  { value: 'pdf', icon: FileText, label: 'PDF', description: 'To send or file' },
  { value: 'docx', icon: FilePenLine, label: 'DOCX', description: 'To edit in Word' },
  { value: 'print', icon: Printer, label: 'Print', description: 'To post at the machine' },
];

const ACTION_LABELS: Record<ExportFormat, string> = { pdf: 'Share PDF', docx: 'Share DOCX', print: 'Print' };

const PAPER_SIZE_OPTIONS = PAPER_SIZES.map((value) => ({ value, label: PAPER_SIZE_LABELS[value] }));

/** The choice applies at once, even when it cannot be remembered. */
function usePaperSizeChoice(): [PaperSize, (paperSize: PaperSize) => void] {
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

interface ExportFormProps {
  view: RevisionView;
  format: ExportFormat;
  onChangeFormat(format: ExportFormat): void;
  paperSize: PaperSize;
  onChangePaperSize(paperSize: PaperSize): void;
}

function ExportForm({
  view,
  format,
  onChangeFormat,
  paperSize,
  onChangePaperSize,
}: ExportFormProps): ReactNode {
  const { sopId, revision, status, content } = view;
  const requireName = useRequireName();
  const { runAction } = useAction();
  const { progress, failure, startExport, cancelExport } = useExport();

  async function exportRevision(): Promise<void> {
    // A submission has its author's name. A draft prints the name of this device's member.
    if (!findContentReview(revision) && !(await requireName())) return;
    startExport({
      destination: format === 'print' ? 'print' : 'share',
      createFile: (context) =>
        createRevisionFile(context, { sopId, revisionId: revision.id, format, paperSize }),
    });
  }

  return (
    <Screen
      footer={
        <Button
          label={ACTION_LABELS[format]}
          icon={format === 'print' ? Printer : Share}
          isBusy={progress !== null}
          onPress={() => runAction(exportRevision)}
          style={styles.primaryButton}
        />
      }
    >
      <ScreenHeader title={TITLE} />
      {progress ? (
        <ExportProgressView
          progress={progress}
          watermark={getExportMark(view).watermark}
          onCancel={cancelExport}
        />
      ) : (
        // The key scrolls to the top, where the banner is, when the share sheet or the printer fails.
        <ScreenScroll key={failure?.message}>
          {failure && <ExportFailureBanner failure={failure} view={view} />}
          <SopHeading
            reference={formatRevisionReference(content.code, revision.number)}
            title={formatTitle(content)}
            badge={<StatusBadge status={status} />}
          />
          <UnsyncedBanner state={view.state} revision={revision} />
          <RevisionSummaryCard view={view} />
          <Section title="Format">
            <ChoiceList
              choices={FORMAT_CHOICES.map((choice) => ({ ...choice, isSelected: choice.value === format }))}
              onChoose={onChangeFormat}
            />
          </Section>
          <Section title="Paper size">
            <SegmentedControl options={PAPER_SIZE_OPTIONS} value={paperSize} onChange={onChangePaperSize} />
          </Section>
          <ShareLinkSection view={view} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

export function ExportScreen(): ReactNode {
  const params = useLocalSearchParams<{ sopId: string; revisionId?: string; format?: string }>();
  const { sopId, revisionId } = params;
  // These choices outlive the form, which starts afresh for each revision.
  const [format, setFormat] = useState<ExportFormat>(params.format === 'print' ? 'print' : 'pdf');
  const [paperSize, choosePaperSize] = usePaperSizeChoice();
  const query = useClientQuery(['exportedRevision', sopId, revisionId], (client) =>
    getRevisionView(client, sopId, revisionId),
  );
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;
  return (
    <ExportForm
      key={query.data.revision.id}
      view={query.data}
      format={format}
      onChangeFormat={setFormat}
      paperSize={paperSize}
      onChangePaperSize={choosePaperSize}
    />
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
});
