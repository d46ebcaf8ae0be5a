import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Column,
  createThemedStyles,
  Icon,
  MESSAGES,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  type PressHandler,
} from '@/ui';

interface QuestionBubbleProps {
  text: string;
  /** Set when the message has failed. */
  errorMessage?: string;
  onRetry: PressHandler;
}

export function QuestionBubble({ text, errorMessage, onRetry }: QuestionBubbleProps): ReactNode {
  const styles = useStyles();
  if (!errorMessage) {
    return (
      <View style={styles.bubble}>
        <Text color="chalk" selectable>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <Touchable onPress={onRetry}>
      <Column gap="xs" align="flex-end">
        <View style={[styles.bubble, styles.failedBubble]}>
          <Text>{text}</Text>
        </View>
        <Text role="alert" variant="caption" color="textMuted" style={styles.cause}>
          {errorMessage}
        </Text>
        <Row gap="xs">
          <Icon glyph={RotateCw} color="danger" size={16} />
          <Text variant="button" color="danger">
            {MESSAGES.retryMessage}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderBottomRightRadius: 0,
    borderColor: colors.pitchStripe,
    backgroundColor: colors.pitchStripe,
  },
  failedBubble: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  cause: { textAlign: 'right' },
}));
