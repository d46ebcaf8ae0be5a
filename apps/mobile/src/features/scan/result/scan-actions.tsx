import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Scan } from '@/database/records';
import { deleteScans, updateScan } from '@/database/scans';
import { useServices } from '@/services/services';
import { confirmAction, IconButton, navigateBack } from '@/ui';

/** The header's buttons for a saved scan. */
export function ScanActions({ scan: { id, favorite } }: { scan: Scan }): ReactNode {
  const services = useServices();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this scan?',
      message: 'Its photos and note will be removed from this device. Any chat about it is kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps "Not found" from showing during the transition.
    navigateBack();
    await deleteScans(services, [id]);
  }

  return (
    <>
      <IconButton
        label="Favourite"
        role="switch"
        aria-checked={favorite}
        icon={Star}
        color={favorite ? 'flag' : 'chalk'}
        isFilled={favorite}
        onPress={() => updateScan(services.database, id, { favorite: !favorite })}
      />
      <IconButton
        label="Export PDF"
        icon={FileDown}
        color="chalk"
        onPress={() => router.navigate({ pathname: '/export', params: { scanIds: id } })}
      />
      <IconButton label="Delete scan" icon={Trash} color="chalk" onPress={confirmDeletion} />
    </>
  );
}
