import { sourceSchema } from '@lawn/contract';
import { z } from 'zod';
import { growthSeasonSchema } from '../catalog/schema';
import { catalogTextSchema as textSchema } from '../quantities/format-text';
import { jurisdictionSchema } from '../regions/jurisdiction';
import { seasonPeriodSchema } from '../regions/season';

/** Keys of data/herbicides/sources.json. Empty means that the statement is unsourced. */
const sourceIdsSchema = z.array(z.string());
const grassIdsSchema = z.array(z.string()).min(1);

/** A country for which the data records what a homeowner can buy. */
export const marketSchema = z.enum(['US', 'CA', 'GB', 'IE', 'AU', 'NZ']);

const toleranceSchema = z.strictObject({
  grassIds: grassIdsSchema,
  /** Injury to established, unstressed turf at label rates. It says nothing about human safety. */
  rating: z.enum(['safe', 'caution', 'unsafe']),
  /** `[grass]` stands for one or more grass names, so no verb may agree with it. */
  reason: textSchema,
  sourceIds: sourceIdsSchema,
});

const restrictionSchema = z.strictObject({
  /** Absent means everywhere. */
  jurisdictions: z.array(jurisdictionSchema).min(1).optional(),
  rating: z.enum(['caution', 'unsafe']),
  reason: textSchema,
  sourceIds: sourceIdsSchema,
});

/** Applies to every synthetic active. */
export const generalRestrictionSchema = restrictionSchema.extend({
  /** Plants that may still be spot-treated with a non-selective active under an `unsafe` rating. */
  exemptGuideIds: z.array(z.string()).optional(),
});

export const precautionSchema = z.strictObject({
  text: textSchema,
  /** Limits the precaution to lawns that have a grass of this growth season. */
  growthSeason: growthSeasonSchema.optional(),
  /** Limits the precaution to lawns that have one of these grasses. */
  grassIds: grassIdsSchema.optional(),
  /** The only periods of use. The active is not offered for a plant that is treated in none of them. */
  permittedPeriods: z.array(seasonPeriodSchema).min(1).optional(),
  isOmittedForMixes: z.literal(true).optional(),
  sourceIds: sourceIdsSchema,
});

export const herbicideSourcesSchema = z.record(z.string(), sourceSchema);

export const herbicideSchema = z.strictObject({
  name: z.string().min(3),
  synonyms: z.array(z.string()),
  /** Recognised in input and never displayed. A brand listed under several actives names their mix. */
  brandNames: z.array(z.string()),
  kind: z.enum(['broadleaf', 'grass', 'broad_spectrum', 'sedge', 'moss', 'pre_emergent', 'non_selective']),
  /** How to use a non-selective active in a lawn. It follows the tolerance reason, except under a ban. */
  spotTreatment: textSchema.optional(),
  isSynthetic: z.boolean(),
  /** Where a homeowner can buy it for use on or in a lawn. */
  markets: z.array(marketSchema),
  /** Covers every turf guide once, or is empty for an active that is only recognised by name. */
  tolerance: z.array(toleranceSchema),
  /** Applies in addition to `tolerance`, where local products or cultivars differ. */
  regionalTolerance: z
    .array(toleranceSchema.extend({ jurisdictions: z.array(jurisdictionSchema).min(1) }))
    .optional(),
  restrictions: z.array(restrictionSchema),
  /** Keys of data/herbicides/precautions.json. */
  precautionIds: z.array(z.string()),
  /** Minimum intervals from application to sowing, and from sowing to application. */
  seeding: z
    .strictObject({ weeksBefore: z.int().min(0), weeksAfter: z.int().min(1), sourceIds: sourceIdsSchema })
    .optional(),
});

export type Herbicide = z.infer<typeof herbicideSchema>;
export type Market = z.infer<typeof marketSchema>;
export type Tolerance = z.infer<typeof toleranceSchema>;
export type Restriction = z.infer<typeof restrictionSchema>;
export type GeneralRestriction = z.infer<typeof generalRestrictionSchema>;
export type Precaution = z.infer<typeof precautionSchema>;
