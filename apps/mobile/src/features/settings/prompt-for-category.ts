import { MAX_NAME_LENGTH } from '@sop/domain';

import type { Dialogs } from '../../ui/dialogs/use-dialogs';

/** An empty `currentName` asks for a new category. */
export function promptForCategoryName(
  dialogs: Dialogs,
  currentName: string,
  onSubmit: (name: string) => Promise<unknown>,
): Promise<boolean> {
  return dialogs.promptText({
    title: currentName ? 'Rename category' : 'New category',
    label: 'Category name',
    initialText: currentName,
    submitLabel: currentName ? 'Save' : 'Add',
    requiredMessage: 'Enter a name.',
    inputProps: { maxLength: MAX_NAME_LENGTH },
    onSubmit,
  });
}
