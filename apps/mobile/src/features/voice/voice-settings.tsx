import { getPreferences, setPreference } from '@sop/client';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { getClientQueryKey, useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { ListGroup, ListRow } from '../../ui/list';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { LanguageDownloadBanner } from './language-download-banner';
import { setOnlineRecognition } from './voice-access';

interface SwitchRowProps {
  title: string;
  description: string;
  isOn: boolean;
  onToggle(): Promise<void>;
}

/** The whole row is the control, because the switch alone is too small for a glove. */
function SwitchRow({ title, description, isOn, onToggle }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { runAction } = useAction();
  return (
    <Touchable role="switch" aria-label={title} aria-checked={isOn} onPress={() => runAction(onToggle)}>
      <ListRow
        title={title}
        description={description}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} trackColor={{ false: colors.textMuted, true: colors.primary }} />
          </View>
        }
      />
    </Touchable>
  );
}

/** Shown in Settings, and in a sheet, where no screen's focus is available to `useClientQuery`. */
export function VoiceSettings(): ReactNode {
  const client = useClient();
  const { data: preferences } = useQuery({
    queryKey: [...getClientQueryKey(client), 'voiceSettings'],
    queryFn: () => getPreferences(client),
  });
  const isRecordOnly = preferences?.recordingMode === 'record_only';
  const isOnlineAllowed = preferences?.onlineRecognition === 'allowed';
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Record only"
          description="For noisy rooms. Each note is transcribed afterwards, so voice commands are off."
          isOn={isRecordOnly}
          onToggle={() => setPreference(client, 'recordingMode', isRecordOnly ? 'live' : 'record_only')}
        />
        <SwitchRow
          title="Online speech service"
          description="Sends what you say to the phone’s speech provider, only when the phone cannot transcribe it."
          isOn={isOnlineAllowed}
          onToggle={() => setOnlineRecognition(client, isOnlineAllowed ? 'refused' : 'allowed')}
        />
      </ListGroup>
      <LanguageDownloadBanner />
    </>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
