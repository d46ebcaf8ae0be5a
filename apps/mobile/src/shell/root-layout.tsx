import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePdfPreload } from '@/features/export/pdf/use-pdf-preload';
import { ReminderScheduler } from '@/features/lawns/reminders/reminder-scheduler';
import { OnboardingScreen } from '@/features/onboarding/onboarding-screen';
import { useEntitlementRefresh } from '@/features/premium/use-entitlement-refresh';
import { requestPersistentStorage } from '@/platform/persistent-storage';
import { preloadPhotoPreparation } from '@/platform/photo-preparation';
import { useSettings } from '@/state/use-settings';
import { ConfirmationHost, ToastHost, useColors } from '@/ui';
import { renderScreenLayout, STACK_PRESENTATION } from './covered-screens';

const SCREEN_OPTIONS = { headerShown: false, presentation: STACK_PRESENTATION };

export function RootLayout(): ReactNode {
  const { onboardingDone } = useSettings();
  const { primary, background, surface, text, hairline } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => preloadPhotoPreparation(), []);
  usePdfPreload();
  useEffect(() => {
    if (onboardingDone) requestPersistentStorage();
  }, [onboardingDone]);
  useEntitlementRefresh();
  return (
    <ThemeProvider
      value={{
        ...baseTheme,
        colors: { ...baseTheme.colors, primary, background, text, card: surface, border: hairline },
      }}
    >
      <StatusBar style="light" />
      {/* Onboarding replaces every route, so that no link reaches the backend before consent. */}
      {onboardingDone ? (
        <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout} />
      ) : (
        <OnboardingScreen />
      )}
      {onboardingDone && <ReminderScheduler />}
      <ConfirmationHost />
      <ToastHost />
    </ThemeProvider>
  );
}
