import { getApprovedRevisionView, listMemberAcknowledgements, type MemberAcknowledgement } from '@sop/client';
import { formatDateTime } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen, RoleMissingScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { Card } from '../../ui/card';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen, ScreenHeader } from '../../ui/screen';
import { RevisionHeading } from '../../ui/sop/revision-heading';
import { Text } from '../../ui/text';

const TITLE = 'Who has signed';

function formatSignature({ hasSigned, latest }: MemberAcknowledgement): string {
  if (!latest) return 'Not signed';
  if (!hasSigned) return `Not signed · Last signed rev ${latest.revision.number}`;
  return `Signed ${formatDateTime(latest.event.time)}${latest.isUnsynced ? ' · Waiting to sync' : ''}`;
}

function AcknowledgementList({ sopId }: { sopId: string }): ReactNode {
  const query = useClientQuery(['memberAcknowledgements', sopId], async (client) => ({
    view: await getApprovedRevisionView(client, sopId),
    rows: await listMemberAcknowledgements(client, sopId),
  }));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;

  const { view, rows } = query.data;
  const signedRows = rows.filter((row) => row.hasSigned);
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <GroupedList
        items={[...rows.filter((row) => !row.hasSigned), ...signedRows]}
        getKey={({ member }) => member.id}
        renderItem={(row) => (
          <ListRow
            title={row.member.displayName || 'You'}
            description={formatSignature(row)}
            icon={row.hasSigned ? CircleCheck : CircleDashed}
            tone={row.hasSigned ? 'success' : 'neutral'}
          />
        )}
        header={
          <View style={styles.header}>
            <RevisionHeading view={view} />
            <Card>
              <Text variant="heading">{`${signedRows.length} of ${rows.length} signed rev ${view.revision.number}`}</Text>
              <ProgressBar label="Members who have signed" value={signedRows.length} total={rows.length} />
              <Text variant="caption" color="textMuted">
                A signature shows here once both phones have synced.
              </Text>
            </Card>
          </View>
        }
      />
    </Screen>
  );
}

export function AcknowledgementsScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  if (!usePermission('approve'))
    return <RoleMissingScreen title={TITLE} message="Approvers and owners see who has signed." />;
  return <AcknowledgementList sopId={sopId} />;
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4, paddingBottom: 12 },
});
