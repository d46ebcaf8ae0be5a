import type { Candidate, Confidence, LawnContext } from '@lawn/contract';
import { findSpeciesByScientificName, getTaxon } from '../catalog/catalog';
import type { GrassGuide } from '../catalog/schema';
import { formatList } from '../quantities/format-list';
import { formatPlantNames } from '../regions/format-plant-names';

const PLAUSIBLE_GRASS_PROBABILITY = 0.02;
const GENUS_SUFFIX = /\s+spp?\.?\s*$/i;
const NAMED_GRASS_COUNT = 3;

function findGrassGuides(scientificName: string): GrassGuide[] {
  return findSpeciesByScientificName(scientificName.replace(GENUS_SUFFIX, ''))
    .map(({ guide }) => guide)
    .filter((guide) => guide.category === 'grass');
}

/** Returns the lawn's recognised grasses. A genus stands for all its turf species. */
export function resolveLawnGrasses({ grassScientificNames = [] }: LawnContext = {}): GrassGuide[] {
  return [...new Set(grassScientificNames.flatMap(findGrassGuides))];
}

/** False when the lawn has no grass name, or any name that is not a turf grass of the catalog. */
export function isLawnKnown({ grassScientificNames = [] }: LawnContext = {}): boolean {
  return (
    grassScientificNames.length > 0 && grassScientificNames.every((name) => findGrassGuides(name).length > 0)
  );
}

interface PlausibleGrassQuery {
  taxonId: string | null;
  confidence: Confidence;
  candidates: readonly Pick<Candidate, 'taxonId' | 'probability'>[];
}

/** Returns the named grass and, below High confidence, every other plausible one, likeliest first. */
export function listPlausibleGrasses({ taxonId, confidence, candidates }: PlausibleGrassQuery): GrassGuide[] {
  const probabilityByGuide = new Map<GrassGuide, number>();
  for (const candidate of [{ taxonId, probability: 1 }, ...(confidence === 'high' ? [] : candidates)]) {
    const guide = getTaxon(candidate.taxonId)?.guide;
    if (guide?.category !== 'grass') continue;
    probabilityByGuide.set(guide, (probabilityByGuide.get(guide) ?? 0) + candidate.probability);
  }
  return [...probabilityByGuide]
    .filter(([, probability]) => probability >= PLAUSIBLE_GRASS_PROBABILITY)
    .sort(([, first], [, second]) => second - first)
    .map(([guide]) => guide);
}

/** Formats a mix for the middle of a sentence, summarising a long one as "a, b, c and 4 other grasses". */
export function formatGrassNames(
  grasses: readonly GrassGuide[],
  country?: string,
  conjunction: 'and' | 'or' = 'and',
): string {
  const omittedCount = grasses.length - NAMED_GRASS_COUNT;
  if (omittedCount < 2) return formatPlantNames(grasses, country, conjunction);
  const names = grasses.slice(0, NAMED_GRASS_COUNT).map((grass) => formatPlantNames([grass], country));
  return formatList([...names, `${omittedCount} other grasses`], conjunction);
}
