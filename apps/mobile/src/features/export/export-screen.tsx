import { getRevisionView, type RevisionView } from '@sop/client';
import { findContentReview, isSopActive, type PaperSize } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { ChoiceList, type Choice } from '../../ui/dialogs/choice-list';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { RevisionHeading } from '../../ui/sop/revision-heading';
import { useRequireName } from '../identity/use-require-name';
import { routes } from '../navigation/routes';
import { ShareLinkSection } from '../share/share-link-section';
import { StaleApprovalBanner } from '../sop-detail/stale-approval-banner';
import { UnsyncedBanner } from '../sync/unsynced-events';
import { ExportScroll } from './export-body';
import { canExportPlacard, ExportKindSection } from './export-kind-section';
import { createRevisionFile, type ExportFormat, type ExportKind } from './export-revision';
import { PaperSizeControl, usePaperSizeChoice } from './paper-size-choice';
import { RevisionSummaryCard } from './revision-summary-card';
import { useExport } from './use-export';

const TITLE = 'Export or share';

const FORMAT_CHOICES: Choice<ExportFormat>[] = [
  { value: 'pdf', icon: FileText, label: 'PDF', description: 'To send or file' },
  { value: 'docx', icon: FilePenLine, label: 'DOCX', description: 'To edit in Word' },
  { value: 'print', icon: Printer, label: 'Print', description: 'To post at the machine' },
];

const ACTION_LABELS: Record<ExportFormat, string> = { pdf: 'Share PDF', docx: 'Share DOCX', print: 'Print' };

interface ExportChoice {
  kind: ExportKind;
  format: ExportFormat;
}

interface ExportFormProps {
  view: RevisionView;
  choice: ExportChoice;
  onChangeChoice(choice: ExportChoice): void;
  paperSize: PaperSize;
  onChangePaperSize(paperSize: PaperSize): void;
}

/** Only a revision with energy sources has a placard, and a placard has no DOCX form. */
function resolveChoice({ kind, format }: ExportChoice, { content }: RevisionView): ExportChoice {
  if (kind === 'procedure' || !canExportPlacard(content)) return { kind: 'procedure', format };
  return { kind, format: format === 'docx' ? 'pdf' : format };
}

function ExportForm({
  view,
  choice,
  onChangeChoice,
  paperSize,
  onChangePaperSize,
}: ExportFormProps): ReactNode {
  const { kind, format } = resolveChoice(choice, view);
  const formatChoices = FORMAT_CHOICES.filter(({ value }) => kind === 'procedure' || value !== 'docx');
  const { sopId, revision, content } = view;
  const requireName = useRequireName();
  const { runAction } = useAction();
  const fileExport = useExport();

  async function exportRevision(): Promise<void> {
    // A submission has its author's name. A draft prints the name of this device's member.
    if (!findContentReview(revision) && !(await requireName())) return;
    fileExport.startExport({
      destination: format === 'print' ? 'print' : 'share',
      createFile: (context) =>
        createRevisionFile(context, { sopId, revisionId: revision.id, kind, format, paperSize }),
    });
  }

  return (
    <Screen
      footer={
        <Button
          label={ACTION_LABELS[format]}
          icon={format === 'print' ? Printer : Share}
          isBusy={fileExport.progress !== null}
          onPress={() => runAction(exportRevision)}
          style={styles.primaryButton}
        />
      }
    >
      <ScreenHeader title={TITLE} />
      <ExportScroll fileExport={fileExport} view={view}>
        <RevisionHeading view={view} />
        <UnsyncedBanner state={view.state} revision={revision} />
        <StaleApprovalBanner view={view} />
        <RevisionSummaryCard view={view} />
        <ExportKindSection
          content={content}
          kind={kind}
          onChange={(nextKind) => onChangeChoice({ kind: nextKind, format })}
        />
        <Section title="Format">
          <ChoiceList
            choices={formatChoices.map((option) => ({ ...option, isSelected: option.value === format }))}
            onChoose={(nextFormat) => onChangeChoice({ kind, format: nextFormat })}
          />
        </Section>
        <Section title="Paper size">
          <PaperSizeControl value={paperSize} onChange={onChangePaperSize} />
        </Section>
        <ShareLinkSection view={view} />
        {isSopActive(view.state) && (
          <ListGroup>
            <ListRow
              icon={QrCode}
              title="QR label"
              description="Opens the current revision at the machine"
              onPress={() => router.navigate(routes.labels(sopId))}
            />
          </ListGroup>
        )}
      </ExportScroll>
    </Screen>
  );
}

function RevisionExport({ initialKind }: { initialKind: ExportKind }): ReactNode {
  const params = useLocalSearchParams<{ sopId: string; revisionId?: string; format?: string }>();
  const { sopId, revisionId } = params;
  // These choices outlive the form, which starts afresh for each revision.
  const [choice, setChoice] = useState<ExportChoice>({
    kind: initialKind,
    format: params.format === 'print' || initialKind === 'placard' ? 'print' : 'pdf',
  });
  const [paperSize, choosePaperSize] = usePaperSizeChoice();
  const query = useClientQuery(['exportedRevision', sopId, revisionId], (client) =>
    getRevisionView(client, sopId, revisionId),
  );
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;
  return (
    <ExportForm
      key={query.data.revision.id}
      view={query.data}
      choice={choice}
      onChangeChoice={setChoice}
      paperSize={paperSize}
      onChangePaperSize={choosePaperSize}
    />
  );
}

export function ExportScreen(): ReactNode {
  return <RevisionExport initialKind="procedure" />;
}

export function PlacardScreen(): ReactNode {
  return <RevisionExport initialKind="placard" />;
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
});
