import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { createThemedStyles, Icon, RADIUS, Row, SPACING, Text, Touchable } from '@/ui';

const SHORTCUTS = [
  { label: 'Chat', icon: MessageCircle, href: '/chat/new' },
  { label: 'Lawns', icon: MapPin, href: '/lawns' },
  { label: 'Plant library', icon: BookOpen, href: '/library' },
];

export function Shortcuts(): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap align="stretch">
      {SHORTCUTS.map(({ label, icon, href }) => (
        <Touchable key={href} onPress={() => router.navigate(href)} style={styles.shortcut}>
          <Icon glyph={icon} color="primary" size={24} />
          <Text variant="button">{label}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcut: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
