/** ffmpeg's options for a person saying "go forward ten meters", from Debian's pocketsphinx-testdata. */
export const SPEECH_INPUT = '-f s16le -ar 16000 -i /usr/share/pocketsphinx/test/data/goforward.raw'.split(
  ' ',
);
export const SPEECH_TEXT = 'go forward ten meters';
