import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { IconButton } from './button';
import { Column, layoutStyles, Row } from './layout';
import { describeError } from './messages';
import { Heading, Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { showErrorToast } from './toast';
import { PressErrorContext } from './touchable';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Required around a virtualised list, which has no height of its own. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  /** Unpadded. Content that can overflow brings its own scroll view. */
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open while it is mounted. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelRef = useRef<View>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** An open sheet would cover a toast. */
  function showError(error: unknown): void {
    if (panelRef.current) setErrorMessage(describeError(error));
    else showErrorToast(error);
  }

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          ref={panelRef}
          style={[
            layoutStyles.contentWidth,
            styles.panel,
            isFullHeight && layoutStyles.fill,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.titleRow}>
            <Heading style={layoutStyles.fill}>{title}</Heading>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          {errorMessage ? (
            <Text role="alert" color="danger" style={[styles.body, styles.error]}>
              {errorMessage}
            </Text>
          ) : null}
          <PressErrorContext value={showError}>
            {children}
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </PressErrorContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Insets text and fields to the sheet's margins. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return <Column style={useStyles().body}>{children}</Column>;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  titleRow: { padding: SPACING.sm, paddingLeft: SPACING.lg },
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  error: { flexShrink: 0 },
  footer: { padding: SPACING.lg },
}));
