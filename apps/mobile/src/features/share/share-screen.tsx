import { getRevisionView, type RevisionView } from '@sop/client';
import { formatDateTime, MAX_SHARE_LINK_LIFETIME_DAYS, type ShareLink } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LinkIcon from 'lucide-react-native/icons/link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { LoadingState } from '../../ui/empty-state';
import { EmptyStateScreen } from '../../ui/empty-state-screen';
import { ListGroup, ListRow } from '../../ui/list';
import { RowButtons } from '../../ui/row-buttons';
import { navigateBack, Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { RevisionHeading } from '../../ui/sop/revision-heading';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { QueryFailureBanner } from '../account/server-failure';
import { LifetimePicker } from './lifetime-picker';
import { isShareable, useCanShareByLink } from './share-link-section';
import { useShareLinks } from './use-share-links';

const TITLE = 'Share by link';
const DEFAULT_LIFETIME_DAYS = 7;
const LIFETIME_OPTIONS_DAYS = [1, DEFAULT_LIFETIME_DAYS, 30, MAX_SHARE_LINK_LIFETIME_DAYS];

function ShareForm({ view }: { view: RevisionView }): ReactNode {
  const dialogs = useDialogs();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const creation = useAction();
  const { runAction } = useAction();
  const { query, createLink, sendLink, revokeLink } = useShareLinks(view);
  const [lifetimeDays, setLifetimeDays] = useState(DEFAULT_LIFETIME_DAYS);

  async function confirmRevocation(link: ShareLink): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Revoke this link to rev ${link.revisionNumber}?`,
      message: 'It stops working at once, for everyone who has it. Copies that they downloaded remain.',
      confirmLabel: 'Revoke link',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeLink(link);
    showToast('Link revoked');
  }

  function renderLink(link: ShareLink): ReactNode {
    const name = `link to rev ${link.revisionNumber}`;
    return (
      <ListRow
        key={link.id}
        title={`Link to rev ${link.revisionNumber}`}
        description={`Until ${formatDateTime(clock.getLocalTime(link.expiresAtMs))}\nCreated by ${link.creatorName}`}
        trailing={
          <RowButtons style={styles.linkButtons}>
            <IconButton
              variant="filled"
              icon={Share}
              label={`Send ${name}`}
              onPress={() => runAction(() => sendLink(link))}
            />
            <IconButton
              variant="filled"
              icon={Link2Off}
              color="danger"
              label={`Revoke ${name}`}
              isDisabled={!isOnline}
              onPress={() => runAction(() => confirmRevocation(link))}
            />
          </RowButtons>
        }
      />
    );
  }

  return (
    <Screen
      footer={
        <Button
          label={isOnline ? 'Create link' : 'Needs a connection'}
          icon={isOnline ? LinkIcon : CloudOff}
          isBusy={creation.isBusy}
          isDisabled={!isOnline}
          onPress={() => creation.runAction(async () => sendLink(await createLink(lifetimeDays)))}
          style={styles.primaryButton}
        />
      }
    >
      <ScreenHeader title={TITLE} />
      <ScreenScroll>
        <RevisionHeading view={view} />
        <SuspensionBanner revision={view.revision} />
        {isOnline ? (
          <QueryFailureBanner query={query} />
        ) : (
          <Banner
            tone="attention"
            icon={CloudOff}
            title="Offline"
            message="Creating and revoking links needs a connection. You can still share a PDF."
          />
        )}
        <Text color="textMuted">
          Anyone with the link can read and download this revision, without the app. The page tells them if it
          is replaced or suspended.
        </Text>
        <Section title="A new link works for">
          <LifetimePicker
            optionsDays={LIFETIME_OPTIONS_DAYS}
            lifetimeDays={lifetimeDays}
            onChange={setLifetimeDays}
          />
        </Section>
        {query.isLoading && <LoadingState />}
        {query.data && (
          <Section title="Active links">
            {query.data.length === 0 ? (
              <Text color="textMuted">This procedure has none.</Text>
            ) : (
              <ListGroup>{query.data.map(renderLink)}</ListGroup>
            )}
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function ShareScreen(): ReactNode {
  const { sopId, revisionId } = useLocalSearchParams<{ sopId: string; revisionId?: string }>();
  const canShareByLink = useCanShareByLink();
  const query = useClientQuery(['sharedRevision', sopId, revisionId], (client) =>
    getRevisionView(client, sopId, revisionId),
  );
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;
  if (canShareByLink && isShareable(query.data)) return <ShareForm view={query.data} />;
  return (
    <EmptyStateScreen
      headerTitle={TITLE}
      icon={Link2Off}
      tone="neutral"
      title="No link can be made"
      message={
        canShareByLink
          ? 'Only an approved revision that is not in Trash can be shared by link.'
          : 'Only a team’s approvers and owners share by link. You can export a file instead.'
      }
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
  linkButtons: { gap: 8 },
});
