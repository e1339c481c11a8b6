import { setDictatedText, type DictatedItem } from '@sop/domain';
import { useIsFocused } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/button';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAndroidBack } from '../../ui/use-android-back';
import { DraftField, VERBATIM_INPUT_PROPS } from '../builder/draft/draft-field';
import { SaveFailureBanner } from '../builder/draft/save-status';
import { GuardedButton } from '../run/guarded-button';
import { RecordingCard } from './recording-card';
import { useItemRecordings } from './use-item-recordings';

interface DictatedItemEditorProps {
  item: DictatedItem;
  onConfirm(): void;
  onDelete(): void;
  onClose(): void;
}

/** One unconfirmed item's fields, above the recordings that it came from. */
export function DictatedItemEditor({
  item,
  onConfirm,
  onDelete,
  onClose,
}: DictatedItemEditorProps): ReactNode {
  const { captures } = useItemRecordings(item.path);
  useAndroidBack(useIsFocused(), onClose);
  return (
    <Screen
      isFooterAboveKeyboard
      footer={
        <>
          <IconButton variant="large" icon={Trash2} label="Delete this item" onPress={onDelete} />
          <GuardedButton label="Confirm" onPress={onConfirm} />
        </>
      }
    >
      <ScreenHeader title={item.texts.length > 1 ? item.label : 'Correct the text'} onBack={onClose} />
      <SaveFailureBanner />
      <ScreenScroll contentContainerStyle={styles.content}>
        {item.texts.map(({ path, label, text }, index) =>
          path === null ? (
            <Text key={label}>{text}</Text>
          ) : (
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
        )}
        {captures.map((capture) => (
          <RecordingCard key={capture.id} hasTranscript capture={capture} title="What you said" />
        ))}
        {captures.length === 0 && (
          <Text variant="caption" color="textMuted">
            Its recording is not on this phone.
          </Text>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 }, shortField: { minHeight: 50 } });
