import { countSops, renameWorkspace, setPreference } from '@sop/client';
import { MAX_NAME_LENGTH, PAPER_SIZE_LABELS, PAPER_SIZES } from '@sop/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Factory from 'lucide-react-native/icons/factory';
import FileText from 'lucide-react-native/icons/file-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useClientQuery, useWorkspace, useWorkspaceCaption } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenScroll, TabHeader } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { promptForName } from '../identity/use-require-name';
import { VoiceSettings } from '../voice/voice-settings';
import { usePaperSize } from './use-paper-size';

function formatSopCount(sopCount: number | undefined): string | undefined {
  if (sopCount === undefined) return undefined;
  return sopCount === 0 ? 'Empty' : formatCount(sopCount, 'procedure');
}

export function SettingsScreen(): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { device } = useServices();
  const { runAction } = useAction();
  const { name, member, categories } = useWorkspace();
  const paperSize = usePaperSize();
  const { data: sopCounts } = useClientQuery(['sopCounts'], countSops);

  function promptForWorkspaceName(): Promise<boolean> {
    return dialogs.promptText({
      title: 'Workspace name',
      message: 'Your plant, site or company. It is printed on exports.',
      label: 'Name',
      initialText: name,
      submitLabel: 'Save',
      requiredMessage: 'Enter a name.',
      inputProps: { autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH },
      onSubmit: (text) => renameWorkspace(client, text),
    });
  }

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
    <Screen>
      <TabHeader title="Settings" caption={useWorkspaceCaption()} />
      <ScreenScroll>
        <ListGroup>
          <ListRow
            icon={UserRound}
            title="Your name"
            description={member.displayName || 'Not set yet'}
            onPress={() => runAction(() => promptForName(dialogs, client, member.displayName))}
          />
          <ListRow
            icon={Factory}
            title="Workspace name"
            description={name || 'Not set yet'}
            onPress={() => runAction(promptForWorkspaceName)}
          />
        </ListGroup>
        <Text variant="caption" color="textMuted">
          You are both author and approver on this device, and each approval says so.
        </Text>
        <Section title="Procedures">
          <ListGroup>
            <ListRow
              icon={Shapes}
              title="Categories"
              description={categories.length === 1 ? '1 category' : `${categories.length} categories`}
              onPress={() => router.navigate('/categories')}
            />
            <ListRow
              icon={FileText}
              title="Paper size"
              description={PAPER_SIZE_LABELS[paperSize]}
              onPress={() => runAction(choosePaperSize)}
            />
            <ListRow
              icon={Archive}
              title="Archive"
              description={formatSopCount(sopCounts?.archive)}
              onPress={() => router.navigate('/archive')}
            />
            <ListRow
              icon={Trash2}
              title="Trash"
              description={formatSopCount(sopCounts?.trash)}
              onPress={() => router.navigate('/trash')}
            />
          </ListGroup>
        </Section>
        <Section title="Voice">
          <VoiceSettings />
        </Section>
        <Text variant="caption" color="textMuted" style={styles.about}>
          SOP Builder {device.appVersion}
          {'\n'}Your procedures are stored on this phone. Removing the app erases them.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { textAlign: 'center' } });
