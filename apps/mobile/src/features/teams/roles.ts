import { roleSchema, type Role } from '@sop/domain';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Stamp from 'lucide-react-native/icons/stamp';

export const ROLE_APPEARANCES: Record<Role, { label: string; description: string; icon: LucideIcon }> = {
  reader: {
    label: 'Reader',
    description: 'Reads and runs approved procedures, as every role can',
    icon: BookOpen,
  },
  author: {
    label: 'Author',
    description: 'Writes drafts and submits them for review',
    icon: PencilLine,
  },
  approver: {
    label: 'Approver',
    description: 'Approves, returns, suspends and shares procedures',
    icon: Stamp,
  },
  owner: { label: 'Owner', description: 'Does everything, and manages members and invites', icon: KeyRound },
};

/** Returns `roles` from the most to the least privileged. */
function sortRoles(roles: Role[]): Role[] {
  return roleSchema.options.filter((role) => roles.includes(role)).reverse();
}

export function formatRoles(roles: Role[]): string {
  return sortRoles(roles)
    .map((role) => ROLE_APPEARANCES[role].label)
    .join(', ');
}

export function getRolesIcon(roles: Role[]): LucideIcon {
  const [highestRole = 'reader'] = sortRoles(roles);
  return ROLE_APPEARANCES[highestRole].icon;
}
