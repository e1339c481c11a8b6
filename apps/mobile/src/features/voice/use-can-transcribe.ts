import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';

/** False when nothing can turn a recording into text: there is no team server, and the phone has no recognizer. */
export function useCanTranscribe(): boolean {
  const { speechRecognizer } = useServices();
  const { mode } = useWorkspace();
  const { data: support } = useQuery({
    queryKey: ['recognitionSupport'],
    queryFn: () => speechRecognizer.getRecognitionSupport(),
    // The permission and the installed languages change outside the app.
    staleTime: 0,
  });
  return mode === 'team' || !support || support.modes.length > 0 || support.canDownloadLanguage;
}
