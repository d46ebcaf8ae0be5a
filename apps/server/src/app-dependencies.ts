import type { AnswerReport } from '@lawn/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { ChatService } from './chat/chat-service';
import type { Configuration } from './configuration/load-configuration';
import type { EntitlementService } from './entitlement/entitlement-service';
import type { IdentificationService } from './identification/identification-service';
import type { ModelStatus } from './models/service-loader';

export interface AppDependencies {
  configuration: Configuration;
  logger: FastifyBaseLogger;
  /** Throws an ApiError until the model is loaded. */
  getIdentificationService(): Pick<IdentificationService, 'identify'>;
  /** Throws an ApiError until the model is loaded. */
  getChatService(): Pick<ChatService, 'answerQuestion'>;
  getModelStatus(): ModelStatus;
  entitlementService: EntitlementService;
  sendReport(report: AnswerReport): Promise<void>;
}
