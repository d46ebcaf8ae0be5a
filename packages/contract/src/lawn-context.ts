import { z } from 'zod';
import { LIMITS } from './limits';

const unitsSchema = z.enum(['imperial', 'metric']);
export type Units = z.infer<typeof unitsSchema>;

export const climateSchema = z.enum(['cool', 'transition', 'warm']);
export type Climate = z.infer<typeof climateSchema>;

export const sunExposureSchema = z.enum(['full_sun', 'part_shade', 'shade']);
export type SunExposure = z.infer<typeof sunExposureSchema>;

export const lawnContextSchema = z.object({
  grassScientificNames: z
    .array(z.string().trim().min(1).max(100))
    .max(30)
    .optional()
    .describe('Species, synonyms or genera. Absent or empty means that the grass is unknown.'),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Expected an ISO 3166-1 alpha-2 code such as "US"')
    .optional(),
  subdivision: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}-[A-Z0-9]{1,3}$/, 'Expected an ISO 3166-2 code such as "CA-ON"')
    .optional(),
  climate: climateSchema.optional(),
  units: unitsSchema.optional().describe('Absent means that quantities are given in both systems.'),
  localDate: z.iso.date().optional(),
  seedingDate: z.iso.date().optional().describe('Date of recent or planned seeding.'),
  areaSquareMetres: z.number().positive().max(LIMITS.lawnAreaSquareMeters).optional(),
  sunExposure: sunExposureSchema.optional(),
});
export type LawnContext = z.infer<typeof lawnContextSchema>;
