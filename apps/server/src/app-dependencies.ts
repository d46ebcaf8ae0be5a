import type {
  AnswerReport,
  ChatRequest,
  ChatResponse,
  IdentifyRequest,
  IdentifyResponse,
} from '@lawn/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Configuration } from './configuration/load-configuration';
import type { EntitlementService } from './entitlement/entitlement-service';
import type { ModelStatus } from './models/service-loader';

export interface AppDependencies {
  configuration: Configuration;
  logger: FastifyBaseLogger;
  /** Throws an ApiError until the model is loaded. */
  getIdentificationService(): {
    identify(
      request: IdentifyRequest,
      schedule: <Result>(task: () => Promise<Result>, photoCount: number) => Promise<Result>,
    ): Promise<IdentifyResponse>;
  };
  /** Throws an ApiError until the model is loaded. */
  getChatService(): {
    answerQuestion(
      request: ChatRequest,
      options: { signal: AbortSignal; onDelta?: (text: string) => void },
    ): Promise<ChatResponse>;
  };
  getModelStatus(): ModelStatus;
  entitlementService: EntitlementService;
  sendReport(report: AnswerReport): Promise<void>;
}
