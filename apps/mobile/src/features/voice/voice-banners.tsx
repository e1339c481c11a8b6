import { listDictatedItems } from '@sop/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useDraftContent, useDraftSession } from '../builder/draft/draft-session';
import { routes } from '../navigation/routes';
import { describePendingSpeech } from './pending-speech';
import { useCanTranscribe } from './use-can-transcribe';
import { useVoiceNotes } from './use-voice-notes';

/** Stands above the Builder's tab content while speech is unconfirmed or not in the draft yet. */
export function VoiceBanners(): ReactNode {
  const { sopId } = useDraftSession().editor;
  const voiceNotes = useVoiceNotes();
  const canTranscribe = useCanTranscribe();
  const pending = useDraftContent((content) => describePendingSpeech(voiceNotes, content, canTranscribe));
  const itemCount = useDraftContent((content) => listDictatedItems(content).length);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible || (!pending && itemCount === 0)) return null;

  function openPendingSpeech(route: 'interview' | 'recordings'): void {
    // The interview ends by replacing itself with the Builder.
    if (route === 'interview') router.replace(routes.interview(sopId));
    else router.push(routes.recordings(sopId));
  }

  return (
    <View style={styles.banners}>
      {pending && (
        <Banner
          tone="info"
          icon={Clock}
          title={pending.message}
          action={{ label: pending.actionLabel, onPress: () => openPendingSpeech(pending.route) }}
        />
      )}
      {itemCount > 0 && (
        <Banner
          tone="attention"
          icon={Mic}
          title={`${formatCount(itemCount, 'spoken item')} to confirm`}
          message={
            voiceNotes.interview?.isRawTranscript
              ? 'Drafting failed, so these are your own words.'
              : undefined
          }
          action={{ label: 'Check', onPress: () => router.push(routes.confirm(sopId)) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
