import { z } from 'zod';
import { lawnContextSchema } from './lawn-context';
import { LIMITS } from './limits';

export const categorySchema = z.enum(['grass', 'weed', 'other']);
export type Category = z.infer<typeof categorySchema>;

export const confidenceSchema = z.enum(['high', 'medium', 'low']);
export type Confidence = z.infer<typeof confidenceSchema>;

export const unclearReasonSchema = z.enum(['blurred', 'dark', 'overexposed', 'too_small', 'no_plant']);
export type UnclearReason = z.infer<typeof unclearReasonSchema>;

export const lawnConditionSchema = z.enum(['patchy']);

/** Grasses have the first five fields. Weeds have the last three, and the first three as prevention. */
export const careGuideSchema = z
  .object({
    watering: z.string(),
    fertilizing: z.string(),
    mowing: z.string(),
    mowHeightMinMm: z.number().nullable(),
    mowHeightMaxMm: z.number().nullable(),
    identify: z.string(),
    remove: z.string(),
    treat: z.string(),
  })
  .partial();
export type CareGuide = z.infer<typeof careGuideSchema>;

export const candidateSchema = z.object({
  taxonId: z.string(),
  commonName: z.string(),
  scientificName: z.string(),
  probability: z.number().min(0).max(1),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const hazardSchema = z.object({ severity: z.enum(['caution', 'danger']), text: z.string() });
export type Hazard = z.infer<typeof hazardSchema>;

export function isDanger({ severity }: Hazard): boolean {
  return severity === 'danger';
}

const imageSchema = z.string().min(1).describe('A JPEG, PNG or WebP image in base64.');

export const identifyRequestSchema = z.object({
  image: imageSchema,
  additionalImages: z
    .array(imageSchema)
    .max(LIMITS.photosPerScan - 1)
    .optional()
    .describe('Further views of the same plant.'),
  lawnContext: lawnContextSchema.optional(),
});
export type IdentifyRequest = z.infer<typeof identifyRequestSchema>;

const REQUIRED_CARE_FIELDS: Record<Category, (keyof CareGuide)[]> = {
  grass: ['watering', 'fertilizing', 'mowing'],
  weed: ['identify', 'remove', 'treat'],
  other: [],
};

/** The server sends every field. A client also accepts a response without those that have a default. */
export const identifyResponseSchema = z
  .object({
    commonName: z.string().min(1),
    scientificName: z.string().nullable().describe('A species, or a genus alone.'),
    category: categorySchema,
    confidence: confidenceSchema,
    unclearPhoto: z.boolean(),
    features: z.array(z.string()),
    care: careGuideSchema,
    taxonId: z.string().nullable().default(null).describe('Stable across releases.'),
    unclearReason: unclearReasonSchema.nullable().default(null),
    candidates: z.array(candidateSchema).default([]).describe('Species, best first; not renormalised.'),
    hazards: z.array(hazardSchema).default([]),
    recommendedActiveIngredients: z.array(z.string()).default([]),
    lawnCondition: lawnConditionSchema
      .nullable()
      .default(null)
      .describe('Set when turf looks patchy or discoloured. It names no disease.'),
  })
  .refine(({ category, care }) => REQUIRED_CARE_FIELDS[category].every((field) => care[field]), {
    path: ['care'],
    message: 'care lacks a field that its category requires',
  });
export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;
