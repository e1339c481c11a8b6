import {
  findSoloEntry,
  getWorkspace,
  parseServerUrl,
  refreshAccount,
  selectWorkspace,
  ServerError,
  signIn,
  type Session,
} from '@sop/client';
import type { Membership } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { CodeStep } from './code-step';
import { EmailStep, type SignInAddress } from './email-step';
import { NameStep } from './name-step';

type SignInStep = { kind: 'email' } | { kind: 'code' } | { kind: 'name'; initialName: string };

async function loadSoloName(session: Session): Promise<string> {
  const soloWorkspace = findSoloEntry(session.store.getState().workspaces);
  return soloWorkspace ? (await getWorkspace(soloWorkspace.client)).member.displayName : '';
}

async function fetchMemberships(session: Session): Promise<Membership[]> {
  try {
    return (await refreshAccount(session)).memberships;
  } catch (error) {
    // The sign-in has succeeded and its code is spent. The list of workspaces shows this failure, with a retry.
    if (error instanceof ServerError) return [];
    throw error;
  }
}

/** With the parameter `next=back`, it returns to the screen that opened it. `server` replaces the default address. */
export function SignInScreen(): ReactNode {
  const session = useSession();
  const { defaultServerUrl } = useServices();
  const { navigateHome, leaveScreen } = useRootNavigation();
  const params = useLocalSearchParams();
  const [previousAccount] = useState(useSessionState().account);
  const [step, setStep] = useState<SignInStep>({ kind: 'email' });
  const [address, setAddress] = useState<SignInAddress>({
    email: previousAccount?.user.email ?? '',
    serverUrl: parseServerUrl(String(params.server ?? '')) ?? previousAccount?.serverUrl ?? defaultServerUrl,
  });

  async function openNextScreen(): Promise<void> {
    const memberships = await fetchMemberships(session);
    const isSameAccount =
      previousAccount?.user.email === address.email && previousAccount.serverUrl === address.serverUrl;
    if (isSameAccount || params.next === 'back') return leaveScreen();

    const onlyTeamId = memberships.length === 1 ? memberships[0]?.workspaceId : null;
    const onlyTeam = session.store.getState().workspaces.find(({ team }) => team?.workspaceId === onlyTeamId);
    if (!onlyTeam) return router.dismissTo('/teams');
    await selectWorkspace(session, onlyTeam.storageId);
    navigateHome();
  }

  async function submitCode(code: string): Promise<void> {
    await signIn(session, address.serverUrl, address.email, code);
    if (session.store.getState().account?.user.displayName) await openNextScreen();
    else setStep({ kind: 'name', initialName: await loadSoloName(session) });
  }

  if (step.kind === 'name') return <NameStep initialName={step.initialName} onSaved={openNextScreen} />;
  if (step.kind === 'code')
    return <CodeStep address={address} onSubmit={submitCode} onBack={() => setStep({ kind: 'email' })} />;
  return (
    <EmailStep
      initialAddress={address}
      canScanInvite={previousAccount === null && params.next !== 'back'}
      onCodeSent={(sentAddress) => {
        setAddress(sentAddress);
        setStep({ kind: 'code' });
      }}
    />
  );
}
