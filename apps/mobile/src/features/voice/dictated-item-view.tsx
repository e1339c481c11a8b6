import { setDictatedText, type DictatedItem } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { DraftField, VERBATIM_INPUT_PROPS } from '../builder/draft/draft-field';
import { useDraftContent } from '../builder/draft/draft-session';
import { HighlightedText } from './highlighted-text';
import { OfferCard } from './offer-card';
import { RecordingCard } from './recording-card';
import { useVoiceNotes } from './use-voice-notes';

function ItemFields({ item }: { item: DictatedItem }): ReactNode {
  return item.texts.map(
    ({ path, label, text }, index) =>
      path && (
        <DraftField
          key={path}
          {...VERBATIM_INPUT_PROPS}
          multiline
          autoFocus={index === 0}
          inputKey={path}
          label={label || item.label}
          value={text}
          createUpdate={(newText) => (content) => setDictatedText(content, path, newText)}
          style={item.texts.length > 1 && styles.shortField}
        />
      ),
  );
}

function ItemText({ item }: { item: DictatedItem }): ReactNode {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="labelStrong" color="primary">
        {item.label}
      </Text>
      {item.texts
        .filter(({ text }) => text !== '')
        .map(({ label, text }) => (
          <View key={label}>
            {label !== '' && (
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            )}
            <HighlightedText text={text} style={styles.text} />
          </View>
        ))}
    </Card>
  );
}

/** One unconfirmed item, above the recordings that it came from. */
export function DictatedItemView({ item, isEditing }: { item: DictatedItem; isEditing: boolean }): ReactNode {
  const { captures, offers } = useVoiceNotes();
  const captureIds = useDraftContent((content) =>
    content.unconfirmedDictations
      .filter((mark) => mark.fieldPath === item.path)
      .map((mark) => mark.voiceCaptureId),
  );
  const ownCaptures = captures.filter(({ id }) => captureIds.includes(id));
  return (
    <>
      {isEditing ? <ItemFields item={item} /> : <ItemText item={item} />}
      {offers
        .filter(({ voiceCaptureId }) => captureIds.includes(voiceCaptureId))
        .map((offer) => (
          <OfferCard key={offer.id} offer={offer} captures={captures} />
        ))}
      {ownCaptures.map((capture) => (
        <RecordingCard key={capture.id} hasTranscript capture={capture} title="What you said" />
      ))}
      {ownCaptures.length === 0 && (
        <Text variant="caption" color="textMuted">
          Its recording is not on this phone.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, minHeight: 132 },
  text: { fontSize: 22, lineHeight: 31 },
  shortField: { minHeight: 50 },
});
