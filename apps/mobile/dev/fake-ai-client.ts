import { buildCareGuide, findSpeciesByScientificName, interpretCandidates } from '@lawn/agronomy';
import { identifyResponseSchema, type ChatResponse, type IdentifyResponse } from '@lawn/contract';
import type { AiClient } from '@/services/ai-client';
import { BackendError } from '@/services/backend-error';

/** Probability by scientific name. */
export const FAKE_PROBABILITIES = {
  grass: { 'Poa pratensis': 0.97, 'Lolium perenne': 0.02 },
  weed: { 'Taraxacum officinale': 0.97, 'Hypochaeris radicata': 0.02 },
  low_confidence: {
    'Poa pratensis': 0.32,
    'Lolium perenne': 0.28,
    'Cynodon dactylon': 0.2,
    'Poa annua': 0.12,
  },
};

export type FakeAiMode = keyof typeof FAKE_PROBABILITIES | 'server_error';

export const FAKE_CHAT_RESPONSE: ChatResponse = {
  text: 'Mow often enough that you never cut more than a third of the leaf.',
  sources: [],
};

/** Builds the response that the server gives for `probabilities`, which are keyed by scientific name. */
export function buildFakeResult(probabilities: Record<string, number>): IdentifyResponse {
  const candidates = Object.entries(probabilities).map(([scientificName, probability]) => {
    const { id, commonName } = findSpeciesByScientificName(scientificName)[0]!;
    return { taxonId: id, commonName, scientificName, probability };
  });
  const interpretation = interpretCandidates(candidates);
  const guide = buildCareGuide({ ...interpretation, candidates });
  return identifyResponseSchema.parse({ ...interpretation, ...guide, candidates, unclearPhoto: false });
}

export function createFakeAiClient(mode: FakeAiMode): AiClient {
  if (mode === 'server_error') {
    const rejectRequest = (): Promise<never> => Promise.reject(new BackendError('server', 'HTTP status 500'));
    return { identify: rejectRequest, chat: rejectRequest };
  }
  return {
    identify: async () => buildFakeResult(FAKE_PROBABILITIES[mode]),
    chat: async () => FAKE_CHAT_RESPONSE,
  };
}
