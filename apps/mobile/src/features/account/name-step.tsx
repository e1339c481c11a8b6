import { setAccountName } from '@sop/client';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useSession } from '../../data/client-provider';
import { NAME_INPUT_PROPS } from '../identity/use-require-name';
import { NameFormScreen } from './name-form-screen';

interface NameStepProps {
  initialName: string;
  onSaved(): Promise<void>;
}

export function NameStep({ initialName, onSaved }: NameStepProps): ReactNode {
  const session = useSession();

  async function saveName(name: string): Promise<void> {
    await setAccountName(session, name);
    await onSaved();
  }

  return (
    <NameFormScreen
      icon={UserRound}
      title="What is your name?"
      message="Your team sees it, and it goes on what you submit, approve and run."
      initialName={initialName}
      fieldProps={{ ...NAME_INPUT_PROPS, autoFocus: true, label: 'Full name' }}
      requiredMessage="Enter your name."
      submitLabel="Continue"
      onSubmit={saveName}
    />
  );
}
