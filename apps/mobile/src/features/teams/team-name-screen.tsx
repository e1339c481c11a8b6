import { MAX_NAME_LENGTH } from '@sop/domain';
import type { ReactNode } from 'react';

import { NameFormScreen, type NameFormScreenProps } from '../account/name-form-screen';
import { useRequireAccountName } from '../identity/use-require-name';

const FIELD_PROPS = {
  label: 'Team name',
  hint: 'Your plant, site or company. It is printed on exports.',
  autoCapitalize: 'words',
  maxLength: MAX_NAME_LENGTH,
} as const;

/** Asks for the name of a new team, and for its owner's if the account has none. */
export function TeamNameScreen({
  onSubmit,
  ...props
}: Omit<NameFormScreenProps, 'fieldProps' | 'requiredMessage'>): ReactNode {
  const requireAccountName = useRequireAccountName();

  async function submitName(name: string): Promise<void> {
    if (await requireAccountName()) await onSubmit(name);
  }

  return (
    <NameFormScreen
      {...props}
      fieldProps={FIELD_PROPS}
      requiredMessage="Enter a name."
      onSubmit={submitName}
    />
  );
}
