import { LIBRARY_SORTS, setPreference, type LibrarySort } from '@sop/client';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';

const SORT_LABELS: Record<LibrarySort, string> = { updated: 'Last edited', title: 'Title', code: 'Code' };

export function SortButton({ sort }: { sort: LibrarySort }): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();

  async function chooseSort(): Promise<void> {
    const chosenSort = await dialogs.choose({
      title: 'Sort by',
      choices: LIBRARY_SORTS.map((value) => ({
        value,
        label: SORT_LABELS[value],
        isSelected: value === sort,
      })),
    });
    if (chosenSort) await setPreference(client, 'librarySort', chosenSort);
  }

  return (
    <IconButton
      variant="filled"
      icon={ArrowUpDown}
      label={`Sort by: ${SORT_LABELS[sort]}`}
      onPress={() => runAction(chooseSort)}
    />
  );
}
