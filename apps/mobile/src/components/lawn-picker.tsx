import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { observeHasLawns, observeLawn, observeLawns } from '@/database/lawns';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import { Button, Icon, PickerSheet, Row, Text, Touchable, type ColorName } from '@/ui';
import { describeLawnGrasses } from './describe-lawn-grasses';

interface LawnPickerProps {
  /** Names the control and its sheet. */
  label: string;
  lawnId: string | null;
  onChange: (lawnId: string | null) => unknown;
  /** The name of the null option. */
  emptyLabel?: string;
  color?: ColorName;
}

interface LawnSheetProps extends Required<Omit<LawnPickerProps, 'color'>> {
  onClose: () => void;
}

function LawnSheet({ label, lawnId, emptyLabel, onChange, onClose }: LawnSheetProps): ReactNode {
  const { country } = useSettings();
  const lawns = useLiveQuery(observeLawns);
  if (!lawns) return null;

  function openLawnForm(): void {
    onClose();
    router.navigate('/lawns/new');
  }

  return (
    <PickerSheet
      title={label}
      options={[
        { value: null, label: emptyLabel },
        ...lawns.map((lawn) => ({
          value: lawn.id,
          label: lawn.name,
          detail: describeLawnGrasses(lawn, country),
        })),
      ]}
      value={lawnId}
      onChange={onChange}
      onClose={onClose}
      footer={<Button label="Add a lawn" variant="secondary" icon={Plus} onPress={openLawnForm} />}
    />
  );
}

/** Shows a lawn's name and opens the list of lawns. It renders nothing until the user has a lawn. */
export function LawnPicker({
  emptyLabel = 'No lawn',
  color = 'primary',
  ...props
}: LawnPickerProps): ReactNode {
  const hasLawns = useLiveQuery(observeHasLawns);
  const lawn = useLiveQuery(observeLawn, props.lawnId);
  const [isOpen, setIsOpen] = useState(false);
  if (!hasLawns || lawn === undefined) return null;

  const lawnName = lawn?.name ?? emptyLabel;
  return (
    <>
      <Touchable
        aria-label={`${props.label}: ${lawnName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Row gap="xs">
          <Icon glyph={MapPin} color={color} size={18} />
          <Text variant="button" color={color} numberOfLines={1}>
            {lawnName}
          </Text>
          <Icon glyph={ChevronDown} color={color} size={18} />
        </Row>
      </Touchable>
      {isOpen && <LawnSheet {...props} emptyLabel={emptyLabel} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Switches the lawn that new scans and chats belong to. It is drawn for stripes. */
export function ActiveLawnPicker(): ReactNode {
  const { database } = useServices();
  const { activeLawnId } = useSettings();
  return (
    <LawnPicker
      label="Active lawn"
      color="chalk"
      lawnId={activeLawnId}
      onChange={(lawnId) => updateSettings(database, { activeLawnId: lawnId })}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, maxWidth: '100%' } });
