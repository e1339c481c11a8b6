import { getServerApi } from '@sop/client';
import { formatDate, TEAM_ENDPOINTS } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../../data/client-provider';
import { useAction } from '../../../data/use-action';
import { useWorkspace } from '../../../data/use-client-query';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/card';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { EmptyStateScreen } from '../../../ui/empty-state-screen';
import { GuardedHeader } from '../../../ui/guarded-header';
import { navigateBack, Screen, ScreenScroll } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { QueryFailureBanner, ServerFallbackScreen } from '../../account/server-failure';
import { formatRoles } from '../roles';
import { useRosterQuery, type Roster } from '../use-owner-queries';
import { RoleChecklist } from './role-checklist';

function MemberEditor({
  member,
  banner,
}: {
  member: Roster['members'][number];
  banner: ReactNode;
}): ReactNode {
  const session = useSession();
  const dialogs = useDialogs();
  const workspace = useWorkspace();
  const { clock } = useServices();
  const { runAction, isBusy } = useAction();
  const removal = useAction();
  const [roles, setRoles] = useState(member.roles);
  const { id: memberId, displayName, email, joinedAtMs } = member;
  const params = { workspaceId: workspace.id, memberId };
  const isSelf = memberId === workspace.member.id;

  async function confirmOwnerChange(): Promise<boolean> {
    const isOwner = roles.includes('owner');
    if (isOwner && !member.roles.includes('owner'))
      return dialogs.confirm({
        title: `Make ${displayName} an owner?`,
        message: 'An owner can change anyone’s roles and remove anyone, including you.',
        confirmLabel: 'Make owner',
      });
    if (isOwner || !isSelf) return true;
    return dialogs.confirm({
      title: 'Stop being an owner?',
      message: 'You can no longer manage members or invites. Only another owner can give the role back.',
      confirmLabel: 'Stop being an owner',
      isDestructive: true,
    });
  }

  function confirmDiscard(): Promise<boolean> {
    return dialogs.confirm({
      title: 'Discard the new roles?',
      message: `${displayName} stays ${formatRoles(member.roles)}.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function saveRoles(): Promise<void> {
    if (!(await confirmOwnerChange())) return;
    await getServerApi(session).call(TEAM_ENDPOINTS.setMemberRoles, { params, body: { roles } });
    navigateBack();
    showToast(`${displayName} is now ${formatRoles(roles)}.`);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${displayName}?`,
      message:
        'Their access ends at once, and the team is erased from their phone when it next connects. Their invites and share links stop working, and reviews that wait for them go to any approver. Records keep their name.',
      confirmLabel: 'Remove member',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await getServerApi(session).call(TEAM_ENDPOINTS.removeMember, { params });
    navigateBack();
    showToast(`${displayName} was removed.`);
  }

  const saveButton = (
    <Button
      label={roles.length === 0 ? 'Choose at least one role' : 'Save roles'}
      isDisabled={roles.length === 0}
      isBusy={isBusy}
      onPress={() => runAction(saveRoles)}
      style={styles.saveButton}
    />
  );
  return (
    <Screen footer={saveButton}>
      <GuardedHeader
        title="Member"
        hasChanges={formatRoles(roles) !== formatRoles(member.roles)}
        confirmDiscard={confirmDiscard}
      />
      <ScreenScroll>
        {banner}
        <View style={styles.identity}>
          <Text role="heading" variant="title">
            {displayName}
          </Text>
          <Text color="textMuted">{email}</Text>
          <Text variant="caption" color="textMuted">
            Joined {formatDate(clock.getLocalTime(joinedAtMs))}
          </Text>
        </View>
        <Section title="Roles" detail="Choose one or more">
          <RoleChecklist roles={roles} onChange={setRoles} />
        </Section>
        {!isSelf && (
          <Button
            variant="danger"
            icon={UserRoundX}
            label="Remove from team"
            isBusy={removal.isBusy}
            onPress={() => removal.runAction(confirmRemoval)}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function MemberScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useRosterQuery();
  const member = query.data?.members.find(({ id }) => id === memberId);
  // The key restarts the form when the stored roles change, so that a save never restores old ones.
  if (member)
    return (
      <MemberEditor key={member.roles.join()} member={member} banner={<QueryFailureBanner query={query} />} />
    );
  if (!query.isSuccess || query.isFetching) return <ServerFallbackScreen query={query} title="Member" />;
  return (
    <EmptyStateScreen
      headerTitle="Member"
      icon={UserRoundX}
      tone="neutral"
      title="No longer a member"
      message="This person has left the team or was removed."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}

const styles = StyleSheet.create({ identity: { gap: 2 }, saveButton: { flex: 1 } });
