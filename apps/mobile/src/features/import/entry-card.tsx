import { formatTitle } from '@sop/domain';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import ImageOff from 'lucide-react-native/icons/image-off';
import TextQuote from 'lucide-react-native/icons/text-quote';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { routes } from '../navigation/routes';
import type { ImportEntry } from './import-batch';
import {
  countUndecodedImages,
  formatCodeChange,
  formatFoundCounts,
  formatSourceName,
  formatUndecodedImages,
} from './import-texts';

interface EntryFrameProps {
  icon: LucideIcon;
  tone: Tone;
  caption: string;
  title: string;
  onPress?(): void;
  children: ReactNode;
}

function EntryFrame({ icon, tone, caption, title, onPress, children }: EntryFrameProps): ReactNode {
  const isLargeText = useIsLargeText();
  const card = (
    <Card style={styles.card}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={44} />}
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {children}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={20} color="textMuted" />
        </View>
      )}
    </Card>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{card}</Touchable> : card;
}

function FailureText({ message }: { message: string }): ReactNode {
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}

export function EntryCard({ entry }: { entry: ImportEntry }): ReactNode {
  const sourceName = formatSourceName(entry.fileName);
  if (entry.status === 'refused') {
    return (
      <EntryFrame icon={FileX} tone="danger" caption="Not imported" title={sourceName}>
        <FailureText message={entry.message} />
      </EntryFrame>
    );
  }
  if (entry.status === 'created') {
    const { sopId, content } = entry.result;
    return (
      <EntryFrame
        icon={Check}
        tone="success"
        caption={sourceName}
        title={formatTitle(content)}
        onPress={() => router.navigate(routes.builder(sopId))}
      >
        <Text variant="label" color="success">{`Draft ${content.code} created`}</Text>
        {entry.result.codeHolder && (
          <Text variant="caption" color="attention">
            {formatCodeChange(entry.result)}
          </Text>
        )}
      </EntryFrame>
    );
  }
  const { prepared, message } = entry;
  const undecodedCount = countUndecodedImages(prepared);
  return (
    <EntryFrame
      icon={FileText}
      tone="primary"
      caption={sourceName}
      title={formatTitle(prepared.imported)}
      onPress={() => router.navigate(routes.importPreview(entry.id))}
    >
      <Text variant="caption" color="textMuted">
        {formatFoundCounts(prepared)}
      </Text>
      {prepared.imported.unassignedText !== '' && (
        <Badge tone="neutral" icon={TextQuote} label="Some text not placed" />
      )}
      {undecodedCount > 0 && (
        <Badge tone="attention" icon={ImageOff} label={formatUndecodedImages(undecodedCount)} />
      )}
      {message && <FailureText message={message} />}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 4 },
  chevron: { alignSelf: 'center' },
});
