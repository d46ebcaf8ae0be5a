import {
  chatDeltaSchema,
  chatResponseSchema,
  errorResponseSchema,
  identifyResponseSchema,
  type ChatRequest,
  type ChatResponse,
  type IdentifyRequest,
  type IdentifyResponse,
} from '@lawn/contract';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { BackendError } from './backend-error';
import { createJsonReader, parseResponseText, sendRequest } from './http-client';

interface ChatOptions {
  signal?: AbortSignal;
  onDelta?: (text: string) => void;
}

/** Both methods reject with a BackendError. */
export interface AiClient {
  identify(request: IdentifyRequest, options?: { signal?: AbortSignal }): Promise<IdentifyResponse>;
  chat(request: ChatRequest, options?: ChatOptions): Promise<ChatResponse>;
}

async function readChatResponse(
  response: Response,
  signal: AbortSignal,
  onDelta: ChatOptions['onDelta'],
): Promise<ChatResponse> {
  if (!response.body || !response.headers.get('Content-Type')?.includes('text/event-stream')) {
    return parseResponseText(chatResponseSchema, await response.text());
  }
  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const { event, data } of events.splice(0)) {
      if (event === 'delta') onDelta?.(parseResponseText(chatDeltaSchema, data).text);
      if (event === 'done') return parseResponseText(chatResponseSchema, data);
      if (event === 'error') {
        const { code, message } = parseResponseText(errorResponseSchema, data).error;
        throw new BackendError('server', message, code);
      }
    }
  }
  throw new BackendError('network', 'The event stream ended before its "done" event');
}

export function createHttpAiClient(apiUrl: string, getToken: () => Promise<string | null>): AiClient {
  return {
    identify: (body, { signal } = {}) =>
      sendRequest(`${apiUrl}/identify`, {
        body,
        signal,
        getToken,
        readResponse: createJsonReader(identifyResponseSchema),
      }),
    chat: (body, { signal, onDelta } = {}) =>
      sendRequest(`${apiUrl}/chat`, {
        body,
        signal,
        getToken,
        accept: 'text/event-stream',
        readResponse: (response, requestSignal) => readChatResponse(response, requestSignal, onDelta),
      }),
  };
}
