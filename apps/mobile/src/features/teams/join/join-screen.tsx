import { isServerError } from '@sop/client';
import { router, useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';

import { useSessionState } from '../../../data/client-provider';
import { UserFacingError } from '../../../data/format-error';
import { useAction } from '../../../data/use-action';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { CodeField } from '../../account/code-field';
import { FormScreen } from '../../account/form-screen';
import { formatServerUrl } from '../../account/server-address';
import { FailureBanner } from '../../account/server-failure';
import { useFormAction } from '../../account/use-form-action';
import { InviteConfirmation } from './invite-confirmation';
import { inviteCodeSchema, parseInviteLink, parseInviteParams, type InviteLink } from './invite-link';
import { useInviteScanner } from './use-invite-scanner';
import { useJoinTeam } from './use-join-team';

function openInvite(invite: InviteLink): void {
  router.setParams({ ...invite });
}

interface InviteCodeFormProps {
  serverUrl: string;
  text: string;
  onChangeText(text: string): void;
}

function InviteCodeForm({ serverUrl, text, onChangeText }: InviteCodeFormProps): ReactNode {
  const joinWithCode = useJoinTeam();
  const { submitForm, isBusy, failure, clearFailure } = useFormAction();

  function handleChange(newText: string): void {
    const pastedInvite = parseInviteLink(newText);
    if (pastedInvite) return openInvite(pastedInvite);
    onChangeText(newText);
    clearFailure();
  }

  async function submitCode(): Promise<void> {
    const { data: code } = inviteCodeSchema.safeParse(text.trim());
    if (!code) throw new UserFacingError('Enter the letters and digits of the invite code.');
    await joinWithCode(code);
  }

  const isFieldError =
    isServerError(failure?.error, 'invite_invalid') || failure?.error instanceof UserFacingError;
  return (
    <>
      <CodeField
        label="Invite code"
        hint={`For a team on ${formatServerUrl(serverUrl)}`}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="join"
        value={text}
        onChangeText={handleChange}
        onSubmitEditing={() => submitForm(submitCode)}
        error={isFieldError ? failure?.message : null}
      />
      {!isFieldError && <FailureBanner failure={failure} />}
      <Button label="Join team" isBusy={isBusy} onPress={() => submitForm(submitCode)} />
    </>
  );
}

/** An invite link opens this route with the parameters `server`, `code` and `role`. */
export function JoinScreen(): ReactNode {
  const { account } = useSessionState();
  const params = useLocalSearchParams();
  const scanInvite = useInviteScanner();
  const { runAction } = useAction();
  const [codeText, setCodeText] = useState('');
  const invite = parseInviteParams(params);
  if (invite) return <InviteConfirmation key={invite.code} invite={invite} />;

  async function openScannedInvite(): Promise<void> {
    const scannedInvite = await scanInvite();
    if (scannedInvite) openInvite(scannedInvite);
  }

  return (
    <FormScreen
      icon={UsersRound}
      title="Join a team"
      message="Ask the team’s owner for an invite. Scan its QR code, or type its code."
      hasChanges={codeText.trim() !== ''}
    >
      {(params.server ?? params.code) !== undefined && (
        <Banner tone="danger" icon={Link2Off} title="That invite link is damaged or incomplete." />
      )}
      <Button
        variant={account ? 'secondary' : 'primary'}
        icon={ScanQrCode}
        label="Scan QR code"
        onPress={() => runAction(openScannedInvite)}
      />
      {account ? (
        <InviteCodeForm serverUrl={account.serverUrl} text={codeText} onChangeText={setCodeText} />
      ) : (
        <Button
          variant="secondary"
          label="Sign in to type a code"
          onPress={() => router.push({ pathname: '/sign-in', params: { next: 'back' } })}
        />
      )}
    </FormScreen>
  );
}
