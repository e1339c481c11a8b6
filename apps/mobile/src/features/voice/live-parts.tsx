import { appendText, MS_PER_MINUTE } from '@sop/domain';
import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../ui/text';
import { LEVEL_COUNT, type NoteRecorder } from './note-recorder';
import { Waveform } from './waveform';

/** The screen width that each bar of a waveform needs, with the controls beside it. */
const SCREEN_WIDTH_PER_BAR = 12;

/** Returns text such as "0:24". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor((durationMs % MS_PER_MINUTE) / 1000);
  return `${Math.floor(durationMs / MS_PER_MINUTE)}:${String(seconds).padStart(2, '0')}`;
}

// Each part subscribes to its own field, because the level changes several times a second.

export function LiveWaveform({ recorder, height }: { recorder: NoteRecorder; height: number }): ReactNode {
  const barCount = Math.min(LEVEL_COUNT, Math.floor(useWindowDimensions().width / SCREEN_WIDTH_PER_BAR));
  const levels = useStore(recorder.store, (state) => state.levels);
  const isRecording = useStore(recorder.store, (state) => state.isRecording);
  return (
    <Waveform levels={levels.slice(-barCount)} height={height} color={isRecording ? 'primary' : 'border'} />
  );
}

export function LiveTimer({ recorder, limitMs }: { recorder: NoteRecorder; limitMs?: number }): ReactNode {
  const elapsedMs = useStore(recorder.store, (state) => state.elapsedMs);
  return (
    <Text variant="code" color="textMuted" maxFontSizeMultiplier={1.3}>
      {formatDuration(elapsedMs) + (limitMs ? ` / ${formatDuration(limitMs)}` : '')}
    </Text>
  );
}

interface TranscriptViewProps {
  text: string;
  partialText: string;
  placeholder: string;
  style: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
}

/** Keeps the latest words in view. Those that the recognizer may still revise are muted. */
export function TranscriptView({
  text,
  partialText,
  placeholder,
  style,
  textStyle,
}: TranscriptViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const mutedText = appendText(text, partialText).slice(text.length);
  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={style}
    >
      <Text style={textStyle}>
        {text}
        <Text color="textMuted" style={textStyle}>
          {text.trim() === '' && mutedText === '' ? placeholder : mutedText}
        </Text>
      </Text>
    </ScrollView>
  );
}
