import { composeFirst, type Answer, type Composer } from '../composers/answer';
import { composeCalculation } from '../composers/calculation';
import { composeDiagnosisQuestion, composeDiagnosisReply, isDiagnosing } from '../composers/diagnosis';
import {
  composeAcknowledgement,
  composeOffTopic,
  composePlantIntroduction,
  composeUnknown,
  composeUnknownGrass,
} from '../composers/dialogue';
import { addHerbicideLimits, addSprayLimits } from '../composers/herbicide-limits';
import { addHerbicideRisk, addLawnRisk } from '../composers/herbicide-risk';
import { composeHerbicideVerdict } from '../composers/herbicide-verdict';
import { addPlantDetail } from '../composers/plant-detail';
import { composePlantHazard } from '../composers/plant-facts';
import { addPlantDanger, addScanDanger, composeEdibility, findDangerousPlant } from '../composers/safety';
import { addPreventerLimit } from '../composers/weed-control';
import {
  addEmergencyNotice,
  applyContactHazard,
  assessEmergency,
  composeFirstAid,
} from '../emergency/compose-emergency';
import type { EmergencyClassifier } from '../emergency/emergency-classifier';
import type { Retriever } from '../retrieval/retriever';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience, isAboutScannedGrass } from '../understanding/salience';
import { splitSentences } from '../understanding/words';
import { avoidRepetition } from './avoid-repetition';
import { composeDocument } from './compose-document';
import type { FigurativeEatingDetector } from './eating-classifier';
import { rankDocuments, type Ranking } from './rank-documents';
import { applyTopicChange } from './topic-change';
import { isOffTopic } from './topic-filter';

interface Classifiers {
  classifyEmergency: EmergencyClassifier;
  isFigurativeEating: FigurativeEatingDetector;
}

/** Rules that need no retrieval, in order of precedence. */
const RULE_COMPOSERS: Composer[] = [
  composeAcknowledgement,
  composeEdibility,
  composeDiagnosisReply,
  composeUnknownGrass,
  composePlantIntroduction,
  composeCalculation,
];

/** Below this score the best document is more often wrong than right. */
const MIN_ANSWER_SCORE = 0.38;
/** A follow-up or a question about a scan leaves most of its topic unsaid, so every document scores lower. */
const MIN_FOLLOW_UP_SCORE = 0.31;
/** A weak match costs a diagnostic dialogue only one more question. */
const MIN_DIAGNOSIS_SCORE = 0.41;
/** An answer to one part of a message doubles the length of the reply, so it needs a clear match. */
const MIN_PART_SCORE = 0.52;

function getMinScore(conversation: Conversation): number {
  if (isDiagnosing(conversation)) return MIN_DIAGNOSIS_SCORE;
  return conversation.history.length > 0 ||
    getSalience('target', conversation) === 'focus' ||
    isAboutScannedGrass(conversation)
    ? MIN_FOLLOW_UP_SCORE
    : MIN_ANSWER_SCORE;
}

function listRankedComposers(ranking: Ranking, conversation: Conversation): Composer[] {
  const minScore = getMinScore(conversation);
  return [
    ...ranking
      .filter(({ score }) => score >= minScore)
      .map((candidate) => () => composeDocument(candidate, ranking, conversation)),
    composeHerbicideVerdict,
    ...(findDangerousPlant(conversation) ? [composePlantHazard] : []),
    ...(isDiagnosing(conversation) ? [composeDiagnosisQuestion] : []),
  ];
}

/** Answers both parts of a double question, if each is clear and one of them has `answer` as its own. */
async function addOtherPart(
  answer: Answer,
  conversation: Conversation,
  retrieve: Retriever,
): Promise<Answer> {
  const { parts, history } = conversation;
  const answers: Answer[] = [];
  for (const [index, question] of parts.entries()) {
    const part = {
      ...conversation,
      history: [...history, ...parts.slice(0, index)],
      question,
      latest: question,
      replies: [],
    };
    const ranking = await rankDocuments(part, retrieve);
    const best = ranking[0]!;
    const partAnswer = best.score >= MIN_PART_SCORE && composeDocument(best, [best], part);
    if (!partAnswer || !partAnswer.sources) return answer;
    answers.push(partAnswer);
  }
  const text = answer.paragraphs.join(' ');
  const isCovered = ({ paragraphs }: Answer): boolean =>
    paragraphs.flatMap(splitSentences).some((sentence) => text.includes(sentence));
  const [otherAnswer, ...rest] = answers.filter((partAnswer) => !isCovered(partAnswer));
  if (!otherAnswer || rest.length > 0) return answer;
  return {
    paragraphs: answers.flatMap(({ paragraphs }) => paragraphs),
    sources: answers.flatMap(({ sources = [] }) => sources),
    prompt: answers[0]!.prompt ?? answers[1]!.prompt,
    hasVerdict: answers.some(({ hasVerdict }) => hasVerdict),
  };
}

async function selectAdvice(conversation: Conversation, retrieve: Retriever): Promise<Answer> {
  const ruleAnswer = composeFirst(RULE_COMPOSERS, conversation);
  if (ruleAnswer)
    return addHerbicideLimits(await avoidRepetition(ruleAnswer, [], conversation, retrieve), conversation);
  const ranking = await rankDocuments(conversation, retrieve);
  if (isOffTopic(ranking, conversation)) return composeOffTopic(conversation);
  const bestAnswer = composeFirst(listRankedComposers(ranking, conversation), conversation);
  const answer = bestAnswer
    ? await avoidRepetition(
        await addOtherPart(bestAnswer, conversation, retrieve),
        ranking,
        conversation,
        retrieve,
      )
    : composeUnknown(conversation);
  return [addPlantDetail, addPreventerLimit, addHerbicideRisk, addHerbicideLimits, addSprayLimits].reduce(
    (result, extend) => extend(result, conversation),
    answer,
  );
}

export async function selectAnswer(
  conversation: Conversation,
  retrieve: Retriever,
  { classifyEmergency, isFigurativeEating }: Classifiers,
): Promise<Answer> {
  const assessment = await assessEmergency(conversation.questions, classifyEmergency, retrieve);
  const emergency = applyContactHazard(assessment, conversation);
  const firstAid = composeFirstAid(emergency, conversation);
  if (firstAid) return firstAid;
  const hasFigurativeFoodWords = await isFigurativeEating(conversation.question);
  const thread = await applyTopicChange({ ...conversation, hasFigurativeFoodWords }, retrieve);
  const advice = addPlantDanger(addLawnRisk(await selectAdvice(thread, retrieve), thread), thread);
  // A change of topic can drop the scan from `thread`.
  return addEmergencyNotice(
    addScanDanger(advice, { ...thread, scan: conversation.scan }),
    emergency,
    conversation,
  );
}
