import { findUnfinishedRun, getRevisionView, type RevisionView } from '@sop/client';
import { formatTitle, STATUS_LABELS } from '@sop/domain';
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
import { Badge, type BadgeProps } from '../../ui/badge';
import { Button, IconButton } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { STATUS_APPEARANCES } from '../../ui/sop/badges';
import { ContentList } from '../../ui/sop/content-list';
import { formatRevisionReference, SopHeading } from '../../ui/sop/sop-heading';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { routes } from '../navigation/routes';
import { OpenProblems } from '../records/open-problems';
import { getPrimaryAction } from './primary-action';
import { RevisionBanners } from './revision-banners';
import { showSopMenu } from './sop-menu';
import { useActionContext } from './use-action-context';

function getStatusBadge({ status, state }: RevisionView): BadgeProps {
  if (status === 'archived' && state.deletion) return { label: 'Deleted', icon: Trash2, tone: 'neutral' };
  return { label: STATUS_LABELS[status], ...STATUS_APPEARANCES[status] };
}

function SopDetail({ view, hasUnfinishedRun }: { view: RevisionView; hasUnfinishedRun: boolean }): ReactNode {
  const { sopId, revision, status, content, category } = view;
  const context = useActionContext(view);
  const { runAction } = useAction();
  const isLargeText = useIsLargeText();
  const statusBadge = getStatusBadge(view);
  // A status that forbids use stays in view while the steps scroll. In large text only its label fits the header.
  const isStatusPinned = status !== 'approved';
  const isBadgePinned = isStatusPinned && !isLargeText;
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
      <ScreenHeader
        badge={isBadgePinned && <Badge {...statusBadge} />}
        title={isStatusPinned && isLargeText ? statusBadge.label : undefined}
      >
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
              badge={!isBadgePinned && <Badge {...statusBadge} />}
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
