import { getWorkspace, setDisplayName, type Client } from '@sop/client';
import { MAX_NAME_LENGTH } from '@sop/domain';

import { useClient } from '../../data/client-provider';
import { useDialogs, type Dialogs } from '../../ui/dialogs/use-dialogs';

export function promptForName(dialogs: Dialogs, client: Client, currentName: string): Promise<boolean> {
  return dialogs.promptText({
    title: currentName ? 'Your name' : 'What is your name?',
    message: currentName
      ? 'Existing records keep the name they were signed with.'
      : 'It goes on what you submit, approve, run and export.',
    label: 'Full name',
    initialText: currentName,
    submitLabel: currentName ? 'Save' : 'Continue',
    requiredMessage: 'Enter your name.',
    inputProps: {
      autoCapitalize: 'words',
      autoComplete: 'name',
      autoCorrect: false,
      maxLength: MAX_NAME_LENGTH,
    },
    onSubmit: (name) => setDisplayName(client, name),
  });
}

/** Returns a function to call before a record that prints the user's name. It resolves false if they give none. */
export function useRequireName(): () => Promise<boolean> {
  const client = useClient();
  const dialogs = useDialogs();
  return async () =>
    (await getWorkspace(client)).member.displayName !== '' || promptForName(dialogs, client, '');
}
