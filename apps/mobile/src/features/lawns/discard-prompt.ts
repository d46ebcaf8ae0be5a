import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useBrowserExitGuard } from '@/platform/use-browser-exit-guard';
import { confirmAction, navigateBack } from '@/ui';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the screen closes while `isDirty`. Returns the function that disables the prompt after a save. */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  useBrowserExitGuard(isDirty, navigateBack);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isDisabledRef.current = true;
  };
}
