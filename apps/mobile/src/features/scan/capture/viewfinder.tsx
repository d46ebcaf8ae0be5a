import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { configureCamera, type CameraCapabilities } from '@/platform/camera';
import {
  Column,
  createThemedStyles,
  Icon,
  layoutStyles,
  Row,
  SPACING,
  Text,
  Touchable,
  useColors,
  type IconGlyph,
  type PressHandler,
  type TouchableProps,
} from '@/ui';
import { CornerMarks } from '../corner-marks';

const SHUTTER_DIAMETER = 80;

interface CameraControlProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconGlyph;
}

function CameraControl({ label, icon, ...props }: CameraControlProps): ReactNode {
  const color = props['aria-checked'] ? 'flag' : 'chalk';
  return (
    <Touchable {...props}>
      <Column gap="xs" align="center">
        <Icon glyph={icon} color={color} size={28} />
        <Text variant="label" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}

interface ViewfinderProps {
  /** False while the permission request is open. */
  hasPermission: boolean;
  guidance: ReactNode;
  onCapture: (temporaryUri: string) => Promise<void>;
  onOpenGallery: PressHandler;
  onMountError: () => void;
}

export function Viewfinder({
  hasPermission,
  guidance,
  onCapture,
  onOpenGallery,
  onMountError,
}: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const cameraRef = useRef<CameraView>(null);
  const previewRef = useRef<View>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities>();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleCameraReady(): void {
    if (previewRef.current) configureCamera(previewRef.current).then(setCapabilities, onMountError);
  }

  async function capturePhoto(): Promise<void> {
    // A browser would otherwise encode the frame as a PNG, which is slower.
    const { uri } = await cameraRef.current!.takePictureAsync({ imageType: 'jpg' });
    await onCapture(uri);
  }

  return (
    <View style={[styles.container, { marginBottom: -bottomInset, paddingBottom: bottomInset }]}>
      <View ref={previewRef} style={[layoutStyles.contentWidth, styles.preview]}>
        {hasPermission && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            onCameraReady={handleCameraReady}
            onMountError={onMountError}
            style={layoutStyles.fill}
          />
        )}
        <CornerMarks />
      </View>
      <Column gap="lg" style={[layoutStyles.contentWidth, styles.controls]}>
        {guidance}
        <Row>
          <Column fill>
            <CameraControl
              label="Gallery"
              aria-label="Choose from gallery"
              icon={Images}
              onPress={onOpenGallery}
            />
          </Column>
          <Touchable
            aria-label="Take photo"
            disabled={!capabilities}
            onPress={capturePhoto}
            style={styles.shutter}
          >
            {(isPending) => (
              <View style={styles.shutterDisc}>
                {isPending && <ActivityIndicator aria-hidden color={colors.onFlag} />}
              </View>
            )}
          </Touchable>
          <Column fill>
            {capabilities?.hasTorch && (
              <CameraControl
                label="Torch"
                role="switch"
                aria-checked={isTorchOn}
                icon={Flashlight}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </Column>
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.pitch },
  preview: { flex: 1, backgroundColor: colors.scrim },
  controls: { padding: SPACING.lg },
  shutter: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: SPACING.xs,
    borderWidth: 2,
    borderRadius: SHUTTER_DIAMETER / 2,
    borderColor: colors.chalk,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_DIAMETER / 2,
    backgroundColor: colors.flag,
  },
}));
