import { useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActiveLawnPicker } from '@/components/lawn-picker';
import { NotFoundScreen } from '@/components/not-found-screen';
import type { Scan } from '@/database/records';
import { observeScan } from '@/database/scans';
import { useCameraAccess } from '@/platform/camera';
import { pickGalleryPhoto } from '@/platform/gallery';
import { useIsOffline } from '@/platform/network';
import { useLiveQuery } from '@/state/use-live-query';
import { Button, Column, MESSAGES, Screen, ScrollContent, SPACING, Text } from '@/ui';
import { getNextViewInstruction } from '../next-view';
import { CameraFallback } from './camera-fallback';
import { usePhotoSubmission } from './use-photo-submission';
import { Viewfinder } from './viewfinder';

const CLOSE_UP_INSTRUCTION = 'Get close. Fill the frame with one plant, and any flower or seed head.';

interface CaptureProps {
  existingScan: Scan | null;
  instruction: string;
}

function Capture({ existingScan, instruction }: CaptureProps): ReactNode {
  const access = useCameraAccess();
  const isOffline = useIsOffline();
  const submitPhoto = usePhotoSubmission(existingScan);
  const [hasMountError, setHasMountError] = useState(false);
  const status = hasMountError ? 'unavailable' : access.status;
  const hasViewfinder = status === 'granted' || status === 'pending';

  async function chooseFromGallery(): Promise<void> {
    const uri = await pickGalleryPhoto();
    if (uri) await submitPhoto(uri);
  }

  async function retryCamera(): Promise<void> {
    await access.requestAccess();
    setHasMountError(false);
  }

  const guidance = (
    <Column gap="xs">
      {isOffline && !existingScan && (
        <Text variant="strong" color={hasViewfinder ? 'flag' : 'caution'} isCentered>
          {`${MESSAGES.offline} — this photo is for later`}
        </Text>
      )}
      <Text color={hasViewfinder ? 'chalk' : 'text'} isCentered>
        {instruction}
      </Text>
    </Column>
  );
  return (
    <Screen
      kind="modal"
      title={existingScan ? 'Add another photo' : 'Capture'}
      actions={
        !existingScan && (
          <View style={styles.lawnPicker}>
            <ActiveLawnPicker />
          </View>
        )
      }
      footer={
        !hasViewfinder && <Button label="Choose from gallery" icon={Images} onPress={chooseFromGallery} />
      }
    >
      {hasViewfinder ? (
        <Viewfinder
          hasPermission={status === 'granted'}
          guidance={guidance}
          onCapture={submitPhoto}
          onOpenGallery={chooseFromGallery}
          onMountError={() => setHasMountError(true)}
        />
      ) : (
        <ScrollContent>
          <CameraFallback problem={status} onOpenSettings={access.openSettings} onRetry={retryCamera} />
          {guidance}
        </ScrollContent>
      )}
    </Screen>
  );
}

/** With a `scanId` parameter, it takes a further view of that scan. */
export function CaptureScreen(): ReactNode {
  const { scanId = null } = useLocalSearchParams<{ scanId?: string }>();
  const scan = useLiveQuery(observeScan, scanId);
  if (!scanId) return <Capture existingScan={null} instruction={CLOSE_UP_INSTRUCTION} />;
  if (scan === undefined) return null;
  const instruction = scan && getNextViewInstruction(scan);
  return instruction ? <Capture existingScan={scan} instruction={instruction} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ lawnPicker: { maxWidth: '45%', marginRight: SPACING.md } });
