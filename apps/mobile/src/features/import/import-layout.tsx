import { Stack } from 'expo-router';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useClient } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { useTheme } from '../../ui/theme';
import { AuthorGate } from '../create/author-gate';
import { hasPendingDocuments, ImportBatch } from './import-batch';

const ImportBatchContext = createContext<ImportBatch | null>(null);

export function useImportBatch(): ImportBatch {
  const batch = useContext(ImportBatchContext);
  if (!batch) throw new Error('useImportBatch requires an ImportLayout ancestor');
  return batch;
}

/** Holds the documents for the list and its previews. Leaving the list discards those without a draft. */
export function ImportLayout(): ReactNode {
  const client = useClient();
  const { imageEncoder } = useServices();
  const { colors } = useTheme();
  const [batch] = useState(() => new ImportBatch(client, imageEncoder));
  const isPending = useStore(batch.store, hasPendingDocuments);
  useEffect(() => () => batch.cancelReading(), [batch]);
  return (
    <AuthorGate title="Import">
      {/* The swipe of iOS pops this layout from the outer stack, without the list's confirmation. */}
      <Stack.Screen options={{ gestureEnabled: !isPending }} />
      <ImportBatchContext value={batch}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      </ImportBatchContext>
    </AuthorGate>
  );
}
