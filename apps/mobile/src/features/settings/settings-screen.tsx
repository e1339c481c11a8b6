import { countSops, setDisplayName, setPreference } from '@sop/client';
import { hasPermission, PAPER_SIZE_LABELS, PAPER_SIZES } from '@sop/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Shapes from 'lucide-react-native/icons/shapes';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient, useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useClientQuery, useWorkspace, useWorkspaceCaption } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { useServices } from '../../services/services-context';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenScroll, TabHeader } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { AccountRow } from '../account/account-row';
import { BackupCopySettings } from '../backup/backup-copy-settings';
import { BackupSettings } from '../backup/backup-settings';
import { useBackupStatus } from '../backup/backup-state';
import { promptForName } from '../identity/use-require-name';
import { VoiceSettings } from '../voice/voice-settings';
import { TeamExitRow, TeamSettings } from './team-settings';
import { usePaperSize } from './use-paper-size';
import { WorkspaceNameRow } from './workspace-name-row';

function formatSopCount(sopCount: number | undefined): string | undefined {
  if (sopCount === undefined) return undefined;
  return sopCount === 0 ? 'Empty' : formatCount(sopCount, 'procedure');
}

function formatCategoryCount(categoryCount: number): string {
  if (categoryCount === 0) return 'None yet';
  return categoryCount === 1 ? '1 category' : `${categoryCount} categories`;
}

function SoloSettings(): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { displayName } = useWorkspace().member;
  return (
    <Section title="On this phone">
      <ListGroup>
        <ListRow
          icon={UserRound}
          title="Your name"
          description={displayName || 'Not set yet'}
          onPress={() =>
            runAction(() => promptForName(dialogs, displayName, (name) => setDisplayName(client, name)))
          }
        />
        <WorkspaceNameRow />
      </ListGroup>
      <Text variant="caption" color="textMuted">
        You are both author and approver on this device, and each approval says so.
      </Text>
    </Section>
  );
}

function ProcedureSettings(): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { member, categories } = useWorkspace();
  const paperSize = usePaperSize();
  const { data: sopCounts } = useClientQuery(['sopCounts'], countSops);

  async function choosePaperSize(): Promise<void> {
    const chosenSize = await dialogs.choose({
      title: 'Paper size',
      choices: PAPER_SIZES.map((value) => ({
        value,
        label: PAPER_SIZE_LABELS[value],
        isSelected: value === paperSize,
      })),
    });
    if (chosenSize) await setPreference(client, 'paperSize', chosenSize);
  }

  return (
    <Section title="Procedures">
      <ListGroup>
        {hasPermission(member, 'manageWorkspace') && (
          <ListRow
            icon={Shapes}
            title="Categories"
            description={formatCategoryCount(categories.length)}
            onPress={() => router.navigate('/categories')}
          />
        )}
        <ListRow
          icon={FileText}
          title="Paper size"
          description={PAPER_SIZE_LABELS[paperSize]}
          onPress={() => runAction(choosePaperSize)}
        />
        <ListRow
          icon={Sheet}
          title="Master list"
          description="Every procedure, as a spreadsheet"
          onPress={() => router.navigate('/master-list')}
        />
        <ListRow
          icon={Archive}
          title="Archive"
          description={formatSopCount(sopCounts?.archive)}
          onPress={() => router.navigate('/archive')}
        />
        {hasPermission(member, 'readDrafts') && (
          <ListRow
            icon={Trash2}
            title="Trash"
            description={formatSopCount(sopCounts?.trash)}
            onPress={() => router.navigate('/trash')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function WorkspaceSettings(): ReactNode {
  const { mode, member } = useWorkspace();
  if (member.isReadOnly) return <BackupCopySettings />;
  return mode === 'team' ? <TeamSettings /> : <SoloSettings />;
}

function useStorageNote(): string {
  const { mode, member } = useWorkspace();
  const { data: backupStatus } = useBackupStatus();
  if (member.isReadOnly) return 'This copy is stored on this phone.';
  if (mode === 'team') return 'This team’s procedures are stored on this phone and on its server.';
  return backupStatus?.isEnabled
    ? 'Your procedures are stored on this phone, and backed up to your OneDrive.'
    : 'Your procedures are stored on this phone. Removing the app erases them.';
}

export function SettingsScreen(): ReactNode {
  const canEditDrafts = usePermission('editDrafts');
  const { device } = useServices();
  const { account } = useSessionState();
  const { mode, member } = useWorkspace();
  const storageNote = useStorageNote();
  return (
    <Screen>
      <TabHeader title="Settings" caption={useWorkspaceCaption()} />
      <ScreenScroll>
        <ListGroup>
          <AccountRow />
          {account && (
            <ListRow
              icon={Layers}
              title="Workspaces"
              description="Switch, join or create a team"
              onPress={() => router.navigate('/teams')}
            />
          )}
        </ListGroup>
        <BackupSettings />
        <WorkspaceSettings />
        <ProcedureSettings />
        {canEditDrafts && (
          <Section title="Voice">
            <VoiceSettings />
          </Section>
        )}
        {mode === 'team' && !member.isReadOnly && <TeamExitRow />}
        <Text variant="caption" color="textMuted" style={styles.about}>
          SOP Builder {device.appVersion}
          {'\n'}
          {storageNote}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { textAlign: 'center' } });
