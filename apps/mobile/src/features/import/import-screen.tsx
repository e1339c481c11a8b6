import { router, useIsFocused } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAction } from '../../data/use-action';
import { useServices } from '../../services/services-context';
import { useKeepAwake } from '../../services/use-keep-awake';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup, ListRow } from '../../ui/list';
import { ProgressBar } from '../../ui/progress-bar';
import { navigateBack, Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { useAndroidBack } from '../../ui/use-android-back';
import { EntryCard } from './entry-card';
import { hasPendingDocuments } from './import-batch';
import { useImportBatch } from './import-layout';
import { formatSourceName } from './import-texts';
import { useChooseSource } from './use-choose-source';

/** Subscribes by itself, so that a step of progress renders no entry. */
function ProgressCard(): ReactNode {
  const progress = useStore(useImportBatch().store, (state) => state.progress);
  useKeepAwake();
  if (!progress) return null;
  const { fileName, fileIndex, fileCount, fraction } = progress;
  return (
    <Card>
      <Text variant="heading">{fileCount > 1 ? `Reading ${fileIndex + 1} of ${fileCount}` : 'Reading'}</Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {formatSourceName(fileName)}
      </Text>
      <ProgressBar
        label="Import progress"
        value={Math.round((100 * (fileIndex + fraction)) / fileCount)}
        total={100}
      />
    </Card>
  );
}

function SourceChoices({ hasEntries }: { hasEntries: boolean }): ReactNode {
  const { chooseFiles, pasteText } = useChooseSource();
  const { runAction } = useAction();
  return (
    <ListGroup>
      <ListRow
        icon={FolderOpen}
        title={hasEntries ? 'Choose more files' : 'Choose files'}
        description="Word (.docx), Markdown or plain text"
        onPress={() => runAction(chooseFiles)}
      />
      <ListRow
        icon={ClipboardPaste}
        title="Paste text"
        description="Copied from a PDF, an email or a page"
        onPress={() => runAction(pasteText)}
      />
    </ListGroup>
  );
}

export function ImportScreen(): ReactNode {
  const batch = useImportBatch();
  const { device } = useServices();
  const dialogs = useDialogs();
  const { runAction, isBusy } = useAction();
  const entries = useStore(batch.store, (state) => state.entries);
  const isReading = useStore(batch.store, (state) => state.progress !== null);
  const readyCount = entries.filter(({ status }) => status === 'ready').length;

  async function createDrafts(): Promise<void> {
    const failureCount = await batch.createAllDrafts();
    device.playHaptic(failureCount > 0 ? 'error' : 'success');
  }

  async function confirmLeaving(): Promise<void> {
    const isConfirmed =
      !hasPendingDocuments(batch.store.getState()) ||
      (await dialogs.confirm({
        title: 'Leave without creating the drafts?',
        message: 'Your files are not changed, and you can choose them again.',
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
      }));
    if (isConfirmed) navigateBack();
  }

  useAndroidBack(useIsFocused(), () => void confirmLeaving());

  function renderFooter(): ReactNode {
    if (isReading)
      return (
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => batch.cancelReading()}
          style={styles.button}
        />
      );
    if (readyCount > 0)
      return (
        <Button
          label={`Create ${formatCount(readyCount, 'draft')}`}
          isBusy={isBusy}
          onPress={() => runAction(createDrafts)}
          style={styles.button}
        />
      );
    if (entries.some(({ status }) => status === 'created'))
      return <Button label="Go to the Library" onPress={() => router.dismissTo('/')} style={styles.button} />;
    return null;
  }

  return (
    <Screen footer={renderFooter()}>
      <ScreenHeader title="Import" onBack={() => void confirmLeaving()} />
      <ScreenScroll>
        {entries.length === 0 && !isReading && (
          <EmptyState
            icon={FileUp}
            title="Bring in what you have"
            message="Each document becomes a draft that you check before review. It is read on this phone, without a signal."
          />
        )}
        {isReading && <ProgressCard />}
        {entries.length > 0 && (
          <View style={[styles.entries, (isReading || isBusy) && styles.inert]}>
            {entries.map((entry) => (
              <EntryCard key={entry.id} entry={entry} />
            ))}
          </View>
        )}
        {!isReading && !isBusy && <SourceChoices hasEntries={entries.length > 0} />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  entries: { gap: 10 },
  inert: { pointerEvents: 'none' },
});
