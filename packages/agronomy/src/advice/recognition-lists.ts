import { findSpeciesByScientificName, getCommonName } from '../catalog/catalog';
import type { Guide } from '../catalog/schema';
import type { GuideList } from './guide-card';

function getLookAlikeName(
  { commonName, scientificName }: Guide['lookAlikes'][number],
  country?: string,
): string {
  const [taxon, ...otherTaxa] = findSpeciesByScientificName(scientificName);
  const regionalNames = otherTaxa.length === 0 ? taxon?.regionalNames : undefined;
  return getCommonName({ commonName, regionalNames }, country);
}

export function buildRecognitionLists({ handCheck, lookAlikes }: Guide, country?: string): GuideList[] {
  return [
    { title: 'Check it yourself', tone: 'neutral', items: [{ text: handCheck }] },
    {
      title: 'Look-alikes',
      tone: 'neutral',
      items: lookAlikes.map((lookAlike) => ({
        title: getLookAlikeName(lookAlike, country),
        text: lookAlike.difference,
      })),
    },
  ];
}
