import { PassThrough, type Readable } from 'node:stream';
import { chatRequestSchema, chatResponseSchema, type ChatResponse } from '@lawn/contract';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppDependencies } from '../app-dependencies';
import { createDisconnectSignal } from '../http/disconnect-signal';
import { convertToApiError, formatErrorResponse } from '../http/error-handler';
import { ERROR_RESPONSES, OPTIONAL_PREMIUM_TOKEN } from '../http/openapi';

const EVENT_STREAM_TYPE = 'text/event-stream';

type AnswerFunction = (onDelta?: (text: string) => void) => Promise<ChatResponse>;

function streamAnswer(reply: FastifyReply, getAnswer: AnswerFunction): Readable {
  const stream = new PassThrough();
  function writeEvent(name: 'delta' | 'done' | 'error', data: object): void {
    stream.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  }
  void getAnswer((text) => writeEvent('delta', { text }))
    .then((answer) => writeEvent('done', chatResponseSchema.parse(answer)))
    .catch((error) => writeEvent('error', formatErrorResponse(convertToApiError(error, reply.request))))
    .finally(() => stream.end());

  reply.headers({
    'content-type': EVENT_STREAM_TYPE,
    'cache-control': 'no-store',
    'x-accel-buffering': 'no',
  });
  return stream;
}

export const chatRoute: FastifyPluginAsyncZod<AppDependencies> = async (app, { getChatService }) => {
  const content = {
    'application/json': { schema: chatResponseSchema },
    [EVENT_STREAM_TYPE]: {
      schema: z.unknown().describe('`delta` events, then `done` with the JSON response, or `error`.'),
    },
  };
  app.post(
    '/chat',
    {
      schema: {
        summary: 'Answer the last message of a conversation',
        security: OPTIONAL_PREMIUM_TOKEN,
        body: chatRequestSchema,
        response: { 200: { description: 'The answer.', content }, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const chatService = getChatService();
      const signal = createDisconnectSignal(reply);
      const getAnswer: AnswerFunction = (onDelta) =>
        chatService.answerQuestion(request.body, { signal, onDelta });
      return request.headers.accept?.includes(EVENT_STREAM_TYPE)
        ? streamAnswer(reply, getAnswer)
        : getAnswer();
    },
  );
};
