import {
  fillPlaceholder,
  listPlaceholderFields,
  listPlaceholderNames,
  listUnfilledNames,
  replacePlaceholders,
  type SopContent,
} from '@sop/domain';

import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { formatCount } from '../../../ui/text';
import { useDraftSession } from '../draft/draft-session';

export function formatPlaceholderName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Quotes a sentence that `name` completes, and says how many other texts the answer goes into. */
function describeUses(content: SopContent, name: string): string {
  const fields = listPlaceholderFields(content).filter(({ text }) =>
    listPlaceholderNames([text]).includes(name),
  );
  const field = fields.find(({ group }) => group === 'steps') ?? fields[0];
  if (!field) return '';
  const quote = replacePlaceholders(field.text, (otherName) =>
    otherName === name ? '____' : `[${otherName}]`,
  );
  const otherUses =
    fields.length > 1 ? `\nIt also goes in ${formatCount(fields.length - 1, 'other place')}.` : '';
  return `${field.label}: “${quote}”${otherUses}`;
}

/**
 * Returns a function that asks for each of `names` in turn, or for every unfilled name, until the author
 * cancels. Each answer is applied at once, and an empty one leaves its placeholder.
 */
export function useFillPlaceholders(): (names?: string[]) => Promise<void> {
  const { editor } = useDraftSession();
  const dialogs = useDialogs();

  return async (names = listUnfilledNames(editor.getContent())) => {
    for (const [index, name] of names.entries()) {
      const isSubmitted = await dialogs.promptText({
        title: names.length > 1 ? `Blank ${index + 1} of ${names.length}` : 'Fill in the blank',
        message: describeUses(editor.getContent(), name),
        label: formatPlaceholderName(name),
        submitLabel: index < names.length - 1 ? 'Next' : 'Done',
        inputProps: {
          placeholder: names.length > 1 ? 'Empty to skip' : undefined,
          // The keyboard must not rewrite a tag or a unit.
          autoCapitalize: 'none',
          autoCorrect: false,
        },
        onSubmit: (value) =>
          editor.edit((content) => (value ? fillPlaceholder(content, name, value) : content)),
      });
      if (!isSubmitted) return;
    }
  };
}
