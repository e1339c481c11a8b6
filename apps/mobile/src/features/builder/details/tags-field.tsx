import { listTags } from '@sop/client';
import { addTags, isJsonEqual, MAX_NAME_LENGTH, suggestTags } from '@sop/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClientQuery } from '../../../data/use-client-query';
import { Chip, ChipGroup, ChipScroller } from '../../../ui/chip';
import { TextField } from '../../../ui/text-field';
import { VERBATIM_INPUT_PROPS } from '../draft/draft-field';
import { useDraftContent, useDraftSession } from '../draft/draft-session';

interface TagEntry {
  confirmedTags: string[];
  text: string;
}

/** The text being typed is already in the draft as its last tag, so leaving or a kill does not lose it. */
export function TagsField(): ReactNode {
  const { editor } = useDraftSession();
  const tags = useDraftContent((content) => content.tags);
  const { data: knownTags = [] } = useClientQuery(['tags'], listTags);
  const [lastEntry, setLastEntry] = useState<TagEntry | null>(null);
  // After an undo, the draft no longer matches what was typed.
  const isEntryCurrent = lastEntry && isJsonEqual(addTags(lastEntry.confirmedTags, lastEntry.text), tags);
  const { confirmedTags, text } = isEntryCurrent ? lastEntry : { confirmedTags: tags, text: '' };
  const suggestions = suggestTags(knownTags, tags, text);

  function applyEntry(entry: TagEntry, typingKey?: string): void {
    setLastEntry(entry);
    editor.edit((content) => ({ ...content, tags: addTags(entry.confirmedTags, entry.text) }), typingKey);
  }

  function changeText(newText: string): void {
    const textStart = newText.lastIndexOf(',') + 1;
    applyEntry(
      {
        confirmedTags: addTags(confirmedTags, newText.slice(0, textStart)),
        text: newText.slice(textStart).trimStart(),
      },
      'tags',
    );
  }

  return (
    <View style={styles.field}>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Tags"
        placeholder="Add a tag"
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={changeText}
        onSubmitEditing={() => setLastEntry(null)}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              icon={Plus}
              label={tag}
              accessibilityLabel={`Add tag ${tag}`}
              onPress={() => applyEntry({ confirmedTags: [...confirmedTags, tag], text: '' })}
            />
          ))}
        </ChipScroller>
      )}
      {confirmedTags.length > 0 && (
        <ChipGroup>
          {confirmedTags.map((tag) => (
            <Chip
              key={tag}
              isSelected
              label={tag}
              trailingIcon={X}
              accessibilityLabel={`Remove tag ${tag}`}
              onPress={() =>
                applyEntry({ confirmedTags: confirmedTags.filter((other) => other !== tag), text })
              }
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 2 } });
