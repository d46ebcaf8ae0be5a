import { sourceSchema } from '@lawn/contract';
import { z } from 'zod';
import { TRAIT_QUESTIONS, type TraitQuestion } from './questions';
import { sumBy } from '../identification/arithmetic';

function createProbabilitiesSchema({ options }: TraitQuestion): z.ZodType {
  return z
    .partialRecord(z.enum(options.map(({ id }) => id)), z.number().positive())
    .refine(
      (probabilities) => Math.abs(sumBy(Object.values(probabilities), Number) - 1) < 1e-9,
      'Option probabilities must sum to 1',
    );
}

/** A file of data/traits. `species` is keyed by species id, and omits a trait that does not apply. */
export const traitFileSchema = z.strictObject({
  sources: z.array(sourceSchema).min(1),
  species: z.record(
    z.string(),
    z
      .strictObject(
        Object.fromEntries(
          TRAIT_QUESTIONS.map((question) => [question.id, createProbabilitiesSchema(question)]),
        ),
      )
      .partial(),
  ),
});
