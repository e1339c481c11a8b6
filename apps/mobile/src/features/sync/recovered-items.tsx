import { listRecoveredItems, type RecoveredItem, type WaitingKind } from '@sop/client';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { useClientQuery } from '../../data/use-client-query';
import { useIsTeam } from '../../data/use-team-query';
import { Banner } from '../../ui/banner';
import { routes } from '../navigation/routes';
import { CHANGE_LABELS, RECOVERY_MESSAGES } from './sync-texts';

export function formatRecoveredTitle({ sopId, title, editedContent }: RecoveredItem): string {
  return sopId === null ? 'Name or categories' : title || editedContent?.title || 'A procedure';
}

/** Returns text such as "Edits, submission". */
export function formatRecoveredKinds({ events, editedContent, editedSettings }: RecoveredItem): string {
  const kinds: WaitingKind[] = events.map(({ kind }) => kind);
  if (editedContent) kinds.unshift('draftEdited');
  if (editedSettings) kinds.unshift('settingsEdited');
  return [...new Set(kinds)]
    .map((kind, index) => (index === 0 ? CHANGE_LABELS[kind] : CHANGE_LABELS[kind].toLowerCase()))
    .join(', ');
}

export function openRecoveredItem({ changeIds: [changeId = ''] }: RecoveredItem): void {
  router.navigate(routes.recovered(changeId));
}

/** Says on an SOP's own screens that something done to it did not take effect. */
export function RecoveredBanners({ sopId }: { sopId: string }): ReactNode {
  const { data: items = [] } = useClientQuery(['recoveredItems'], listRecoveredItems);
  const outcome = useIsTeam() ? 'did not reach the team' : 'did not sync';
  return items
    .filter((item) => item.sopId === sopId)
    .map((item) => (
      <Banner
        key={item.changeIds[0]}
        tone="danger"
        icon={CloudAlert}
        title={`${formatRecoveredKinds(item)} ${outcome}`}
        message={RECOVERY_MESSAGES[item.reason]}
        action={{ label: 'View', onPress: () => openRecoveredItem(item) }}
      />
    ));
}
