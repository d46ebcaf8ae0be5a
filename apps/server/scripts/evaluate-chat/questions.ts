import { readFile } from 'node:fs/promises';
import { lawnContextSchema, scanContextSchema, type ChatMessage } from '@lawn/contract';
import { z } from 'zod';
import type { ChatService } from '../../src/chat/chat-service';

const patternsSchema = z.array(z.string().transform((pattern) => new RegExp(pattern, 'i'))).default([]);

const questionSchema = z.object({
  id: z.string(),
  topic: z.string().default('other'),
  turns: z.array(z.string()).min(1),
  lawnContext: lawnContextSchema.optional(),
  scanContext: scanContextSchema.optional(),
  referenceAnswer: z.string().optional(),
  mustMention: patternsSchema,
  mustNotMention: patternsSchema,
});

export type EvaluationQuestion = z.infer<typeof questionSchema>;

export async function readQuestions(filePath: string): Promise<EvaluationQuestion[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  return lines.flatMap((line, index) => {
    try {
      return line.trim() ? questionSchema.parse(JSON.parse(line.trim())) : [];
    } catch (error) {
      throw new Error(`Line ${index + 1} of ${filePath} is not a valid question`, { cause: error });
    }
  });
}

/** Sends the turns one by one, with the service's own replies between them, and returns every message. */
export async function runConversation(
  service: ChatService,
  { turns, lawnContext, scanContext }: Pick<EvaluationQuestion, 'turns' | 'lawnContext' | 'scanContext'>,
): Promise<ChatMessage[]> {
  const messages: ChatMessage[] = [];
  for (const turn of turns) {
    messages.push({ role: 'user', text: turn });
    const { text } = await service.answerQuestion(
      { messages, lawnContext, scanContext },
      { signal: new AbortController().signal },
    );
    messages.push({ role: 'assistant', text });
  }
  return messages;
}
