import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';

import { isPermissionRefused, useDevicePermission } from '../../data/use-device-permission';
import { useServices } from '../../services/services-context';
import { ListGroup, ListRow } from '../../ui/list';

/** The key in `routes` of the screen that opens on the new draft. */
export type CreateMethod = 'interview' | 'capture' | 'builder';

const CREATE_METHODS = {
  interview: { title: 'Voice interview', description: 'Answer a few questions, hands-free', icon: Mic },
  capture: { title: 'Photo + voice', description: 'Shoot each step and say what to do', icon: Camera },
  builder: { title: 'Blank (text)', description: 'Type it yourself', icon: Type },
};

const METHODS_WITHOUT_MICROPHONE = {
  ...CREATE_METHODS,
  interview: {
    ...CREATE_METHODS.interview,
    description: 'Microphone is off. Type the answers',
    icon: MicOff,
  },
  capture: { ...CREATE_METHODS.capture, description: 'Microphone is off. Type the notes' },
};

export function CreateOptions({ onChoose }: { onChoose(method: CreateMethod): void }): ReactNode {
  const { status } = useDevicePermission(useServices().microphone, { shouldAsk: false });
  const methods = isPermissionRefused(status) ? METHODS_WITHOUT_MICROPHONE : CREATE_METHODS;
  return (
    <ListGroup>
      <ListRow {...methods.interview} onPress={() => onChoose('interview')} />
      <ListRow {...methods.capture} onPress={() => onChoose('capture')} />
      <ListRow {...methods.builder} onPress={() => onChoose('builder')} />
    </ListGroup>
  );
}

/** The screen that creates a draft from existing content. */
export type SourcePath = '/templates' | '/import';

export function SourceOptions({ onChoose }: { onChoose(path: SourcePath): void }): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={LayoutTemplate}
        title="From a template"
        description="Start with the required sections"
        onPress={() => onChoose('/templates')}
      />
      <ListRow
        icon={FileUp}
        title="Import a document"
        description="Word, Markdown or pasted text"
        onPress={() => onChoose('/import')}
      />
    </ListGroup>
  );
}
