import Droplets from 'lucide-react-native/icons/droplets';
import Scissors from 'lucide-react-native/icons/scissors';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JournalEntry } from '@/database/records';
import {
  formatDate,
  Icon,
  ListRow,
  RADIUS,
  Text,
  useColors,
  type IconGlyph,
  type PressHandler,
  type Tone,
} from '@/ui';

export const JOURNAL_KINDS: Record<JournalEntry['kind'], { label: string; icon: IconGlyph; tone: Tone }> = {
  mowing: { label: 'Mowing', icon: Scissors, tone: 'primary' },
  feeding: { label: 'Feeding', icon: Sprout, tone: 'caution' },
  watering: { label: 'Watering', icon: Droplets, tone: 'other' },
  treatment: { label: 'Treatment', icon: SprayCan, tone: 'weed' },
};

interface JournalEntryRowProps {
  entry: JournalEntry;
  /** When given, a long note is truncated. */
  onPress?: PressHandler;
}

export function JournalEntryRow({ entry, onPress }: JournalEntryRowProps): ReactNode {
  const { label, icon, tone } = JOURNAL_KINDS[entry.kind];
  const tile = (
    <View style={[styles.tile, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Icon glyph={icon} color={tone} />
    </View>
  );
  return (
    <ListRow
      title={label}
      subtitle={formatDate(entry.occurredAt)}
      leading={tile}
      trailing={null}
      onPress={onPress}
    >
      {entry.note ? <Text numberOfLines={onPress && 3}>{entry.note}</Text> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // As wide as the thumbnail of a ScanRow, so that titles align in a mixed list.
  tile: {
    width: 72,
    height: 44,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.panel,
  },
});
