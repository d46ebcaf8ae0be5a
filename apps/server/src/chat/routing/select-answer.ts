import { composeFirst, type Answer, type Composer } from '../composers/answer';
import { composeCalculation } from '../composers/calculation';
import { composeDiagnosisQuestion, composeDiagnosisReply, isDiagnosing } from '../composers/diagnosis';
import {
  composeAcknowledgement,
  composePlantIntroduction,
  composeUnknownGrass,
  OFF_TOPIC_ANSWER,
  UNKNOWN_ANSWER,
} from '../composers/dialogue';
import { addHerbicideRisk } from '../composers/herbicide-tolerance';
import { composeHerbicideVerdict } from '../composers/herbicide-verdict';
import { addPlantDetail } from '../composers/plant-detail';
import { addPlantDanger, composeEdibility, composeEmergency } from '../composers/safety';
import type { Retriever } from '../retrieval/retriever';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience } from '../understanding/salience';
import { splitSentences } from '../understanding/words';
import { composeDocument } from './compose-document';
import { rankDocuments, type Ranking } from './rank-documents';
import { applyTopicChange } from './topic-change';
import { isOffTopic } from './topic-filter';

/** Rules that need no retrieval, in order of precedence. */
const RULE_COMPOSERS: Composer[] = [
  composeEmergency,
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
    const best = ranking.candidates[0]!;
    const partAnswer =
      best.score >= MIN_PART_SCORE && composeDocument(best, { ...ranking, candidates: [best] }, part);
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

export async function selectAnswer(fullConversation: Conversation, retrieve: Retriever): Promise<Answer> {
  const conversation = await applyTopicChange(fullConversation, retrieve);
  const ruleAnswer = composeFirst(RULE_COMPOSERS, conversation);
  if (ruleAnswer) return ruleAnswer;
  const ranking = await rankDocuments(conversation, retrieve);
  if (isOffTopic(ranking, conversation)) return OFF_TOPIC_ANSWER;
  const bestAnswer = composeFirst(listRankedComposers(ranking, conversation), conversation);
  const answer = bestAnswer ? await addOtherPart(bestAnswer, conversation, retrieve) : UNKNOWN_ANSWER;
  return [addPlantDetail, addHerbicideRisk, addPlantDanger].reduce(
    (result, extend) => extend(result, conversation),
    answer,
  );
}
