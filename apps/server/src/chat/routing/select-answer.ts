import { isRepetition, type Answer, type Composer } from '../composers/answer';
import { composeCalculation } from '../composers/calculation';
import {
  composeDiagnosis,
  composeDiagnosisQuestion,
  composeDiagnosisReply,
  isDiagnosing,
  isDiagnosisCause,
} from '../composers/diagnosis';
import { composeUnknownGrass, OFF_TOPIC_ANSWER, UNKNOWN_ANSWER } from '../composers/dialogue';
import { composeHerbicideVerdict, describeHerbicideRisk } from '../composers/herbicide-verdict';
import { INTENT_COMPOSERS } from '../composers/intent-composers';
import { composePassage } from '../composers/passage';
import { composeDescribedPlant } from '../composers/plant-facts';
import { composeEdibility, composeEmergency } from '../composers/safety';
import { INTENTS, type Document } from '../retrieval/documents';
import type { Retriever } from '../retrieval/retriever';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience } from '../understanding/salience';
import { rankDocuments, type RankedDocument } from './rank-documents';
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
/** A runner-up this close to the best document replaces it if the user has already had that answer. */
const REPETITION_MARGIN = 0.08;

function composeFirst(composers: readonly Composer[], conversation: Conversation): Answer | undefined {
  return composers.reduce<Answer | undefined>(
    (answer, compose) => answer ?? compose(conversation),
    undefined,
  );
}

function composeDocument(document: Document, conversation: Conversation): Answer | undefined {
  switch (document.kind) {
    case 'intent':
      return INTENT_COMPOSERS[document.intent.id](conversation);
    case 'description':
      return composeDescribedPlant(document.guide, conversation);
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
      return composeFirst(specificComposers, conversation) ?? composePassage(passage, conversation);
    }
  }
}

function composeBestAnswer(
  ranking: readonly RankedDocument[],
  conversation: Conversation,
): Answer | undefined {
  let best: { answer: Answer; score: number; ownScore: number } | undefined;
  for (const { document, score, ownScore } of ranking) {
    if (score < Math.max(MIN_ANSWER_SCORE, (best?.score ?? 0) - REPETITION_MARGIN)) break;
    const answer = composeDocument(document, conversation);
    if (!answer) continue;
    if (!isRepetition(answer, conversation) && ownScore > (best?.ownScore ?? -Infinity)) return answer;
    best ??= { answer, score, ownScore };
  }
  return best?.answer;
}

/** Whatever the question asks about a named herbicide, the answer says so if the lawn cannot take it. */
function addHerbicideRisk(answer: Answer, conversation: Conversation): Answer {
  const risk = answer.hasVerdict ? undefined : describeHerbicideRisk(conversation);
  if (!risk) return answer;
  return { ...answer, paragraphs: [risk, ...answer.paragraphs], mentionsChemical: true };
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
  return answer ? addHerbicideRisk(answer, conversation) : UNKNOWN_ANSWER;
}
