import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Lawn } from '@/database/records';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import { Icon, RADIUS, SPACING, Text, Touchable, useColors } from '@/ui';

/** The radio button that selects `lawn` for new scans and chats. */
export function ActiveLawnToggle({ lawn }: { lawn: Lawn }): ReactNode {
  const { database } = useServices();
  const { primarySoft } = useColors();
  const isActive = useSettings().activeLawnId === lawn.id;
  const label = isActive ? 'Active' : 'Make active';
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={`${label}: ${lawn.name}`}
      onPress={() => updateSettings(database, { activeLawnId: lawn.id })}
      style={[styles.toggle, isActive && { backgroundColor: primarySoft }]}
    >
      <Icon glyph={isActive ? CircleDot : Circle} color={isActive ? 'primary' : 'outline'} />
      <Text variant="caption" color={isActive ? 'primary' : 'textMuted'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { width: 84, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.panel },
});
