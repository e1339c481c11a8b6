import { CODE_TYPING_KEY, suggestCode, type CodeConflict, type SopLocation } from '@sop/client';
import { MAX_CODE_LENGTH } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClientQuery } from '../../../data/use-client-query';
import { Chip, ChipGroup } from '../../../ui/chip';
import { FONTS } from '../../../ui/theme';
import { ContentField, VERBATIM_INPUT_PROPS } from '../draft/draft-field';
import { useDraftContent, useDraftSession, useEditorState } from '../draft/draft-session';

const LOCATION_SUFFIXES: Record<SopLocation, string> = {
  library: '',
  archive: ' in the Archive',
  trash: ' in Trash',
};

function formatConflict({ holder }: CodeConflict): string {
  return `“${holder.title}”${LOCATION_SUFFIXES[holder.location]} already uses this code.`;
}

function CodeSuggestions(): ReactNode {
  const { editor } = useDraftSession();
  const documentType = useDraftContent((content) => content.documentType);
  const { data: code } = useClientQuery(['suggestedCode', documentType], (client) =>
    suggestCode(client, documentType),
  );
  const storedCode = useEditorState((state) => state.codeConflict?.storedCode);
  const setCode = (value: string): void => editor.edit((content) => ({ ...content, code: value }));
  return (
    <ChipGroup>
      {storedCode ? <Chip label={`Keep ${storedCode}`} onPress={() => setCode(storedCode)} /> : null}
      {code && code !== storedCode ? <Chip label={`Use ${code}`} onPress={() => setCode(code)} /> : null}
    </ChipGroup>
  );
}

export function CodeField(): ReactNode {
  const error = useEditorState(({ content, codeConflict }) => {
    if (codeConflict) return formatConflict(codeConflict);
    return content.code.trim() === '' ? 'Enter a code, or use the next free one.' : null;
  });
  return (
    <View style={styles.field}>
      <ContentField
        {...VERBATIM_INPUT_PROPS}
        name={CODE_TYPING_KEY}
        label="Code"
        error={error}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        returnKeyType="done"
        style={styles.input}
      />
      {error && <CodeSuggestions />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { fontFamily: FONTS.mono },
});
