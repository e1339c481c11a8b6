import { getSopHistory, type RevisionView } from '@sop/client';
import { STATUS_LABELS, type Revision } from '@sop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { usePermission } from '../../data/use-permission';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ListGroup, ListRow } from '../../ui/list';
import { STATUS_APPEARANCES } from '../../ui/sop/badges';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { getExportMark } from './export-mark';
import { PageDrawing } from './page-drawing';

/** Says what mark the export will carry, and lets the user switch to another revision. */
export function RevisionSummaryCard({ view }: { view: RevisionView }): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const isLargeText = useIsLargeText();
  const { watermark, explanation } = getExportMark(view);
  const { revisions, approvedRevision } = view.state;
  const canReadDrafts = usePermission('readDrafts');
  const isExportable = ({ approval, discard }: Revision): boolean =>
    approval !== null || (canReadDrafts && !discard);
  const hasOtherRevision = revisions.some(
    (revision) => revision.id !== view.revision.id && isExportable(revision),
  );

  async function chooseRevision(): Promise<void> {
    const history = await getSopHistory(client, view.sopId);
    const revisionId = await dialogs.choose({
      title: 'Which revision?',
      choices: history.revisions
        .filter(({ revision }) => isExportable(revision))
        .map(({ revision, status, changeSummary }) => ({
          value: revision.id,
          icon: STATUS_APPEARANCES[status].icon,
          label: `Rev ${revision.number} · ${STATUS_LABELS[status]}`,
          description: changeSummary,
          isSelected: revision.id === view.revision.id,
          isDestructive: status === 'suspended',
        })),
    });
    if (revisionId) router.setParams({ revisionId });
  }

  const isAnotherApproved = approvedRevision !== null && approvedRevision.id !== view.revision.id;
  return (
    <ListGroup>
      <View style={styles.mark}>
        {!isLargeText && <PageDrawing watermark={watermark} width={76} />}
        <View style={styles.texts}>
          <Text variant="labelStrong" color={watermark ? 'danger' : 'success'}>
            {watermark ? `Every page is marked\n${watermark}` : 'Approved copy'}
          </Text>
          <Text variant="caption" color="textMuted">
            {explanation}
          </Text>
        </View>
      </View>
      {hasOtherRevision && (
        <ListRow
          title="Change revision"
          description={
            isAnotherApproved
              ? `Rev ${approvedRevision.number} was the last to be approved`
              : `Rev ${view.revision.number} is selected`
          }
          onPress={() => runAction(chooseRevision)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 14, paddingVertical: 12 },
  texts: { flex: 1, gap: 4 },
});
