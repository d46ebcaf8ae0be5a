import { useLocalSearchParams, useNavigation } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState, type ReactNode } from 'react';
import { NotFoundScreen } from '@/components/not-found-screen';
import { observeConversation, updateConversation } from '@/database/conversations';
import { createId } from '@/database/create-id';
import { observeScan } from '@/database/scans';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { useIsOffline } from '@/platform/network';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import { IconButton, layoutStyles, MESSAGES, Screen, UserFacingError } from '@/ui';
import { buildTitle } from './build-title';
import { ChatContextHeader } from './chat-context-header';
import { Composer } from './composer';
import { ConversationSheet } from './conversation-sheet';
import { MessageList } from './message-list';
import { SuggestedQuestions } from './suggested-questions';
import { useMessageSender } from './use-message-sender';

const NEW_CHAT_ID = 'new';

/** `scanId` and `question`, a prefilled draft, apply to a new chat. */
type ChatParameters = { id: string; scanId?: string; question?: string };

interface ConversationViewProps {
  conversationId: string;
  parameters: ChatParameters;
}

function ConversationView({ conversationId, parameters }: ConversationViewProps): ReactNode {
  const { database } = useServices();
  const { activeLawnId } = useSettings();
  const navigation = useNavigation<{ setParams(parameters: ChatParameters): void }>();
  const isOffline = useIsOffline();
  const { sender, busyConversationIds } = useMessageSender();
  const conversation = useLiveQuery(observeConversation, conversationId);
  const scanId = conversation ? conversation.scanId : (parameters.scanId ?? null);
  const scan = useLiveQuery(observeScan, scanId);
  const [selectedLawnId = activeLawnId, setSelectedLawnId] = useState<string | null>();
  const [isRenaming, setIsRenaming] = useState(false);
  const isNewRoute = parameters.id === NEW_CHAT_ID;

  // Once the chat is stored, a reload of the page must open it and not another new one.
  useEffect(() => {
    if (isNewRoute && conversation) {
      navigation.setParams({ id: conversation.id, scanId: undefined, question: undefined });
    }
  }, [navigation, isNewRoute, conversation]);

  if (conversation === undefined || scan === undefined) return <Screen title="Chat" />;
  if (!conversation && !isNewRoute) return <NotFoundScreen />;
  const lawnId = scan?.lawnId ?? (conversation ? conversation.lawnId : selectedLawnId);

  async function sendMessage(text: string, messageId = createId()): Promise<boolean> {
    if (isOffline) throw new UserFacingError(MESSAGES.offline);
    return sender.sendQuestion({
      id: messageId,
      text,
      conversation: { id: conversationId, title: buildTitle(text), scanId: scan?.id ?? null, lawnId },
    });
  }

  async function selectLawn(newLawnId: string | null): Promise<void> {
    if (conversation) await updateConversation(database, conversationId, { lawnId: newLawnId });
    else setSelectedLawnId(newLawnId);
  }

  return (
    <Screen
      title={conversation?.title ?? 'New chat'}
      actions={
        conversation && (
          <IconButton label="Rename chat" icon={Pencil} color="chalk" onPress={() => setIsRenaming(true)} />
        )
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={layoutStyles.fill}>
        <Composer
          draftKey={conversation?.id ?? [NEW_CHAT_ID, parameters.scanId, parameters.question].join('/')}
          defaultText={parameters.question}
          isOffline={isOffline}
          isBusy={busyConversationIds.includes(conversationId)}
          onSend={sendMessage}
        >
          <ChatContextHeader scan={scan} lawnId={lawnId} onLawnChange={selectLawn} />
          {conversation ? (
            <MessageList conversationId={conversationId} onSend={sendMessage} />
          ) : (
            <SuggestedQuestions scan={scan} onSend={sendMessage} />
          )}
        </Composer>
      </KeyboardAvoidingView>
      {conversation && isRenaming && (
        <ConversationSheet conversation={conversation} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}

export function ChatScreen(): ReactNode {
  const parameters = useLocalSearchParams<ChatParameters>();
  // A new chat has its id from the start, so that storing it neither remounts the input nor closes the keyboard.
  const [newConversationId] = useState(createId);
  const conversationId = parameters.id === NEW_CHAT_ID ? newConversationId : parameters.id;
  return <ConversationView key={conversationId} conversationId={conversationId} parameters={parameters} />;
}
