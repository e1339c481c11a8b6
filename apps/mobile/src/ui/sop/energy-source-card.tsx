import { formatEnergySourceLabel, formatEnergyTypeAndMagnitude, type EnergySource } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../card';
import { preventLineBreaksInFacts } from '../prevent-line-breaks';
import { Text } from '../text';
import { LabelledValue } from './labelled-value';
import { PhotoView } from './photo';
import { highlightPlaceholders } from './placeholder-text';
import { StepNumber } from './step-number';

export function EnergySourceCard({ source }: { source: EnergySource }): ReactNode {
  const label = formatEnergySourceLabel(source);
  return (
    <Card>
      <View style={styles.header}>
        <StepNumber value={label} />
        <Text variant="heading" style={styles.title}>
          {highlightPlaceholders(preventLineBreaksInFacts(formatEnergyTypeAndMagnitude(source)))}
        </Text>
      </View>
      <LabelledValue label="Isolation point" value={source.isolationPoint} />
      <LabelledValue label="Method" value={source.method} />
      <LabelledValue label="Verification" value={source.verification} />
      {source.photo && <PhotoView photo={source.photo} label={`Photo of energy source ${label}`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
