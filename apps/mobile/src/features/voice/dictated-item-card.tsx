import type { DictatedItem } from '@sop/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { HighlightedText } from './highlighted-text';
import { OfferCard } from './offer-card';
import { PlayButton } from './play-button';
import { useItemRecordings } from './use-item-recordings';

interface DictatedItemCardProps {
  item: DictatedItem;
  onEdit(): void;
  onLayout: ViewProps['onLayout'];
}

export function DictatedItemCard({ item, onEdit, onLayout }: DictatedItemCardProps): ReactNode {
  const { captures, offers } = useItemRecordings(item.path);
  return (
    <Card testID="dictated-item" onLayout={onLayout} style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="captionStrong" color="primary" style={styles.label}>
          {item.label}
        </Text>
        {captures.map((capture) => (
          <PlayButton key={capture.id} capture={capture} variant="plain" />
        ))}
        <IconButton icon={Pencil} color="textMuted" label={`Correct ${item.label}`} onPress={onEdit} />
      </View>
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
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} captures={captures} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 0, paddingBottom: 10 },
  // The buttons' touch targets take in the card's padding.
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12, marginBottom: -14 },
  label: { flex: 1, paddingVertical: 8 },
  text: { fontSize: 18, lineHeight: 26 },
});
