import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { deleteConversation, observeConversations } from '@/database/conversations';
import type { Conversation } from '@/database/records';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { usePageLimit } from '@/state/use-page-limit';
import { Button, confirmAction, EmptyState, FixedContent, MESSAGES, Screen, VirtualList } from '@/ui';
import { ConversationRow } from './conversation-row';
import { ConversationSheet } from './conversation-sheet';

export function ChatListScreen(): ReactNode {
  const { database } = useServices();
  const [limit, loadNextPage] = usePageLimit();
  const conversations = useLiveQuery(observeConversations, limit);
  const [menuConversation, setMenuConversation] = useState<Conversation | null>(null);

  async function confirmDeletion({ id, title }: Conversation): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this chat?',
      message: `“${title}” and all its messages will be removed from this device.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    setMenuConversation(null);
    if (isConfirmed) await deleteConversation(database, id);
  }

  return (
    <Screen
      kind="tab"
      title="Chat"
      headerContent={
        <Button
          label="New chat"
          variant="flag"
          icon={SquarePen}
          onPress={() => router.navigate('/chat/new')}
        />
      }
    >
      {conversations?.length === 0 ? (
        <EmptyState
          icon={MessageCircle}
          title={MESSAGES.noChats}
          text="The lawn expert answers for your grass, region and season. Your chats are saved here."
        />
      ) : (
        <FixedContent>
          <VirtualList
            data={conversations}
            onEndReached={() => loadNextPage(conversations)}
            renderItem={({ item }) => (
              // The key keeps a recycled row from opening in another's swiped position.
              <ConversationRow
                key={item.id}
                conversation={item}
                onOpenMenu={() => setMenuConversation(item)}
                onDelete={() => confirmDeletion(item)}
              />
            )}
          />
        </FixedContent>
      )}
      {menuConversation && (
        <ConversationSheet
          conversation={menuConversation}
          onDelete={() => confirmDeletion(menuConversation)}
          onClose={() => setMenuConversation(null)}
        />
      )}
    </Screen>
  );
}
