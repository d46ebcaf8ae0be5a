import { formatArea, parseArea } from '@lawn/agronomy';
import type { Units } from '@lawn/contract';
import { z } from 'zod';
import type { GrassChoice } from '@/components/grass-picker';
import type { LawnFields } from '@/database/lawns';
import { LAWN_NAME_LENGTH, RECORD_SCHEMAS, type Lawn } from '@/database/records';
import { typedDateSchema } from '../typed-date-schema';

export interface LawnFormValues extends Pick<Lawn, 'name' | 'sunExposure' | 'seedingDate'> {
  grass: GrassChoice;
  area: string;
}

/** `lawn` is null for a new lawn. */
export function buildFormValues(lawn: Lawn | null, units: Units): LawnFormValues {
  return {
    name: lawn?.name ?? '',
    grass: { grassTaxonIds: lawn?.grassTaxonIds ?? [], isGrassConfirmed: lawn?.isGrassConfirmed ?? false },
    area: lawn?.areaSquareMetres ? formatArea(lawn.areaSquareMetres, units) : '',
    sunExposure: lawn?.sunExposure ?? null,
    seedingDate: lawn?.seedingDate ?? null,
  };
}

export function createLawnFormSchema(
  lawn: Lawn | null,
  units: Units,
  existingLawns: readonly Lawn[],
): z.ZodType<LawnFields, LawnFormValues> {
  function isNameAvailable(name: string): boolean {
    const isDuplicate = (other: Lawn): boolean =>
      other.id !== lawn?.id && other.name.toLowerCase() === name.toLowerCase();
    return name === lawn?.name || !existingLawns.some(isDuplicate);
  }

  function convertArea(text: string, context: z.RefinementCtx): number | null {
    if (!text) return null;
    // The displayed area is rounded, so parsing it again would change the stored value.
    if (lawn && text === buildFormValues(lawn, units).area) return lawn.areaSquareMetres;
    const result = parseArea(text, units);
    if (result.success) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  }

  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'Give the lawn a name.')
        .max(LAWN_NAME_LENGTH, `Use ${LAWN_NAME_LENGTH} characters or fewer.`)
        .refine(isNameAvailable, 'You already have a lawn with this name.'),
      grass: RECORD_SCHEMAS.lawns.pick({ grassTaxonIds: true, isGrassConfirmed: true }),
      area: z.string().trim().transform(convertArea),
      sunExposure: RECORD_SCHEMAS.lawns.shape.sunExposure,
      seedingDate: typedDateSchema.nullable(),
    })
    .transform(({ grass, area, ...fields }) => ({ ...fields, ...grass, areaSquareMetres: area }));
}
