import topicFiles from '../../data/knowledge';
import offTopicQuestions from '../../data/knowledge/off-topic-questions.json';
import type { Passage } from './schema';

export type { Passage };

// The tests validate each passage against passageSchema, which keeps validation out of start-up.
export const PASSAGES = topicFiles.flat() as readonly Passage[];

/** Negative examples for retrieval: the expert declines a question that is nearest to one of these. */
export const OFF_TOPIC_QUESTIONS: readonly string[] = offTopicQuestions;
