import type { HealthResponse } from '@lawn/contract';
import { useQuery } from '@tanstack/react-query';
import { useIsOffline } from '@/platform/network';
import { useServices } from '@/services/services';

const POLL_INTERVAL_MS = 3_000;
const STALE_TIME_MS = 60_000;

/** Returns the backend's last known health, and polls it while the models are not ready. */
export function useServerHealth(): HealthResponse | undefined {
  const { backendClient } = useServices();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ['health'],
    queryFn: () => backendClient.getHealth(),
    enabled: !isOffline,
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) => (state.data && state.data.status !== 'ready' ? POLL_INTERVAL_MS : false),
  }).data;
}
