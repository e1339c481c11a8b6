import { findUnfinishedRun, getRevisionView, type RevisionView } from '@sop/client';
import { formatTitle } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { Badge } from '../../ui/badge';
import { Button, IconButton } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { StatusBadge } from '../../ui/sop/badges';
import { ContentList } from '../../ui/sop/content-list';
import { formatRevisionReference, SopHeading } from '../../ui/sop/sop-heading';
import { routes } from '../navigation/routes';
import { OpenProblems } from '../records/open-problems';
import { getPrimaryAction } from './primary-action';
import { RevisionBanners } from './revision-banners';
import { showSopMenu } from './sop-menu';
import { useActionContext } from './use-action-context';

function HeaderBadge({ view: { status, state } }: { view: RevisionView }): ReactNode {
  if (status === 'archived' && state.deletion) return <Badge label="Deleted" icon={Trash2} tone="neutral" />;
  return status !== 'approved' && <StatusBadge status={status} />;
}

function SopDetail({ view, hasUnfinishedRun }: { view: RevisionView; hasUnfinishedRun: boolean }): ReactNode {
  const { sopId, revision, status, content, category } = view;
  const context = useActionContext(view);
  const { runAction } = useAction();
  const primaryAction = getPrimaryAction(context, hasUnfinishedRun);
  const openPrint = (): void => router.navigate(routes.export(sopId, revision.id, 'print'));

  return (
    <Screen
      footer={
        primaryAction ? (
          <>
            <Button
              label={primaryAction.label}
              icon={primaryAction.icon}
              onPress={() => runAction(() => primaryAction.run(context))}
              style={styles.primaryButton}
            />
            <IconButton variant="large" icon={Printer} label="Print" onPress={openPrint} />
          </>
        ) : (
          <Button
            variant="secondary"
            icon={Printer}
            label="Print"
            onPress={openPrint}
            style={styles.primaryButton}
          />
        )
      }
    >
      {/* A status that forbids use stays in view while the steps scroll. */}
      <ScreenHeader badge={<HeaderBadge view={view} />}>
        <IconButton icon={History} label="History" onPress={() => router.navigate(routes.history(sopId))} />
        <IconButton
          icon={Share}
          label="Export or share"
          onPress={() => router.navigate(routes.export(sopId, revision.id))}
        />
        <IconButton
          icon={Ellipsis}
          label="More actions"
          onPress={() => runAction(() => showSopMenu(context))}
        />
      </ScreenHeader>
      <ContentList
        content={{ ...content, category }}
        header={
          <View style={styles.header}>
            <SopHeading
              isLarge
              reference={formatRevisionReference(content.code, revision.number)}
              title={formatTitle(content)}
              badge={status === 'approved' && <StatusBadge status={status} />}
            />
            <RevisionBanners view={view} />
            <OpenProblems sopId={sopId} />
          </View>
        }
      />
    </Screen>
  );
}

export function SopDetailScreen(): ReactNode {
  const { sopId, revisionId } = useLocalSearchParams<{ sopId: string; revisionId?: string }>();
  const query = useClientQuery(['sopDetail', sopId, revisionId], async (client) => ({
    view: await getRevisionView(client, sopId, revisionId),
    hasUnfinishedRun: (await findUnfinishedRun(client, sopId)) !== null,
  }));
  return query.isSuccess ? <SopDetail {...query.data} /> : <QueryFallbackScreen query={query} />;
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  primaryButton: { flex: 1 },
});
