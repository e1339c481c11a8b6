import { startRevision } from '@sop/client';
import { router, useLocalSearchParams } from 'expo-router';
import Equal from 'lucide-react-native/icons/equal';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { QueryFallbackScreen, RoleMissingScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ScrollingEmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { routes } from '../navigation/routes';
import { ChangeList } from '../reviews/change-list';
import { describeLateEdits, findLateEdits, type LateEdits } from './late-edits';

const TITLE = 'Later edits';

function TakeUpButton({
  sopId,
  lateEdits: { revision },
}: {
  sopId: string;
  lateEdits: LateEdits;
}): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  const submissionId = revision.reviews.at(-1)?.submission.id;

  async function startRevisionWithEdits(): Promise<void> {
    await startRevision(client, sopId, { keepDraftChanges: true });
    router.replace(routes.builder(sopId));
  }

  if (!revision.approval && submissionId) {
    return (
      <Button
        label="Open review"
        onPress={() => router.replace(routes.review({ sopId, submissionId }))}
        style={styles.button}
      />
    );
  }
  return (
    <Button
      label={`Start rev ${revision.number + 1} with these`}
      onPress={() => runAction(startRevisionWithEdits)}
      style={styles.button}
    />
  );
}

export function LateEditsScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const query = useClientQuery(['lateEdits', sopId], (client) => findLateEdits(client, sopId));
  if (!usePermission('editDrafts'))
    return <RoleMissingScreen title={TITLE} message="Only authors can take up edits." />;
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;

  const lateEdits = query.data;
  return (
    <Screen footer={lateEdits && <TakeUpButton sopId={sopId} lateEdits={lateEdits} />}>
      <ScreenHeader title={TITLE} />
      {lateEdits ? (
        <ChangeList
          changes={lateEdits.changes}
          baselineName={`rev ${lateEdits.revision.number}`}
          header={<Banner tone="attention" icon={FileClock} {...describeLateEdits(lateEdits)} />}
        />
      ) : (
        <ScrollingEmptyState
          icon={Equal}
          tone="neutral"
          title="No edits are left over"
          message="Any that arrived late are in the draft now."
          action={{ label: 'Open procedure', onPress: () => router.dismissTo(routes.detail(sopId)) }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
