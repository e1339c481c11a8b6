import { setAccountName } from '@sop/client';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';

import { useSession } from '../../data/client-provider';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { NAME_INPUT_PROPS } from '../identity/use-require-name';
import { FormScreen } from './form-screen';
import { FailureBanner } from './server-failure';
import { useFormAction } from './use-form-action';

export function NameStep({
  initialName,
  onSaved,
}: {
  initialName: string;
  onSaved(): Promise<void>;
}): ReactNode {
  const session = useSession();
  const { submitForm, isBusy, failure } = useFormAction();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isEmpty = name.trim() === '';

  function saveName(): void {
    setHasSubmitted(true);
    if (isEmpty) return;
    submitForm(async () => {
      await setAccountName(session, name);
      await onSaved();
    });
  }

  return (
    <FormScreen
      icon={UserRound}
      title="What is your name?"
      message="Your team sees it, and it goes on what you submit, approve and run."
    >
      <TextField
        {...NAME_INPUT_PROPS}
        autoFocus
        label="Full name"
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        error={hasSubmitted && isEmpty ? 'Enter your name.' : null}
      />
      <FailureBanner failure={failure} />
      <Button label="Continue" isBusy={isBusy} onPress={saveName} />
    </FormScreen>
  );
}
