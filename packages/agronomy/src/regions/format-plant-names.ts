import { getCommonName, type Taxon } from '../catalog/catalog';
import { compactName } from '../catalog/search-catalog';
import { formatList } from '../quantities/format-list';

type NamedPlant = Pick<Taxon, 'commonName' | 'regionalNames'>;

const PROPER_NOUN_PREFIX =
  /^(?:African|American|Argentine|Asiatic|Bahia|Bermuda|Californian|Canada|Canadian|Carolina|English|Florida|Guildford|Hungarian|Indian|Italian|Japanese|Johnson|Kentucky|Mullumbimby|Parramatta|Paterson|Pennsylvania|Persian|Queen|Queensland|Singapore|St|Virginian?|Yorkshire)\b/;

/** Formats regional names for the middle of a sentence: "tall fescue and Kentucky bluegrass". */
export function formatPlantNames(
  plants: readonly NamedPlant[],
  country?: string,
  conjunction: 'and' | 'or' = 'and',
): string {
  const names = plants
    .map((plant) => getCommonName(plant, country))
    .map((name) => (PROPER_NOUN_PREFIX.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1)));
  return formatList(names, conjunction);
}

/** Adds the name of `country` to catalog `text` that opens with the plant's default name and lacks that one. */
export function addRegionalName(text: string, plant: NamedPlant, country?: string): string {
  const opening = `${plant.commonName} `;
  if (!text.startsWith(opening) || compactName(text).includes(compactName(getCommonName(plant, country))))
    return text;
  const remainder = text.slice(opening.length).replace(/^\([^)]*\) /, '');
  return `${opening}(${formatPlantNames([plant], country)}) ${remainder}`;
}
