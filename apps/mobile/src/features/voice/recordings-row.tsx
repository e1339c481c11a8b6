import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../ui/list';
import { useDraftSession } from '../builder/draft/draft-session';
import { routes } from '../navigation/routes';
import { useVoiceNotes } from './use-voice-notes';

export function RecordingsRow(): ReactNode {
  const { sopId } = useDraftSession().editor;
  const captureCount = useVoiceNotes().captures.length;
  if (captureCount === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon={AudioLines}
        title="Recordings"
        description={`${captureCount} on this phone`}
        onPress={() => router.push(routes.recordings(sopId))}
      />
    </ListGroup>
  );
}
