import type { ExportProgress } from '@sop/documents/export';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeepAwake } from '../../services/use-keep-awake';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PageDrawing } from './page-drawing';

const STAGE_LABELS: Record<ExportProgress['stage'], string> = {
  photos: 'Gathering the content',
  layout: 'Laying out the pages',
  stamp: 'Marking each page',
};

interface ExportProgressViewProps {
  progress: ExportProgress;
  watermark?: string | null;
  onCancel(): void;
}

/** Cancel is here, not in the bottom bar, where the second tap of a double tap would hit it. */
export function ExportProgressView({
  progress,
  watermark = null,
  onCancel,
}: ExportProgressViewProps): ReactNode {
  useKeepAwake();
  const percentage = Math.round(progress.fraction * 100);
  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <PageDrawing watermark={watermark} width={120} />
      <View style={styles.status}>
        <Text role="heading" aria-live="polite" variant="title" style={styles.text}>
          {STAGE_LABELS[progress.stage]}
        </Text>
        <ProgressBar label="Export progress" value={percentage} total={100} />
        <Text variant="label" color="textMuted" style={styles.text}>
          {`${percentage}% · Stay on this screen`}
        </Text>
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} style={styles.cancel} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 20 },
  status: { width: '100%', maxWidth: 300, gap: 12 },
  text: { textAlign: 'center' },
  cancel: { minWidth: 160 },
});
