import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { CareGuideView } from '@/components/care-guide-view';
import { isStorageFullError } from '@/platform/storage-error';
import { useServices } from '@/services/services';
import { useLawnContext } from '@/state/lawn-context';
import { buildScanGuide } from '@/state/scan-guide';
import { Banner, Button, confirmAction, describeError, Screen, Text, useExitPrompt } from '@/ui';
import { JobPhoto } from '../analysis/job-photo';
import { saveJobScan } from '../analysis/run-scan-job';
import type { UnsavedResult } from '../analysis/scan-job';
import { RescanBanner } from './rescan-banner';
import { ResultLayout } from './result-layout';

interface UnsavedResultScreenProps {
  result: UnsavedResult;
  onSaved: () => void;
}

export function UnsavedResultScreen({
  result: { job, scan, error },
  onSaved,
}: UnsavedResultScreenProps): ReactNode {
  const services = useServices();
  const guide = buildScanGuide(scan, useLawnContext(scan.lawnId).lawnContext);

  useExitPrompt(true, () =>
    confirmAction({
      title: 'Leave without saving?',
      message: 'This result will be lost.',
      confirmLabel: 'Leave',
      isDestructive: true,
    }),
  );

  async function retrySave(): Promise<void> {
    await saveJobScan(services, job, scan);
    onSaved();
  }

  return (
    <Screen title="Result" footer={<Button label="Save" onPress={retrySave} />}>
      <ResultLayout scan={scan} hazards={guide.hazards} photo={<JobPhoto job={job} />}>
        <Banner tone="caution" icon={HardDrive} title={describeError(error)}>
          <Text>
            {isStorageFullError(error)
              ? 'This result is not saved yet. Free up some space, then tap Save.'
              : 'This result is not saved yet.'}
          </Text>
        </Banner>
        <RescanBanner scan={scan} />
        <CareGuideView guide={guide} />
      </ResultLayout>
    </Screen>
  );
}
