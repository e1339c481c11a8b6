import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '../../ui/card';
import { SafetyOverview } from '../../ui/sop/content-list';
import { Text } from '../../ui/text';
import { RunFrame, type RunContext } from './run-frame';

export function OverviewPage({ context, footer }: { context: RunContext; footer: ReactNode }): ReactNode {
  const { content } = context.view;
  return (
    <RunFrame context={context} title="Before you start" footer={footer}>
      <View>
        <Text role="heading" variant="title">
          {content.title}
        </Text>
        {content.equipment ? <Text color="textMuted">{content.equipment}</Text> : null}
      </View>
      <SafetyOverview content={content} />
      {content.scope ? (
        <Section title="Scope">
          <Text>{content.scope}</Text>
        </Section>
      ) : null}
    </RunFrame>
  );
}
