import { findAnswer, listDraftableAnswers } from '@sop/client';
import type { AnswerKey } from '@sop/domain';
import { Redirect, router, Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatError } from '../../data/format-error';
import { useKeepAwake } from '../../services/use-keep-awake';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { navigateBack, Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BUTTON_HEIGHT, ForcedDarkTheme, SCREEN_MARGIN } from '../../ui/theme';
import { useAndroidBack } from '../../ui/use-android-back';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { DraftGate } from '../builder/draft/draft-gate';
import { useDraftSession } from '../builder/draft/draft-session';
import { routes } from '../navigation/routes';
import { EndCauseBanner } from '../voice/end-cause-banner';
import { LanguageDownloadBanner } from '../voice/language-download-banner';
import { MicrophoneOffBanner } from '../voice/microphone-off-banner';
import { OfferCard } from '../voice/offer-card';
import { RecordingCard } from '../voice/recording-card';
import { useVoiceNotes } from '../voice/use-voice-notes';
import { VoiceSettings } from '../voice/voice-settings';
import { SpokenAnswerCard, TypedAnswerCard } from './answer-card';
import type { InterviewController } from './interview-controller';
import { BAR_PADDING, TypingControls, VoiceControls } from './interview-controls';
import { useInterview } from './use-interview';

/** The caret stays above the buttons, which ride on the keyboard. */
const KEYBOARD_CLEARANCE = BUTTON_HEIGHT + 2 * BAR_PADDING + SCREEN_MARGIN;

/** Shown only while the microphone is off, which would otherwise record the playback. */
function AnswerRecordings({ answerKey }: { answerKey: AnswerKey }): ReactNode {
  const { captures, offers } = useVoiceNotes();
  return (
    <>
      {offers
        .filter((offer) => offer.answerKey === answerKey)
        .map((offer) => (
          <OfferCard key={offer.id} offer={offer} captures={captures} />
        ))}
      {captures
        .filter((capture) => capture.answerKey === answerKey)
        .map((capture, index) => (
          <RecordingCard
            key={capture.id}
            capture={capture}
            title={`Note ${index + 1}`}
            hasTranscript={false}
          />
        ))}
    </>
  );
}

function OptionsButton({ controller }: { controller: InterviewController }): ReactNode {
  const dialogs = useDialogs();

  async function showOptions(): Promise<void> {
    const wasHandsFree = controller.isHandsFree();
    controller.pause();
    await dialogs.showSheet({ title: 'Voice options' }, (close) => (
      <>
        <VoiceSettings />
        <Button label="Done" onPress={() => close()} />
      </>
    ));
    if (wasHandsFree) controller.listen();
  }

  return <IconButton icon={SlidersHorizontal} label="Voice options" onPress={() => void showOptions()} />;
}

function DraftingNotice({ sopId }: { sopId: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader backKind="close" />
      <ScreenScroll>
        <EmptyState
          icon={FileText}
          title="Writing your draft"
          message="Your answers are saved. They go into the draft even if you leave."
          action={{ label: 'Open the draft', onPress: () => router.replace(routes.builder(sopId)) }}
        />
        <LoadingState />
      </ScreenScroll>
    </Screen>
  );
}

function Interview(): ReactNode {
  const { sopId } = useDraftSession().editor;
  const { controller, isMicrophoneOff } = useInterview();
  const { phase, question, interview, unsavedText, endCause, error } = useStore(controller.store);
  const dialogs = useDialogs();
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;
  const questionCount = controller.answerKeys.length;
  const index = controller.answerKeys.indexOf(question.answerKey);
  const hasUnsavedAnswer = unsavedText !== null && error !== null;

  async function closeInterview(): Promise<void> {
    if (!hasUnsavedAnswer || (await dialogs.confirmDiscard())) navigateBack();
  }

  useKeepAwake();
  useAndroidBack(useIsFocused() && phase !== 'finished', () => {
    if (index > 0 && !hasUnsavedAnswer) controller.move(-1);
    else void closeInterview();
  });

  if (phase === 'loading')
    return (
      <Screen>
        <ScreenHeader backKind="close" />
        <LoadingState />
      </Screen>
    );
  if (phase === 'finished') {
    const isDrafting = listDraftableAnswers(interview).length > 0;
    return isDrafting ? <DraftingNotice sopId={sopId} /> : <Redirect href={routes.builder(sopId)} />;
  }

  const isTyping = phase === 'typing';
  const controlsProps = { controller, isFirst: index === 0, isLast: index === questionCount - 1 };
  const hasAnswer = Boolean(unsavedText ?? findAnswer(interview, question.answerKey)?.text);
  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: !hasUnsavedAnswer }} />
      <ScreenHeader backKind="close" title={question.title} onBack={() => void closeInterview()}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.counter}>
          {`${index + 1} of ${questionCount}`}
        </Text>
        {!isMicrophoneOff && <OptionsButton controller={controller} />}
      </ScreenHeader>
      <View style={styles.progress}>
        <ProgressBar value={index + 1} total={questionCount} label="Questions" />
      </View>
      <ScreenScroll
        key={question.answerKey}
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={isCompact ? styles.compactContent : styles.content}
      >
        {error !== null && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={formatError(error)}
            action={{
              label: 'Retry',
              onPress: () => (isTyping ? controller.startTyping() : controller.listen()),
            }}
          />
        )}
        {isMicrophoneOff && <MicrophoneOffBanner />}
        {endCause && phase === 'paused' && (
          <EndCauseBanner cause={endCause} onResume={() => controller.listen()} />
        )}
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          maxFontSizeMultiplier={1.5}
          style={!isCompact && styles.question}
        >
          {question.text}
        </Text>
        {isTyping ? (
          <TypedAnswerCard controller={controller} />
        ) : (
          <SpokenAnswerCard controller={controller} />
        )}
        {!controller.isHandsFree() && <AnswerRecordings answerKey={question.answerKey} />}
        {index === 0 && !isMicrophoneOff && <LanguageDownloadBanner />}
      </ScreenScroll>
      {isTyping ? (
        <TypingControls {...controlsProps} hasAnswer={hasAnswer} isMicrophoneOff={isMicrophoneOff} />
      ) : (
        <VoiceControls {...controlsProps} isCompact={isCompact} />
      )}
    </Screen>
  );
}

export function InterviewScreen(): ReactNode {
  return (
    <ForcedDarkTheme>
      <StatusBar style="light" />
      <DraftGate>{() => <Interview />}</DraftGate>
    </ForcedDarkTheme>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: 12 },
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  question: { fontSize: 27, lineHeight: 33 },
  content: { paddingTop: 16, paddingBottom: 16 },
  compactContent: { gap: 10, paddingTop: 0, paddingBottom: 4 },
});
