import { getReviewIntervalMonths, listReviewIntervalsMonths } from '@sop/domain';
import type { ReactNode } from 'react';

import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { formatCount } from '../../../ui/text';
import { useDraftContent, useDraftSession } from '../draft/draft-session';
import { PickerField } from './picker-field';

export function ReviewIntervalField(): ReactNode {
  const dialogs = useDialogs();
  const { editor, runAction } = useDraftSession();
  const documentType = useDraftContent((content) => content.documentType);
  const intervalMonths = useDraftContent(getReviewIntervalMonths);

  async function chooseInterval(): Promise<void> {
    const reviewIntervalMonths = await dialogs.choose({
      title: 'Review every',
      message:
        documentType === 'lockout_tagout'
          ? 'A lockout is inspected at least once a year.'
          : 'Counted from its approval, then from each review.',
      choices: listReviewIntervalsMonths({ documentType }).map((value) => ({
        value,
        label: formatCount(value, 'month'),
        isSelected: value === intervalMonths,
      })),
    });
    if (reviewIntervalMonths) editor.edit((content) => ({ ...content, reviewIntervalMonths }));
  }

  return (
    <PickerField
      label="Review every"
      value={formatCount(intervalMonths, 'month')}
      onPress={() => runAction(chooseInterval)}
    />
  );
}
