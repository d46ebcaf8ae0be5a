import guideFiles from '../../data/guides';
import { getRegion } from '../regions/region';
import { normalizeSearchText } from './normalize-search-text';
import type { GrassGuide, Guide, Species } from './schema';

/** A name that a scan can carry: one species, or all the species of a guide (`species` undefined). */
export interface Taxon extends Pick<
  Species,
  'id' | 'scientificName' | 'commonName' | 'regionalNames' | 'aliases'
> {
  guide: Guide;
  species?: Species;
}

export type SpeciesTaxon = Taxon & { species: Species };

// The tests validate each file against guideSchema, which keeps validation out of app start-up.
export const GUIDES = guideFiles as readonly Guide[];

export const GRASS_GUIDES: readonly GrassGuide[] = GUIDES.filter((guide) => guide.category === 'grass');

function createTaxon(
  guide: Guide,
  { id, scientificName, commonName, regionalNames, aliases }: Guide | Species,
): Taxon {
  return { id, scientificName, commonName, regionalNames, aliases, guide };
}

export const SPECIES_TAXA: readonly SpeciesTaxon[] = GUIDES.flatMap((guide) =>
  guide.species.map((species) => ({ ...createTaxon(guide, species), species })),
);

const taxaById = new Map<string, Taxon>(
  [...GUIDES.map((guide) => createTaxon(guide, guide)), ...SPECIES_TAXA].map((taxon) => [taxon.id, taxon]),
);

/** `taxonId` is a species id or a guide id. Returns undefined for an id from a newer catalog. */
export function getTaxon(taxonId: string | null | undefined): Taxon | undefined {
  return taxonId ? taxaById.get(taxonId) : undefined;
}

export function getCommonName(taxon: Pick<Taxon, 'commonName' | 'regionalNames'>, country?: string): string {
  const region = getRegion(country);
  return (region && taxon.regionalNames?.[region]) ?? taxon.commonName;
}

function indexSpeciesByScientificName(): Map<string, SpeciesTaxon[]> {
  const index = new Map<string, SpeciesTaxon[]>();
  for (const taxon of SPECIES_TAXA) {
    const genus = taxon.scientificName.split(' ')[0]!;
    const names = [
      taxon.scientificName,
      genus,
      taxon.guide.scientificName,
      ...(taxon.species.synonyms ?? []),
    ];
    for (const key of new Set(names.map(normalizeSearchText)))
      index.set(key, [...(index.get(key) ?? []), taxon]);
  }
  return index;
}

const speciesByScientificName = indexSpeciesByScientificName();

/** Returns the species that a binomial or synonym names, or every species of a genus. */
export function findSpeciesByScientificName(scientificName: string): readonly SpeciesTaxon[] {
  return speciesByScientificName.get(normalizeSearchText(scientificName)) ?? [];
}
