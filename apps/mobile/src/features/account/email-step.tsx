import { parseServerUrl, requestSignInCode, startSoloWorkspace } from '@sop/client';
import { emailSchema } from '@sop/domain';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { getJoinRoute } from '../teams/join/invite-link';
import { useInviteScanner } from '../teams/join/use-invite-scanner';
import { FormScreen } from './form-screen';
import { formatServerUrl, HTTPS_REQUIRED_MESSAGE, isHttpsUrl } from './server-address';
import { UnavailableBanner } from './server-failure';
import { useFormAction } from './use-form-action';

export interface SignInAddress {
  email: string;
  serverUrl: string;
}

interface EmailStepProps {
  initialAddress: SignInAddress;
  canScanInvite: boolean;
  onCodeSent(address: SignInAddress): void;
}

function findServerUrlError(serverUrl: string | null, isHttpsRequired: boolean): string | null {
  if (serverUrl === null) return 'Enter the server’s address, such as sop.example.com.';
  return isHttpsRequired && !isHttpsUrl(serverUrl) ? HTTPS_REQUIRED_MESSAGE : null;
}

export function EmailStep({ initialAddress, canScanInvite, onCodeSent }: EmailStepProps): ReactNode {
  const session = useSession();
  const { account, client } = useSessionState();
  const { isHttpsRequired } = useServices();
  const { navigateHome } = useRootNavigation();
  const scanInvite = useInviteScanner();
  const { runAction } = useAction();
  const { submitForm, isBusy, failure } = useFormAction();
  const initialServerText = formatServerUrl(initialAddress.serverUrl);
  const [emailText, setEmailText] = useState(initialAddress.email);
  const [serverText, setServerText] = useState(initialServerText);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const email = emailSchema.safeParse(emailText).data;
  const serverUrl = parseServerUrl(serverText);
  const serverUrlError = findServerUrlError(serverUrl, isHttpsRequired);
  const isOtherAccount = account && (account.user.email !== email || account.serverUrl !== serverUrl);

  function sendCode(): void {
    setHasSubmitted(true);
    if (!email || !serverUrl || serverUrlError) return;
    submitForm(async () => {
      await requestSignInCode(session, serverUrl, email);
      onCodeSent({ email, serverUrl });
    });
  }

  async function openScannedInvite(): Promise<void> {
    const invite = await scanInvite();
    if (invite) router.replace(getJoinRoute(invite));
  }

  async function continueWithoutAccount(): Promise<void> {
    await startSoloWorkspace(session);
    navigateHome();
  }

  const inputProps = {
    autoCapitalize: 'none',
    autoCorrect: false,
    returnKeyType: 'send',
    onSubmitEditing: sendCode,
  } as const;
  return (
    <FormScreen
      icon={UsersRound}
      title={account?.isSessionEnded ? 'Sign in again' : 'Sign in'}
      message={
        account?.isSessionEnded
          ? 'Your work is safe on this phone, and syncs once you are signed in.'
          : 'We email you a six-digit code. There is no password.'
      }
      hasChanges={emailText !== initialAddress.email || serverText !== initialServerText}
    >
      <TextField
        {...inputProps}
        label="Email"
        inputMode="email"
        autoComplete="email"
        value={emailText}
        onChangeText={setEmailText}
        error={hasSubmitted && !email ? 'Enter your email address, such as name@example.com.' : null}
      />
      <TextField
        {...inputProps}
        label="Server address"
        hint="Your team’s owner has it, and it is in every invite."
        inputMode="url"
        autoComplete="off"
        value={serverText}
        onChangeText={setServerText}
        error={hasSubmitted ? serverUrlError : null}
      />
      {isOtherAccount && (
        <Banner
          tone="attention"
          icon={ArrowLeftRight}
          title={`This signs out ${account.user.email} on ${formatServerUrl(account.serverUrl)}`}
          message="Its teams and unsynced work stay hidden on this phone until it signs in again."
        />
      )}
      {failure && <UnavailableBanner message={failure.message} />}
      <Button label="Email me a code" isBusy={isBusy} onPress={sendCode} />
      {failure && !client && (
        <Button
          variant="secondary"
          label="Use on this device only"
          onPress={() => runAction(continueWithoutAccount)}
        />
      )}
      {canScanInvite && (
        <Button
          variant="text"
          icon={ScanQrCode}
          label="Scan an invite"
          onPress={() => runAction(openScannedInvite)}
        />
      )}
    </FormScreen>
  );
}
