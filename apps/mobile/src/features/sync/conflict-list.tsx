import { markConflictSeen, type Conflict } from '@sop/client';
import { canEditDraft, type ConflictEvent, type Revision, type SopState } from '@sop/domain';
import Check from 'lucide-react-native/icons/check';
import GitMerge from 'lucide-react-native/icons/git-merge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { usePermission } from '../../data/use-permission';
import { useIsTeam } from '../../data/use-team-query';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { MediaImage } from '../../ui/sop/photo';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import {
  formatConflictAlert,
  isOpenConflict,
  isSeriousConflict,
  restoreConflict,
  useConflicts,
} from './use-conflicts';

const CAUSE_MESSAGES: Record<ConflictEvent['cause'], string> = {
  concurrent_edit: 'It was changed on two phones at once.',
  item_removed: 'It was edited on one phone and removed on another.',
  code_taken: 'Another procedure took this code first, so this one got the next free code.',
};
const STEP_ORDER_MESSAGE =
  'Steps were added or moved on two phones at once. Check that each is in its place. A step that an order leaves out goes last.';

function ConflictValue({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

interface ConflictListProps {
  conflicts: Conflict[];
  /** Absent when the draft cannot be edited. */
  onRestore?(conflict: Conflict): void;
  /** True for a revision that is approved or discarded, whose conflicts raise no banner. */
  isRevisionClosed?: boolean;
}

/** It keeps its own state, because a sheet's content does not receive the conflicts again. */
function SeenButton({ conflict: { event, subject, isSeen } }: { conflict: Conflict }): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  const [wasMarked, setWasMarked] = useState(false);
  if (isSeen || wasMarked) return <Badge tone="neutral" icon={Check} label="Seen" />;

  async function markSeen(): Promise<void> {
    await markConflictSeen(client, event);
    setWasMarked(true);
  }

  return (
    <Button
      variant="text"
      label="Mark as seen"
      accessibilityLabel={`Mark as seen, ${subject}`}
      onPress={() => runAction(markSeen)}
    />
  );
}

function ConflictCard({
  conflict,
  onRestore,
  isRevisionClosed,
}: { conflict: Conflict } & Omit<ConflictListProps, 'conflicts'>): ReactNode {
  const styles = useStyles();
  const { event, subject, losingText, losingPhoto, currentText, isRestored } = conflict;
  const isSerious = isSeriousConflict(conflict);
  const color = isSerious ? 'danger' : 'attention';
  const isRestorable = onRestore !== undefined && !isRestored;
  return (
    <View style={[styles.card, isSerious && styles.seriousCard]}>
      <View style={[styles.header, isSerious && styles.seriousHeader]}>
        <View style={styles.titleRow}>
          <Icon icon={isSerious ? TriangleAlert : GitMerge} size={18} color={color} />
          <Text
            role="heading"
            variant="labelStrong"
            color={color}
            style={styles.title}
          >{`Conflict · ${subject}`}</Text>
        </View>
        <Text variant="caption" color={color}>
          {event.fieldPath === 'stepOrder' ? STEP_ORDER_MESSAGE : CAUSE_MESSAGES[event.cause]}
        </Text>
      </View>
      <View style={styles.body}>
        {isRestorable && currentText !== '' && <ConflictValue label="In the draft now" text={currentText} />}
        <ConflictValue
          label={isRestored ? 'Set aside at first' : 'Set aside'}
          text={losingText || (losingPhoto ? 'This photo' : '(empty)')}
        />
        {losingPhoto && <MediaImage photo={losingPhoto} fit="contain" style={styles.photo} />}
        {isRestored && <Badge tone="neutral" icon={Check} label="Back in the draft" />}
        {isRestorable && event.cause !== 'code_taken' && (
          <Button
            variant="secondary"
            label="Use this instead"
            accessibilityLabel={`Use this instead, ${subject}`}
            onPress={() => onRestore(conflict)}
          />
        )}
        {!isRestored && !isRevisionClosed && <SeenButton conflict={conflict} />}
      </View>
    </View>
  );
}

export function ConflictList({ conflicts, ...props }: ConflictListProps): ReactNode {
  return conflicts.map((conflict) => <ConflictCard key={conflict.event.id} conflict={conflict} {...props} />);
}

/** The conflicts in the change summary of `revision`. */
export function RevisionConflicts({ state, revision }: { state: SopState; revision: Revision }): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  const isRevisionOpen = state.openRevision?.id === revision.id;
  const isEditable = usePermission('editDrafts') && canEditDraft(state) && isRevisionOpen;
  return (
    <ConflictList
      conflicts={useConflicts(revision)}
      isRevisionClosed={!isRevisionOpen}
      onRestore={isEditable ? (conflict) => runAction(() => restoreConflict(client, conflict)) : undefined}
    />
  );
}

/** Sums up those of `conflicts` that are still open. It renders nothing without any. */
export function ConflictBanner({ conflicts, onView }: { conflicts: Conflict[]; onView(): void }): ReactNode {
  const isTeam = useIsTeam();
  const openConflicts = conflicts.filter(isOpenConflict);
  if (openConflicts.length === 0) return null;
  const isSerious = openConflicts.some(isSeriousConflict);
  return (
    <Banner
      tone={isSerious ? 'danger' : 'attention'}
      icon={isSerious ? TriangleAlert : GitMerge}
      title={formatConflictAlert(openConflicts, isTeam)}
      action={{ label: 'View', onPress: onView }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  seriousCard: { borderColor: colors.danger },
  header: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.attentionSubtle,
  },
  seriousHeader: { backgroundColor: colors.dangerSubtle },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  body: { gap: 10, padding: 12 },
  photo: { height: 180 },
}));
