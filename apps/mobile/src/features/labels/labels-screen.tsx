import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { ExportListFrame } from '../export/export-body';
import { PaperSizeControl, usePaperSizeChoice } from '../export/paper-size-choice';
import { useExport } from '../export/use-export';
import { createLabelsFile } from './create-labels-file';
import { LabelPicker } from './label-picker';

/** With the parameter `sopId`, that SOP starts selected. */
export function LabelsScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId?: string }>();
  const [sopIds, setSopIds] = useState(sopId ? [sopId] : []);
  const [paperSize, choosePaperSize] = usePaperSizeChoice();
  const fileExport = useExport();
  const isBusy = fileExport.progress !== null;
  const isEmpty = sopIds.length === 0;

  function exportSheet(destination: 'share' | 'print'): void {
    fileExport.startExport({
      destination,
      createFile: (context) => createLabelsFile(context, sopIds, paperSize),
    });
  }

  const header = (
    <View style={styles.header}>
      <Text variant="caption" color="textMuted">
        Cut a label out and fix it to the machine. It always opens the current approved revision, so it never
        needs reprinting.
      </Text>
      <Text variant="captionStrong" color="textMuted">
        Paper size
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
        isBusy={isBusy}
        onPress={() => exportSheet('print')}
        style={styles.primaryButton}
      />
      <IconButton
        variant="large"
        icon={Share}
        label="Share as PDF"
        isDisabled={isEmpty || isBusy}
        onPress={() => exportSheet('share')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader title="QR labels" />
      <ExportListFrame fileExport={fileExport}>
        <LabelPicker selectedSopIds={sopIds} onChange={setSopIds} header={header} />
      </ExportListFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 12 },
  primaryButton: { flex: 1 },
});
