import { z } from 'zod';
import { lawnContextSchema } from './lawn-context';
import { LIMITS } from './limits';

export const sourceSchema = z.object({ title: z.string().min(1), url: z.url({ protocol: /^https?$/ }) });
export type Source = z.infer<typeof sourceSchema>;

const questionSchema = z.string().trim().min(1).max(LIMITS.chatMessageLength);
const answerSchema = z.string().trim().min(1).max(LIMITS.chatAnswerLength);

const chatMessageSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: questionSchema }),
  z.object({ role: z.literal('assistant'), text: answerSchema }),
]);
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const scanContextSchema = z.object({
  commonName: z.string().max(200),
  scientificName: z.string().max(200).nullable(),
  category: z.string().max(40),
  careSummary: z.string().max(LIMITS.chatAnswerLength),
  confidence: z.string().max(40).optional(),
  dangerWarning: z
    .string()
    .max(LIMITS.chatMessageLength)
    .optional()
    .describe('The text of the first hazard of severity "danger" that the scan shows.'),
});
export type ScanContext = z.infer<typeof scanContextSchema>;

export const chatRequestSchema = z.object({
  messages: z
    .array(chatMessageSchema)
    .min(1)
    .max(LIMITS.chatContextMessages)
    .refine((messages) => messages.at(-1)?.role !== 'assistant', 'The last message must have role "user"'),
  scanContext: scanContextSchema.optional(),
  lawnContext: lawnContextSchema.optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const chatResponseSchema = z.object({
  text: z.string().min(1).describe('Paragraphs, "- " list items and **bold** spans.'),
  sources: z.array(sourceSchema).default([]),
  suggestedReplies: z.array(z.string()).optional().describe('Short answers to a question that text asks.'),
});
export type ChatResponse = z.infer<typeof chatResponseSchema>;

/** Data of a `delta` event. A `done` event carries a ChatResponse, and an `error` event an ErrorResponse. */
export const chatDeltaSchema = z.object({ text: z.string() });

export const answerReportSchema = z.object({ question: questionSchema, answer: answerSchema });
export type AnswerReport = z.infer<typeof answerReportSchema>;
