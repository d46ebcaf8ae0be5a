import { answerReportSchema } from '@lawn/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppDependencies } from '../app-dependencies';
import { ERROR_RESPONSES } from '../http/openapi';

/** Each report becomes an email, so this route has its own, lower limit. */
const REPORTS_PER_MINUTE = 5;

export const reportsRoute: FastifyPluginAsyncZod<AppDependencies> = async (app, { sendReport }) => {
  app.post(
    '/reports',
    {
      config: { rateLimit: { max: REPORTS_PER_MINUTE } },
      schema: {
        summary: 'Email one chat exchange to the operator',
        body: answerReportSchema,
        response: { 200: z.object({}).describe('The mail server accepted the report.'), ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      await sendReport(request.body);
      return {};
    },
  );
};
