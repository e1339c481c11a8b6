import { AudioModule, type AudioStreamBuffer } from 'expo-audio';
import { File, FileMode, type Directory } from 'expo-file-system';
import { createDeferred } from './deferred';
import { computeLevel, SAMPLE_RATE_HZ } from './pcm';
import type { EndCause, Recorder } from './recorder';
import { getNextSegmentIndex } from './recording-files';

/** Buffers come about every 100 ms. On iOS a call or a route change stops them without any event. */
export const BUFFER_TIMEOUT_MS = 2000;

/** On a full disk, `File.write` with `append` raises an Objective-C exception on iOS. A handle throws an Error. */
function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** Records without recognition. Raw PCM is appended as it arrives, so the file is valid after a kill. */
export async function startStreamRecorder(
  directory: Directory,
  onLevel: (level: number) => void,
  signal: AbortSignal,
): Promise<Recorder> {
  const file = new File(directory, `${getNextSegmentIndex(directory)}.pcm`);
  const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE_HZ, channels: 1, encoding: 'int16' });
  try {
    await stream.start();
    if (stream.sampleRate !== SAMPLE_RATE_HZ || stream.channels !== 1) {
      throw new Error(`Unsupported stream: sampleRate ${stream.sampleRate}, channels ${stream.channels}`);
    }
  } catch (error) {
    stream.stop();
    stream.release();
    throw error;
  }

  const ended = createDeferred<EndCause>();
  let isEnded = false;
  let bufferTimer: ReturnType<typeof setTimeout> | undefined;

  function end(cause: EndCause): void {
    if (isEnded) return;
    isEnded = true;
    ended.resolve(cause);
    clearTimeout(bufferTimer);
    subscription.remove();
    stream.stop();
    stream.release();
  }

  function restartBufferTimer(): void {
    clearTimeout(bufferTimer);
    bufferTimer = setTimeout(() => end('interrupted'), BUFFER_TIMEOUT_MS);
  }

  function appendBuffer({ data }: AudioStreamBuffer): void {
    const pcm = new Uint8Array(data);
    try {
      appendBytes(file, pcm);
    } catch (error) {
      console.warn(`Failed to append to ${file.uri}`, error);
      end('failed');
      return;
    }
    restartBufferTimer();
    onLevel(computeLevel(pcm));
  }

  const subscription = stream.addListener('audioStreamBuffer', appendBuffer);
  restartBufferTimer();
  signal.addEventListener('abort', () => end('interrupted'));
  if (signal.aborted) end('interrupted');
  return { ended: ended.promise, stop: () => end('stopped') };
}
