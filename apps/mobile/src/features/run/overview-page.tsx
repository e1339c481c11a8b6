import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '../../ui/card';
import { SafetyOverview } from '../../ui/sop/content-list';
import { Text } from '../../ui/text';
import { RunFrame, type RunContext } from './run-frame';
import type { ScrollTrackingProps } from './use-scroll-end';

interface OverviewPageProps {
  context: RunContext;
  footer: ReactNode;
  scrollProps?: ScrollTrackingProps;
  /** Notices, shown between the title and the hazards. */
  children?: ReactNode;
}

export function OverviewPage({ context, footer, scrollProps, children }: OverviewPageProps): ReactNode {
  const { content } = context.view;
  return (
    <RunFrame context={context} title="Before you start" footer={footer} scrollProps={scrollProps}>
      <View>
        <Text role="heading" variant="title">
          {content.title}
        </Text>
        {content.equipment ? <Text color="textMuted">{content.equipment}</Text> : null}
      </View>
      {children}
      <SafetyOverview content={content} />
      {content.scope ? (
        <Section title="Scope">
          <Text>{content.scope}</Text>
        </Section>
      ) : null}
    </RunFrame>
  );
}
