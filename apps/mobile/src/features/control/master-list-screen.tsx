import { countPurgedSops, countSops } from '@sop/client';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ExportScroll } from '../export/export-body';
import { useExport } from '../export/use-export';
import { CountCard } from './count-card';
import { createMasterListFile } from './record-files';
import { StaleRecordsBanner } from './stale-records-banner';

const TITLE = 'Master list';

export function MasterListScreen(): ReactNode {
  const canReadDrafts = usePermission('readDrafts');
  const fileExport = useExport();
  const query = useClientQuery(['masterListOverview'], async (client) => ({
    ...(await countSops(client)),
    purged: await countPurgedSops(client),
  }));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;

  const { library, archive, trash, purged } = query.data;
  return (
    <Screen
      footer={
        <Button
          label="Share CSV"
          icon={Share}
          isBusy={fileExport.progress !== null}
          onPress={() =>
            fileExport.startExport({
              destination: 'share',
              createFile: ({ client }) => createMasterListFile(client),
            })
          }
          style={styles.primaryButton}
        />
      }
    >
      <ScreenHeader title={TITLE} />
      <ExportScroll fileExport={fileExport}>
        <Text>
          {`A spreadsheet of every procedure${canReadDrafts ? '' : ' that has been approved'}, with its status, revision, approval and next review.`}
        </Text>
        <StaleRecordsBanner />
        <Section title="In this list">
          <CountCard
            rows={[
              ['In the Library', library],
              ['Archived', archive],
              ['In Trash', trash],
              ['Erased from Trash', purged],
            ]}
          />
          <Text variant="caption" color="textMuted">
            A code or title that Excel would turn into a number, a date or a formula starts with an
            apostrophe.
          </Text>
        </Section>
      </ExportScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
});
