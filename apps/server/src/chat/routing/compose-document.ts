import type { Guide } from '@lawn/agronomy';
import type { Passage } from '@lawn/agronomy/knowledge';
import {
  composeFirst,
  listDangers,
  takeSentences,
  isRepetition,
  type Answer,
  type Composer,
} from '../composers/answer';
import { composeDiagnosis, isDiagnosing, isDiagnosisCause } from '../composers/diagnosis';
import { UNNAMED_SCAN_ANSWER } from '../composers/dialogue';
import { composeHerbicideVerdict } from '../composers/herbicide-verdict';
import { INTENT_COMPOSERS } from '../composers/intent-composers';
import { composePassage, SAFETY_TOPICS } from '../composers/passage';
import { composeDescribedPlant, composePlantHazard } from '../composers/plant-facts';
import { findDangerousPlant, mentionsChildOrAnimal } from '../composers/safety';
import { composeContractorAdvice } from '../composers/weed-control';
import { INTENTS, type Document, type IntentId } from '../retrieval/documents';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience, isAboutUnnamedScan } from '../understanding/salience';
import { hasCue } from '../understanding/words';
import { isRuledOut } from './document-prior';
import type { RankedDocument, Ranking } from './rank-documents';

/** A dangerous plant that fits a description within this score of the best match is named too. */
const DANGER_MARGIN = 0.07;
/** A match is doubtful when its score plus its lead over the runner-up is below this. */
const MIN_CONFIDENT_SCORE = 0.55;
const MIN_CONFIDENT_FOLLOW_UP_SCORE = 0.45;
const ALTERNATIVE_COUNT = 3;
/** Within this score of the best passage, the runner-up is often the right one. */
const TIE_MARGIN = 0.04;
/** In characters. It keeps an answer with a runner-up near 120 words. */
const MAX_TIED_LENGTH = 700;
const RUNNER_UP_INTENT_IDS: IntentId[] = [
  'grassMowing',
  'grassFeeding',
  'grassFeedingTime',
  'grassShade',
  'grassOverview',
];
const PLANT_SUBJECTS = ['target', 'plant'];

function listDangerousMatches(ranking: Ranking, bestGuide: Guide, bestScore: number): Guide[] {
  // Dangerous plants that look alike, such as hemlock and giant hogweed, need different precautions.
  const margin = listDangers(bestGuide).length > 0 ? 2 * DANGER_MARGIN : DANGER_MARGIN;
  return ranking
    .filter(({ score }) => score > bestScore - margin)
    .flatMap(({ document }) => (document.kind === 'description' ? document.guide : []))
    .filter((guide) => listDangers(guide).length > 0)
    .slice(0, 2);
}

/** Answers for the conversation's own grass, weed or herbicide where an intent replaces the general passage. */
function composeSpecificAnswer({ id }: Passage, conversation: Conversation): Answer | undefined {
  const composers = INTENTS.filter(({ passageIds }) => passageIds.includes(id))
    .filter(
      ({ subject }) => !PLANT_SUBJECTS.includes(subject) || getSalience('target', conversation) === 'focus',
    )
    .map((intent) => INTENT_COMPOSERS[intent.id]);
  return composeFirst(composers, conversation);
}

/** Opens a doubtful match by saying that it may miss the question, and offers the next topics as replies. */
function addDoubt(
  answer: Answer,
  { title, topic }: Passage,
  score: number,
  ranking: Ranking,
  conversation: Conversation,
): Answer {
  const alternatives = ranking
    .flatMap((candidate) =>
      candidate.document.kind === 'passage' && candidate.score < score
        ? { title: candidate.document.passage.title, score: candidate.score }
        : [],
    )
    .slice(0, ALTERNATIVE_COUNT);
  const margin = score - (alternatives[0]?.score ?? 0);
  const { history, latest } = conversation;
  if (score + margin >= (history.length > 0 ? MIN_CONFIDENT_FOLLOW_UP_SCORE : MIN_CONFIDENT_SCORE))
    return answer;
  // A definite warning is a better reply than a doubtful passage.
  const isProposal = !hasCue(latest.words, 'applied') && !mentionsChildOrAnimal(latest);
  const warning =
    (isProposal && isRuledOut(conversation) && composeHerbicideVerdict(conversation)) ||
    (!SAFETY_TOPICS.includes(topic) && findDangerousPlant(conversation) && composePlantHazard(conversation));
  if (warning) return warning;
  return {
    ...answer,
    paragraphs: [
      `I may have nothing on exactly that. My closest topic is **${title}**.`,
      ...answer.paragraphs,
    ],
    prompt: {
      text: 'If that doesn’t fit your case, can you tell me more?',
      suggestedReplies: alternatives.map((alternative) => alternative.title),
    },
    isRewritable: false,
  };
}

