import type { Answer } from '../composers/answer';
import { composeFollowUp, isRepeatedAnswer, listSentences, selectExcerpt } from '../composers/follow-up';
import type { Retriever } from '../retrieval/retriever';
import type { Conversation } from '../understanding/resolve-conversation';
import { composeDocument } from './compose-document';
import { STRONG } from './evidence';
import type { Ranking } from './rank-documents';

/** A document on the same topic has this score and rank. */
const MIN_ALTERNATIVE_SCORE = 0.45;
const MAX_ALTERNATIVE_RANK = 4;

/** Returns a document that the user has not read. The further it trails the best, the more evidence it needs. */
function findAlternative(ranking: Ranking, conversation: Conversation): Answer | undefined {
  const { aspect, isElliptical } = conversation.latest;
  for (const candidate of ranking.slice(0, MAX_ALTERNATIVE_RANK)) {
    if (candidate.score < MIN_ALTERNATIVE_SCORE || candidate.document.kind === 'description') continue;
    const answer = composeDocument(candidate, [candidate], conversation);
    if (!answer?.sources || isRepeatedAnswer(answer, conversation)) continue;
    const hasExcerpt = selectExcerpt(listSentences(answer), conversation).length > 0;
    const maxDeficit = (hasExcerpt ? 2 : Number(!isElliptical)) * STRONG;
    if (aspect === 'more' || ranking[0]!.score - candidate.score <= maxDeficit) return answer;
  }
  return undefined;
}

/** Replaces an answer that the user has just read with the part of it that is asked for, or with the next document. */
export async function avoidRepetition(
  answer: Answer,
  ranking: Ranking,
  conversation: Conversation,
  retrieve: Retriever,
): Promise<Answer> {
  if (answer.isSmallTalk || !isRepeatedAnswer(answer, conversation)) return answer;
  const { latest, replies } = conversation;
  const needsAlternative =
    latest.aspect === 'more' ||
    (replies.length === 0 && selectExcerpt(listSentences(answer), conversation).length === 0);
  return (
    (needsAlternative && findAlternative(ranking, conversation)) ||
    composeFollowUp(answer, conversation, (await retrieve(latest.words)).scoreSentence)
  );
}
