import { hasPermission, type Member } from '@sop/domain';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '../../../data/query-fallback';
import { useWorkspace } from '../../../data/use-client-query';
import { Button } from '../../../ui/button';
import { GroupedList } from '../../../ui/grouped-list';
import { ListRow } from '../../../ui/list';
import { Screen, ScreenHeader } from '../../../ui/screen';
import { formatCount, Text } from '../../../ui/text';
import { QueryFailureBanner } from '../../account/server-failure';
import { useIsAwaitingFirstSync } from '../../sync/use-sync-status';
import { formatRoles, getRolesIcon } from '../roles';
import { useMembersQuery } from '../use-members-query';
import { useRosterQuery } from '../use-owner-queries';

export function MembersScreen(): ReactNode {
  const { member: ownMember } = useWorkspace();
  const isOwner = hasPermission(ownMember, 'manageWorkspace');
  const membersQuery = useMembersQuery();
  const rosterQuery = useRosterQuery();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  if (!membersQuery.isSuccess) return <QueryFallbackScreen query={membersQuery} title="Members" />;

  const emailsById = new Map(isOwner ? rosterQuery.data?.members.map(({ id, email }) => [id, email]) : []);
  const rows = membersQuery.data.map((member) => ({ ...member, email: emailsById.get(member.id) }));

  function renderMember({ id, displayName, roles, email }: Member & { email?: string }): ReactNode {
    const openMember = (): void =>
      router.navigate({ pathname: '/member/[memberId]', params: { memberId: id } });
    return (
      <ListRow
        icon={getRolesIcon(roles)}
        title={id === ownMember.id ? `${displayName} (you)` : displayName}
        description={email ? `${formatRoles(roles)}\n${email}` : formatRoles(roles)}
        onPress={isOwner ? openMember : undefined}
      />
    );
  }

  const hint = isOwner ? 'Choose one to change their roles.' : 'An owner invites people and assigns roles.';
  const inviteButton = (
    <Button
      label="Invite people"
      icon={UserRoundPlus}
      onPress={() => router.navigate('/new-invite')}
      style={styles.inviteButton}
    />
  );
  return (
    <Screen footer={isOwner && inviteButton}>
      <ScreenHeader title="Members" />
      <GroupedList
        items={rows}
        getKey={({ id }) => id}
        renderItem={renderMember}
        header={
          <View style={styles.header}>
            {isOwner && <QueryFailureBanner query={rosterQuery} />}
            <Text variant="caption" color="textMuted">
              {isAwaitingFirstSync
                ? 'The other members appear once this phone has reached the team server.'
                : `${formatCount(rows.length, 'member')}. ${hint}`}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4, paddingBottom: 12 },
  inviteButton: { flex: 1 },
});
