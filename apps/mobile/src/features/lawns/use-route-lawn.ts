import { useLocalSearchParams } from 'expo-router';
import { useLawnContext } from '@/state/lawn-context';

/** Returns the lawn of a route under /lawns/[id]. */
export function useRouteLawn(): ReturnType<typeof useLawnContext> {
  return useLawnContext(useLocalSearchParams<{ id: string }>().id);
}
