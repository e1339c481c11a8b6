import { getPreferences, setPreference } from '@sop/client';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getClientQueryKey, useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { ListGroup } from '../../ui/list';
import { SwitchRow } from '../../ui/switch-row';
import { LanguageDownloadBanner } from './language-download-banner';
import { setOnlineRecognition } from './voice-access';

/** Shown in Settings, and in a sheet, where no screen's focus is available to `useClientQuery`. */
export function VoiceSettings(): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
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
          onToggle={() =>
            runAction(() => setPreference(client, 'recordingMode', isRecordOnly ? 'live' : 'record_only'))
          }
        />
        <SwitchRow
          title="Online speech service"
          description="Sends what you say to the phone’s speech provider, only when the phone cannot transcribe it."
          isOn={isOnlineAllowed}
          onToggle={() =>
            runAction(() => setOnlineRecognition(client, isOnlineAllowed ? 'refused' : 'allowed'))
          }
        />
      </ListGroup>
      <LanguageDownloadBanner />
    </>
  );
}
