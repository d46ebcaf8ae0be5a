import { z } from 'zod';

/** Body of GET /health, with status 200 when `status` is "ready" and 503 otherwise. */
export const healthResponseSchema = z.object({
  status: z.enum(['ready', 'loading', 'failed']),
  progress: z.number().min(0).max(1),
  message: z.string().nullable().describe('Cause and remedy when status is "failed".'),
  thirdPartyChatProvider: z.string().nullable().describe('Third party that receives chat messages, if any.'),
  acceptsAnswerReports: z.boolean(),
});
export type HealthResponse = z.infer<typeof healthResponseSchema>;
