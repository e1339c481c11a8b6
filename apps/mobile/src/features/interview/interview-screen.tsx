import { canResumeInterview } from '@sop/domain';
import { Redirect, router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BUTTON_HEIGHT, createStyles, ForcedDarkTheme, SCREEN_MARGIN } from '../../ui/theme';
import { useAndroidBack } from '../../ui/use-android-back';
import { DraftGate } from '../builder/draft/draft-gate';
import { useDraftContent, useDraftSession } from '../builder/draft/draft-session';
import { SaveFailureBanner } from '../builder/draft/save-status';
import { routes } from '../navigation/routes';
import { AnswerEditor } from './answer-editor';
import { findResumeIndex, isAnswered, listQuestions } from './questions';

const BAR_PADDING = 12;
/** The caret stays above the buttons, which ride on the keyboard. */
const KEYBOARD_CLEARANCE = BUTTON_HEIGHT + 2 * BAR_PADDING + SCREEN_MARGIN;
/** On a shorter screen, a question in the display size would leave no room to type above the keyboard. */
const MIN_DISPLAY_SCREEN_HEIGHT = 700;

function Interview(): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const { height } = useWindowDimensions();
  const { editor } = useDraftSession();
  const questions = listQuestions(useDraftContent((content) => content.documentType));
  const [index, setIndex] = useState(() => findResumeIndex(editor.getContent(), questions));
  const question = questions[index];
  const hasAnswer = useDraftContent(
    (content) => question !== undefined && isAnswered(content, question.topic),
  );
  const canResume = useDraftContent(canResumeInterview);
  const isLast = index === questions.length - 1;
  useAndroidBack(index > 0, () => setIndex(index - 1));
  if (!question || !canResume) return <Redirect href={routes.builder(editor.sopId)} />;

  function advance(): void {
    if (isLast) router.replace(routes.builder(editor.sopId));
    else setIndex(index + 1);
  }

  return (
    <Screen>
      <ScreenHeader backKind="close" title={question.title}>
        <Text variant="caption" color="textMuted" style={styles.counter}>
          {`${index + 1} of ${questions.length}`}
        </Text>
      </ScreenHeader>
      <View style={styles.progress}>
        <ProgressBar value={index + 1} total={questions.length} label="Questions" />
      </View>
      <SaveFailureBanner />
      <ScreenScroll
        key={question.topic}
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.content}
      >
        <Text
          role="heading"
          variant={height < MIN_DISPLAY_SCREEN_HEIGHT ? 'title' : 'display'}
          maxFontSizeMultiplier={1.5}
        >
          {question.text}
        </Text>
        <AnswerEditor topic={question.topic} />
      </ScreenScroll>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View style={[styles.bar, { paddingBottom: bottomInset + BAR_PADDING }]}>
          {index > 0 && (
            <IconButton
              variant="large"
              icon={ChevronLeft}
              label="Previous question"
              onPress={() => setIndex(index - 1)}
            />
          )}
          {!hasAnswer && <Button variant="secondary" label="Skip" onPress={advance} style={styles.button} />}
          <Button label={isLast ? 'Finish' : 'Next'} onPress={advance} style={styles.button} />
        </View>
      </KeyboardStickyView>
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

const useStyles = createStyles((colors) => ({
  counter: { paddingHorizontal: 12 },
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  content: { paddingTop: 12 },
  bar: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: BAR_PADDING,
    backgroundColor: colors.background,
  },
  button: { flex: 1 },
}));
