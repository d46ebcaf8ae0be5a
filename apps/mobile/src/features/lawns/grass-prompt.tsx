import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { GrassPicker } from '@/components/grass-picker';
import { updateLawn } from '@/database/lawns';
import type { Lawn } from '@/database/records';
import { useServices } from '@/services/services';
import { Banner, Text } from '@/ui';

/** Asks for the grass of `lawn` until the user has confirmed it. */
export function GrassPrompt({ lawn }: { lawn: Lawn }): ReactNode {
  const { database } = useServices();
  if (lawn.isGrassConfirmed) return null;
  const hasCandidates = lawn.grassTaxonIds.length > 0;
  return (
    <Banner
      tone="caution"
      icon={CircleQuestionMark}
      title={hasCandidates ? 'Confirm the grass' : 'Add the grass'}
    >
      <Text>
        {hasCandidates
          ? "The scan wasn't certain, so we advise only what suits every grass it could be."
          : 'Mowing height, feeding and weedkillers all depend on it. Not sure? Scan the lawn.'}
      </Text>
      <GrassPicker value={lawn} onChange={(choice) => updateLawn(database, lawn.id, choice)} />
    </Banner>
  );
}
