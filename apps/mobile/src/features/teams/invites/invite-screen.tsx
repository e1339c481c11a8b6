import { getServerApi } from '@sop/client';
import { TEAM_ENDPOINTS, type Invite } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Share from 'lucide-react-native/icons/share';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession, useSessionState } from '../../../data/client-provider';
import { useAction } from '../../../data/use-action';
import { useWorkspace } from '../../../data/use-client-query';
import { useServices } from '../../../services/services-context';
import { useKeepAwake } from '../../../services/use-keep-awake';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { LoadingState } from '../../../ui/empty-state';
import { EmptyStateScreen } from '../../../ui/empty-state-screen';
import { navigateBack, Screen, ScreenHeader, ScreenScroll } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { formatServerUrl } from '../../account/server-address';
import { ServerFallbackScreen } from '../../account/server-failure';
import { formatInviteLink } from '../join/invite-link';
import { ROLE_APPEARANCES } from '../roles';
import { useInvitesQuery } from '../use-owner-queries';
import { formatExpiry, formatUseCount } from './format-invite';

// The encoder is loaded when an invite is first shown, so that it does not delay start-up.
const QrCode = lazy(() => import('./qr-code'));

function InviteDetails({ invite, serverUrl }: { invite: Invite; serverUrl: string }): ReactNode {
  const session = useSession();
  const dialogs = useDialogs();
  const { sharing, clock } = useServices();
  const { runAction } = useAction();
  const { id: workspaceId, name } = useWorkspace();
  const expiryText = formatExpiry(invite, clock);
  const link = formatInviteLink({ ...invite, server: serverUrl });
  const title = `Join ${name} as ${ROLE_APPEARANCES[invite.role].label}`;
  useKeepAwake();

  function shareInvite(): Promise<void> {
    const lines = [
      `${title} in SOP Builder. Open this link on your phone:`,
      link,
      '',
      `Or sign in to ${formatServerUrl(serverUrl)} in the app, and join with the code ${invite.code}`,
      `${expiryText}.`,
    ];
    return sharing.shareText(lines.join('\n'));
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Revoke this invite?',
      message: 'Its code and QR code stop working. People who have joined with it stay in the team.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await getServerApi(session).call(TEAM_ENDPOINTS.revokeInvite, {
      params: { workspaceId, inviteId: invite.id },
    });
    navigateBack();
    showToast('The invite is revoked.');
  }

  return (
    <Screen
      footer={
        <Button
          label="Share invite"
          icon={Share}
          onPress={() => runAction(shareInvite)}
          style={styles.button}
        />
      }
    >
      <ScreenHeader title="Invite" />
      <ScreenScroll>
        <Card style={styles.card}>
          <Text role="heading" variant="title" style={styles.centered}>
            {title}
          </Text>
          <View style={styles.qrCode}>
            <Suspense fallback={<LoadingState />}>
              <QrCode text={link} label="QR code of this invite" />
            </Suspense>
          </View>
          <Text selectable variant="code" maxFontSizeMultiplier={1.1} style={styles.code}>
            {invite.code}
          </Text>
          <Text variant="label" color="textMuted" style={styles.centered}>
            Server: {formatServerUrl(serverUrl)}
          </Text>
        </Card>
        <Text variant="caption" color="textMuted" style={styles.centered}>
          {expiryText} · {formatUseCount(invite)}
        </Text>
        <Button
          variant="danger"
          icon={Ban}
          label="Revoke invite"
          onPress={() => runAction(confirmRevocation)}
        />
      </ScreenScroll>
    </Screen>
  );
}

export function InviteScreen(): ReactNode {
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const { account } = useSessionState();
  const query = useInvitesQuery();
  const invite = query.data?.find(({ id }) => id === inviteId);
  if (invite && account) return <InviteDetails invite={invite} serverUrl={account.serverUrl} />;
  if (!query.isSuccess || query.isFetching) return <ServerFallbackScreen query={query} title="Invite" />;
  return (
    <EmptyStateScreen
      headerTitle="Invite"
      icon={Ban}
      tone="neutral"
      title="This invite has ended"
      message="It has expired or was revoked."
      action={{ label: 'New invite', onPress: () => router.replace('/new-invite') }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 20 },
  centered: { textAlign: 'center' },
  qrCode: { width: 256, height: 256 },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 2 },
  button: { flex: 1 },
});
