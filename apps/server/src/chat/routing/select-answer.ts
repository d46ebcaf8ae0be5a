import { composeFirst, type Answer, type Composer } from '../composers/answer';
import { composeCalculation } from '../composers/calculation';
import { composeDiagnosisQuestion, composeDiagnosisReply, isDiagnosing } from '../composers/diagnosis';
import { composeUnknownGrass, OFF_TOPIC_ANSWER, UNKNOWN_ANSWER } from '../composers/dialogue';
import { addHerbicideRisk } from '../composers/herbicide-tolerance';
import { composeHerbicideVerdict } from '../composers/herbicide-verdict';
import { addPlantDetail } from '../composers/plant-detail';
import { addPlantDanger, composeEdibility, composeEmergency } from '../composers/safety';
import type { Retriever } from '../retrieval/retriever';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience } from '../understanding/salience';
import { composeDocument } from './compose-document';
import { rankDocuments, type Ranking } from './rank-documents';
import { isOffTopic } from './topic-filter';

/** Rules that need no retrieval, in order of precedence. */
const RULE_COMPOSERS: Composer[] = [
  composeEmergency,
  composeEdibility,
  composeDiagnosisReply,
  composeUnknownGrass,
  composeCalculation,
];

/** Below this score the best document is more often wrong than right. */
const MIN_ANSWER_SCORE = 0.43;
/** A follow-up or a question about a scan leaves most of its topic unsaid, so every document scores lower. */
const MIN_FOLLOW_UP_SCORE = 0.35;
/** A weak match costs a diagnostic dialogue only one more question. */
const MIN_DIAGNOSIS_SCORE = 0.45;

function getMinScore(conversation: Conversation): number {
  if (isDiagnosing(conversation)) return MIN_DIAGNOSIS_SCORE;
  return conversation.history.length > 0 || getSalience('target', conversation) === 'focus'
    ? MIN_FOLLOW_UP_SCORE
    : MIN_ANSWER_SCORE;
}

function listRankedComposers(ranking: Ranking, conversation: Conversation): Composer[] {
  const minScore = getMinScore(conversation);
  return [
    ...ranking.candidates
      .filter(({ score }) => score >= minScore)
      .map((candidate) => () => composeDocument(candidate, ranking, conversation)),
    composeHerbicideVerdict,
    ...(isDiagnosing(conversation) ? [composeDiagnosisQuestion] : []),
  ];
}

export async function selectAnswer(conversation: Conversation, retrieve: Retriever): Promise<Answer> {
  const ruleAnswer = composeFirst(RULE_COMPOSERS, conversation);
  if (ruleAnswer) return ruleAnswer;
  const ranking = await rankDocuments(conversation, retrieve);
  if (isOffTopic(ranking, conversation)) return OFF_TOPIC_ANSWER;
  const answer = composeFirst(listRankedComposers(ranking, conversation), conversation) ?? UNKNOWN_ANSWER;
  return [addPlantDetail, addHerbicideRisk, addPlantDanger].reduce(
    (result, extend) => extend(result, conversation),
    answer,
  );
}
