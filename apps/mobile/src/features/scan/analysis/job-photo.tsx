import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StoredPhoto } from '@/components/stored-photo';
import type { PreparedPhoto } from '@/platform/photo-preparation';
import { layoutStyles } from '@/ui';
import type { ScanJob } from './scan-job';

const LABEL = 'Your photo';

function UnsavedPhoto({ pendingPhoto }: { pendingPhoto: Promise<PreparedPhoto> }): ReactNode {
  const [photo, setPhoto] = useState<PreparedPhoto>();
  // The analysis reports a failure.
  useEffect(() => void pendingPhoto.then(setPhoto, () => {}), [pendingPhoto]);
  if (!photo) return null;
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${photo.image.base64}` }}
      accessibilityLabel={LABEL}
      cachePolicy="none"
      style={layoutStyles.fill}
    />
  );
}

/** Fills its parent. */
export function JobPhoto({ job }: { job: ScanJob }): ReactNode {
  if (job.kind !== 'pending') return <UnsavedPhoto pendingPhoto={job.photo} />;
  return <StoredPhoto path={job.scan.imagePath} label={LABEL} style={layoutStyles.fill} />;
}
