import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/components/not-found-screen';
import { useStartScan } from '@/components/use-start-scan';
import { deleteLawn } from '@/database/lawns';
import { observeScans } from '@/database/scans';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import {
  Button,
  confirmAction,
  IconButton,
  ListRow,
  navigateBack,
  RowGroup,
  Screen,
  ScrollContent,
  showToast,
} from '@/ui';
import { GrassPrompt } from './grass-prompt';
import { JournalSection } from './journal/journal-section';
import { LawnSummary } from './lawn-summary';
import { MonthSection } from './plan/month-section';
import { useRouteLawn } from './use-route-lawn';

function ClientReportRow({ lawnId }: { lawnId: string }): ReactNode {
  const isEmpty = useLiveQuery(observeScans, { lawnId, limit: 1 })?.length === 0;
  return (
    <ListRow
      icon={FileText}
      title="Client report"
      subtitle={isEmpty ? 'Needs at least one scan' : 'A PDF of findings and next steps'}
      disabled={isEmpty}
      onPress={() => router.navigate({ pathname: '/export', params: { lawnId } })}
    />
  );
}

export function LawnScreen(): ReactNode {
  const { database } = useServices();
  const { lawn, lawnContext } = useRouteLawn();
  const startScan = useStartScan();
  if (!lawn) return lawn === null && <NotFoundScreen />;
  const { id, name } = lawn;

  /** A new scan or chat belongs to the active lawn. */
  async function runAsActiveLawn(action: () => unknown): Promise<void> {
    await updateSettings(database, { activeLawnId: id });
    await action();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message:
        'Its details and journal will be deleted for good. Its scans and chats will remain, without a lawn.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps "Not found" from showing during the transition.
    navigateBack();
    await deleteLawn(database, id);
    showToast('success', 'Lawn deleted');
  }

  return (
    <Screen
      title={name}
      actions={
        <IconButton
          label="Edit lawn"
          icon={Pencil}
          color="chalk"
          onPress={() => router.navigate(`/lawns/${id}/edit`)}
        />
      }
      footer={<Button label="Scan this lawn" icon={Camera} onPress={() => runAsActiveLawn(startScan)} />}
    >
      <ScrollContent>
        <LawnSummary lawn={lawn} lawnContext={lawnContext} />
        <GrassPrompt lawn={lawn} />
        <MonthSection lawnId={id} />
        <JournalSection lawnId={id} />
        <RowGroup>
          <ListRow
            icon={Calculator}
            title="Calculators"
            subtitle="Fertiliser, seed and sprinkler time"
            onPress={() => router.navigate(`/lawns/${id}/calculators`)}
          />
          <ListRow
            icon={MessageCircle}
            title="Ask the expert"
            subtitle="Answers for this lawn's grass"
            onPress={() => runAsActiveLawn(() => router.navigate('/chat/new'))}
          />
          <ClientReportRow lawnId={id} />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={Trash2}
            title="Delete lawn"
            isDestructive
            trailing={null}
            onPress={confirmDeletion}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
