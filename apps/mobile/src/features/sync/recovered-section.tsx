import type { RecoveredItem } from '@sop/client';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { Section } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { formatRecoveredKinds, formatRecoveredTitle, openRecoveredItem } from './recovered-items';
import { RECOVERY_MESSAGES } from './sync-texts';

export function RecoveredSection({ items, message }: { items: RecoveredItem[]; message: string }): ReactNode {
  return (
    <Section title="Recovered">
      <Text color="textMuted">{message} They stay on this phone until you dismiss them.</Text>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.changeIds[0]}
            icon={CloudAlert}
            tone="danger"
            title={formatRecoveredTitle(item)}
            description={`${formatRecoveredKinds(item)}\n${RECOVERY_MESSAGES[item.reason]}`}
            onPress={() => openRecoveredItem(item)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
