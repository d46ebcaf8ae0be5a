import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StoredPhoto } from '@/components/stored-photo';
import type { Conversation } from '@/database/records';
import { observeScan } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import {
  createThemedStyles,
  formatDateTime,
  Icon,
  IconButton,
  ListRow,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  Text,
  Touchable,
} from '@/ui';

interface ConversationRowProps {
  conversation: Conversation;
  onOpenMenu: () => void;
  onDelete: () => Promise<void>;
}

export function ConversationRow({
  conversation: { id, title, scanId, lastMessageAt },
  onOpenMenu,
  onDelete,
}: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const scan = useLiveQuery(observeScan, scanId);
  // A browser ends a mouse drag with a click, which must not open the chat or its menu.
  const [isSwiped, setIsSwiped] = useState(false);

  function openMenu(): void {
    if (!isSwiped) onOpenMenu();
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <Touchable
          aria-hidden={!isSwiped}
          tabIndex={isSwiped ? 0 : -1}
          onPress={() => onDelete().finally(close)}
          style={styles.deleteAction}
        >
          <Icon glyph={Trash} color="background" />
          <Text variant="button" color="background">
            Delete
          </Text>
        </Touchable>
      )}
    >
      <ListRow
        title={title}
        subtitle={formatDateTime(lastMessageAt)}
        leading={
          scan ? (
            <StoredPhoto path={scan.thumbPath} style={styles.thumbnail} />
          ) : (
            <View style={styles.thumbnail}>
              <Icon glyph={MessageCircle} color="primary" />
            </View>
          )
        }
        trailing={null}
        onPress={() => isSwiped || router.navigate(`/chat/${id}`)}
        onLongPress={openMenu}
        style={styles.row}
      />
      <IconButton
        label={`Options for ${title}`}
        icon={EllipsisVertical}
        color="textMuted"
        onPress={openMenu}
        style={styles.menuButton}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingRight: MIN_TARGET_SIZE + SPACING.xs },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.panel,
    backgroundColor: colors.primarySoft,
  },
  menuButton: { position: 'absolute', top: 0, bottom: 0, right: SPACING.xs },
  deleteAction: { alignItems: 'center', paddingHorizontal: SPACING.xl, backgroundColor: colors.danger },
}));
