import { isAwaitingTranscription, type VoiceCapture } from '@sop/client';
import {
  confirmDictation,
  getItemPath,
  listDictatedItems,
  PPE_NOT_REQUIRED_PATH,
  type SopContent,
} from '@sop/domain';
import { listFactRanges } from '@sop/drafting';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { useDraftContent, useDraftSession } from '../builder/draft/draft-session';
import { AwaitingBadge } from './awaiting-badge';
import { isTypedOver } from './capture-status';
import { OfferCard } from './offer-card';
import { PlayButton } from './play-button';
import { useVoiceNotes } from './use-voice-notes';

/** As an `itemPath`, it stands for every PPE choice, since those are chips with no room for a mark each. */
export const PPE_GROUP_PATH = 'ppe';

function isInGroup(path: string, itemPath: string): boolean {
  if (itemPath !== PPE_GROUP_PATH) return path === itemPath;
  return path === PPE_NOT_REQUIRED_PATH || path.startsWith(getItemPath('ppeItems', ''));
}

function listUnconfirmedTexts(content: SopContent, itemPath: string): string[] {
  if (!content.unconfirmedDictations.some(({ fieldPath }) => isInGroup(fieldPath, itemPath))) return [];
  return listDictatedItems(content)
    .filter(({ path }) => isInGroup(path, itemPath))
    .flatMap((item) => item.texts.map(({ text }) => text));
}

function listFacts(text: string): string[] {
  return listFactRanges(text).map(({ start, end }) => text.slice(start, end));
}

interface DictationMarkProps {
  itemPath: string;
  texts: string[];
  captures: VoiceCapture[];
}

function DictationMark({ itemPath, texts, captures }: DictationMarkProps): ReactNode {
  const styles = useStyles();
  const { editor } = useDraftSession();
  const { device } = useServices();
  const marks = useDraftContent((content) =>
    content.unconfirmedDictations.filter(({ fieldPath }) => isInGroup(fieldPath, itemPath)),
  );

  function confirmItems(): void {
    device.playHaptic('selection');
    editor.edit((content) => marks.map((mark) => mark.fieldPath).reduce(confirmDictation, content));
  }

  return (
    <View style={styles.mark}>
      <Icon icon={Mic} size={16} color="attention" />
      <View style={styles.facts}>
        <Text variant="captionStrong" color="attention">
          From speech
        </Text>
        {(itemPath === PPE_GROUP_PATH ? texts : texts.flatMap(listFacts)).map((fact, index) => (
          <Text key={index} variant="captionStrong" style={styles.fact}>
            {fact}
          </Text>
        ))}
      </View>
      {captures
        .filter(({ id }) => marks.some((mark) => mark.voiceCaptureId === id))
        .map((capture) => (
          <PlayButton key={capture.id} capture={capture} variant="plain" color="attention" />
        ))}
      <IconButton icon={Check} color="attention" label="Confirm this text" onPress={confirmItems} />
    </View>
  );
}

interface DictationNotesProps {
  /** A dictation mark's `fieldPath`, or PPE_GROUP_PATH. */
  itemPath: string;
  style?: StyleProp<ViewStyle>;
}

/** Stands under a field: its unconfirmed mark, a recording that awaits transcription, and any late transcript. */
export const DictationNotes = memo(function DictationNotes({
  itemPath,
  style,
}: DictationNotesProps): ReactNode {
  const styles = useStyles();
  const { captures, offers } = useVoiceNotes();
  const texts = useDraftContent((content) => listUnconfirmedTexts(content, itemPath));
  const ownOffers = offers.filter(({ fieldPath }) => fieldPath === itemPath);
  const awaitingCaptures = useDraftContent((content) =>
    captures
      .filter(({ stepId }) => stepId && getItemPath('steps', stepId) === itemPath)
      .filter((capture) => isAwaitingTranscription(capture) && !isTypedOver(capture, content)),
  );
  if (texts.length + ownOffers.length + awaitingCaptures.length === 0) return null;
  return (
    <View style={[styles.notes, style]}>
      {texts.length > 0 && <DictationMark itemPath={itemPath} texts={texts} captures={captures} />}
      {awaitingCaptures.map((capture) => (
        <View key={capture.id} style={styles.awaiting}>
          <View style={styles.awaitingBadge}>
            <AwaitingBadge />
          </View>
          <PlayButton capture={capture} variant="plain" color="info" />
        </View>
      ))}
      {ownOffers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} captures={captures} />
      ))}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  notes: { gap: 6 },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADII.photo,
    backgroundColor: colors.attentionSubtle,
  },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, padding: 6 },
  fact: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  awaiting: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    borderRadius: RADII.photo,
    backgroundColor: colors.infoSubtle,
  },
  awaitingBadge: { flex: 1 },
}));
