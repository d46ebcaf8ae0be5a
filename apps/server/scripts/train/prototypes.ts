import { SPECIES_TAXA, type SpeciesTaxon } from '@lawn/agronomy';
import { ARTIFICIAL_TURF, NO_PLANT, OTHER_PLANT } from '../../src/identification/classifier';
import type { Photo } from './manifest';
import prompts from './prompts.json';

/** Calibration gives each group its own bias. */
export const PROTOTYPE_GROUPS = [
  'species',
  'unmownTurf',
  'mownTurf',
  'artificialTurf',
  'anyOtherPlant',
  'anyNonPlant',
  'namedOtherPlant',
  'namedNonPlant',
  'unfamiliarPlant',
] as const;

const GROUPS_WITHOUT_PHOTOS = ['namedOtherPlant', 'namedNonPlant', 'unfamiliarPlant'];

/** One appearance of a label. */
export interface PrototypeDefinition {
  label: string;
  group: (typeof PROTOTYPE_GROUPS)[number];
  prompts: string[];
  taxon?: SpeciesTaxon;
}

function defineSpeciesPrototypes(taxon: SpeciesTaxon): PrototypeDefinition[] {
  const { id: label, commonName, scientificName } = taxon;
  const plantPrompts = [
    `a photo of ${scientificName}.`,
    `a photo of ${commonName}, a type of plant.`,
    `${commonName} (${scientificName})`,
  ];
  if (taxon.guide.category !== 'grass') return [{ label, taxon, group: 'species', prompts: plantPrompts }];
  const lawnPrompts = [
    `a photo of a ${commonName} lawn.`,
    `a close-up of mown ${commonName} turf (${scientificName}).`,
  ];
  return [
    { label, taxon, group: 'unmownTurf', prompts: plantPrompts },
    { label, taxon, group: 'mownTurf', prompts: lawnPrompts },
  ];
}

export function definePrototypes(): PrototypeDefinition[] {
  const plantPrompts = prompts.otherPlants.map((name) => `a photo of ${name}, a type of plant.`);
  const nonPlantPrompts = prompts.nonPlants.map((name) => `a photo of ${name}.`);
  return [
    ...SPECIES_TAXA.flatMap(defineSpeciesPrototypes),
    { label: ARTIFICIAL_TURF, group: 'artificialTurf', prompts: prompts.artificialTurf },
    { label: OTHER_PLANT, group: 'anyOtherPlant', prompts: plantPrompts },
    { label: NO_PLANT, group: 'anyNonPlant', prompts: nonPlantPrompts },
    ...plantPrompts.map((prompt): PrototypeDefinition => ({
      label: OTHER_PLANT,
      group: 'namedOtherPlant',
      prompts: [prompt],
    })),
    ...nonPlantPrompts.map((prompt): PrototypeDefinition => ({
      label: NO_PLANT,
      group: 'namedNonPlant',
      prompts: [prompt],
    })),
    // Its logit is a constant, which takes probability when nothing else matches well.
    { label: OTHER_PLANT, group: 'unfamiliarPlant', prompts: [] },
  ];
}

/** True when `photo` contributes to the mean of the prototype. */
export function isExampleOf(
  { labels, kind, isMown, isNamed }: Photo,
  { label, group }: PrototypeDefinition,
): boolean {
  if (!labels.includes(label) || GROUPS_WITHOUT_PHOTOS.includes(group)) return false;
  return kind !== 'turf_grass' || (isNamed && isMown === (group === 'mownTurf'));
}
