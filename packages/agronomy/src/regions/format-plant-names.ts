import { getCommonName, type Taxon } from '../catalog/catalog';
import { formatList } from '../quantities/format-list';

const PROPER_NOUN_PREFIX =
  /^(?:African|American|Asiatic|Bahia|Bermuda|Californian|Canada|Canadian|Carolina|English|Florida|Guildford|Hungarian|Indian|Italian|Japanese|Johnson|Kentucky|Mullumbimby|Parramatta|Paterson|Pennsylvania|Persian|Queen|Queensland|Singapore|St|Virginian?|Yorkshire)\b/;

/** Formats regional names for the middle of a sentence: "tall fescue and Kentucky bluegrass". */
export function formatPlantNames(
  plants: readonly Pick<Taxon, 'commonName' | 'regionalNames'>[],
  country?: string,
  conjunction: 'and' | 'or' = 'and',
): string {
  const names = plants
    .map((plant) => getCommonName(plant, country))
    .map((name) => (PROPER_NOUN_PREFIX.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1)));
  return formatList(names, conjunction);
}
