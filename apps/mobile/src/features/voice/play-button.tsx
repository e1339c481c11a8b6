import { getAudioUri, type VoiceCapture } from '@sop/client';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/button';
import type { ColorName } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';

interface PlayButtonProps {
  capture: VoiceCapture;
  variant?: 'plain' | 'filled';
  color?: ColorName;
}

/** Renders nothing for a capture without audio. */
export function PlayButton({ capture, variant = 'filled', color = 'primary' }: PlayButtonProps): ReactNode {
  const uri = getAudioUri(useClient(), capture);
  const { speaker } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying || !uri) return;
    // Once this playback has ended, the speaker may be playing something else.
    let hasEnded = false;
    void speaker
      .play(uri)
      .catch(() => showErrorToast('This recording cannot be played.'))
      .then(() => {
        hasEnded = true;
        setIsPlaying(false);
      });
    return () => {
      if (!hasEnded) speaker.stop();
    };
  }, [isPlaying, uri, speaker]);

  if (!uri) return null;
  return (
    <IconButton
      variant={variant}
      color={color}
      icon={isPlaying ? Square : Play}
      label={isPlaying ? 'Stop playing' : 'Play recording'}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
