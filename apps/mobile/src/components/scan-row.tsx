import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scan } from '@/database/records';
import { getScanName } from '@/state/scan-guide';
import { useSettings } from '@/state/use-settings';
import { formatDateTime, Icon, ListRow, OptionRow, RADIUS } from '@/ui';
import { ScanBadges } from './scan-badges';
import { StoredPhoto } from './stored-photo';

interface ScanRowProps {
  scan: Scan;
  /** When given, the row is a checkbox. */
  isSelected?: boolean;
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
  onPress = openScan,
  onLongPress,
}: ScanRowProps): ReactNode {
  const { country } = useSettings();
  const rowProps = {
    title: getScanName(scan, country),
    subtitle: formatDateTime(scan.createdAt),
    leading: <StoredPhoto path={scan.thumbPath} style={styles.thumbnail} />,
    onPress: () => onPress(scan),
    onLongPress: onLongPress && (() => onLongPress(scan)),
    children: (
      <View style={styles.badges}>
        <ScanBadges scan={scan} isCompact />
      </View>
    ),
  };
  if (isSelected !== undefined) return <OptionRow {...rowProps} role="checkbox" isSelected={isSelected} />;
  const favoriteMark = (
    <View role="img" aria-label="Favourite">
      <Icon glyph={Star} color="caution" isFilled />
    </View>
  );
  return <ListRow {...rowProps} trailing={scan.favorite ? favoriteMark : null} />;
});

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.panel },
  badges: { marginVertical: 3 },
});
