import { findSpeciesByScientificName, getCommonName } from '../catalog/catalog';
import type { Guide } from '../catalog/schema';
import { addRegionalName } from '../regions/format-plant-names';
import type { GuideList, GuideListItem } from './guide-card';

function describeLookAlike(
  { commonName, scientificName, difference }: Guide['lookAlikes'][number],
  country?: string,
): GuideListItem {
  const [taxon, ...otherTaxa] = findSpeciesByScientificName(scientificName);
  const lookAlike = { commonName, regionalNames: otherTaxa.length === 0 ? taxon?.regionalNames : undefined };
  return {
    title: getCommonName(lookAlike, country),
    text: addRegionalName(difference, lookAlike, country),
  };
}

export function buildRecognitionLists(guide: Guide, country?: string): GuideList[] {
  return [
    { title: 'Check it yourself', tone: 'neutral', items: [{ text: guide.handCheck }] },
    {
      title: 'Look-alikes',
      tone: 'neutral',
      items: guide.lookAlikes.map((lookAlike) => describeLookAlike(lookAlike, country)),
    },
  ];
}
