import type { SopContent } from '../content/schema';

export type ItemListName = 'steps' | 'safetyNotes' | 'energySources' | 'references';
export type ContentItem<ListName extends ItemListName> = SopContent[ListName][number];

export function appendItem<ListName extends Exclude<ItemListName, 'steps'>>(
  content: SopContent,
  listName: ListName,
  item: ContentItem<ListName>,
): SopContent {
  return { ...content, [listName]: [...content[listName], item] };
}

/** Every other item keeps its identity, which lets views and `computeFieldChanges` skip it. */
export function updateItem<ListName extends ItemListName>(
  content: SopContent,
  listName: ListName,
  id: string,
  values: Partial<ContentItem<ListName>>,
): SopContent {
  return {
    ...content,
    [listName]: content[listName].map((item) => (item.id === id ? { ...item, ...values } : item)),
  };
}

export function removeItem(
  content: SopContent,
  listName: Exclude<ItemListName, 'steps'>,
  id: string,
): SopContent {
  return { ...content, [listName]: content[listName].filter((item) => item.id !== id) };
}
