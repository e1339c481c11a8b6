import { createAudioPlayer } from 'expo-audio';
import { OUTPUT_TIMEOUT_MS, type OutputListener } from './audio-output';

export function startPlayback(uri: string, { onEnd, onError }: OutputListener): () => void {
  // By default iOS deactivates the audio session 100 ms after playback, which would stop the next recording.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let positionSeconds = 0;
  let timer = setTimeout(
    () => onError(new Error(`Playback of ${uri} did not start within ${OUTPUT_TIMEOUT_MS} ms`)),
    OUTPUT_TIMEOUT_MS,
  );
  const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish, currentTime }) => {
    if (error) return onError(new Error(`Failed to play ${uri}: ${error}`));
    if (didJustFinish) return onEnd(true);
    if (currentTime <= positionSeconds) return;
    // A call or unplugged headphones pause the player. That ends the playback.
    positionSeconds = currentTime;
    clearTimeout(timer);
    timer = setTimeout(() => onEnd(false), OUTPUT_TIMEOUT_MS);
  });
  try {
    player.play();
  } catch (cause) {
    onError(new Error(`Failed to play ${uri}`, { cause }));
  }
  return () => {
    clearTimeout(timer);
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
}
