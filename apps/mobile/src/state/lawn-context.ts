import { getDefaultClimate, getTaxon } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import { useMemo } from 'react';
import { getLawn, observeLawn } from '@/database/lawns';
import type { Lawn } from '@/database/records';
import { getSettings, type Settings } from '@/database/settings';
import { formatLocalDate } from '@/platform/clock';
import type { Services } from '@/services/services';
import { useLiveQuery } from './use-live-query';
import { useSettings } from './use-settings';
import { useToday } from './use-today';

function getGrassScientificName(taxonId: string): string {
  // A species stands for its guide, whereas a genus would add the genus's other guides. An id from a newer
  // catalog passes through, which makes the lawn unknown and suppresses herbicide recommendations.
  return getTaxon(taxonId)?.guide.species[0]?.scientificName ?? taxonId;
}

function buildLawnContext(settings: Settings, lawn: Lawn | null, localDate: string): LawnContext {
  const location = { country: settings.country ?? undefined, subdivision: settings.subdivision ?? undefined };
  return {
    ...location,
    climate: settings.climate ?? getDefaultClimate(location),
    units: settings.units,
    localDate,
    grassScientificNames: lawn?.grassTaxonIds.map(getGrassScientificName),
    seedingDate: lawn?.seedingDate ?? undefined,
    areaSquareMetres: lawn?.areaSquareMetres ?? undefined,
    sunExposure: lawn?.sunExposure ?? undefined,
  };
}

/** Returns the context of a request or a report. With a null `lawnId`, the grass is unknown. */
export async function getLawnContext(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  lawnId: string | null,
): Promise<LawnContext> {
  return buildLawnContext(
    await getSettings(database),
    await getLawn(database, lawnId),
    formatLocalDate(clock.getTime()),
  );
}

/** `lawn` is undefined while it loads. Until then, `lawnContext` has no grass. */
export function useLawnContext(lawnId: string | null): {
  lawn: Lawn | null | undefined;
  lawnContext: LawnContext;
} {
  const settings = useSettings();
  const today = useToday();
  const loadedLawn = useLiveQuery(observeLawn, lawnId);
  const lawn = loadedLawn && loadedLawn.id !== lawnId ? undefined : loadedLawn;
  return useMemo(
    () => ({ lawn, lawnContext: buildLawnContext(settings, lawn ?? null, today) }),
    [settings, lawn, today],
  );
}
