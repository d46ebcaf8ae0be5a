import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeLawnGrasses } from '@/components/describe-lawn-grasses';
import { LawnPicker } from '@/components/lawn-picker';
import { ScanBadges } from '@/components/scan-badges';
import { StoredPhoto } from '@/components/stored-photo';
import { observeLawns } from '@/database/lawns';
import type { Scan } from '@/database/records';
import { useIsKeyboardVisible } from '@/platform/keyboard';
import { getScanName } from '@/state/scan-guide';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import { createThemedStyles, Icon, ListRow, MIN_TARGET_SIZE, RADIUS, Row, SPACING, Text } from '@/ui';

interface ChatContextHeaderProps {
  scan: Scan | null;
  lawnId: string | null;
  onLawnChange: (lawnId: string | null) => unknown;
}

/** Shows the linked scan and the lawn that the advice is for. A scan's own lawn cannot be changed here. */
export function ChatContextHeader({ scan, lawnId, onLawnChange }: ChatContextHeaderProps): ReactNode {
  const styles = useStyles();
  const { country } = useSettings();
  const lawns = useLiveQuery(observeLawns);
  const lawn = lawns?.find(({ id }) => id === lawnId);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={isKeyboardVisible && styles.collapsed}>
      {scan && (
        <ListRow
          aria-label={`Linked scan: ${getScanName(scan, country)}`}
          title={getScanName(scan, country)}
          leading={<StoredPhoto path={scan.thumbPath} style={styles.thumbnail} />}
          onPress={() => router.navigate(`/scan/${scan.id}`)}
          style={styles.scanRow}
        >
          <ScanBadges scan={scan} isCompact />
        </ListRow>
      )}
      {lawns?.length ? (
        <Row style={styles.lawnRow}>
          <Text variant="label" color="textMuted" style={styles.lawnLabel}>
            Advice for
          </Text>
          {scan?.lawnId ? (
            <Row gap="xs" style={styles.lawnName}>
              <Icon glyph={MapPin} size={18} />
              <Text variant="button" numberOfLines={1}>
                {lawn?.name}
              </Text>
            </Row>
          ) : (
            <LawnPicker label="Advice for" emptyLabel="Any lawn" lawnId={lawnId} onChange={onLawnChange} />
          )}
          {lawn && (
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.grasses}>
              {describeLawnGrasses(lawn, country)}
            </Text>
          )}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Unmounting would close the lawn sheet when its search field opens the keyboard.
  collapsed: { height: 0, overflow: 'hidden' },
  scanRow: { paddingVertical: SPACING.sm },
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.panel },
  lawnRow: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  lawnLabel: { flexShrink: 0 },
  lawnName: { flexShrink: 1 },
  grasses: { flex: 1, textAlign: 'right' },
}));
