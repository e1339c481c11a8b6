import type { Revision } from '@sop/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../ui/button';
import { Screen, ScreenScroll } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { VoiceBanners } from '../voice/voice-banners';
import { BuilderHeader } from './builder-header';
import { useBuilderNotices } from './builder-notices';
import { BuilderViewContext, createBuilderViewStore, useBuilderViewStore } from './builder-view';
import { DetailsForm } from './details/details-form';
import { DraftCommentsProvider } from './draft-comments';
import { DraftConflictBanner } from './draft-conflict-banner';
import { DraftGate } from './draft/draft-gate';
import { useDraftSession } from './draft/draft-session';
import { useHintUpdates } from './hints/use-hint-updates';
import { SafetyForm } from './safety/safety-form';
import { StepList } from './steps/step-list';
import { useStepActions } from './steps/use-step-actions';
import { useSubmit } from './submit/use-submit';

function Footer({ revision }: { revision: Revision }): ReactNode {
  const { appendStep } = useStepActions();
  const submit = useSubmit();
  const isReturned = revision.state === 'returned';
  const submitLabel = isReturned ? 'Edit it to resubmit' : 'Submit for review';
  const shortSubmitLabel = isReturned ? 'Edit it first' : 'Submit';
  const isLargeText = useIsLargeText();
  const paddingHorizontal = useIsNarrowScreen() ? 12 : 20;
  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label="Step"
        accessibilityLabel="Add step"
        onPress={appendStep}
        style={{ paddingHorizontal }}
      />
      <Button
        label={isLargeText ? shortSubmitLabel : submitLabel}
        accessibilityLabel={submitLabel}
        isDisabled={isReturned}
        onPress={() => submit(revision)}
        style={[styles.submit, { paddingHorizontal }]}
      />
    </>
  );
}

function TabContent({ notice }: { notice: ReactElement | null }): ReactNode {
  const tab = useStore(useBuilderViewStore(), (view) => view.tab);
  if (tab === 'steps') return <StepList notice={notice} />;
  return (
    <ScreenScroll key={tab}>
      {notice}
      {tab === 'details' ? <DetailsForm /> : <SafetyForm />}
    </ScreenScroll>
  );
}

/** The banners stay above the scroll, unless large text would make them fill the screen. */
function Body({ revision }: { revision: Revision }): ReactNode {
  const isLargeText = useIsLargeText();
  const notice = useBuilderNotices(revision);
  const banners = (
    <>
      <VoiceBanners />
      <DraftConflictBanner revision={revision} />
    </>
  );
  if (isLargeText) {
    const scrollingNotice = (
      <View>
        <View style={styles.scrollingBanners}>{banners}</View>
        {notice}
      </View>
    );
    return <TabContent notice={scrollingNotice} />;
  }
  return (
    <>
      {banners}
      <TabContent notice={notice} />
    </>
  );
}

function Builder({ revision }: { revision: Revision }): ReactNode {
  const { editor } = useDraftSession();
  const [viewStore] = useState(() => createBuilderViewStore(editor.getContent()));
  useHintUpdates(viewStore);
  return (
    <BuilderViewContext value={viewStore}>
      <Screen footer={<Footer revision={revision} />}>
        <BuilderHeader revision={revision} />
        <DraftCommentsProvider revision={revision}>
          <Body revision={revision} />
        </DraftCommentsProvider>
      </Screen>
    </BuilderViewContext>
  );
}

export function BuilderScreen(): ReactNode {
  return <DraftGate>{(revision) => <Builder key={revision.id} revision={revision} />}</DraftGate>;
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
  // The banners bring the screen margin, which the scroll has too.
  scrollingBanners: { marginHorizontal: -SCREEN_MARGIN },
});
