import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { describeError } from './messages';
import { Text } from './text';
import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme';

/** Keeps the header's buttons reachable under a toast. */
const HEADER_CLEARANCE = 60;

export function showToast(type: 'success' | 'error', title: string, detail?: string): void {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: type === 'error' ? 5_000 : 2_500 });
  AccessibilityInfo.announceForAccessibility(title);
}

export function showErrorToast(error: unknown): void {
  showToast('error', describeError(error));
}

function ToastView({ type, text1, text2, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Row role="alert" gap="md" style={styles.toast}>
      <Icon glyph={type === 'error' ? CircleAlert : CircleCheck} color="background" />
      <Column gap="none" fill>
        <Text variant="strong" color="background">
          {text1}
        </Text>
        {text2 ? (
          <Text variant="caption" color="background">
            {text2}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const renderToast = (params: ToastConfigParams<unknown>): ReactNode => <ToastView {...params} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.text,
  },
}));
