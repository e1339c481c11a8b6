import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button, IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { LiveWaveform } from '../voice/live-parts';
import type { InterviewController } from './interview-controller';

export const BAR_PADDING = 12;

interface ControlsProps {
  controller: InterviewController;
  isFirst: boolean;
  isLast: boolean;
}

function PreviousButton({
  controller,
  isFirst,
  variant,
}: ControlsProps & { variant: 'plain' | 'large' }): ReactNode {
  return (
    <IconButton
      variant={variant}
      icon={ChevronLeft}
      label="Previous question"
      isDisabled={isFirst}
      onPress={() => controller.move(-1)}
    />
  );
}

function useCommandHint({ controller, isLast }: ControlsProps): string {
  const isSteps = useStore(controller.store, (state) => state.question.answerKey === 'steps');
  const isPaused = useStore(controller.store, (state) => state.phase === 'paused');
  const hasNoCommands = useStore(
    controller.recorder.store,
    (state) => state.voiceCaptureId && !state.recognition,
  );
  if (isPaused) return 'The microphone adds to this answer';
  if (hasNoCommands) return `Voice commands are off. Tap ${isLast ? 'Finish' : 'Next'} when you are done`;
  if (isSteps) return 'Say “next” between steps, then “next question”';
  return `Or say “${isLast ? 'finish' : 'next question'}”, “skip”, “repeat” or “go back”`;
}

export function VoiceControls(props: ControlsProps & { isCompact: boolean }): ReactNode {
  const { controller, isLast, isCompact } = props;
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + (isCompact ? 4 : BAR_PADDING);
  const isListening = useStore(controller.store, (state) => state.phase === 'listening');
  const hint = useCommandHint(props);
  const microphoneSize = isCompact ? 64 : 88;
  return (
    <View style={[styles.voiceControls, { paddingBottom, gap: isCompact ? 2 : 16 }]}>
      <View style={styles.row}>
        <PreviousButton {...props} variant="plain" />
        <LiveWaveform recorder={controller.recorder} height={isCompact ? 36 : 48} />
        <IconButton
          icon={KeyboardIcon}
          label="Type or correct the answer"
          onPress={() => controller.startTyping()}
        />
      </View>
      <View style={[styles.row, !isCompact && styles.mainRow]}>
        <Button variant="secondary" label="Skip" onPress={() => controller.move(1)} style={styles.button} />
        <Touchable
          aria-label={isListening ? 'Pause' : 'Speak the answer'}
          onPress={() => (isListening ? controller.pause() : controller.listen())}
          style={[styles.halo, isListening && styles.activeHalo]}
        >
          <View
            style={[
              styles.microphone,
              isListening && styles.activeMicrophone,
              { width: microphoneSize, height: microphoneSize },
            ]}
          >
            <Icon icon={Mic} size={32} color={isListening ? 'onPrimary' : 'primary'} />
          </View>
        </Touchable>
        <Button
          variant="secondary"
          label={isLast ? 'Finish' : 'Next'}
          onPress={() => controller.move(1)}
          style={styles.button}
        />
      </View>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
        style={[styles.hint, isCompact && styles.compactHint]}
      >
        {hint}
      </Text>
    </View>
  );
}

export function TypingControls(
  props: ControlsProps & { hasAnswer: boolean; isMicrophoneOff: boolean },
): ReactNode {
  const { controller, isLast, hasAnswer, isMicrophoneOff } = props;
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.row, styles.typingBar, { paddingBottom: bottomInset + BAR_PADDING }]}>
        <PreviousButton {...props} variant="large" />
        <IconButton
          variant="large"
          icon={isMicrophoneOff ? MicOff : Mic}
          label={isMicrophoneOff ? 'The microphone is off' : 'Speak the answer'}
          isDisabled={isMicrophoneOff}
          onPress={() => controller.listen()}
        />
        <Button
          variant={hasAnswer || isLast ? 'primary' : 'secondary'}
          label={isLast ? 'Finish' : hasAnswer ? 'Next' : 'Skip'}
          onPress={() => controller.move(1)}
          style={styles.button}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  voiceControls: { paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  mainRow: { marginTop: 8 },
  button: { flex: 1 },
  halo: { padding: 8, borderRadius: RADII.pill },
  activeHalo: { backgroundColor: colors.primarySubtle },
  microphone: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  activeMicrophone: { backgroundColor: colors.primary },
  hint: { textAlign: 'center' },
  compactHint: { marginHorizontal: -12, fontSize: 12 },
  typingBar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: BAR_PADDING,
    backgroundColor: colors.background,
  },
}));
