import { findSpeciesByScientificName, getGenus, SPECIES_TAXA, type SpeciesTaxon } from '@lawn/agronomy';
import { Matrix } from 'ml-matrix';
import { computeDotProduct, normalizeVector } from '../../src/models/vector-math';
import type { PrototypeDefinition } from './prototypes';

/** The prior covariance that each kind of relation adds between two prototype means. */
const KERNEL_WEIGHTS = {
  text: 0.6,
  genus: 0.3,
  growthForm: 0.1,
  lookAlikes: 0.4,
  mownTurf: 0.5,
  identity: 0.15,
};

/** Maps a species id to itself and to the species that the catalog links with it in either direction. */
function indexLookAlikes(): Map<string, Set<string>> {
  const index = new Map(SPECIES_TAXA.map(({ id }) => [id, new Set([id])]));
  for (const { id, guide } of SPECIES_TAXA) {
    for (const lookAlike of guide.lookAlikes.flatMap(({ scientificName }) =>
      findSpeciesByScientificName(scientificName),
    )) {
      index.get(id)!.add(lookAlike.id);
      index.get(lookAlike.id)!.add(id);
    }
  }
  return index;
}

function computeSetCosine(first: Set<string>, second: Set<string>): number {
  return [...first].filter((id) => second.has(id)).length / Math.sqrt(first.size * second.size);
}

function getGrowthForm({ guide }: SpeciesTaxon): string {
  return guide.category === 'weed' ? guide.weedType : guide.category;
}

/** Returns the prior covariance of the prototype means, through which a species borrows its relatives' photos. */
export function buildPrototypeKernel(
  definitions: readonly PrototypeDefinition[],
  textDirections: readonly Float32Array[],
): Matrix {
  const texts = textDirections.map(normalizeVector);
  const lookAlikes = indexLookAlikes();

  function computeRelatedness(first?: SpeciesTaxon, second?: SpeciesTaxon): number {
    if (!first || !second) return 0;
    return (
      KERNEL_WEIGHTS.genus * Number(getGenus(first) === getGenus(second)) +
      KERNEL_WEIGHTS.growthForm * Number(getGrowthForm(first) === getGrowthForm(second)) +
      KERNEL_WEIGHTS.lookAlikes * computeSetCosine(lookAlikes.get(first.id)!, lookAlikes.get(second.id)!)
    );
  }

  return new Matrix(
    definitions.map((first, row) =>
      definitions.map(
        (second, column) =>
          computeRelatedness(first.taxon, second.taxon) +
          KERNEL_WEIGHTS.text * computeDotProduct(texts[row]!, texts[column]!) +
          KERNEL_WEIGHTS.mownTurf * Number(first.group === 'mownTurf' && second.group === 'mownTurf') +
          KERNEL_WEIGHTS.identity * Number(row === column),
      ),
    ),
  );
}
