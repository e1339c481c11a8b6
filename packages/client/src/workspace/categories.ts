import { normalizeName, type Category } from '@sop/domain';

import type { Client } from '../client';
import { ClientError } from '../client-error';
import { getWorkspace, parseName, updateWorkspaceSettings } from './workspace';

function assertNameIsFree(categories: Category[], category: Category): void {
  const isTaken = categories.some(
    ({ id, name }) => id !== category.id && normalizeName(name) === normalizeName(category.name),
  );
  if (isTaken) throw new ClientError('name_taken', `category name "${category.name}" is in use`);
}

export async function addCategory(client: Client, name: string): Promise<Category> {
  const category = { id: client.generateId(), name: parseName(name) };
  await updateWorkspaceSettings(client, (settings) => {
    assertNameIsFree(settings.categories, category);
    return { ...settings, categories: [...settings.categories, category] };
  });
  return category;
}

/** SOPs refer to a category by id, so no SOP changes. */
export function renameCategory(client: Client, id: string, name: string): Promise<void> {
  return updateWorkspaceSettings(client, (settings) => {
    const renamed = { id, name: parseName(name) };
    assertNameIsFree(settings.categories, renamed);
    return {
      ...settings,
      categories: settings.categories.map((category) => (category.id === id ? renamed : category)),
    };
  });
}

/** SOPs of this category then read as having none. */
export function removeCategory(client: Client, id: string): Promise<void> {
  return updateWorkspaceSettings(client, (settings) => ({
    ...settings,
    categories: settings.categories.filter((category) => category.id !== id),
  }));
}

export interface CategoryUsage extends Category {
  /** Archived and deleted SOPs count too. */
  sopCount: number;
}

export async function listCategoryUsage(client: Client): Promise<CategoryUsage[]> {
  const { categories } = await getWorkspace(client);
  const rows = await client.database
    .selectFrom('libraryRows')
    .select(({ fn }) => ['categoryId', fn.countAll<number>().as('sopCount')])
    .groupBy('categoryId')
    .execute();
  return categories.map((category) => ({
    ...category,
    sopCount: rows.find((row) => row.categoryId === category.id)?.sopCount ?? 0,
  }));
}
