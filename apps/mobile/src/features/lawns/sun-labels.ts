import type { SunExposure } from '@lawn/contract';

export const SUN_LABELS: Record<SunExposure, string> = {
  full_sun: 'Full sun',
  part_shade: 'Part shade',
  shade: 'Shade',
};
