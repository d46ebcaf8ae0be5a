import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scan } from '@/database/records';
import { getScanName } from '@/state/scan-guide';
import { useSettings } from '@/state/use-settings';
import { formatDateTime, Icon, ListRow, OptionMark, RADIUS, Text } from '@/ui';
import { ScanBadges } from './scan-badges';
import { StoredPhoto } from './stored-photo';

/** Bounds what a screen reader speaks for one row. */
const NOTE_PREVIEW_LENGTH = 160;

interface ScanRowProps {
  scan: Scan;
  /** When given, the row is a checkbox. */
  isSelected?: boolean;
  isNoteShown?: boolean;
  /** Defaults to opening Scan detail. */
  onPress?: (scan: Scan) => void;
  onLongPress?: (scan: Scan) => void;
}

function openScan({ id }: Scan): void {
  router.navigate(`/scan/${id}`);
}

export const ScanRow = memo(function ScanRow({
  scan,
  isSelected,
  isNoteShown,
  onPress = openScan,
  onLongPress,
}: ScanRowProps): ReactNode {
  const { country } = useSettings();
  const isCheckbox = isSelected !== undefined;
  // One ListRow serves both modes: a remounted row would take the end of a long press for a tap.
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      title={getScanName(scan, country)}
      subtitle={formatDateTime(scan.createdAt)}
      leading={<StoredPhoto path={scan.thumbPath} style={styles.thumbnail} />}
      trailing={
        <>
          {scan.favorite && (
            <View role="img" aria-label="Favourite">
              <Icon glyph={Star} color="caution" isFilled />
            </View>
          )}
          {isCheckbox && <OptionMark role="checkbox" isSelected={isSelected} />}
        </>
      }
      onPress={() => onPress(scan)}
      onLongPress={onLongPress && (() => onLongPress(scan))}
    >
      <ScanBadges scan={scan} isCompact />
      {isNoteShown && scan.note ? (
        <Text variant="caption" numberOfLines={1}>
          {scan.note.slice(0, NOTE_PREVIEW_LENGTH)}
        </Text>
      ) : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.panel },
});
