import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { ExportFailureBanner } from '../export/export-failure-banner';
import { ExportProgressView } from '../export/export-progress';
import { PaperSizeControl, usePaperSizeChoice } from '../export/paper-size-choice';
import { useExport } from '../export/use-export';
import { createLabelsFile } from './create-labels-file';
import { LabelPicker } from './label-picker';

/** With the parameter `sopId`, that SOP starts selected. */
export function LabelsScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId?: string }>();
  const [sopIds, setSopIds] = useState(sopId ? [sopId] : []);
  const [paperSize, choosePaperSize] = usePaperSizeChoice();
  const { progress, failure, startExport, cancelExport } = useExport();
  const isEmpty = sopIds.length === 0;

  function exportSheet(destination: 'share' | 'print'): void {
    startExport({ destination, createFile: (context) => createLabelsFile(context, sopIds, paperSize) });
  }

  const header = (
    <View style={styles.header}>
      <Text variant="caption" color="textMuted">
        Cut a label out and fix it to the machine. It always opens the current approved revision, so it never
        needs reprinting.
      </Text>
      <PaperSizeControl value={paperSize} onChange={choosePaperSize} />
    </View>
  );
  const footer = (
    <>
      <Button
        label={isEmpty ? 'Select procedures' : `Print ${formatCount(sopIds.length, 'label')}`}
        icon={Printer}
        isDisabled={isEmpty}
        isBusy={progress !== null}
        onPress={() => exportSheet('print')}
        style={styles.primaryButton}
      />
      <IconButton
        variant="large"
        icon={Share}
        label="Share as PDF"
        isDisabled={isEmpty || progress !== null}
        onPress={() => exportSheet('share')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader title="QR labels" />
      {failure && (
        <View style={styles.failure}>
          <ExportFailureBanner failure={failure} />
        </View>
      )}
      {progress ? (
        <ExportProgressView progress={progress} onCancel={cancelExport} />
      ) : (
        <LabelPicker selectedSopIds={sopIds} onChange={setSopIds} header={header} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 12 },
  failure: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  primaryButton: { flex: 1 },
});
