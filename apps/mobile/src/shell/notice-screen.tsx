import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, layoutStyles, useColors } from '@/ui';

/** A full-screen message that needs no provider. */
export function NoticeScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={[layoutStyles.fill, { backgroundColor: useColors().background }]}>
      <EmptyState {...props} />
    </View>
  );
}
