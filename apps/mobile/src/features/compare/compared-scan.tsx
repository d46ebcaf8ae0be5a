import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScanBadges } from '@/components/scan-badges';
import { StoredPhoto } from '@/components/stored-photo';
import { observeLawn } from '@/database/lawns';
import type { Scan } from '@/database/records';
import { getScanName } from '@/state/scan-guide';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import { Column, formatDateTime, Heading, RADIUS, Text, Touchable } from '@/ui';

/** One column of a comparison. */
export function ComparedScan({ label, scan }: { label: string; scan: Scan }): ReactNode {
  const name = getScanName(scan, useSettings().country);
  const lawn = useLiveQuery(observeLawn, scan.lawnId);
  return (
    <Column fill gap="sm" role="group" aria-label={label}>
      <Heading>{label}</Heading>
      <Touchable aria-label={`Open the scan of ${name}`} onPress={() => router.navigate(`/scan/${scan.id}`)}>
        <StoredPhoto path={scan.imagePath} style={styles.photo} />
      </Touchable>
      <View>
        <Text variant="caption" color="textMuted">
          {formatDateTime(scan.createdAt)}
        </Text>
        <Text variant="strong">{name}</Text>
        {lawn && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {lawn.name}
          </Text>
        )}
      </View>
      <ScanBadges scan={scan} isCompact />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 5, borderRadius: RADIUS.panel },
});
