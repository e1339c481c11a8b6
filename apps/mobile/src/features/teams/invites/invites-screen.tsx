import type { Invite } from '@sop/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { GroupedList } from '../../../ui/grouped-list';
import { ListRow } from '../../../ui/list';
import { Screen, ScreenHeader } from '../../../ui/screen';
import { ServerFallbackScreen } from '../../account/server-failure';
import { ROLE_APPEARANCES } from '../roles';
import { useInvitesQuery } from '../use-owner-queries';
import { formatExpiry, formatUseCount } from './format-invite';

function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { clock } = useServices();
  const { label, icon } = ROLE_APPEARANCES[invite.role];
  return (
    <ListRow
      icon={icon}
      title={`${label} invite`}
      description={`${invite.code} · ${formatUseCount(invite)}\n${formatExpiry(invite, clock)}`}
      onPress={() => router.navigate({ pathname: '/invite/[inviteId]', params: { inviteId: invite.id } })}
    />
  );
}

export function InvitesScreen(): ReactNode {
  const query = useInvitesQuery();
  if (!query.isSuccess) return <ServerFallbackScreen query={query} title="Invites" />;
  const newInviteButton = (
    <Button
      label="New invite"
      icon={Plus}
      onPress={() => router.navigate('/new-invite')}
      style={styles.button}
    />
  );
  return (
    <Screen footer={newInviteButton}>
      <ScreenHeader title="Invites" />
      <GroupedList
        items={query.data}
        getKey={({ id }) => id}
        renderItem={(invite) => <InviteRow invite={invite} />}
        empty={
          <EmptyState
            icon={QrCode}
            title="No open invites"
            message="One invite works for a whole crew. Show its QR code, or send its code."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
