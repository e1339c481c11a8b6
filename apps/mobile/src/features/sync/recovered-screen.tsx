import {
  ClientError,
  getRevisionView,
  listRecoveredItems,
  loadSopState,
  type Client,
  type RecoveredItem,
} from '@sop/client';
import { findRunRevision, formatDateTime, type SopContent } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient, useSession } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { useIsTeam } from '../../data/use-team-query';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { Screen, ScreenHeader } from '../../ui/screen';
import { PhotoView } from '../../ui/sop/photo';
import { SopHeading } from '../../ui/sop/sop-heading';
import { Text } from '../../ui/text';
import { routes } from '../navigation/routes';
import { confirmDismissal, saveAsNewDraft, type RecoveryContext } from './recovered-actions';
import { listRecoveredEntries, type RecoveredEntry } from './recovered-entries';
import { formatRecoveredTitle } from './recovered-items';
import { RECOVERY_MESSAGES } from './sync-texts';

const TITLE = 'Recovered';

interface RecoveredView {
  item: RecoveredItem;
  entries: RecoveredEntry[];
  /** The item's SOP, if this device still has it. */
  existingSopId: string | null;
}

async function getRecoveredView(client: Client, changeId: string): Promise<RecoveredView> {
  const item = (await listRecoveredItems(client)).find(({ changeIds }) => changeIds.includes(changeId));
  if (!item) throw new ClientError('not_found', `recovered changeId ${changeId} does not exist`);
  const state = item.sopId === null ? null : await loadSopState(client, item.sopId);
  const runContents: Record<string, SopContent> = {};
  for (const event of item.events) {
    if (event.kind !== 'checklistRunEnded') continue;
    const revision = state && findRunRevision(state, event.run);
    if (revision) runContents[event.id] = (await getRevisionView(client, event.sopId, revision.id)).content;
  }
  return {
    item,
    entries: listRecoveredEntries(item, runContents),
    existingSopId: state && state.revisions.length > 0 ? item.sopId : null,
  };
}

function EntryCard({ entry: { sectionTitle, label, text, photo } }: { entry: RecoveredEntry }): ReactNode {
  return (
    <>
      {sectionTitle ? (
        <View style={styles.sectionTitle}>
          <Section title={sectionTitle} />
        </View>
      ) : null}
      <Card style={styles.entry}>
        <Text selectable variant="label" color="textMuted">
          {label}
        </Text>
        {text ? <Text selectable>{text}</Text> : null}
        {photo && <PhotoView photo={photo} label={`${label}, photo`} />}
      </Card>
    </>
  );
}

function Footer({ item }: { item: RecoveredItem }): ReactNode {
  const { runAction } = useAction();
  const context: RecoveryContext = {
    session: useSession(),
    client: useClient(),
    dialogs: useDialogs(),
    canEditDrafts: usePermission('editDrafts'),
    isTeam: useIsTeam(),
    item,
  };
  const dismissItem = (): void => runAction(() => confirmDismissal(context));
  if (!item.editedContent && !item.submittedContent)
    return (
      <Button variant="secondary" icon={Trash2} label="Dismiss" onPress={dismissItem} style={styles.button} />
    );
  return (
    <>
      <Button
        icon={FilePlus}
        label="Save as new draft"
        onPress={() => runAction(() => saveAsNewDraft(context))}
        style={styles.button}
      />
      <IconButton variant="large" icon={Trash2} label="Dismiss" onPress={dismissItem} />
    </>
  );
}

function getBannerTitle({ isOwn }: RecoveredItem, isTeam: boolean): string {
  if (!isTeam) return 'This is not in your backup';
  return isOwn ? 'This did not reach the team' : 'A teammate’s work is no longer on the server';
}

export function RecoveredScreen(): ReactNode {
  const { changeId } = useLocalSearchParams<{ changeId: string }>();
  const { clock } = useServices();
  const isTeam = useIsTeam();
  const query = useClientQuery(['recoveredItem', changeId], (client) => getRecoveredView(client, changeId));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;

  const { item, entries, existingSopId } = query.data;
  return (
    <Screen footer={<Footer item={item} />}>
      <ScreenHeader title={TITLE}>
        {existingSopId && (
          <Button
            variant="text"
            label="Procedure"
            accessibilityLabel="Open procedure"
            onPress={() => router.dismissTo(routes.detail(existingSopId))}
            style={styles.headerButton}
          />
        )}
      </ScreenHeader>
      <CardList
        items={entries.map((entry, index) => ({ entry, key: String(index) }))}
        getKey={({ key }) => key}
        renderItem={({ entry }) => <EntryCard entry={entry} />}
        header={
          <>
            <SopHeading
              reference={formatDateTime(clock.getLocalTime(item.recoveredAtMs))}
              title={formatRecoveredTitle(item)}
            />
            <Banner
              tone="danger"
              icon={CloudAlert}
              title={getBannerTitle(item, isTeam)}
              message={RECOVERY_MESSAGES[item.reason]}
            />
          </>
        }
        footer={
          <Text variant="caption" color="textMuted">
            {entries.length > 0
              ? 'Press and hold any text to copy it.'
              : 'These edits have no text to show. They removed, moved or switched something.'}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: 8, paddingBottom: 10 },
  entry: { gap: 6 },
  button: { flex: 1 },
  headerButton: { marginRight: 4 },
});
