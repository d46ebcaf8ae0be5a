import { climateSchema, sourceSchema } from '@lawn/contract';
import { z } from 'zod';
import { catalogTextSchema as textSchema } from '../quantities/format-text';
import { regionSchema } from '../regions/region';
import { seasonPeriodSchema } from '../regions/season';

const idSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const rangeSchema = z
  .strictObject({ min: z.number().nonnegative(), max: z.number().positive() })
  .refine(({ min, max }) => min <= max, 'min exceeds max');
const periodsSchema = z.array(seasonPeriodSchema).min(1);

export const growthSeasonSchema = z.enum(['cool', 'warm']);

const nameFields = {
  /** Stored with scans: an id is never renamed or removed. */
  id: idSchema,
  scientificName: z.string().min(3),
  /** The North American name, or the only name. Sentence case. */
  commonName: z.string().min(3),
  regionalNames: z.partialRecord(regionSchema, z.string()).optional(),
  aliases: z.array(z.string()).optional(),
};

const speciesSchema = z.strictObject({
  ...nameFields,
  synonyms: z.array(z.string()).optional(),
  /** What separates this species from the others of its guide. */
  distinction: textSchema.optional(),
  /** In home lawns and yards: 0 absent, 1 rare, 2 occasional, 3 common, 4 among the commonest. */
  prevalence: z.record(regionSchema, z.int().min(0).max(4)),
  climates: z.array(climateSchema).min(1),
});

const careTextSchema = z.strictObject({ watering: textSchema, fertilizing: textSchema, mowing: textSchema });

const herbicideUseSchema = z.strictObject({
  /** What kills the plant, best first, whatever the lawn tolerates. A mix is written "a + b". */
  activeIngredients: z.array(z.string()).min(1),
  periods: periodsSchema,
});

const controlSchema = z.strictObject({
  remove: textSchema,
  removalPeriods: periodsSchema,
  /** The plan then schedules a contractor, never the owner's own work. */
  requiresContractor: z.literal(true).optional(),
  /** Timing and kind of product. It names no active ingredient, because those depend on the lawn. */
  treat: textSchema,
  preEmergent: herbicideUseSchema.optional(),
  postEmergent: herbicideUseSchema.optional(),
  ineffectiveActiveIngredients: z.array(z.string()).optional(),
});

const guideFields = {
  ...nameFields,
  species: z.array(speciesSchema).min(1),
  features: z.array(textSchema).min(3).max(6),
  /** One test, done by hand, that confirms the plant. */
  handCheck: textSchema,
  lookAlikes: z
    .array(z.strictObject({ commonName: z.string(), scientificName: z.string(), difference: textSchema }))
    .min(1),
  /** `danger`: contact or a small dose can seriously injure a person or pet. */
  hazards: z.array(z.strictObject({ severity: z.enum(['caution', 'danger']), text: textSchema })),
  sources: z.array(sourceSchema).min(1),
};

const grassGuideSchema = z.strictObject({
  ...guideFields,
  category: z.literal('grass'),
  growthSeason: growthSeasonSchema,
  summary: textSchema,
  mowHeightMm: rangeSchema,
  regionalMowHeightMm: z.partialRecord(regionSchema, rangeSchema).optional(),
  annualNitrogenGramsPerM2: rangeSchema,
  /** In summer, rain included. */
  weeklyWaterMm: z.number().positive(),
  feedingPeriods: periodsSchema,
  /** Follows a sentence that states the quantities above, so it does not repeat them. */
  care: careTextSchema,
  shadeTolerance: z.enum(['poor', 'fair', 'good']),
  establishment: z.strictObject({
    text: textSchema,
    periods: periodsSchema,
    /** For a new lawn. Absent when seed is not sold. */
    seedGramsPerM2: rangeSchema.optional(),
  }),
  /** For this grass as an invader of another lawn. */
  control: controlSchema,
});

const weedGuideSchema = z.strictObject({
  ...guideFields,
  category: z.literal('weed'),
  /** `grass_like` covers rushes, wild garlic and other narrow-leaved plants. */
  weedType: z.enum(['broadleaf', 'grass', 'sedge', 'grass_like', 'moss']),
  lifeCycle: z.enum(['summer_annual', 'winter_annual', 'annual', 'biennial', 'perennial']),
  identify: textSchema,
  /** The site conditions that favour the weed. */
  cause: textSchema,
  control: controlSchema,
  prevention: careTextSchema,
  /** Why and how to keep the plant, for those that many owners welcome. */
  keep: textSchema.optional(),
});

const otherGuideSchema = z.strictObject({
  ...guideFields,
  category: z.literal('other'),
  identify: textSchema,
  advice: textSchema,
});

/**
 * Advice shared by relatives that are treated alike. A guide of several species has their genus or
 * higher taxon as `scientificName`.
 */
export const guideSchema = z.discriminatedUnion('category', [
  grassGuideSchema,
  weedGuideSchema,
  otherGuideSchema,
]);

export type Range = z.infer<typeof rangeSchema>;
export type Species = z.infer<typeof speciesSchema>;
export type Control = z.infer<typeof controlSchema>;
export type GrassGuide = z.infer<typeof grassGuideSchema>;
export type WeedGuide = z.infer<typeof weedGuideSchema>;
export type Guide = z.infer<typeof guideSchema>;
