import {
  acknowledgeRevision,
  getAcknowledgementView,
  type Acknowledgement,
  type AcknowledgementView,
  type RevisionView,
} from '@sop/client';
import { ACKNOWLEDGEMENT_MEANING_LABEL, formatZonedDateTime } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery, useWorkspace } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { navigateBack, Screen, ScreenHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ContentList } from '../../ui/sop/content-list';
import { RevisionHeading } from '../../ui/sop/revision-heading';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useRequireName } from '../identity/use-require-name';
import { ChangeList } from '../reviews/change-list';
import { UnsyncedBadge } from '../sync/unsynced-events';

const TITLE = 'Read and sign';

type PaneName = 'changes' | 'full';

/** It follows the text, as on paper, so that nobody signs without having scrolled past all of it. */
function SignatureCard({ view: { sopId, revision, content } }: { view: RevisionView }): ReactNode {
  const client = useClient();
  const requireName = useRequireName();
  const { runAction, isBusy } = useAction();
  const { displayName } = useWorkspace().member;
  const now = useCurrentTime();

  async function signRevision(): Promise<void> {
    if (!(await requireName())) return;
    await acknowledgeRevision(client, sopId, revision.id);
    showToast(`You signed rev ${revision.number}`);
    navigateBack();
  }

  return (
    <Card>
      <Text variant="heading">{`I have read and understood rev\u00A0${revision.number} of ${content.code}.`}</Text>
      <View>
        {displayName ? <Text>{`Signing as ${displayName}`}</Text> : null}
        <Text variant="caption" color="textMuted">
          {`${formatZonedDateTime(now)}\nA signature cannot be withdrawn.`}
        </Text>
      </View>
      <Button
        label={`Sign rev ${revision.number}`}
        icon={Signature}
        isBusy={isBusy}
        onPress={() => runAction(signRevision)}
      />
    </Card>
  );
}

function SignedBanner({ event, revision, isUnsynced }: Acknowledgement): ReactNode {
  return (
    <>
      <Banner
        tone="success"
        icon={Signature}
        title={`You signed rev ${revision.number}`}
        message={`${ACKNOWLEDGEMENT_MEANING_LABEL} · ${event.actor.name}\n${formatZonedDateTime(event.time)}`}
      />
      {isUnsynced && <UnsyncedBadge />}
    </>
  );
}

function AcknowledgementBody({ view, acknowledgement, sinceSigned }: AcknowledgementView): ReactNode {
  const [paneName, setPaneName] = useState<PaneName>('changes');
  const canSign = !acknowledgement && view.status === 'approved';
  const instruction = sinceSigned
    ? `You last signed rev ${sinceSigned.revisionNumber}. Read what has changed, then sign at the end.`
    : 'Read the procedure, then sign at the end.';
  const header = (
    <View style={styles.header}>
      <RevisionHeading view={view} />
      <SuspensionBanner revision={view.revision} />
      {acknowledgement ? (
        <SignedBanner {...acknowledgement} />
      ) : (
        <Text color="textMuted">
          {canSign ? instruction : 'It is out of use, so there is nothing to sign.'}
        </Text>
      )}
      {sinceSigned && (
        <SegmentedControl<PaneName>
          options={[
            { value: 'changes', label: `Changes ${sinceSigned.changes.length}` },
            { value: 'full', label: 'Full procedure' },
          ]}
          value={paneName}
          onChange={setPaneName}
        />
      )}
    </View>
  );
  const footer = canSign && <SignatureCard view={view} />;

  if (!sinceSigned || paneName === 'full')
    return <ContentList content={view.content} header={header} footer={footer} />;
  return (
    <ChangeList
      changes={sinceSigned.changes}
      baselineName={`rev ${sinceSigned.revisionNumber}`}
      header={header}
      footer={footer}
    />
  );
}

export function AcknowledgeScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const query = useClientQuery(['acknowledgementView', sopId], (client) =>
    getAcknowledgementView(client, sopId),
  );
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      {/* The key scrolls to the top when a sync brings a newer revision, which the member has not read. */}
      <AcknowledgementBody key={query.data.view.revision.id} {...query.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
