import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { findSpeciesByScientificName, SPECIES_TAXA } from '@lawn/agronomy';
import Papa from 'papaparse';
import { z } from 'zod';
import { ARTIFICIAL_TURF, NO_PLANT, OTHER_PLANT } from '../../src/identification/classifier';
import labelCorrections from './label-corrections.json';

export const MANIFEST_FILE_NAME = 'manifest.tsv';

const rowSchema = z.object({
  file: z.string().min(1),
  kind: z.enum(['broadleaf_weed', 'grassy_weed', 'turf_grass', 'other_plant', 'no_plant']),
  scientific_name: z.string(),
  view: z.string(),
  source: z.string().min(1),
  source_path: z.string().default(''),
  use: z.enum(['fit', 'evaluate']),
});
type Row = z.infer<typeof rowSchema>;

export interface Photo extends Pick<Row, 'kind' | 'use'> {
  filePath: string;
  owner: string;
  /** The labels that the manifest allows: several when it names only a genus, or no turf species. */
  labels: string[];
  /** True when the manifest names a species or genus of the catalog. */
  isNamed: boolean;
  isMown: boolean;
  isPatchy: boolean;
}

function createPhoto(row: Row, directory: string): Photo {
  const { kind, use, source } = row;
  const correction = labelCorrections.find(({ pathPrefix }) =>
    `${source}/${row.source_path}`.startsWith(pathPrefix),
  );
  const view = correction?.view ?? row.view;
  const scientificName = correction?.scientificName ?? row.scientific_name;
  const isTurf = kind === 'turf_grass';
  const matches = isTurf && !scientificName ? SPECIES_TAXA : findSpeciesByScientificName(scientificName);
  // A genus such as Digitaria has both turf and weed species.
  const species = matches.filter(
    ({ guide }) => matches.length === 1 || (guide.category === 'grass') === isTurf,
  );
  const nonPlantLabel = view === 'artificial turf' ? ARTIFICIAL_TURF : NO_PLANT;
  return {
    filePath: join(directory, row.file),
    kind,
    use,
    owner: source.split('/')[0]!,
    labels:
      species.length > 0 ? species.map(({ id }) => id) : [kind === 'no_plant' ? nonPlantLabel : OTHER_PLANT],
    isNamed: scientificName !== '' && species.length > 0,
    isMown: view === 'mown',
    isPatchy: view.startsWith('problem'),
  };
}

/** Returns the photos that the manifest of `directory` lists, in its order. */
export async function readPhotos(directory: string): Promise<Photo[]> {
  const manifestPath = join(directory, MANIFEST_FILE_NAME);
  const { data } = Papa.parse(await readFile(manifestPath, 'utf8'), {
    delimiter: '\t',
    header: true,
    // Fields are unquoted, and attributions contain quotation marks.
    fastMode: true,
    skipEmptyLines: 'greedy',
    transform: (value) => value.trim(),
  });
  return data.map((fields, index) => {
    const { data: row, error } = rowSchema.safeParse(fields);
    if (error) throw new Error(`${manifestPath}, row ${index + 1}: ${z.prettifyError(error)}`);
    return createPhoto(row, directory);
  });
}
