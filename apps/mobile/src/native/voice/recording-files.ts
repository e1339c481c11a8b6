/**
 * A recording is a directory of numbered segments, one for each run of the recognizer or the audio stream.
 * `<index>.wav` and `<index>.pcm` hold audio. `<index>.ref` holds the name of a spool file: on Android,
 * expo-speech-recognition writes raw PCM to the cache directory, and turns it into the WAV only when it stops.
 */
import { Directory, File, Paths } from 'expo-file-system';
import type { RecordedAudio } from '../../services/voice-services';
import { encodeWav, extractPcm, trimPartialSample } from './pcm';

const SPOOL_FILE_PATTERN = /^temp_[0-9a-f-]+\.pcm$/;

function getRecordingDirectory(recordingId: string): Directory {
  return new Directory(Paths.document, 'recordings', recordingId);
}

export function createRecordingDirectory(recordingId: string): Directory {
  const directory = getRecordingDirectory(recordingId);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function listSegmentIndexes(directory: Directory): number[] {
  if (!directory.exists) return [];
  const indexes = directory.list().map((entry) => Number.parseInt(entry.name, 10));
  return [...new Set(indexes.filter(Number.isInteger))].sort((first, second) => first - second);
}

export function getNextSegmentIndex(directory: Directory): number {
  return (listSegmentIndexes(directory).at(-1) ?? -1) + 1;
}

export function listSpoolFileNames(): string[] {
  return Paths.cache
    .list()
    .map((entry) => entry.name)
    .filter((name) => SPOOL_FILE_PATTERN.test(name));
}

/** Links a segment to the spool file that is not among `earlierNames`, so that it can be found after a kill. */
export function linkSpoolFile(directory: Directory, segmentIndex: number, earlierNames: string[]): void {
  const name = listSpoolFileNames().find((candidate) => !earlierNames.includes(candidate));
  if (name !== undefined) new File(directory, `${segmentIndex}.ref`).write(name);
}

async function findSpoolFile(directory: Directory, segmentIndex: number): Promise<File | null> {
  const reference = new File(directory, `${segmentIndex}.ref`);
  if (!reference.exists) return null;
  const name = await reference.text();
  if (!SPOOL_FILE_PATTERN.test(name)) return null;
  const file = new File(Paths.cache, name);
  return file.exists ? file : null;
}

async function readSegment(directory: Directory, segmentIndex: number): Promise<Uint8Array> {
  // A spool file is deleted once its WAV is complete, so one that remains has at least as much audio.
  const pcmFile =
    (await findSpoolFile(directory, segmentIndex)) ?? new File(directory, `${segmentIndex}.pcm`);
  if (pcmFile.exists) return trimPartialSample(await pcmFile.bytes());
  const wavFile = new File(directory, `${segmentIndex}.wav`);
  return wavFile.exists ? extractPcm(await wavFile.bytes()) : new Uint8Array(0);
}

export async function readRecording(recordingId: string): Promise<RecordedAudio | null> {
  const directory = getRecordingDirectory(recordingId);
  const segments = await Promise.all(
    listSegmentIndexes(directory).map((segmentIndex) => readSegment(directory, segmentIndex)),
  );
  return segments.some((pcm) => pcm.length > 0) ? { bytes: encodeWav(segments), format: 'wav' } : null;
}

export async function deleteRecording(recordingId: string): Promise<void> {
  const directory = getRecordingDirectory(recordingId);
  for (const segmentIndex of listSegmentIndexes(directory)) {
    (await findSpoolFile(directory, segmentIndex))?.delete();
  }
  if (directory.exists) directory.delete();
}
