import type { WeedGuide } from '@lawn/agronomy';
import type { Passage } from '@lawn/agronomy/knowledge';
import { composeFirst, listDangers, type Answer } from '../composers/answer';
import { composeDiagnosis, isDiagnosing, isDiagnosisCause } from '../composers/diagnosis';
import { INTENT_COMPOSERS } from '../composers/intent-composers';
import { composePassage } from '../composers/passage';
import { composeDescribedPlant } from '../composers/plant-facts';
import { INTENTS } from '../retrieval/documents';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience } from '../understanding/salience';
import type { RankedDocument, Ranking } from './rank-documents';

/** A dangerous plant that fits a description within this score of the best match is named too. */
const DANGER_MARGIN = 0.06;
/** A match is doubtful when its score plus its lead over the runner-up is below this. */
const MIN_CONFIDENT_SCORE = 0.56;
const ALTERNATIVE_COUNT = 3;

function findDangerousMatch({ candidates }: Ranking, bestScore: number): WeedGuide | undefined {
  return candidates
    .filter(({ score }) => score > bestScore - DANGER_MARGIN)
    .flatMap(({ document }) => (document.kind === 'description' ? document.guide : []))
    .find((guide) => listDangers(guide).length > 0);
}

/** Answers for the conversation's own grass, weed or herbicide where an intent replaces the general passage. */
function composeSpecificAnswer({ id }: Passage, conversation: Conversation): Answer | undefined {
  const composers = INTENTS.filter(({ passageIds }) => passageIds.includes(id))
    .filter(
      ({ subject }) =>
        !['target', 'plant'].includes(subject) || getSalience('target', conversation) === 'focus',
    )
    .map((intent) => INTENT_COMPOSERS[intent.id]);
  return composeFirst(composers, conversation);
}

/** Says that a doubtful match may miss the question, and offers the next topics as replies. */
function addDoubt(answer: Answer, best: RankedDocument, { candidates }: Ranking): Answer {
  const alternatives = candidates
    .flatMap(({ document, score }) =>
      document.kind === 'passage' && score < best.score ? { title: document.passage.title, score } : [],
    )
    .slice(0, ALTERNATIVE_COUNT);
  const lead = best.score - alternatives[0]!.score;
  if (best.score + lead >= MIN_CONFIDENT_SCORE) return answer;
  const suggestedReplies = alternatives.map(({ title }) => title);
  return {
    ...answer,
    prompt: { text: 'If that doesn’t fit your case, can you tell me more?', suggestedReplies },
  };
}

/** Returns undefined when the document cannot answer this conversation, so that the next one is tried. */
export function composeDocument(
  candidate: RankedDocument,
  ranking: Ranking,
  conversation: Conversation,
): Answer | undefined {
  const { document, score } = candidate;
  switch (document.kind) {
    case 'intent':
      return INTENT_COMPOSERS[document.intent.id](conversation);
    case 'description':
      return composeDescribedPlant(document.guide, findDangerousMatch(ranking, score), conversation);
    case 'off_topic':
      return undefined;
    case 'passage': {
      const { passage } = document;
      if (isDiagnosing(conversation) && isDiagnosisCause(passage.id))
        return composeDiagnosis(passage.id, conversation);
      return (
        composeSpecificAnswer(passage, conversation) ??
        addDoubt(composePassage(passage, conversation, ranking.scoreSentence), candidate, ranking)
      );
    }
  }
}
