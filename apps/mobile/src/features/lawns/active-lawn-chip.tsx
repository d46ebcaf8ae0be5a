import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { Lawn } from '@/database/records';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import { Chip } from '@/ui';

/** Shows whether new scans and chats belong to `lawn`, and makes them do so when pressed. */
export function ActiveLawnChip({ lawn }: { lawn: Lawn }): ReactNode {
  const { database } = useServices();
  const isActive = useSettings().activeLawnId === lawn.id;
  const label = isActive ? 'Active' : 'Make active';
  return (
    <Chip
      label={label}
      aria-label={`${label}: ${lawn.name}`}
      icon={isActive ? MapPin : undefined}
      isSelected={isActive}
      onPress={() => updateSettings(database, { activeLawnId: lawn.id })}
    />
  );
}
