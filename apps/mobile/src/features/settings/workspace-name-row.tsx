import { renameWorkspace } from '@sop/client';
import { MAX_NAME_LENGTH } from '@sop/domain';
import Factory from 'lucide-react-native/icons/factory';
import type { ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useWorkspace } from '../../data/use-client-query';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ListRow } from '../../ui/list';

export function WorkspaceNameRow(): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { name } = useWorkspace();

  function promptForWorkspaceName(): Promise<boolean> {
    return dialogs.promptText({
      title: 'Workspace name',
      message: 'Your plant, site or company. It is printed on exports.',
      label: 'Name',
      initialText: name,
      submitLabel: 'Save',
      requiredMessage: 'Enter a name.',
      inputProps: { autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH },
      onSubmit: (text) => renameWorkspace(client, text),
    });
  }

  return (
    <ListRow
      icon={Factory}
      title="Workspace name"
      description={name || 'Not set yet'}
      onPress={() => runAction(promptForWorkspaceName)}
    />
  );
}
