import { getServerApi } from '@sop/client';
import { inviteRoleSchema, MAX_INVITE_LIFETIME_DAYS, TEAM_ENDPOINTS, type Invite } from '@sop/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../../../data/client-provider';
import { useAction } from '../../../data/use-action';
import { useWorkspace } from '../../../data/use-client-query';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/card';
import { ChoiceList } from '../../../ui/dialogs/choice-list';
import { Screen, ScreenHeader, ScreenScroll } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { LifetimePicker } from '../../share/lifetime-picker';
import { ROLE_APPEARANCES } from '../roles';

const DEFAULT_LIFETIME_DAYS = 7;
const LIFETIME_OPTIONS_DAYS = [1, DEFAULT_LIFETIME_DAYS, MAX_INVITE_LIFETIME_DAYS];

export function NewInviteScreen(): ReactNode {
  const session = useSession();
  const { id: workspaceId } = useWorkspace();
  const { runAction, isBusy } = useAction();
  const [role, setRole] = useState<Invite['role']>('reader');
  const [lifetimeDays, setLifetimeDays] = useState(DEFAULT_LIFETIME_DAYS);

  async function createInvite(): Promise<void> {
    const { id: inviteId } = await getServerApi(session).call(TEAM_ENDPOINTS.createInvite, {
      params: { workspaceId },
      body: { role, lifetimeDays },
    });
    router.replace({ pathname: '/invite/[inviteId]', params: { inviteId } });
  }

  const roleChoices = inviteRoleSchema.options.map((value) => ({
    ...ROLE_APPEARANCES[value],
    value,
    isSelected: value === role,
  }));
  return (
    <Screen
      footer={
        <Button
          label="Create invite"
          isBusy={isBusy}
          onPress={() => runAction(createInvite)}
          style={styles.button}
        />
      }
    >
      <ScreenHeader title="New invite" />
      <ScreenScroll>
        <Section title="People join as">
          <ChoiceList choices={roleChoices} onChoose={setRole} />
        </Section>
        <Section title="It works for">
          <LifetimePicker
            optionsDays={LIFETIME_OPTIONS_DAYS}
            lifetimeDays={lifetimeDays}
            onChange={setLifetimeDays}
          />
        </Section>
        <Text variant="caption" color="textMuted">
          Anyone with the code can join until it expires or you revoke it. You can change a member’s roles
          later.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
