import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/services/services';
import { createThemedStyles, Icon } from '@/ui';

/** Returns undefined while the photo loads, and null when it is missing or unreadable. */
function usePhotoUri(path: string): string | null | undefined {
  const { photoStore } = useServices();
  const [photo, setPhoto] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let isCurrent = true;
    let pendingHandle: ReturnType<typeof photoStore.openPhoto> | undefined;
    // A list paints its text before it spends any time on its photos.
    const frameId = requestAnimationFrame(() => {
      pendingHandle = photoStore.openPhoto(path).catch(() => null);
      void pendingHandle.then((handle) => isCurrent && setPhoto({ path, uri: handle?.uri ?? null }));
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frameId);
      void pendingHandle?.then((handle) => handle?.release());
    };
  }, [photoStore, path]);
  return photo?.path === path ? photo.uri : undefined;
}

interface StoredPhotoProps {
  path: string;
  /** Omit it when adjacent text names the photo. */
  label?: string;
  /** Defaults to `cover`, which crops the photo. */
  contentFit?: ImageContentFit;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

export function StoredPhoto({ path, label, contentFit, style }: StoredPhotoProps): ReactNode {
  const styles = useStyles();
  const uri = usePhotoUri(path);
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={uri === null ? 'Photo missing' : label}
      aria-hidden={!label}
      style={[styles.frame, style]}
    >
      {uri === null && <Icon glyph={ImageOff} color="textMuted" />}
      {/* A disk cache would keep a copy of a deleted photo. */}
      {uri ? (
        <Image
          source={uri}
          accessibilityLabel=""
          contentFit={contentFit}
          cachePolicy="memory"
          recyclingKey={path}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
