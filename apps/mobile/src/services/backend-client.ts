import {
  entitlementResponseSchema,
  healthResponseSchema,
  type AnswerReport,
  type EntitlementRequest,
  type EntitlementResponse,
  type HealthResponse,
} from '@lawn/contract';
import { createJsonReader, sendRequest } from './http-client';

/** The backend's routes that run no model. Each method rejects with a BackendError. */
export interface BackendClient {
  getHealth(): Promise<HealthResponse>;
  validatePurchase(request: EntitlementRequest): Promise<EntitlementResponse>;
  reportAnswer(report: AnswerReport): Promise<void>;
}

export function createBackendClient(apiUrl: string): BackendClient {
  return {
    getHealth: () =>
      sendRequest(`${apiUrl}/health`, {
        acceptedStatus: 503,
        readResponse: createJsonReader(healthResponseSchema),
      }),
    validatePurchase: (body) =>
      sendRequest(`${apiUrl}/entitlement`, {
        body,
        readResponse: createJsonReader(entitlementResponseSchema),
      }),
    reportAnswer: (body) => sendRequest(`${apiUrl}/reports`, { body, readResponse: async () => {} }),
  };
}
