import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, SPACING } from './theme';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  text?: string;
  /** The action to take next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View style={styles.circle}>
        <Icon glyph={icon} color="primary" size={32} />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {text ? (
        <Text color="textMuted" isCentered>
          {text}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, padding: SPACING.xl },
  circle: { padding: SPACING.lg, borderRadius: '50%', borderWidth: 2, borderColor: colors.primary },
}));
