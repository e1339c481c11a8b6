import { roleSchema, type Role } from '@sop/domain';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from '../../../ui/icon';
import { ListGroup, ListRow } from '../../../ui/list';
import { Touchable } from '../../../ui/touchable';
import { ROLE_APPEARANCES } from '../roles';

export function RoleChecklist({
  roles,
  onChange,
}: {
  roles: Role[];
  onChange(roles: Role[]): void;
}): ReactNode {
  return (
    <ListGroup>
      {roleSchema.options.map((role) => {
        const { label, description, icon } = ROLE_APPEARANCES[role];
        const isChecked = roles.includes(role);
        return (
          <Touchable
            key={role}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(isChecked ? roles.filter((other) => other !== role) : [...roles, role])}
          >
            <ListRow
              icon={icon}
              tone={isChecked ? 'primary' : 'neutral'}
              title={label}
              description={description}
              trailing={
                <Icon
                  icon={isChecked ? SquareCheck : Square}
                  size={28}
                  color={isChecked ? 'primary' : 'textMuted'}
                />
              }
            />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}
