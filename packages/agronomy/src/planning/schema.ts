import { climateSchema, sunExposureSchema } from '@lawn/contract';
import { z } from 'zod';
import { growthSeasonSchema } from '../catalog/schema';
import { catalogTextSchema } from '../quantities/format-text';
import { regionSchema } from '../regions/region';
import { seasonPeriodSchema } from '../regions/season';

const monthTaskSchema = z.strictObject({
  /** Unique within a month, and the same in every month that has the task. */
  id: z.string(),
  kind: z.enum(['mow', 'water', 'feed', 'seed', 'aerate', 'weed', 'other']),
  title: z.string(),
  text: catalogTextSchema,
});

/** A task with fixed text. It is due when the lawn meets every condition that is present. */
export const seasonalTaskSchema = monthTaskSchema.extend({
  periods: z.array(seasonPeriodSchema).min(1),
  growthSeason: growthSeasonSchema.optional(),
  climates: z.array(climateSchema).optional(),
  regions: z.array(regionSchema).optional(),
  sunExposures: z.array(sunExposureSchema).optional(),
  grassIds: z.array(z.string()).optional(),
});

export type MonthTask = z.infer<typeof monthTaskSchema> & {
  /** The weeds that a task of kind `weed` concerns. */
  weedGuideIds?: string[];
};
export type TaskKind = MonthTask['kind'];
export type SeasonalTask = z.infer<typeof seasonalTaskSchema>;
