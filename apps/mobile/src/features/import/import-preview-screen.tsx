import { previewImport, type ImportPlan, type PreparedImport } from '@sop/client';
import { findStepIndex, formatTitle, MAX_CODE_LENGTH } from '@sop/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { QueryFallback } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { navigateBack, Screen, ScreenHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ContentList } from '../../ui/sop/content-list';
import { SopHeading } from '../../ui/sop/sop-heading';
import { Text } from '../../ui/text';
import { openNewDraft } from '../create/open-new-draft';
import { useImportBatch } from './import-layout';
import {
  countUndecodedImages,
  formatCodeChange,
  formatFoundCounts,
  formatUndecodedImages,
} from './import-texts';
import { ParagraphList } from './paragraph-list';
import { PendingPhoto } from './pending-photo';
import { listParagraphs } from './paragraphs';

interface PreviewProps {
  prepared: PreparedImport;
  plan: ImportPlan;
}

function PreviewBanners({ prepared, plan }: PreviewProps): ReactNode {
  const undecodedCount = countUndecodedImages(prepared);
  const codeChange = formatCodeChange(plan);
  return (
    <>
      {plan.content.steps.length === 0 && (
        <Banner
          tone="attention"
          icon={ListX}
          title="No steps were found"
          message="All the text is kept. You can turn it into steps in the draft."
        />
      )}
      {codeChange && <Banner tone="attention" icon={Hash} title={codeChange} />}
      {prepared.imported.documentNumber.length > MAX_CODE_LENGTH && (
        <Banner
          tone="attention"
          icon={Hash}
          title={`The document’s number is longer than ${MAX_CODE_LENGTH} characters, so the draft’s code is ${plan.content.code}.`}
        />
      )}
      {undecodedCount > 0 && (
        <Banner
          tone="attention"
          icon={ImageOff}
          title={formatUndecodedImages(undecodedCount)}
          message="The draft notes where. Take a photo or a screenshot to replace each one."
        />
      )}
    </>
  );
}

function PreviewBody({ prepared, plan }: PreviewProps): ReactNode {
  const { content } = plan;
  const [pane, setPane] = useState<'found' | 'unassigned'>('found');
  const paragraphs = listParagraphs(content.unassignedText);
  const photos = prepared.imported.images.flatMap((image, index) => {
    const jpeg = prepared.jpegs[index];
    return jpeg ? { ...image, jpeg } : [];
  });
  const otherPhotos = photos.filter(({ stepIndex }) => stepIndex === undefined);
  const header = (
    <View style={styles.header}>
      <SopHeading
        reference={[content.code, content.importedRevisionLabel].filter(Boolean).join(' · ')}
        title={formatTitle(content)}
      />
      <Text variant="label" color="textMuted">
        {formatFoundCounts(prepared)}
      </Text>
      <PreviewBanners prepared={prepared} plan={plan} />
      {paragraphs.length > 0 && (
        <SegmentedControl<typeof pane>
          options={[
            { value: 'found', label: 'Found' },
            { value: 'unassigned', label: `Not placed ${paragraphs.length}` },
          ]}
          value={pane}
          onChange={setPane}
        />
      )}
    </View>
  );

  function renderStepPhoto(stepId: string): ReactNode {
    const index = findStepIndex(content, stepId);
    const photo = photos.find(({ stepIndex }) => stepIndex === index);
    return photo && <PendingPhoto jpeg={photo.jpeg} label={`Photo of step ${index + 1}`} />;
  }

  if (pane === 'unassigned') {
    return (
      <ParagraphList
        paragraphs={paragraphs}
        header={
          <>
            {header}
            <Text color="textMuted">
              This text stays with the draft, where you can turn it into steps or notes.
            </Text>
          </>
        }
      />
    );
  }
  return (
    <ContentList
      content={{ ...content, unassignedText: '' }}
      header={header}
      renderStepFooter={renderStepPhoto}
      footer={
        otherPhotos.length > 0 && (
          <Section title="Other photos">
            {otherPhotos.map(({ jpeg, caption }, index) => (
              <PendingPhoto key={index} jpeg={jpeg} label={caption || `Other photo ${index + 1}`} />
            ))}
          </Section>
        )
      }
    />
  );
}

function Preview({ entryId, prepared }: { entryId: string; prepared: PreparedImport }): ReactNode {
  const batch = useImportBatch();
  const { device } = useServices();
  const { runAction, isBusy } = useAction();
  const query = useClientQuery(['importPreview', entryId], (client) => previewImport(client, prepared));
  const isOnlyEntry = useStore(batch.store, ({ entries }) => entries.length === 1);

  async function createDraft(): Promise<void> {
    const { sopId } = await batch.createDraft(entryId);
    device.playHaptic('success');
    if (isOnlyEntry) openNewDraft(sopId);
    else navigateBack();
  }

  function skipEntry(): void {
    batch.removeEntry(entryId);
    navigateBack();
  }

  return (
    <Screen
      footer={
        <>
          <Button variant="secondary" label="Skip" isDisabled={isBusy} onPress={skipEntry} />
          <Button
            label="Create draft"
            isBusy={isBusy}
            onPress={() => runAction(createDraft)}
            style={styles.button}
          />
        </>
      }
    >
      <ScreenHeader title="Import preview" />
      {query.isSuccess ? (
        <PreviewBody prepared={prepared} plan={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

export function ImportPreviewScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const batch = useImportBatch();
  // The screen keeps its document while it closes, which is after the entry has changed.
  const [entry] = useState(() => batch.store.getState().entries.find(({ id }) => id === entryId));
  if (entry?.status !== 'ready') return <Redirect href="/import" />;
  return <Preview entryId={entry.id} prepared={entry.prepared} />;
}

const styles = StyleSheet.create({ button: { flex: 1 }, header: { gap: 12 } });
