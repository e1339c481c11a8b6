import { FlashList } from '@shopify/flash-list';
import {
  DOCUMENT_TYPE_LABELS,
  listGeneralSafetyNotes,
  listStepSafetyNotes,
  type SopContent,
} from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Section } from '../card';
import { formatCount, Text } from '../text';
import { SCREEN_MARGIN } from '../theme';
import { EnergySourceCard } from './energy-source-card';
import { LabelledValue } from './labelled-value';
import { PpeGrid } from './ppe';
import { ReferenceCard } from './reference-card';
import { SafetyNoteCard } from './safety-note-card';
import { StepCard } from './step-card';

/** What a person must know before the first step: PPE, the notes for the whole SOP and the energy sources. */
export function SafetyOverview({
  content,
  children,
}: {
  content: SopContent;
  children?: ReactNode;
}): ReactNode {
  return (
    <>
      <Section title="Required PPE">
        <PpeGrid content={content} />
      </Section>
      {listGeneralSafetyNotes(content).map((note) => (
        <SafetyNoteCard key={note.id} note={note} />
      ))}
      {children}
      {content.energySources.length > 0 && (
        <Section title="Energy sources">
          {content.energySources.map((source) => (
            <EnergySourceCard key={source.id} source={source} />
          ))}
        </Section>
      )}
    </>
  );
}

function formatStepCounts({ steps }: SopContent): string {
  const criticalCount = steps.filter((step) => step.isCritical).length;
  return formatCount(steps.length, 'step') + (criticalCount > 0 ? ` · ${criticalCount} critical` : '');
}

interface ContentListProps {
  content: SopContent;
  /** Shown above and below the content, in the same scroll. */
  header: ReactNode;
  footer?: ReactNode;
  renderStepFooter?(stepId: string): ReactNode;
}

/** A whole SOP for reading. It fills the rest of a Screen, and renders only the steps near the viewport. */
export function ContentList({ content, header, footer, renderStepFooter }: ContentListProps): ReactNode {
  const { equipment, purpose, scope, steps, references } = content;
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  return (
    <FlashList
      data={steps}
      keyExtractor={(step) => step.id}
      getItemType={(step) => (step.photo ? 'photo' : 'text')}
      renderItem={({ item, index }) => (
        <View style={styles.step}>
          <StepCard
            step={item}
            stepNumber={index + 1}
            safetyNotes={listStepSafetyNotes(content, item.id)}
            footer={renderStepFooter?.(item.id)}
          />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SafetyOverview content={content}>
            {equipment || purpose || scope ? (
              <Card>
                <LabelledValue label="Equipment" value={equipment} />
                <LabelledValue label="Purpose" value={purpose} />
                <LabelledValue label="Scope" value={scope} />
              </Card>
            ) : null}
          </SafetyOverview>
          <Section title="Steps" detail={formatStepCounts(content)}>
            {steps.length === 0 && <Text color="textMuted">No steps yet</Text>}
          </Section>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {references.length > 0 && (
            <Section title="References">
              {references.map((reference) => (
                <ReferenceCard key={reference.id} reference={reference} />
              ))}
            </Section>
          )}
          {content.unassignedText !== '' && (
            <Section title="Other imported text">
              <Card>
                <Text>{content.unassignedText}</Text>
              </Card>
            </Section>
          )}
          <Section title="Filed under">
            <Card>
              <LabelledValue label="Document type" value={DOCUMENT_TYPE_LABELS[content.documentType]} />
              <LabelledValue label="Category" value={content.category?.name ?? ''} />
              <LabelledValue label="Tags" value={content.tags.join(', ')} />
              <LabelledValue label="Imported from" value={content.importedRevisionLabel} />
            </Card>
          </Section>
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingTop: 4 },
  step: { paddingTop: 10 },
  footer: { gap: 16, paddingTop: 16 },
});
