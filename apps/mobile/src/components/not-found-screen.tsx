import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/ui';

/** For an unknown route, or a route whose record has been deleted. */
export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState icon={SearchX} title="There's nothing here" text="It may have been deleted.">
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
