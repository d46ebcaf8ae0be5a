import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@lawn/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { updateConversation } from '@/database/conversations';
import type { Conversation } from '@/database/records';
import { useServices } from '@/services/services';
import {
  Button,
  confirmAction,
  ListRow,
  Sheet,
  SheetBody,
  describeError,
  TextField,
  type PressHandler,
} from '@/ui';

const renameFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give the chat a title')
    .max(LIMITS.conversationTitleLength, `Use ${LIMITS.conversationTitleLength} characters or fewer`),
});

interface ConversationSheetProps {
  conversation: Conversation;
  /** When given, the sheet opens as a menu. Otherwise it opens on the rename form. */
  onDelete?: PressHandler;
  onClose: () => void;
}

/** The menu and the form share one modal, since iOS cannot present one while it dismisses another. */
export function ConversationSheet({ conversation, onDelete, onClose }: ConversationSheetProps): ReactNode {
  const { database } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { title: conversation.title },
  });
  const { field, fieldState } = useController({ control, name: 'title' });

  const saveTitle = handleSubmit((changes) =>
    updateConversation(database, conversation.id, changes).then(onClose, (error: unknown) =>
      setError('title', { message: describeError(error) }),
    ),
  );

  async function closeForm(): Promise<void> {
    const canClose =
      !fieldState.isDirty ||
      (await confirmAction({
        title: 'Discard the new title?',
        message: 'The chat will keep its current title.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  if (onDelete && !isRenaming) {
    return (
      <Sheet title={conversation.title} onClose={onClose}>
        <ListRow icon={Pencil} title="Rename chat" trailing={null} onPress={() => setIsRenaming(true)} />
        <ListRow icon={Trash} title="Delete chat" trailing={null} isDestructive onPress={onDelete} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Rename chat" onClose={closeForm} footer={<Button label="Save" onPress={saveTitle} />}>
      <SheetBody>
        <TextField
          label="Title"
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          hint={`Up to ${LIMITS.conversationTitleLength} characters`}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={() => saveTitle()}
        />
      </SheetBody>
    </Sheet>
  );
}
