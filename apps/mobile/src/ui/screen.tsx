import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView } from '@/platform/keyboard';
import { IconButton } from './button';
import { Column, layoutStyles, Row } from './layout';
import { Stripes } from './stripes';
import { Heading } from './text';
import { createThemedStyles, SPACING } from './theme';
import type { PressHandler } from './touchable';

/** Goes to Home when the screen was opened by a link or a reload and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  /** `tab` has a large title and sits above the tab bar; `stack` has Back; `modal` has Close. */
  kind?: 'tab' | 'stack' | 'modal';
  onBack?: PressHandler;
  /** Controls at the end of the title row, in the `chalk` colour. */
  actions?: ReactNode;
  /** Shown on the stripes, below the title. */
  headerContent?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** A ScrollContent, or a virtualised list inside a FixedContent. */
  children?: ReactNode;
}

export function Screen({
  title,
  kind = 'stack',
  onBack = navigateBack,
  actions,
  headerContent,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  return (
    <View style={[styles.screen, !isTab && { paddingBottom: insets.bottom }]}>
      <Stripes style={{ paddingTop: insets.top }}>
        <Row gap="xs" style={[layoutStyles.contentWidth, styles.titleRow, isTab && styles.tabTitleRow]}>
          {!isTab && (
            <IconButton
              label={kind === 'modal' ? 'Close' : 'Back'}
              icon={kind === 'modal' ? X : ArrowLeft}
              color="chalk"
              onPress={onBack}
            />
          )}
          <Heading
            level={1}
            variant={isTab ? 'title' : 'heading'}
            color="chalk"
            numberOfLines={2}
            style={layoutStyles.fill}
          >
            {title}
          </Heading>
          {actions}
        </Row>
        {headerContent ? (
          <Column style={[layoutStyles.contentWidth, styles.headerContent]}>{headerContent}</Column>
        ) : null}
      </Stripes>
      <View style={layoutStyles.fill}>{children}</View>
      {footer ? (
        <View style={styles.footer}>
          <Column gap="sm" style={[layoutStyles.contentWidth, styles.footerContent]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </View>
  );
}

/** Padded content that scrolls, and keeps the focused input above the keyboard. */
export function ScrollContent(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl * 2}
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard user scroll content that has no control.
      tabIndex={0}
      {...props}
      contentContainerStyle={[layoutStyles.contentWidth, styles.scrollContent, props.contentContainerStyle]}
    />
  );
}

/** Unpadded content that fills the screen. */
export function FixedContent({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layoutStyles.fill, layoutStyles.contentWidth]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  titleRow: { minHeight: 56, padding: SPACING.xs },
  tabTitleRow: { paddingLeft: SPACING.lg },
  headerContent: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  scrollContent: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
