import { useSyncExternalStore } from 'react';
import { formatLocalDate } from '@/platform/clock';
import { useServices } from '@/services/services';

/** Returns the local date as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => formatLocalDate(clock.getTime()));
}
