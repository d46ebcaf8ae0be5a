import { onTestFinished, vi } from 'vitest';
import { buildApp } from '../src/app';
import { loadConfiguration } from '../src/configuration/load-configuration';
import { createEntitlementService } from '../src/entitlement/entitlement-service';
import { createLogger } from '../src/logger';
import { createReportSender } from '../src/reports/report-sender';

export const TOKEN_SECRET = '0123456789abcdef0123456789abcdef';
export const CHAT_REQUEST = { messages: [{ role: 'user', text: 'How high should I mow?' }] };
export const CHAT_RESPONSE = { text: 'Mow high.\n\nMow often.', sources: [] };
export const IDENTIFY_RESPONSE = {
  commonName: 'Other plant',
  scientificName: null,
  category: 'other',
  confidence: 'low',
  unclearPhoto: true,
  features: [],
  care: {},
  taxonId: null,
  unclearReason: 'no_plant',
  candidates: [],
  hazards: [],
  recommendedActiveIngredients: [],
  lawnCondition: null,
};

/** Builds the real app around fake model services, and closes it when the test ends. */
export async function createTestApp({ environment = {}, fetchers = {}, ...overrides } = {}) {
  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const configuration = loadConfiguration(environment);
  const identify = vi.fn((_request, schedule) => schedule(async () => IDENTIFY_RESPONSE, 1));
  const answerQuestion = vi.fn(async () => CHAT_RESPONSE);
  const app = await buildApp({
    configuration,
    logger,
    getIdentificationService: () => ({ identify }),
    getChatService: () => ({ answerQuestion }),
    getModelStatus: () => ({ status: 'ready', progress: 1, message: null }),
    entitlementService: createEntitlementService({
      tokenSecret: configuration.tokenSecret,
      fetchers,
      logger,
    }),
    sendReport: createReportSender(configuration.reports, logger),
    ...overrides,
  });
  onTestFinished(() => app.close());

  return {
    app,
    identify,
    answerQuestion,
    getLog: () => logLines.join(''),
    post: (url, payload, options) => app.inject({ method: 'POST', url, payload, ...options }),
    /** Listens on a loopback port, and returns a function that posts JSON over a real socket. */
    async listen() {
      const origin = await app.listen({ host: '127.0.0.1', port: 0 });
      return (url, body, { headers, signal } = {}) =>
        fetch(origin + url, {
          method: 'POST',
          headers: { 'content-type': 'application/json', ...headers },
          body: JSON.stringify(body),
          signal,
        });
    },
  };
}
