import { sourceSchema } from '@lawn/contract';
import { z } from 'zod';
import { catalogTextSchema } from '../quantities/format-text';
import { regionSchema } from '../regions/region';
import { seasonPeriodSchema } from '../regions/season';

const slugSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);

/** A variant applies when every field that is present matches the lawn. */
const conditionSchema = z
  .strictObject({
    growthSeason: z.enum(['cool', 'warm']).optional(),
    /** Binomials or genera, as `findSpeciesByScientificName` accepts them. Any one may match. */
    grassScientificNames: z.array(z.string().min(3)).min(1).optional(),
    region: regionSchema.optional(),
  })
  .refine((condition) => Object.keys(condition).length > 0, 'when has no condition');

/** A complete reply of the embedded expert, retrieved by its example questions and keywords. */
export const passageSchema = z.strictObject({
  id: slugSchema,
  topic: slugSchema,
  title: z.string().min(3),
  questions: z.array(z.string().min(3)).min(6),
  /** Distinctive words and phrases in lower case, regional synonyms included. */
  keywords: z.array(z.string().min(2).lowercase()).min(1),
  /** True for any lawn. The first sentence is the verdict. */
  answer: catalogTextSchema,
  /** The first variant that applies replaces `answer`. */
  variants: z
    .array(z.strictObject({ when: conditionSchema, answer: catalogTextSchema }))
    .min(1)
    .optional(),
  /** The lawns that usually have this problem. Retrieval favours the passage for them. */
  typicalOf: conditionSchema.optional(),
  /** When to do the job, by growth season. The expert judges a month that the user proposes against it. */
  bestPeriods: z.record(z.enum(['cool', 'warm']), z.array(seasonPeriodSchema).min(1)).optional(),
  /** The advice depends on the grass, so the expert asks for it when it is unknown. */
  requiresGrass: z.literal(true).optional(),
  /** The expert appends the advice to read the label. */
  mentionsChemical: z.literal(true).optional(),
  sources: z.array(sourceSchema).min(1).max(2),
});

export type Passage = z.infer<typeof passageSchema>;
