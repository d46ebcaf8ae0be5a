import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredPhoto } from '@/components/stored-photo';
import type { Scan } from '@/database/records';
import { layoutStyles, Sheet, Touchable } from '@/ui';

const TILE_GAP = 2;

function PhotoTile({ path, label }: { path: string; label: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}, view in full`}
        onPress={() => setIsOpen(true)}
        style={layoutStyles.fill}
      >
        <StoredPhoto path={path} style={layoutStyles.fill} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} isFullHeight onClose={() => setIsOpen(false)}>
          <StoredPhoto path={path} label={label} contentFit="contain" style={layoutStyles.fill} />
        </Sheet>
      )}
    </>
  );
}

/** Fills its parent with the first photo, and any further views beside it. */
export function ScanPhotos({ scan: { imagePath, additionalImagePaths } }: { scan: Scan }): ReactNode {
  return (
    <View style={styles.grid}>
      <View style={styles.mainColumn}>
        <PhotoTile path={imagePath} label="Your photo" />
      </View>
      {additionalImagePaths.length > 0 && (
        <View style={styles.sideColumn}>
          {additionalImagePaths.map((path, index) => (
            <PhotoTile key={path} path={path} label={`Photo ${index + 2}`} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', gap: TILE_GAP },
  mainColumn: { flex: 2 },
  sideColumn: { flex: 1, gap: TILE_GAP },
});
