import { LIMITS } from '@lawn/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { getMessageInputProps } from '@/platform/message-input';
import { useSettings } from '@/state/use-settings';
import {
  Column,
  createThemedStyles,
  FixedContent,
  IconButton,
  Input,
  layoutStyles,
  RADIUS,
  Row,
  showErrorToast,
  SPACING,
} from '@/ui';
import { ComposerStatus } from './composer-status';
import { findPoisonHelp } from './poison-help';
import { PoisonHelpCard } from './poison-help-card';
import { useDraft } from './use-draft';

interface ComposerProps {
  draftKey: string;
  defaultText?: string;
  isOffline: boolean;
  isBusy: boolean;
  /** Resolves to whether the message was stored. Until then, the text stays in the input. */
  onSend: (text: string) => Promise<boolean>;
  /** The thread. Poison help replaces it while the draft reports an emergency. */
  children: ReactNode;
}

export function Composer({
  draftKey,
  defaultText,
  isOffline,
  isBusy,
  onSend,
  children,
}: ComposerProps): ReactNode {
  const styles = useStyles();
  const { country } = useSettings();
  const [draft, setDraft] = useDraft(draftKey, defaultText);
  const latestDraftRef = useRef(draft);
  const text = draft.trim();
  const poisonHelp = useMemo(
    () => findPoisonHelp(text.slice(0, LIMITS.chatMessageLength), country),
    [text, country],
  );
  const canSend = text.length > 0 && text.length <= LIMITS.chatMessageLength && !isOffline && !isBusy;

  function editDraft(newDraft: string): void {
    latestDraftRef.current = newDraft;
    setDraft(newDraft);
  }

  async function sendDraft(): Promise<void> {
    latestDraftRef.current = draft;
    if (!canSend || !(await onSend(text))) return;
    // Keeps what the user typed during the save.
    if (latestDraftRef.current.startsWith(draft)) setDraft(latestDraftRef.current.slice(draft.length));
  }

  return (
    <>
      <FixedContent>
        {poisonHelp ? (
          <ScrollView
            role="alert"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.help}
          >
            <PoisonHelpCard help={poisonHelp} />
          </ScrollView>
        ) : (
          children
        )}
      </FixedContent>
      <View style={styles.bar}>
        <Column gap="sm" style={[layoutStyles.contentWidth, styles.barContent]}>
          <ComposerStatus textLength={text.length} isOffline={isOffline} isEmergency={Boolean(poisonHelp)} />
          <Row align="flex-end">
            <MessageInput
              value={draft}
              onChangeText={editDraft}
              onSubmit={() => sendDraft().catch(showErrorToast)}
            />
            <IconButton
              label="Send"
              icon={SendHorizontal}
              color="onPrimary"
              disabled={!canSend}
              onPress={sendDraft}
              style={styles.sendButton}
            />
          </Row>
        </Column>
      </View>
    </>
  );
}

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

function MessageInput({ onSubmit, ...props }: MessageInputProps): ReactNode {
  const platformProps = getMessageInputProps(onSubmit);
  return (
    <Input
      {...platformProps}
      {...props}
      label="Message"
      placeholder="Ask about your lawn"
      style={[useStyles().input, platformProps.style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  help: { padding: SPACING.lg },
  bar: { borderTopWidth: 1, borderColor: colors.hairline },
  barContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  input: { flex: 1, maxHeight: 132 },
  sendButton: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.primary,
  },
}));
