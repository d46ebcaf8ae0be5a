import type { ChatRequest, ChatResponse } from '@lawn/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { ModelFile, ModelStore } from '../models/model-store';
import { isAboutChemical, renderAnswer } from './composers/answer';
import {
  createEmergencyClassifier,
  EMERGENCY_TRAINING_TEXTS,
  REPORT_TEXTS,
} from './emergency/emergency-classifier';
import {
  createAnswerGenerator,
  describeFailure,
  type AnswerOptions,
  type GenerativeSettings,
} from './generation/generate-answer';
import { DOCUMENTS, listVocabularyTexts } from './retrieval/documents';
import { loadEmbeddings } from './retrieval/embedding-cache';
import { createRetriever, listIndexedTexts, memoizeRetriever } from './retrieval/retriever';
import { createTextEncoder, TEXT_ENCODER_FILES } from './retrieval/text-encoder';
import { createFigurativeEatingDetector, EATING_TRAINING_TEXTS } from './routing/eating-classifier';
import { selectAnswer } from './routing/select-answer';
import { resolveConversation } from './understanding/resolve-conversation';
import { createSpellingCorrector } from './understanding/spelling-corrector';

export interface ChatService {
  answerQuestion(request: ChatRequest, options: AnswerOptions): Promise<ChatResponse>;
  close(): Promise<void>;
}

interface ChatServiceOptions {
  modelStore: ModelStore;
  generative?: GenerativeSettings;
  /** Told why a generated answer was not used, and never what anyone wrote. */
  logger?: Pick<FastifyBaseLogger, 'warn'>;
}

export const CHAT_MODEL_FILES: ModelFile[] = TEXT_ENCODER_FILES;

export async function createChatService({
  modelStore,
  generative,
  logger,
}: ChatServiceOptions): Promise<ChatService> {
  const encoder = await createTextEncoder(modelStore);
  const texts = [
    ...DOCUMENTS.flatMap(listIndexedTexts),
    ...EMERGENCY_TRAINING_TEXTS,
    ...EATING_TRAINING_TEXTS,
  ];
  const embeddings = await loadEmbeddings(texts, encoder, modelStore.cacheDirectory);
  const retrieve = createRetriever(DOCUMENTS, embeddings, encoder);
  const classifiers = {
    classifyEmergency: createEmergencyClassifier(embeddings),
    isFigurativeEating: createFigurativeEatingDetector(embeddings, encoder),
  };
  const spellingCorrector = createSpellingCorrector(
    [...listVocabularyTexts(), ...REPORT_TEXTS],
    encoder.isCommonWord,
  );
  const generateAnswer = generative && createAnswerGenerator(generative);

  async function answerQuestion(request: ChatRequest, options: AnswerOptions): Promise<ChatResponse> {
    options.signal.throwIfAborted();
    const conversation = resolveConversation(request, spellingCorrector);
    const answer = await selectAnswer(conversation, memoizeRetriever(retrieve), classifiers);
    const response = renderAnswer(answer, conversation);
    if (!generateAnswer || !answer.isRewritable || isAboutChemical(answer, conversation)) {
      options.onDelta?.(response.text);
      return response;
    }
    try {
      const facts = renderAnswer({ ...answer, prompt: undefined }, conversation).text;
      const text = await generateAnswer(request, facts, options);
      // The next request finds its dialogue state by the exact wording of the prompt.
      return { ...response, text: answer.prompt ? `${text}\n\n${answer.prompt.text}` : text };
    } catch (error) {
      options.signal.throwIfAborted();
      logger?.warn({ reason: describeFailure(error) }, 'The embedded answer replaced the generated one');
      return response;
    }
  }

  return { answerQuestion, close: encoder.release };
}
