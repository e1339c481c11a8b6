import { MAX_NAME_LENGTH } from '@sop/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { FailureBanner } from '../account/server-failure';
import { useFormAction } from '../account/use-form-action';
import { useRequireAccountName } from '../identity/use-require-name';

interface TeamNameFormProps {
  initialName: string;
  submitLabel: string;
  /** Its failure is shown in the form, which then offers another try. */
  onSubmit(name: string): Promise<void>;
  /** Shown above the button while `onSubmit` runs. */
  progress?: ReactNode;
}

export function TeamNameForm({ initialName, submitLabel, onSubmit, progress }: TeamNameFormProps): ReactNode {
  const requireAccountName = useRequireAccountName();
  const { submitForm, isBusy, failure } = useFormAction();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isEmpty = name.trim() === '';

  function submitName(): void {
    setHasSubmitted(true);
    if (!isEmpty) submitForm(async () => (await requireAccountName()) && onSubmit(name));
  }

  return (
    <>
      <TextField
        label="Team name"
        hint="Your plant, site or company. It is printed on exports."
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        readOnly={isBusy}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={hasSubmitted && isEmpty ? 'Enter a name.' : null}
      />
      {isBusy && progress}
      <FailureBanner failure={failure} />
      <Button label={failure ? 'Try again' : submitLabel} isBusy={isBusy} onPress={submitName} />
    </>
  );
}
