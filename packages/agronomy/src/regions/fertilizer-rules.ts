import { sourceSchema, type LawnContext } from '@lawn/contract';
import { z } from 'zod';
import fertilizerRuleFile from '../../data/regions/fertilizer-rules.json';
import { catalogTextSchema } from '../quantities/format-text';
import { isInJurisdiction, jurisdictionSchema } from './jurisdiction';

export const fertilizerRuleSchema = z.strictObject({
  jurisdictions: z.array(jurisdictionSchema).min(1),
  text: catalogTextSchema,
  /** Months (1 is January) throughout which feeding is banned in all or much of the jurisdiction. */
  bannedMonths: z.array(z.int().min(1).max(12)),
  /** The legal limit for one application. */
  maxNitrogenGramsPerM2: z.number().positive().optional(),
  sources: z.array(sourceSchema).min(1),
});
export type FertilizerRule = z.infer<typeof fertilizerRuleSchema>;

const FERTILIZER_RULES: readonly FertilizerRule[] = fertilizerRuleFile;

export function listFertilizerRules(lawnContext: LawnContext = {}): FertilizerRule[] {
  return FERTILIZER_RULES.filter((rule) => isInJurisdiction(lawnContext, rule.jurisdictions));
}
