import Camera from 'lucide-react-native/icons/camera';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../ui/list';

/** The key in `routes` of the screen that opens on the new draft. */
export type CreateMethod = 'interview' | 'capture' | 'builder';

const CREATE_METHODS = {
  interview: {
    title: 'Guided interview',
    description: 'Answer a few questions, one at a time',
    icon: MessagesSquare,
  },
  capture: { title: 'Photo steps', description: 'Shoot each step and add what to do', icon: Camera },
  builder: { title: 'Blank (text)', description: 'Type it yourself', icon: Type },
};

export function CreateOptions({ onChoose }: { onChoose(method: CreateMethod): void }): ReactNode {
  return (
    <ListGroup>
      <ListRow {...CREATE_METHODS.interview} onPress={() => onChoose('interview')} />
      <ListRow {...CREATE_METHODS.capture} onPress={() => onChoose('capture')} />
      <ListRow {...CREATE_METHODS.builder} onPress={() => onChoose('builder')} />
    </ListGroup>
  );
}
