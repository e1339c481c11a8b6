import { formatDateTime, type MemberLogEntry } from '@sop/domain';
import type { LucideIcon } from 'lucide-react-native';
import Factory from 'lucide-react-native/icons/factory';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { useServices } from '../../../services/services-context';
import { GroupedList } from '../../../ui/grouped-list';
import { ListRow } from '../../../ui/list';
import { Screen, ScreenHeader } from '../../../ui/screen';
import type { Tone } from '../../../ui/theme';
import { ServerFallbackScreen } from '../../account/server-failure';
import { formatRoles } from '../roles';
import { useRosterQuery } from '../use-owner-queries';

interface EntryAppearance {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

function describeEntry({
  action,
  actorName,
  memberName,
  previousRoles,
  roles,
}: MemberLogEntry): EntryAppearance {
  const oldRoles = formatRoles(previousRoles);
  const newRoles = formatRoles(roles);
  switch (action) {
    case 'team_created':
      return {
        icon: Factory,
        tone: 'primary',
        title: `${actorName} created the team`,
        detail: `As ${newRoles}`,
      };
    case 'joined':
      return {
        icon: UserRoundPlus,
        tone: 'success',
        title: `${memberName} joined`,
        detail: `As ${newRoles}`,
      };
    case 'roles_changed':
      return {
        icon: UserRoundCog,
        tone: 'info',
        title: `${actorName} changed the roles of ${memberName}`,
        detail: `From ${oldRoles} to ${newRoles}`,
      };
    case 'removed':
      return {
        icon: UserRoundX,
        tone: 'danger',
        title: `${actorName} removed ${memberName}`,
        detail: `Was ${oldRoles}`,
      };
    case 'left':
      return { icon: LogOut, tone: 'neutral', title: `${memberName} left`, detail: `Was ${oldRoles}` };
    case 'account_deleted':
      return {
        icon: LogOut,
        tone: 'neutral',
        title: `${memberName} deleted their account`,
        detail: `Was ${oldRoles}`,
      };
  }
}

export function MemberLogScreen(): ReactNode {
  const { clock } = useServices();
  const query = useRosterQuery();
  if (!query.isSuccess) return <ServerFallbackScreen query={query} title="Member log" />;

  function renderEntry(entry: MemberLogEntry): ReactNode {
    const { detail, ...rowProps } = describeEntry(entry);
    return (
      <ListRow {...rowProps} description={`${detail}\n${formatDateTime(clock.getLocalTime(entry.timeMs))}`} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Member log" />
      <GroupedList items={query.data.log} getKey={({ id }) => id} renderItem={renderEntry} />
    </Screen>
  );
}
