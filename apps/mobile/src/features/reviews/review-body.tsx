import type { ReviewView } from '@sop/client';
import type { ContentChange } from '@sop/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../ui/segmented-control';
import { ContentList } from '../../ui/sop/content-list';
import { ChangeList } from './change-list';
import { ReviewHeader } from './review-header';

interface Comparison {
  value: 'sinceApproved' | 'sinceReturned';
  label: string;
  baselineName: string;
  changes: ContentChange[];
}

type PaneName = Comparison['value'] | 'full';

function listComparisons({ sinceApproved, sinceReturned }: ReviewView): Comparison[] {
  const comparisons: (Comparison | null)[] = [
    sinceApproved && {
      value: 'sinceApproved',
      label: `Changes ${sinceApproved.changes.length}`,
      baselineName: `rev ${sinceApproved.revisionNumber}`,
      changes: sinceApproved.changes,
    },
    sinceReturned && {
      value: 'sinceReturned',
      label: `Since return ${sinceReturned.changes.length}`,
      baselineName: 'the returned submission',
      changes: sinceReturned.changes,
    },
  ];
  return comparisons.filter((comparison) => comparison !== null);
}

/** The submission as its changes or in full, above `footer`. */
export function ReviewBody({ view, footer }: { view: ReviewView; footer: ReactNode }): ReactNode {
  const comparisons = listComparisons(view);
  const [paneName, setPaneName] = useState<PaneName>(comparisons[0]?.value ?? 'full');
  const header = (
    <View style={styles.header}>
      <ReviewHeader view={view} />
      {comparisons.length > 0 && (
        <SegmentedControl<PaneName>
          options={[...comparisons, { value: 'full', label: 'Full procedure' }]}
          value={paneName}
          onChange={setPaneName}
        />
      )}
    </View>
  );

  const comparison = comparisons.find(({ value }) => value === paneName);
  if (!comparison) return <ContentList content={view.content} header={header} footer={footer} />;
  return (
    <ChangeList
      changes={comparison.changes}
      baselineName={comparison.baselineName}
      header={header}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
