import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '@/ui';

/**
 * Any other presentation gives the covered screen `display: none`. Its list then measures rows of zero height,
 * renders all of them and loses its scroll position.
 */
export const STACK_PRESENTATION = 'transparentModal';

/** Hides a covered screen or an inactive tab from sight and from the keyboard, and keeps its layout. */
function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.screen, !useIsFocused() && styles.hidden]}>{children}</View>;
}

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hidden: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle,
}));
