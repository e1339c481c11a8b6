import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { SafetyOverview } from '../../ui/sop/content-list';
import { LabelledValue } from '../../ui/sop/energy-source-card';
import { Text } from '../../ui/text';
import { RunFrame, type RunContext } from './run-frame';

export function OverviewPage({ context, footer }: { context: RunContext; footer: ReactNode }): ReactNode {
  const { content } = context.view;
  return (
    <RunFrame context={context} title="Before you start" footer={footer}>
      <Text role="heading" variant="title">
        {content.title}
      </Text>
      {content.equipment || content.scope ? (
        <Card>
          <LabelledValue label="Equipment" value={content.equipment} />
          <LabelledValue label="Scope" value={content.scope} />
        </Card>
      ) : null}
      <SafetyOverview content={content} />
    </RunFrame>
  );
}
