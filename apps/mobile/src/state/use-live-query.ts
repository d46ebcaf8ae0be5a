import { NavigationContext } from 'expo-router/react-navigation';
import { startTransition, use, useEffect, useState } from 'react';
import type { Observable } from 'rxjs';
import type { Database } from '@/database/create-database';
import { useServices } from '@/services/services';

/**
 * Subscribes to an `observe…` function of the database layer. `parameters` must survive JSON serialisation, so
 * pass null for an absent one. Returns undefined until the first value, and the previous value while a query
 * with new `parameters` runs. A failed query throws to the error boundary.
 */
export function useLiveQuery<Parameters extends unknown[], Value>(
  observeValue: (database: Database, ...parameters: Parameters) => Observable<Value>,
  ...parameters: Parameters
): Value | undefined {
  const { database } = useServices();
  const navigation = use(NavigationContext);
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});
  const parametersJson = JSON.stringify(parameters);
  useEffect(() => {
    const subscription = observeValue(database, ...(JSON.parse(parametersJson) as Parameters)).subscribe({
      next(value) {
        // A covered screen must not delay the one that the user sees.
        if (navigation?.isFocused() === false) startTransition(() => setState({ value }));
        else setState({ value });
      },
      error: (error: unknown) => setState({ error }),
    });
    return () => subscription.unsubscribe();
  }, [database, navigation, observeValue, parametersJson]);
  if (state.error) throw state.error;
  return state.value;
}
