import { capitalizeText, formatPlantNames, getTaxon } from '@lawn/agronomy';
import type { Lawn } from '@/database/records';

export function describeLawnGrasses(
  lawn: Pick<Lawn, 'grassTaxonIds' | 'isGrassConfirmed'> | null,
  country?: string | null,
): string {
  const grasses = lawn?.grassTaxonIds.flatMap((id) => getTaxon(id)?.guide ?? []) ?? [];
  if (!lawn || grasses.length === 0) return 'Grass not known';
  const names = formatPlantNames(grasses, country ?? undefined, lawn.isGrassConfirmed ? 'and' : 'or');
  return lawn.isGrassConfirmed ? capitalizeText(names) : `Possibly ${names}`;
}
