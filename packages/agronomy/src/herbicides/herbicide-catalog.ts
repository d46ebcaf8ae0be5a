import type { Source } from '@lawn/contract';
import herbicideFiles from '../../data/herbicides/actives';
import generalRestrictionFile from '../../data/herbicides/general-restrictions.json';
import precautionFile from '../../data/herbicides/precautions.json';
import sourceFile from '../../data/herbicides/sources.json';
import { normalizeSearchText } from '../catalog/normalize-search-text';
import type { GeneralRestriction, Herbicide, Precaution } from './schema';

// The tests validate these files and their references, which keeps validation out of app start-up.
export const HERBICIDES = herbicideFiles as readonly Herbicide[];
export const GENERAL_RESTRICTIONS = generalRestrictionFile as readonly GeneralRestriction[];
const PRECAUTIONS = precautionFile as Record<string, Precaution>;
const SOURCES: Record<string, Source> = sourceFile;

export function getSources(sourceIds: readonly string[]): Source[] {
  return [...new Set(sourceIds)].map((sourceId) => SOURCES[sourceId]!);
}

export function getPrecautions(herbicides: readonly Herbicide[]): Precaution[] {
  return [...new Set(herbicides.flatMap(({ precautionIds }) => precautionIds))].map((id) => PRECAUTIONS[id]!);
}

/** Drops spacing and punctuation, so that "2,4-D", "2 4 d" and "24D" have one key. */
function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/[^a-z0-9]/g, '');
}

const herbicidesByNameKey = new Map<string, Herbicide[]>();
for (const herbicide of HERBICIDES) {
  const names = [herbicide.name, ...herbicide.synonyms, ...herbicide.brandNames];
  for (const key of new Set(names.map(getNameKey))) {
    herbicidesByNameKey.set(key, [...(herbicidesByNameKey.get(key) ?? []), herbicide]);
  }
}

/** Returns the active that a name or synonym denotes, the actives of a brand, or none for an unknown name. */
export function findHerbicides(name: string): readonly Herbicide[] {
  return herbicidesByNameKey.get(getNameKey(name)) ?? [];
}
