import {
  formatReadingLimits,
  formatReadingValue,
  parseDecimalCandidates,
  type ReadingLimits,
  type RecordedReading,
} from '@sop/domain';
import Gauge from 'lucide-react-native/icons/gauge';
import { Platform } from 'react-native';

import { UserFacingError } from '../../data/format-error';
import type { Dialogs } from '../../ui/dialogs/use-dialogs';

/** The decimal pad of iOS has no minus sign, and only the separator of the phone's region. */
export const DECIMAL_INPUT_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
} as const;

export const NOT_A_NUMBER_MESSAGE = 'Enter a number, such as 4.5, 4,5 or -12.';

/** Returns the number that `text` means, and asks when it can mean two. Undefined when the user chose neither. */
export async function resolveDecimal(
  dialogs: Dialogs,
  text: string,
  unit: string,
): Promise<number | undefined> {
  const [decimalValue, groupedValue] = parseDecimalCandidates(text);
  if (decimalValue === undefined) throw new UserFacingError(NOT_A_NUMBER_MESSAGE);
  if (groupedValue === undefined) return decimalValue;
  return dialogs.choose({
    title: `Which number is ${text.trim()}?`,
    message: 'It can be read in two ways.',
    choices: [
      { value: decimalValue, description: 'The last three digits are decimals' },
      { value: groupedValue, description: 'A whole number, in the thousands' },
    ].map((choice) => ({ ...choice, icon: Gauge, label: formatReadingValue(choice.value, unit) })),
  });
}

interface ReadingPrompt {
  title: string;
  limits: ReadingLimits;
  onSubmit(reading: RecordedReading): Promise<void>;
}

export function promptForReading(
  dialogs: Dialogs,
  { title, limits, onSubmit }: ReadingPrompt,
): Promise<boolean> {
  return dialogs.promptText({
    title,
    message: formatReadingLimits(limits),
    label: limits.unit ? `Reading in ${limits.unit}` : 'Reading',
    submitLabel: 'Record',
    inputProps: DECIMAL_INPUT_PROPS,
    async onSubmit(text) {
      const value = await resolveDecimal(dialogs, text, limits.unit);
      if (value === undefined)
        throw new UserFacingError('Nothing was recorded. Choose which number you mean.');
      await onSubmit({ text, value });
    },
  });
}
