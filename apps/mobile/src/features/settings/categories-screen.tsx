import {
  addCategory,
  listCategoryUsage,
  removeCategory,
  renameCategory,
  type CategoryUsage,
} from '@sop/client';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { Button, IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list';
import { RowButtons } from '../../ui/row-buttons';
import { Screen, ScreenHeader } from '../../ui/screen';
import { formatCount } from '../../ui/text';
import { promptForCategoryName } from './prompt-for-category';

function CategoryRow({ category: { id, name, sopCount } }: { category: CategoryUsage }): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Remove “${name}”?`,
      message:
        sopCount > 0
          ? `${formatCount(sopCount, 'procedure')} will have no category. No procedure is deleted.`
          : 'No procedure uses this category.',
      confirmLabel: 'Remove category',
      isDestructive: true,
    });
    if (isConfirmed) await removeCategory(client, id);
  }

  return (
    <ListRow
      title={name}
      description={formatCount(sopCount, 'procedure')}
      trailing={
        <RowButtons style={styles.rowButtons}>
          <IconButton
            icon={Pencil}
            label={`Rename ${name}`}
            color="primary"
            onPress={() =>
              runAction(() =>
                promptForCategoryName(dialogs, name, (newName) => renameCategory(client, id, newName)),
              )
            }
          />
          <IconButton
            icon={Trash2}
            label={`Remove ${name}`}
            color="danger"
            onPress={() => runAction(confirmRemoval)}
          />
        </RowButtons>
      }
    />
  );
}

export function CategoriesScreen(): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const query = useClientQuery(['categoryUsage'], listCategoryUsage);
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="Categories" />;

  const promptForNewCategory = (): Promise<boolean> =>
    promptForCategoryName(dialogs, '', (name) => addCategory(client, name));
  return (
    <Screen
      footer={
        <Button
          label="Add category"
          icon={Plus}
          onPress={() => runAction(promptForNewCategory)}
          style={styles.addButton}
        />
      }
    >
      <ScreenHeader title="Categories" />
      <GroupedList
        items={query.data}
        getKey={(category) => category.id}
        renderItem={(category) => <CategoryRow category={category} />}
        empty={
          <EmptyState
            icon={Shapes}
            title="No categories"
            message="Group procedures by area, line or crew, then filter the Library by them."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rowButtons: { marginRight: -8, marginVertical: -4 },
  addButton: { flex: 1 },
});
