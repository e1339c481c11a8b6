import { getItemPath, listDictatableItems, type AnswerKey } from '@sop/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DraftGate } from '../builder/draft/draft-gate';
import { useDraftContent } from '../builder/draft/draft-session';
import { QUESTIONS } from '../interview/questions';
import { LanguageDownloadBanner } from './language-download-banner';
import { OfferCard } from './offer-card';
import { RecordingCard } from './recording-card';
import { useVoiceNotes } from './use-voice-notes';

function Recordings(): ReactNode {
  const { captures, offers } = useVoiceNotes();
  const items = listDictatableItems(useDraftContent((content) => content));

  function getSubject(answerKey: AnswerKey | null, itemPath: string | null): string {
    if (answerKey) return QUESTIONS[answerKey].title;
    return items.find(({ path }) => path === itemPath)?.label ?? 'Deleted step';
  }

  return (
    <Screen>
      <ScreenHeader title="Recordings" />
      <ScreenScroll contentContainerStyle={{ gap: 10 }}>
        <LanguageDownloadBanner />
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            captures={captures}
            subject={getSubject(offer.answerKey, offer.fieldPath)}
          />
        ))}
        {captures.map((capture) => (
          <RecordingCard
            key={capture.id}
            hasTranscript
            capture={capture}
            title={getSubject(capture.answerKey, capture.stepId && getItemPath('steps', capture.stepId))}
          />
        ))}
        {captures.length + offers.length === 0 ? (
          <EmptyState
            icon={AudioLines}
            title="No recordings"
            message="Dictate a step, and its recording is kept here."
          />
        ) : (
          <Text variant="caption" color="textMuted">
            Teammates cannot hear these. They are deleted with the procedure.
          </Text>
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function RecordingsScreen(): ReactNode {
  return <DraftGate>{() => <Recordings />}</DraftGate>;
}
