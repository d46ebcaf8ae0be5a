import { stemmer } from 'stemmer';
import presumedSubjects from '../data/presumed-subjects.json';
import { collectTerms } from '../retrieval/phrase-index';
import type { Conversation } from '../understanding/resolve-conversation';
import { listThreadWords } from '../understanding/resolve-thread';
import { STRONG, WEAK } from './evidence';

interface Subject {
  /** Words and two-word phrases, in any inflection. */
  words: string[];
  /** Passages and intents that presume the subject. */
  documentIds: string[];
  /** Passages and intents whose advice is wrong for the subject. */
  conflictingIds?: string[];
}

const SUBJECTS = Object.values<Subject>(presumedSubjects).map((subject) => ({
  ...subject,
  terms: subject.words.map((phrase) => phrase.split(' ').map(stemmer).join(' ')),
}));

/**
 * Scores passages and intents, by id, on whether the thread mentions the subjects that they presume.
 * The encoder alone finds "when can I mow it?" as close to the passage on new turf as to any other.
 */
export function computeSubjectPriors(conversation: Conversation): Map<string, number> {
  const { question, target } = conversation;
  const questionTerms = collectTerms(question.words);
  const threadTerms = collectTerms([
    ...listThreadWords(conversation),
    ...(target ? ['weed', target.guide.id] : []),
  ]);
  // "How often?" cannot bring in a subject of its own.
  const absencePenalty = question.isElliptical && conversation.history.length > 0 ? 3 * STRONG : STRONG;
  const priors = new Map<string, number>();
  const addPrior = (ids: readonly string[], prior: number): void =>
    ids.forEach((id) => priors.set(id, (priors.get(id) ?? 0) + prior));
  for (const { terms, documentIds, conflictingIds = [] } of SUBJECTS) {
    if (terms.some((term) => threadTerms.has(term))) addPrior(conflictingIds, -2 * STRONG);
    else addPrior(documentIds, -absencePenalty);
    if (terms.some((term) => questionTerms.has(term))) addPrior(documentIds, WEAK / 3);
  }
  return priors;
}
