import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StoredPhoto } from '@/components/stored-photo';
import { layoutStyles } from '@/ui';
import type { ScanJob } from './scan-job';

/** Fills its parent. */
export function JobPhoto({ job }: { job: ScanJob }): ReactNode {
  if (job.kind === 'pending')
    return <StoredPhoto path={job.scan.imagePath} label="Your photo" style={layoutStyles.fill} />;
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${job.photo.image}` }}
      accessibilityLabel="Your photo"
      cachePolicy="none"
      style={layoutStyles.fill}
    />
  );
}
