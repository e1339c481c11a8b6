import { useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { FormScreen, type FormHeading } from './form-screen';
import { FailureBanner } from './server-failure';
import { useFormAction } from './use-form-action';

export interface NameFormScreenProps extends FormHeading {
  initialName: string;
  fieldProps: ComponentProps<typeof TextField>;
  /** The error for an empty name. */
  requiredMessage: string;
  submitLabel: string;
  /** Its failure is shown in the form, which then offers another try. */
  onSubmit(name: string): Promise<void>;
  /** Shown above the button while `onSubmit` runs. */
  progress?: ReactNode;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A form that sends one name to the server. */
export function NameFormScreen({
  initialName,
  fieldProps,
  requiredMessage,
  submitLabel,
  onSubmit,
  progress,
  children,
  ...heading
}: NameFormScreenProps): ReactNode {
  const { submitForm, isBusy, failure } = useFormAction();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isEmpty = name.trim() === '';

  function submitName(): void {
    setHasSubmitted(true);
    if (!isEmpty) submitForm(() => onSubmit(name));
  }

  return (
    <FormScreen {...heading} hasChanges={name !== initialName && !isEmpty && !isBusy}>
      {children}
      <TextField
        {...fieldProps}
        returnKeyType="done"
        readOnly={isBusy}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={hasSubmitted && isEmpty ? requiredMessage : null}
      />
      {isBusy && progress}
      <FailureBanner failure={failure} />
      <Button label={failure ? 'Try again' : submitLabel} isBusy={isBusy} onPress={submitName} />
    </FormScreen>
  );
}
