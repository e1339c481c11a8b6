import { retryVoiceJobs } from '@sop/client';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { Banner } from '../../ui/banner';
import { showToast } from '../../ui/toast';

/** Offers the recognizer's offline language while there is a signal to download it with. */
export function LanguageDownloadBanner(): ReactNode {
  const client = useClient();
  const { speechRecognizer } = useServices();
  const { runAction, isBusy } = useAction();
  const isOnline = useIsOnline();
  const [canDownload, setCanDownload] = useState(false);
  useEffect(() => {
    speechRecognizer
      .getRecognitionSupport()
      .then((support) => setCanDownload(support.canDownloadLanguage), console.warn);
  }, [speechRecognizer]);
  if (!isOnline || !canDownload) return null;

  async function downloadLanguage(): Promise<void> {
    const result = await speechRecognizer.downloadLanguage();
    if (result === 'cancelled') return;
    setCanDownload(false);
    showToast(
      result === 'downloaded'
        ? 'Voice now works without a signal.'
        : 'The phone will finish the download later.',
    );
    await retryVoiceJobs(client);
  }

  return (
    <Banner
      tone="info"
      icon={Download}
      title={isBusy ? 'Downloading the language…' : 'Get the language, so voice works without a signal.'}
      action={isBusy ? undefined : { label: 'Download', onPress: () => runAction(downloadLanguage) }}
    />
  );
}
