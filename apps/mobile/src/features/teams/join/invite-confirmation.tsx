import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useSessionState } from '../../../data/client-provider';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ListGroup, ListRow } from '../../../ui/list';
import { FormScreen } from '../../account/form-screen';
import { formatServerUrl, HTTPS_REQUIRED_MESSAGE, isHttpsUrl } from '../../account/server-address';
import { FailureBanner } from '../../account/server-failure';
import { useFormAction } from '../../account/use-form-action';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { ROLE_APPEARANCES } from '../roles';
import type { InviteLink } from './invite-link';
import { useJoinTeam } from './use-join-team';

/** A link can come from anyone, so nothing is sent to its server before the user agrees. */
export function InviteConfirmation({ invite: { server, code, role } }: { invite: InviteLink }): ReactNode {
  const { account } = useSessionState();
  const { isHttpsRequired } = useServices();
  const { leaveScreen } = useRootNavigation();
  const joinWithCode = useJoinTeam();
  const { submitForm, isBusy, failure } = useFormAction();
  const { label, description, icon } = ROLE_APPEARANCES[role];
  const isSignedInThere = account?.serverUrl === server && !account.isSessionEnded;

  function renderAction(): ReactNode {
    if (isHttpsRequired && !isHttpsUrl(server))
      return <Banner tone="danger" icon={LockOpen} title={HTTPS_REQUIRED_MESSAGE} />;
    if (isSignedInThere)
      return (
        <Button label="Join team" isBusy={isBusy} onPress={() => submitForm(() => joinWithCode(code))} />
      );
    return (
      <Button
        label="Sign in to join"
        onPress={() => router.push({ pathname: '/sign-in', params: { server, next: 'back' } })}
      />
    );
  }

  return (
    <FormScreen
      icon={MailOpen}
      title="Join this team?"
      message="Go on only if you know this server and who sent the invite. They see your name and email."
    >
      <ListGroup>
        <ListRow icon={Server} tone="neutral" title={formatServerUrl(server)} description="Team server" />
        <ListRow icon={icon} tone="neutral" title={`Invited as ${label}`} description={description} />
        {isSignedInThere && (
          <ListRow
            icon={UserRound}
            tone="neutral"
            title={account.user.displayName || 'Your account'}
            description={account.user.email}
          />
        )}
      </ListGroup>
      {account && account.serverUrl !== server && (
        <Banner
          tone="attention"
          icon={ArrowLeftRight}
          title="This is not your current server"
          message={`Signing in to it signs you out of ${formatServerUrl(account.serverUrl)}. Your unsynced work is kept.`}
        />
      )}
      <FailureBanner failure={failure} />
      {renderAction()}
      <Button variant="text" label="Not now" onPress={leaveScreen} />
    </FormScreen>
  );
}
