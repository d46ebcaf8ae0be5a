import type { ChatRequest } from '@lawn/contract';
import OpenAI from 'openai';
import { SENTENCE_BOUNDARY } from '../understanding/words';
import { buildSystemPrompt } from './system-prompt';
import { coversVerdict, validateAnswer } from './validate-answer';

export interface GenerativeSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
}

export interface AnswerOptions {
  signal: AbortSignal;
  /** Receives text as it is ready. The returned response replaces it. */
  onDelta?: (text: string) => void;
}

/** Rewords `facts` as a reply. Rejects if the upstream fails or its text does not pass validation. */
type AnswerGenerator = (request: ChatRequest, facts: string, options: AnswerOptions) => Promise<string>;

/** `message` holds no text of the conversation. */
class RejectedAnswerError extends Error {}

/** Omits the message of an upstream error, which can quote the request. */
export function describeFailure(error: unknown): string {
  if (error instanceof RejectedAnswerError) return error.message;
  return error instanceof OpenAI.APIError && error.status
    ? `CHAT_BASE_URL answered with status ${error.status}`
    : 'CHAT_BASE_URL was unreachable, timed out or sent a malformed stream';
}

/** Leaves time to send the embedded answer within the app's 30 s timeout. */
const UPSTREAM_TIMEOUT_MS = 20_000;
const MAX_COMPLETION_TOKEN_COUNT = 400;
const MAX_ANSWER_LENGTH = 2_000;

export function createAnswerGenerator({ baseUrl, model, apiKey }: GenerativeSettings): AnswerGenerator {
  const client = new OpenAI({
    baseURL: baseUrl,
    // The client requires a key. The null header omits it for a server that has none.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  return async (request, facts, { signal, onDelta }) => {
    const stream = await client.chat.completions.create(
      {
        model,
        messages: [
          { role: 'system', content: buildSystemPrompt(facts, request) },
          ...request.messages.map(({ role, text }) => ({ role, content: text })),
        ],
        stream: true,
        max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
      },
      { signal: AbortSignal.any([signal, AbortSignal.timeout(UPSTREAM_TIMEOUT_MS)]) },
    );
    let text = '';
    let acceptedLength = 0;
    let finishReason: string | null | undefined;
    function acceptSentence(length: number): void {
      const sentence = text.slice(acceptedLength, acceptedLength + length);
      const violation = sentence.trim() && validateAnswer(sentence, facts);
      if (violation) throw new RejectedAnswerError(`A generated sentence violates rule "${violation}"`);
      acceptedLength += sentence.length;
      if (sentence) onDelta?.(sentence);
    }

    for await (const { choices } of stream) {
      text += choices[0]?.delta.content ?? '';
      finishReason = choices[0]?.finish_reason ?? finishReason;
      if (text.length > MAX_ANSWER_LENGTH)
        throw new RejectedAnswerError(`The generated text exceeds ${MAX_ANSWER_LENGTH} characters`);
      for (let boundary; (boundary = SENTENCE_BOUNDARY.exec(text.slice(acceptedLength)));) {
        acceptSentence(boundary.index + boundary[0].length);
      }
    }
    if (finishReason !== 'stop')
      throw new RejectedAnswerError('The stream timed out or ended without finish_reason "stop"');
    acceptSentence(text.length - acceptedLength);
    if (!coversVerdict(text, facts)) throw new RejectedAnswerError('The generated text omits the verdict');
    return text.trim();
  };
}
