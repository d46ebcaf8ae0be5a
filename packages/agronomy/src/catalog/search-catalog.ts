import { getRegion } from '../regions/region';
import { getCommonName, getTaxon, GUIDES, SPECIES_TAXA, type Taxon } from './catalog';
import { normalizeSearchText } from './normalize-search-text';

/** Spaces are dropped because users write both "crab grass" and "crabgrass". */
export function compactName(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

/** The only species of a guide also has the guide's names. */
function listNameSpellings(taxon: Taxon): string[] {
  const namedItems = taxon.guide.species.length === 1 ? [taxon, taxon.guide] : [taxon];
  return namedItems.flatMap(({ commonName, regionalNames = {}, aliases = [] }) => [
    commonName,
    ...Object.values(regionalNames),
    ...aliases,
  ]);
}

/** Returns one spelling of each name. */
export function listCommonNames(taxon: Taxon): string[] {
  const names = listNameSpellings(taxon);
  const compactNames = names.map(compactName);
  return names.filter((_, index) => compactNames.indexOf(compactNames[index]!) === index);
}

function buildSearchIndex(): { taxon: Taxon; names: string[] }[] {
  const groupTaxa = GUIDES.filter(({ species }) => species.length > 1).map(({ id }) => getTaxon(id)!);
  return [...groupTaxa, ...SPECIES_TAXA].map((taxon) => ({
    taxon,
    names: [...listNameSpellings(taxon), taxon.scientificName, ...(taxon.species?.synonyms ?? [])].map(
      compactName,
    ),
  }));
}

let searchIndex: ReturnType<typeof buildSearchIndex> | undefined;

/** Builds the index at the first call, which a screen can make before the user types. */
export function loadSearchIndex(): ReturnType<typeof buildSearchIndex> {
  return (searchIndex ??= buildSearchIndex());
}

/** Returns how common a taxon is in the lawns of `country`, from 0 to 4, or in any region without one. */
export function getPrevalence(
  { guide, species }: Pick<Taxon, 'guide' | 'species'>,
  country?: string,
): number {
  const region = getRegion(country);
  const prevalences = (species ? [species] : guide.species).map(({ prevalence }) => prevalence);
  return Math.max(
    ...prevalences.flatMap((prevalence) => (region ? prevalence[region] : Object.values(prevalence))),
  );
}

/** Users add "grass" to names such as "Buffalo" and "Kikuyu". */
function isExactMatch(name: string, compactQuery: string): boolean {
  return compactQuery.startsWith(name) && ['', 'grass'].includes(compactQuery.slice(name.length));
}

function scoreName(name: string, compactQuery: string, terms: string[]): number {
  if (isExactMatch(name, compactQuery)) return 3;
  if (name.startsWith(compactQuery)) return 2;
  return terms.every((term) => name.includes(term)) ? 1 : 0;
}

/**
 * Returns the species and groups of species that have a matching common, regional or scientific name. Closer
 * matches come first, then the plants that are commoner in `country`. An empty `query` matches everything.
 */
export function searchCatalog(query: string, country?: string): Taxon[] {
  const terms = normalizeSearchText(query).split(' ');
  const compactQuery = terms.join('');
  return loadSearchIndex()
    .map(({ taxon, names }) => ({
      taxon,
      score: Math.max(...names.map((name) => scoreName(name, compactQuery, terms))),
    }))
    .filter(({ score }) => score > 0)
    .map(({ taxon, score }) => ({
      taxon,
      score: score + Number(isExactMatch(compactName(getCommonName(taxon, country)), compactQuery)),
      prevalence: getPrevalence(taxon, country),
    }))
    .sort((first, second) => second.score - first.score || second.prevalence - first.prevalence)
    .map(({ taxon }) => taxon);
}
