import { encodeEmergencyTerms, listVictims, type Emergency } from '@lawn/agronomy';
import { computeDotProduct } from '../../models/vector-math';
import examples from '../data/emergency-examples.json';
import { DOCUMENTS, type Document } from '../retrieval/documents';
import type { Retrieval } from '../retrieval/retriever';
import { computeCentroid } from '../retrieval/text-encoder';
import { parseQuestion } from '../understanding/parse-question';
import { hasCue, splitWords } from '../understanding/words';
import { fitLogisticRegression, type LabeledExample } from './fit-logistic-regression';

export type SuspectedEmergency = Emergency & { probability: number };

/** `retrieval` is the result for `text` with its names masked. */
export type EmergencyClassifier = (text: string, retrieval: Retrieval) => SuspectedEmergency;

/** Scales each vocabulary feature against an embedding of unit length. */
const TERM_FEATURE_SCALE = 0.5;
/** Reports and near misses count this many times, since the index's ordinary questions far outnumber them. */
const REPORT_WEIGHT = 8;
const NEAR_MISS_WEIGHT = 4;
const EPOCH_COUNT = 5;
/** The log-odds of a report fall by MATCH_WEIGHT for each unit of document score above NEUTRAL_MATCH_SCORE. */
const NEUTRAL_MATCH_SCORE = 0.42;
const MATCH_WEIGHT = 8;
/** A report matches these topics, passages and intents as well as a question does. */
const HAZARD_SUBJECTS = [
  'pesticide-safety',
  'pets-and-children',
  'home-remedies',
  'equipment',
  'ground-wasps',
  'ground-bees',
  'fire-ants',
  'snakes',
  'fuel-spill',
  'mushrooms',
  'mushroom-safety',
  'plantHazard',
  'eating',
];

/** Names are masked for the encoder, to which a rare name looks like a report, but not for the vocabulary. */
interface Message {
  text: string;
  maskedText: string;
}

function parseMessage(text: string): Message {
  return { text, maskedText: parseQuestion(text, splitWords(text), {}).maskedWords.join(' ') };
}

const REPORT_GROUPS = examples.reports.map(({ kind, victim, messages }) => ({
  emergency: { kind, victims: [victim] } as Emergency,
  messages: messages.map(parseMessage),
}));
const REPORTS = REPORT_GROUPS.flatMap(({ messages }) => messages);
const NEAR_MISSES = examples.nearMisses.map(parseMessage);
const ORDINARY_QUESTIONS = DOCUMENTS.flatMap((document) =>
  document.examples.map((text) => ({ text, maskedText: text })),
);

/** The spelling corrector must know these words, or it turns a symptom into a lawn term. */
export const REPORT_TEXTS = REPORTS.map(({ text }) => text);

export const EMERGENCY_TRAINING_TEXTS = [...REPORTS, ...NEAR_MISSES, ...ORDINARY_QUESTIONS].map(
  ({ maskedText }) => maskedText,
);

function buildFeatures(text: string, embedding: Float32Array): Float32Array {
  const termFeatures = [1, ...encodeEmergencyTerms(text).map((value) => value * TERM_FEATURE_SCALE)];
  const features = new Float32Array(embedding.length + termFeatures.length);
  features.set(embedding);
  features.set(termFeatures, embedding.length);
  return features;
}

function isAboutHazard(document: Document): boolean {
  if (document.kind === 'intent') return HAZARD_SUBJECTS.includes(document.intent.id);
  return (
    document.kind === 'passage' &&
    [document.passage.topic, document.passage.id].some((id) => HAZARD_SUBJECTS.includes(id))
  );
}

/** Lowers `probability` for a message that closely matches an everyday topic, however dramatic its words. */
function adjustProbability(probability: number, scores: readonly number[]): number {
  const matchScore = Math.max(
    NEUTRAL_MATCH_SCORE,
    ...scores.filter((_, index) => !isAboutHazard(DOCUMENTS[index]!)),
  );
  const weight = probability * Math.exp(MATCH_WEIGHT * (NEUTRAL_MATCH_SCORE - matchScore));
  return weight / (weight + 1 - probability);
}

/** Fits the second line behind `detectEmergency`. `embeddings` must hold EMERGENCY_TRAINING_TEXTS. */
export function createEmergencyClassifier(
  embeddings: ReadonlyMap<string, Float32Array>,
): EmergencyClassifier {
  const getEmbedding = ({ maskedText }: Message): Float32Array => embeddings.get(maskedText)!;
  const buildExamples = (messages: readonly Message[], label: 0 | 1, weight: number): LabeledExample[] =>
    messages.flatMap((message) =>
      Array<LabeledExample>(weight).fill({
        features: buildFeatures(message.text, getEmbedding(message)),
        label,
      }),
    );
  const predictProbability = fitLogisticRegression(
    [
      ...buildExamples(REPORTS, 1, REPORT_WEIGHT),
      ...buildExamples(NEAR_MISSES, 0, NEAR_MISS_WEIGHT),
      ...buildExamples(ORDINARY_QUESTIONS, 0, 1),
    ],
    EPOCH_COUNT,
  );
  const centroids = REPORT_GROUPS.map(({ messages }) => computeCentroid(messages.map(getEmbedding)));

  return (text, { embedding, scores }) => {
    const similarities = centroids.map((centroid) => computeDotProduct(centroid, embedding));
    const { kind, victims } = REPORT_GROUPS[similarities.indexOf(Math.max(...similarities))]!.emergency;
    const words = text.split(' ');
    // Most reports about a child or pet are of swallowing, so the nearest centroid says that for skin contact too.
    const isSkinOnly = kind === 'swallowed' && hasCue(words, 'skinContact') && !hasCue(words, 'oralContact');
    return {
      kind: isSkinOnly ? 'skin' : kind,
      victims: [...new Set([...victims, ...listVictims(text)])].sort(),
      probability: adjustProbability(predictProbability(buildFeatures(text, embedding)), scores),
    };
  };
}
