import { z } from 'zod';

import { categorySchema, type Category, type SopContent } from './content/schema';

export const roleSchema = z.enum(['reader', 'author', 'approver', 'owner']);
export type Role = z.infer<typeof roleSchema>;

export type WorkspaceMode = 'solo' | 'team';

export interface Member {
  id: string;
  /** Empty until the user has been asked for it. */
  displayName: string;
  roles: Role[];
}

/** The editable part of a workspace, stored as a field map. */
export const workspaceSettingsSchema = z.object({
  name: z.string().default(''),
  categories: z.array(categorySchema).default([]),
});
export type WorkspaceSettings = z.infer<typeof workspaceSettingsSchema>;

/** Returns `content` with its category as `categories` names it now, or without one if it was removed. */
export function resolveCategory(content: SopContent, categories: Category[]): SopContent {
  return { ...content, category: categories.find(({ id }) => id === content.category?.id) ?? null };
}

/** Returns the form in which codes, tags and names are compared: case, width and repeated spaces make no difference. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}
