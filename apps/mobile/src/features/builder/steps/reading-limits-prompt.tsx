import { hasInvertedLimits, MAX_UNIT_LENGTH, parseDecimalCandidates, type ReadingLimits } from '@sop/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/button';
import type { DialogControls } from '../../../ui/dialogs/dialog-provider';
import { PromptCard, usePromptForm } from '../../../ui/dialogs/prompt-card';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { TextField } from '../../../ui/text-field';
import { showErrorToast } from '../../../ui/toast';
import { DECIMAL_INPUT_PROPS, NOT_A_NUMBER_MESSAGE, resolveDecimal } from '../../run/reading-input';

const LIMIT_NAMES = ['minimum', 'maximum'] as const;
type LimitName = (typeof LIMIT_NAMES)[number];
const LIMIT_LABELS: Record<LimitName, string> = { minimum: 'Minimum', maximum: 'Maximum' };

interface ReadingLimitsPromptProps {
  controls: DialogControls<true>;
  /** Null when the check has no reading yet. */
  limits: ReadingLimits | null;
  /** Null removes the reading. */
  onSave(limits: ReadingLimits | null): void;
}

/** The limits are saved together, so that a half-typed number is never stored as a limit. */
export function ReadingLimitsPrompt({ controls, limits, onSave }: ReadingLimitsPromptProps): ReactNode {
  const dialogs = useDialogs();
  const initialTexts = {
    unit: limits?.unit ?? '',
    minimum: String(limits?.minimum ?? ''),
    maximum: String(limits?.maximum ?? ''),
  };
  const [texts, setTexts] = useState(initialTexts);
  const [error, setError] = useState<{ name: LimitName; message: string } | null>(null);
  const unit = texts.unit.trim();

  /** Returns null for no limit, and undefined when the text gives no number. */
  async function readLimit(name: LimitName): Promise<number | null | undefined> {
    const text = texts[name].trim();
    if (text === '') return null;
    if (limits && text === initialTexts[name]) return limits[name];
    if (parseDecimalCandidates(text).length > 0) return resolveDecimal(dialogs, text, unit);
    setError({ name, message: NOT_A_NUMBER_MESSAGE });
    return undefined;
  }

  const form = usePromptForm({
    controls,
    confirmDiscard: dialogs.confirmDiscard,
    hasChanges: JSON.stringify(texts) !== JSON.stringify(initialTexts),
    async onSubmit() {
      const minimum = await readLimit('minimum');
      if (minimum === undefined) return false;
      const maximum = await readLimit('maximum');
      if (maximum === undefined) return false;
      if (hasInvertedLimits({ unit, minimum, maximum })) {
        setError({ name: 'minimum', message: 'This is above the maximum.' });
        return false;
      }
      onSave({ unit, minimum, maximum });
      return true;
    },
    onError: showErrorToast,
  });

  function changeText(name: keyof typeof texts, text: string): void {
    setTexts((current) => ({ ...current, [name]: text }));
    setError(null);
  }

  function removeReading(): void {
    controls.close();
    onSave(null);
  }

  return (
    <PromptCard
      form={form}
      title="Reading"
      message="A value outside the limits fails the check. Leave a limit empty if there is none."
      submitLabel="Save"
    >
      <TextField
        autoFocus={!limits}
        label="Unit"
        placeholder="psi, bar, °C"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_UNIT_LENGTH}
        value={texts.unit}
        onChangeText={(text) => changeText('unit', text)}
      />
      <View style={styles.limits}>
        {LIMIT_NAMES.map((name) => (
          <View key={name} style={styles.limit}>
            <TextField
              {...DECIMAL_INPUT_PROPS}
              label={LIMIT_LABELS[name]}
              placeholder="None"
              value={texts[name]}
              error={error?.name === name ? error.message : null}
              onChangeText={(text) => changeText(name, text)}
            />
          </View>
        ))}
      </View>
      {limits && <Button variant="text" icon={Trash2} label="Remove the reading" onPress={removeReading} />}
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  limits: { flexDirection: 'row', gap: 10 },
  limit: { flex: 1 },
});
