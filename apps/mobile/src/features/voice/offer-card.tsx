import {
  acceptTranscriptOffer,
  dismissTranscriptOffer,
  type TranscriptOffer,
  type VoiceCapture,
} from '@sop/client';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { HighlightedText } from './highlighted-text';
import { PlayButton } from './play-button';

interface OfferCardProps {
  offer: TranscriptOffer;
  captures: VoiceCapture[];
  /** Names the field, where the card does not stand beside it. */
  subject?: string;
}

/** A transcript that was kept out of its field, for the author to take or leave. */
export function OfferCard({ offer, captures, subject }: OfferCardProps): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const { runAction } = useAction();
  const capture = captures.find(({ id }) => id === offer.voiceCaptureId);
  const isReplacement = offer.replacedText !== '';
  return (
    <View style={styles.card}>
      <Text variant="captionStrong" color="info">
        {subject ? `New transcript · ${subject}` : 'New transcript. Your text is unchanged.'}
      </Text>
      <HighlightedText text={offer.text} />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={isReplacement ? 'Use this text' : 'Add this text'}
          onPress={() => runAction(() => acceptTranscriptOffer(client, offer))}
        />
        <Button
          variant="text"
          label="Ignore"
          onPress={() => runAction(() => dismissTranscriptOffer(client, offer))}
        />
        <View style={styles.spacer} />
        {capture && <PlayButton capture={capture} variant="plain" />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: 4,
    padding: 12,
    paddingBottom: 0,
    borderRadius: RADII.button,
    backgroundColor: colors.infoSubtle,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  spacer: { flex: 1 },
}));
