import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useBrowserExitGuard } from '@/platform/use-browser-exit-guard';
import { navigateBack } from './screen';

/**
 * While `isEnabled`, the screen closes only if `confirmExit` resolves to true. Returns the function that
 * disables the prompt after a save.
 */
export function useExitPrompt(isEnabled: boolean, confirmExit: () => Promise<boolean>): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  useBrowserExitGuard(isEnabled, navigateBack);
  usePreventRemove(isEnabled, async ({ data }) => {
    if (isDisabledRef.current || (await confirmExit())) navigation.dispatch(data.action);
  });
  return () => {
    isDisabledRef.current = true;
  };
}
