import { getWorkspace, setAccountName, setDisplayName } from '@sop/client';
import { MAX_NAME_LENGTH } from '@sop/domain';

import { useClient, useSession } from '../../data/client-provider';
import { useDialogs, type Dialogs } from '../../ui/dialogs/use-dialogs';

export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
} as const;

export function promptForName(
  dialogs: Dialogs,
  currentName: string,
  onSubmit: (name: string) => Promise<void>,
): Promise<boolean> {
  return dialogs.promptText({
    title: currentName ? 'Your name' : 'What is your name?',
    message: currentName
      ? 'Existing records keep the name they were signed with.'
      : 'It goes on what you submit, approve, run and export.',
    label: 'Full name',
    initialText: currentName,
    submitLabel: currentName ? 'Save' : 'Continue',
    requiredMessage: 'Enter your name.',
    inputProps: NAME_INPUT_PROPS,
    onSubmit,
  });
}

/** Returns a function to call before a record that prints the user's name. It resolves false if they give none. */
export function useRequireName(): () => Promise<boolean> {
  const client = useClient();
  const dialogs = useDialogs();
  return async () =>
    (await getWorkspace(client)).member.displayName !== '' ||
    promptForName(dialogs, '', (name) => setDisplayName(client, name));
}

/** Like `useRequireName`, before creating or joining a team, for a user who left sign-in at its last step. */
export function useRequireAccountName(): () => Promise<boolean> {
  const session = useSession();
  const dialogs = useDialogs();
  return async () =>
    session.store.getState().account?.user.displayName !== '' ||
    promptForName(dialogs, '', (name) => setAccountName(session, name));
}
