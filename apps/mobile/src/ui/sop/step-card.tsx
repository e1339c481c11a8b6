import { formatReadingLimits, type SafetyNote, type Step } from '@sop/domain';
import Gauge from 'lucide-react-native/icons/gauge';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../card';
import { Icon } from '../icon';
import { preventLineBreaksInFacts } from '../prevent-line-breaks';
import { Text } from '../text';
import { CriticalBadge } from './badges';
import { PhotoView } from './photo';
import { highlightPlaceholders } from './placeholder-text';
import { SafetyNoteCard } from './safety-note-card';
import { StepNumber } from './step-number';

interface StepCardProps {
  step: Step;
  stepNumber: number;
  safetyNotes: SafetyNote[];
  /** Shown at the end of the card. */
  footer?: ReactNode;
}

/** A step for reading, under its section title and its safety notes. */
export function StepCard({ step, stepNumber, safetyNotes, footer }: StepCardProps): ReactNode {
  return (
    <View style={styles.step}>
      {step.sectionTitle ? (
        <Text role="heading" variant="labelStrong" color="primary" style={styles.sectionTitle}>
          {step.sectionTitle}
        </Text>
      ) : null}
      {safetyNotes.map((note) => (
        <SafetyNoteCard key={note.id} note={note} />
      ))}
      <Card>
        <View style={styles.row}>
          <StepNumber value={stepNumber} />
          <View style={styles.texts}>
            {step.isCritical && <CriticalBadge />}
            <Text color={step.text ? 'text' : 'textMuted'}>
              {highlightPlaceholders(preventLineBreaksInFacts(step.text || 'No text yet'))}
            </Text>
          </View>
        </View>
        {step.photo && <PhotoView photo={step.photo} label={`Photo of step ${stepNumber}`} />}
        {step.checklist.map((item) => (
          <View key={item.id} style={styles.row}>
            <View style={styles.checkbox}>
              <Icon icon={item.reading ? Gauge : Square} size={20} color="textMuted" />
            </View>
            <View style={styles.checkText}>
              <Text>{highlightPlaceholders(preventLineBreaksInFacts(item.text))}</Text>
              {item.reading && (
                <Text variant="captionStrong" color="textMuted">
                  {formatReadingLimits(item.reading)}
                </Text>
              )}
            </View>
          </View>
        ))}
        {footer}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 10 },
  sectionTitle: { marginTop: 6 },
  row: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 6, paddingTop: 2 },
  checkbox: { width: 28, alignItems: 'center', paddingTop: 1 },
  checkText: { flex: 1 },
});
