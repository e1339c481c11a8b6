import { getPreferences } from '@sop/client';
import type { PaperSize } from '@sop/domain';

import { useClientQuery } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';

/** Returns the size that the user last chose, or the usual one of the device's region. */
export function usePaperSize(): PaperSize {
  const { printer } = useServices();
  return useClientQuery(['preferences'], getPreferences).data?.paperSize ?? printer.getDefaultPaperSize();
}
