import { z } from 'zod';

import { MAX_NAME_LENGTH } from './content/limits';
import { categorySchema, idSchema, type Category, type SopContent } from './content/schema';

export const roleSchema = z.enum(['reader', 'author', 'approver', 'owner']);
export type Role = z.infer<typeof roleSchema>;

export type WorkspaceMode = 'solo' | 'team';

export const rolesSchema = z.array(roleSchema).min(1).max(roleSchema.options.length);

/** The name of a person, a workspace or a category: one line without control characters. */
export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(/^\P{Cc}*$/u);

/** In a solo workspace, `displayName` is empty until the user has been asked for it. */
export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  roles: rolesSchema,
  joinedAtMs: z.number(),
});
export type Member = z.infer<typeof memberSchema> & {
  /** Set in the copy that a team's backup opens as. */
  isReadOnly?: boolean;
};

/** The roles that grant each permission, besides "owner", which grants all. Every member may read and run approved revisions. */
const PERMISSION_ROLES = {
  readDrafts: ['author', 'approver'],
  comment: ['author', 'approver'],
  editDrafts: ['author'],
  /** Approve, return, suspend, reinstate, archive and share by link. */
  approve: ['approver'],
  /** Members, invites, the workspace's name and categories, and deleting an SOP that has an approved revision. */
  manageWorkspace: [],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof PERMISSION_ROLES;

export function hasPermission(
  { roles, isReadOnly }: Pick<Member, 'roles' | 'isReadOnly'>,
  permission: Permission,
): boolean {
  if (isReadOnly) return permission === 'readDrafts';
  return roles.includes('owner') || PERMISSION_ROLES[permission].some((role) => roles.includes(role));
}

/**
 * Returns who is asked to decide a team's review: `approverId` while that member is eligible, and
 * otherwise every eligible member. `authorIds`, the submitter and the revision's starter, are not eligible.
 */
export function listAskedApprovers<Candidate extends Pick<Member, 'id' | 'roles'>>(
  members: Candidate[],
  authorIds: string[],
  approverId: string | null,
): Candidate[] {
  const eligibleMembers = members.filter(
    (member) => hasPermission(member, 'approve') && !authorIds.includes(member.id),
  );
  const chosenMembers = eligibleMembers.filter((member) => member.id === approverId);
  return chosenMembers.length > 0 ? chosenMembers : eligibleMembers;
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
