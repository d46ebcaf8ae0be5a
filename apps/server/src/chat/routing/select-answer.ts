import type { WeedGuide } from '@lawn/agronomy';
import { isRepetition, listDangers, type Answer, type Composer } from '../composers/answer';
import { composeCalculation } from '../composers/calculation';
import {
  composeDiagnosis,
  composeDiagnosisQuestion,
  composeDiagnosisReply,
  isDiagnosing,
  isDiagnosisCause,
} from '../composers/diagnosis';
import { composeUnknownGrass, OFF_TOPIC_ANSWER, UNKNOWN_ANSWER } from '../composers/dialogue';
import { addHerbicideRisk, composeHerbicideVerdict } from '../composers/herbicide-verdict';
import { INTENT_COMPOSERS } from '../composers/intent-composers';
import { composePassage } from '../composers/passage';
import { composeDescribedPlant } from '../composers/plant-facts';
import { addPlantDanger, composeEdibility, composeEmergency } from '../composers/safety';
import { INTENTS, type Document } from '../retrieval/documents';
import type { Retriever } from '../retrieval/retriever';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience } from '../understanding/salience';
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
const MIN_ANSWER_SCORE = 0.42;
/** A follow-up leaves most of its topic unsaid, so every document scores lower. */
const MIN_FOLLOW_UP_SCORE = 0.37;
/** A document this close to the best one is also a plausible reading of the question. */
const RUNNER_UP_MARGIN = 0.08;

function composeFirst(composers: readonly Composer[], conversation: Conversation): Answer | undefined {
  return composers.reduce<Answer | undefined>(
    (answer, compose) => answer ?? compose(conversation),
    undefined,
  );
}

/** Returns a dangerous plant that fits a description nearly as well as the best match, if there is one. */
function findDangerousMatch({ candidates }: Ranking): WeedGuide | undefined {
  return candidates
    .filter(({ score }) => score > candidates[0]!.score - RUNNER_UP_MARGIN)
    .flatMap(({ document }) => (document.kind === 'description' ? document.guide : []))
    .find((guide) => listDangers(guide).length > 0);
}

function composeDocument(
  document: Document,
  ranking: Ranking,
  conversation: Conversation,
): Answer | undefined {
  switch (document.kind) {
    case 'intent':
      return INTENT_COMPOSERS[document.intent.id](conversation);
    case 'description':
      return composeDescribedPlant(document.guide, findDangerousMatch(ranking), conversation);
    case 'off_topic':
      return undefined;
    case 'passage': {
      const { passage } = document;
      if (isDiagnosing(conversation) && isDiagnosisCause(passage.id))
        return composeDiagnosis(passage.id, conversation);
      const specificComposers = INTENTS.filter(({ passageIds }) => passageIds.includes(passage.id))
        .filter(
          ({ subject }) =>
            !['target', 'plant'].includes(subject) || getSalience('target', conversation) === 'focus',
        )
        .map(({ id }) => INTENT_COMPOSERS[id]);
      return (
        composeFirst(specificComposers, conversation) ??
        composePassage(passage, conversation, ranking.scoreSentence)
      );
    }
  }
}

function composeBestAnswer(ranking: Ranking, conversation: Conversation): Answer | undefined {
  const minScore = conversation.history.length > 0 ? MIN_FOLLOW_UP_SCORE : MIN_ANSWER_SCORE;
  let best: { answer: Answer; score: number; ownScore: number } | undefined;
  for (const { document, score, ownScore } of ranking.candidates) {
    if (score < Math.max(minScore, (best?.score ?? 0) - RUNNER_UP_MARGIN / 2)) break;
    const answer = composeDocument(document, ranking, conversation);
    if (!answer) continue;
    // A reply that only adds a detail keeps its topic. A follow-up prefers an answer that the user has not had.
    const isNew =
      conversation.replies.length > 0 || !isRepetition(answer.paragraphs.join('\n'), conversation);
    if (isNew && ownScore > (best?.ownScore ?? -Infinity) + RUNNER_UP_MARGIN / 2) return answer;
    best ??= { answer, score, ownScore };
  }
  return best?.answer;
}

export async function selectAnswer(conversation: Conversation, retrieve: Retriever): Promise<Answer> {
  const ruleAnswer = composeFirst(RULE_COMPOSERS, conversation);
  if (ruleAnswer) return ruleAnswer;
  const ranking = await rankDocuments(conversation, retrieve);
  if (isOffTopic(ranking, conversation)) return OFF_TOPIC_ANSWER;
  const fallbackComposers = [
    composeHerbicideVerdict,
    ...(isDiagnosing(conversation) ? [composeDiagnosisQuestion] : []),
  ];
  const answer = composeBestAnswer(ranking, conversation) ?? composeFirst(fallbackComposers, conversation);
  return addPlantDanger(addHerbicideRisk(answer ?? UNKNOWN_ANSWER, conversation), conversation);
}
