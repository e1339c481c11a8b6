import type { RevisionSummary } from '@sop/client';
import { formatDateTime, type Revision, type SopState } from '@sop/domain';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePermission } from '../../data/use-permission';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { preventLineBreaksInFacts } from '../../ui/prevent-line-breaks';
import { StatusBadge } from '../../ui/sop/badges';
import { Text } from '../../ui/text';
import { createStyles, type ColorName } from '../../ui/theme';
import { routes } from '../navigation/routes';
import { formatChangeSummary } from '../reviews/revision-texts';
import { UnsyncedBadge, useUnsyncedKind } from '../sync/unsynced-events';
import {
  getChangeSummary,
  listIncidents,
  listSignatureLines,
  type RevisionIncident,
} from './revision-entries';

const INCIDENT_ICON_SIZE = 17;
const INCIDENT_ICON_GAP = 8;

const INCIDENT_APPEARANCES: Record<
  RevisionIncident['kind'],
  { verb: string; icon: LucideIcon; color: ColorName }
> = {
  reviewReturned: { verb: 'Returned', icon: Undo2, color: 'attention' },
  reviewWithdrawn: { verb: 'Withdrawn', icon: CircleSlash, color: 'textMuted' },
  revisionSuspended: { verb: 'Suspended', icon: OctagonX, color: 'danger' },
  revisionReinstated: { verb: 'Reinstated', icon: ShieldCheck, color: 'success' },
};

function IncidentList({ revision }: { revision: Revision }): ReactNode {
  const styles = useStyles();
  return listIncidents(revision).map((incident) => {
    const { verb, icon, color } = INCIDENT_APPEARANCES[incident.kind];
    return (
      <View key={incident.id} style={styles.incident}>
        <View style={styles.incidentHeader}>
          <Icon icon={icon} size={INCIDENT_ICON_SIZE} color={color} />
          <Text
            variant="captionStrong"
            color={color}
            style={styles.incidentTitle}
          >{`${verb} by ${incident.actor.name}`}</Text>
        </View>
        <View style={styles.incidentDetails}>
          {'reason' in incident && <Text variant="caption">{preventLineBreaksInFacts(incident.reason)}</Text>}
          <Text variant="caption" color="textMuted">
            {formatDateTime(incident.time)}
          </Text>
        </View>
      </View>
    );
  });
}

/** A reader's device does not know how far an open revision has come, and holds none of its text. */
function RevisionInProgressCard({ revision: { number, start } }: { revision: Revision }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.summaryCard}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">{`Rev ${number}`}</Text>
        <Badge tone="neutral" icon={PencilLine} label="In progress" />
      </View>
      <Text>You can open it once it is approved.</Text>
      <Text
        variant="caption"
        color="textMuted"
      >{`Started by ${start.actor.name}\n${formatDateTime(start.time)}`}</Text>
    </Card>
  );
}

export function RevisionCard({ state, summary }: { state: SopState; summary: RevisionSummary }): ReactNode {
  const styles = useStyles();
  const { revision, status } = summary;
  const { sopId } = revision.start;
  const unsyncedKind = useUnsyncedKind(state, revision);
  if (!usePermission('readDrafts') && !revision.approval)
    return <RevisionInProgressCard revision={revision} />;

  const renderLink = (label: string, href: Href): ReactNode => (
    <Button
      variant="text"
      label={label}
      accessibilityLabel={`${label} rev ${revision.number}`}
      onPress={() => router.navigate(href)}
    />
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">{`Rev ${revision.number}`}</Text>
        <StatusBadge status={status} />
      </View>
      {unsyncedKind && <UnsyncedBadge kind={unsyncedKind} />}
      <Text>{preventLineBreaksInFacts(formatChangeSummary(revision.number, getChangeSummary(summary)))}</Text>
      <View>
        {listSignatureLines(summary).map((line) => (
          <Text key={line} variant="caption" color="textMuted">
            {line}
          </Text>
        ))}
      </View>
      <IncidentList revision={revision} />
      <View style={styles.links}>
        {renderLink('Open', routes.detail(sopId, revision.id))}
        {revision.previousRevisionId !== null && renderLink('Compare', routes.compare(sopId, revision.id))}
        {renderLink('Export', routes.export(sopId, revision.id))}
      </View>
    </Card>
  );
}

export function DiscardedRevisionNote({ revision }: { revision: Revision }): ReactNode {
  const { discard } = revision;
  return (
    <View style={useStyles().discarded}>
      <View>
        <Text variant="label" color="textMuted">{`Draft rev ${revision.number} discarded`}</Text>
        <Text variant="caption" color="textMuted">
          {discard
            ? [discard.actor.name, formatDateTime(discard.time)].filter(Boolean).join(' · ')
            : `A rev ${revision.number} from another phone replaced this draft.`}
        </Text>
      </View>
      <IncidentList revision={revision} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 6, paddingBottom: 2 },
  summaryCard: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  incident: { marginTop: 2, paddingTop: 8, borderTopWidth: 1, borderColor: colors.border },
  incidentHeader: { flexDirection: 'row', alignItems: 'center', gap: INCIDENT_ICON_GAP },
  incidentTitle: { flex: 1 },
  incidentDetails: { paddingLeft: INCIDENT_ICON_SIZE + INCIDENT_ICON_GAP },
  // The negative margins cancel the buttons' padding, which aligns their labels with the text above.
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginHorizontal: -8, marginTop: -6 },
  discarded: { gap: 6, paddingHorizontal: 15, paddingTop: 17, paddingBottom: 10 },
}));
