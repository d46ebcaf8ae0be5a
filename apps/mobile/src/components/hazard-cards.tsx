import type { Hazard } from '@lawn/contract';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner, Text } from '@/ui';

export const HAZARD_SEVERITIES = [
  { tone: 'danger', title: 'Danger', icon: OctagonAlert },
  { tone: 'caution', title: 'Take care', icon: TriangleAlert },
] as const;

export function HazardCards({ hazards }: { hazards: readonly Hazard[] }): ReactNode {
  return HAZARD_SEVERITIES.map((banner) => {
    const matches = hazards.filter(({ severity }) => severity === banner.tone);
    if (matches.length === 0) return null;
    return (
      <Banner key={banner.tone} {...banner}>
        {matches.map(({ text }) => (
          <Text key={text}>{text}</Text>
        ))}
      </Banner>
    );
  });
}