function isSafetyPassage(document: Document): boolean {
  return document.kind === 'passage' && SAFETY_TOPICS.includes(document.passage.topic);
}

/** Composes the next passage that is nearly tied with `best`, or the advice for the user's own grass. */
function composeRunnerUp(
  best: RankedDocument,
  ranking: Ranking,
  conversation: Conversation,
): Answer | undefined {
  const composers = ranking
    .filter(({ score }) => score < best.score && score > best.score - 2 * TIE_MARGIN)
    .flatMap(({ document, score }): Composer[] => {
      if (document.kind === 'intent')
        return RUNNER_UP_INTENT_IDS.includes(document.intent.id) &&
          getSalience('grass', conversation) === 'focus'
          ? [INTENT_COMPOSERS[document.intent.id]]
          : [];
      if (document.kind !== 'passage' || score <= best.score - TIE_MARGIN) return [];
      // Everyday advice, such as "an old bag is fine", would undercut a warning.
      if (isSafetyPassage(best.document) && !isSafetyPassage(document)) return [];
      const { passage } = document;
      const answer = composePassage(passage, conversation);
      return [
        () =>
          composeSpecificAnswer(passage, conversation) ?? {
            ...answer,
            paragraphs: [`**${passage.title}:**`, ...answer.paragraphs],
          },
      ];
    });
  return composeFirst(composers, conversation);
}

/** Appends the opening of `runnerUp`, which holds its verdict. */
function addRunnerUp(answer: Answer, runnerUp: Answer | undefined, conversation: Conversation): Answer {
  if (!runnerUp) return answer;
  const opening = [2, 1]
    .map((sentenceCount) => takeSentences(runnerUp.paragraphs.join(' ').trim(), sentenceCount))
    .find((text) => [...answer.paragraphs, text].join(' ').length <= MAX_TIED_LENGTH);
  if (!opening || isRepetition(opening, conversation)) return answer;
  return {
    ...answer,
    paragraphs: [...answer.paragraphs, opening],
    sources: [...(answer.sources ?? []), ...(runnerUp.sources ?? [])],
    isRewritable: answer.isRewritable && runnerUp.isRewritable,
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
      return PLANT_SUBJECTS.includes(document.intent.subject) && isAboutUnnamedScan(conversation)
        ? UNNAMED_SCAN_ANSWER
        : INTENT_COMPOSERS[document.intent.id](conversation);
    case 'description':
      return composeDescribedPlant(
        document.guide,
        listDangerousMatches(ranking, document.guide, score),
        conversation,
      );
    case 'off_topic':
      return undefined;
    case 'passage': {
      const { passage } = document;
      if (isDiagnosing(conversation) && isDiagnosisCause(passage.id))
        return composeDiagnosis(passage.id, conversation);
      const specificAnswer =
        composeSpecificAnswer(passage, conversation) ??
        (!isSafetyPassage(document) &&
          getSalience('target', conversation) === 'focus' &&
          composeContractorAdvice(conversation));
      if (specificAnswer) return specificAnswer;
      const answer = composePassage(passage, conversation);
      if (isRepetition(answer.paragraphs.join(' '), conversation)) return answer;
      const runnerUp = composeRunnerUp(candidate, ranking, conversation);
      return addDoubt(addRunnerUp(answer, runnerUp, conversation), passage, score, ranking, conversation);
    }
  }
}
