import { MS_PER_MINUTE, type ZonedTime } from '@sop/domain';
import { useEffect, useReducer } from 'react';

import { useServices } from '../services/services-context';

/** Returns the time, and renders again each minute so that text such as "5 min ago" stays true. */
export function useCurrentTime(): ZonedTime {
  const [, countMinute] = useReducer((minuteCount: number) => minuteCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(countMinute, MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, []);
  return useServices().clock.getTime();
}
