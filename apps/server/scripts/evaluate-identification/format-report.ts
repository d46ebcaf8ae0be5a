import type { Photo } from '../train/manifest';
import type { Measure } from './measures';

const Z_95 = 1.96;

const SLICES: Record<string, (photo: Photo) => boolean> = {
  All: () => true,
  'Broadleaf weeds': ({ kind }) => kind === 'broadleaf_weed',
  'Grassy weeds': ({ kind }) => kind === 'grassy_weed',
  Turf: ({ kind }) => kind === 'turf_grass',
  'Mown turf': ({ kind, isMown }) => kind === 'turf_grass' && isMown,
  'Other plants': ({ kind }) => kind === 'other_plant',
};

function computeWilsonInterval(rate: number, count: number): [lower: number, upper: number] {
  const correction = Z_95 ** 2 / count;
  const center = rate + correction / 2;
  const margin = Math.sqrt(correction * (rate * (1 - rate) + correction / 4));
  return [Math.max(0, center - margin) / (1 + correction), (center + margin) / (1 + correction)];
}

/** The runs repeat the same photos, so the interval uses the sample size of one run. */
function formatRate(outcomes: Measure['outcomes'], runCount: number): string {
  if (outcomes.length === 0) return '';
  const rate = outcomes.filter(({ isMet }) => isMet).length / outcomes.length;
  const count = outcomes.length / runCount;
  const interval = computeWilsonInterval(rate, count).map((bound) => Math.round(100 * bound));
  return `${(100 * rate).toFixed(1)} (${interval.join('–')}; ${Math.ceil(count)})`;
}

/** Returns a Markdown table whose cells read "percentage (95% interval; sample size)". */
export function formatReport(runs: readonly Measure[][]): string {
  const header = ['Measure', ...Object.keys(SLICES)];
  const rows = runs[0]!.map(({ name }, index) => {
    const outcomes = runs.flatMap((measures) => measures[index]!.outcomes);
    return [
      name,
      ...Object.values(SLICES).map((isInSlice) =>
        formatRate(
          outcomes.filter(({ photo }) => isInSlice(photo)),
          runs.length,
        ),
      ),
    ];
  });
  return [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}
