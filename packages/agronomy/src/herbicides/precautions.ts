import type { LawnContext } from '@lawn/contract';
import { getPrecautions } from './herbicide-catalog';
import { resolveLawnGrasses } from './lawn-grasses';
import type { Herbicide, Precaution } from './schema';

export function listApplicablePrecautions(
  herbicides: readonly Herbicide[],
  lawnContext: LawnContext,
): Precaution[] {
  const grasses = resolveLawnGrasses(lawnContext);
  return getPrecautions(herbicides).filter(
    ({ growthSeason, grassIds, isOmittedForMixes }) =>
      (!growthSeason || grasses.some((grass) => grass.growthSeason === growthSeason)) &&
      (!grassIds || grasses.some(({ id }) => grassIds.includes(id))) &&
      (!isOmittedForMixes || herbicides.length === 1),
  );
}
