import type { UnclearReason } from '@lawn/contract';
import Camera from 'lucide-react-native/icons/camera';
import Focus from 'lucide-react-native/icons/focus';
import type { ReactNode } from 'react';
import { BulletList } from '@/components/bullet-list';
import { useStartScan } from '@/components/use-start-scan';
import type { Scan } from '@/database/records';
import { isScanUncertain } from '@/state/scan-guide';
import { Banner, Button, MESSAGES } from '@/ui';

const TIPS_BY_REASON: Record<UnclearReason, string[]> = {
  blurred: [
    'It looks blurred. Hold still until the leaves are sharp.',
    'Move back a little if the camera will not focus.',
  ],
  dark: ['It looks too dark. Try in daylight, or use the torch.', 'Keep your own shadow off the plant.'],
  overexposed: [
    'It looks too bright. Shade the plant with your body.',
    'Point the camera away from the sun.',
  ],
  too_small: [
    'The picture is too small to show detail.',
    'Use the original photo, not a thumbnail or screenshot.',
  ],
  no_plant: ['We could not find a plant in it.', 'Get close, and fill the frame with one grass or weed.'],
};

const GENERAL_TIPS = [
  'Get closer, so that single leaves stand out.',
  'Show a flower or seed head if you can.',
];

/** Renders nothing for a clear photo above Low, or once the user has named the plant. */
export function RescanBanner({ scan }: { scan: Scan }): ReactNode {
  const startScan = useStartScan('replace');
  if (!isScanUncertain(scan)) return null;
  return (
    <Banner tone="caution" icon={Focus} title={MESSAGES.rescan}>
      <BulletList items={scan.unclearReason ? TIPS_BY_REASON[scan.unclearReason] : GENERAL_TIPS} />
      <Button label="Rescan" variant="secondary" icon={Camera} onPress={startScan} />
    </Banner>
  );
}
