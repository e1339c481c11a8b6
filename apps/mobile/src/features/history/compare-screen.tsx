import { compareWithPreviousRevision } from '@sop/client';
import { formatTitle } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { Section } from '../../ui/card';
import { preventLineBreaksInFacts } from '../../ui/prevent-line-breaks';
import { Screen, ScreenHeader } from '../../ui/screen';
import { StatusBadge } from '../../ui/sop/badges';
import { SopHeading } from '../../ui/sop/sop-heading';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { formatCount, Text } from '../../ui/text';
import { ChangeList } from '../reviews/change-list';
import { formatComparisonReference } from '../reviews/revision-texts';

export function CompareScreen(): ReactNode {
  const { sopId, revisionId } = useLocalSearchParams<{ sopId: string; revisionId: string }>();
  const query = useClientQuery(['revisionComparison', sopId, revisionId], (client) =>
    compareWithPreviousRevision(client, sopId, revisionId),
  );
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="Compare" />;

  const { previous, current, changes } = query.data;
  const previousNumber = previous.revision.number;
  return (
    <Screen>
      <ScreenHeader title="Compare" />
      <ChangeList
        changes={changes}
        baselineName={`rev ${previousNumber}`}
        header={
          <>
            <SopHeading
              reference={formatComparisonReference(
                current.content.code,
                previousNumber,
                current.revision.number,
              )}
              title={formatTitle(current.content)}
              badge={<StatusBadge status={current.status} />}
            />
            <SuspensionBanner revision={current.revision} />
            <SuspensionBanner revision={previous.revision} />
            {current.changeSummary ? (
              <Text color="textMuted">{preventLineBreaksInFacts(current.changeSummary)}</Text>
            ) : null}
            {changes.length > 0 && (
              <Section title={`${formatCount(changes.length, 'change')} since rev ${previousNumber}`} />
            )}
          </>
        }
      />
    </Screen>
  );
}
