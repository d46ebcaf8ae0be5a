import diagnosisFile from '../data/diagnosis.json';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue, hasPhrase, splitWords } from '../understanding/words';
import { joinSentences, type Answer, type Composer } from './answer';
import { composePassage, getPassage, meetsCondition, type Condition } from './passage';

interface DiagnosisStep {
  introduction: string;
  question: string;
  /** The first cause of a reply that suits the lawn is the diagnosis. A reply with none leads to the next step. */
  replies: { text: string; causes: { passageId: string; when?: Condition }[] }[];
}

const STEPS = diagnosisFile.steps as DiagnosisStep[];
const CAUSE_NAMES: Record<string, string> = diagnosisFile.causeNames;

/** Returns the index of the step that the user is answering, or -1. */
function findOpenStepIndex({ latest }: Conversation): number {
  return STEPS.findIndex(({ question }) => latest.precedingAnswer.endsWith(question));
}

export function isDiagnosing(conversation: Conversation): boolean {
  return (
    findOpenStepIndex(conversation) >= 0 && conversation.history.length + conversation.replies.length > 0
  );
}

export function isDiagnosisCause(passageId: string): boolean {
  return passageId in CAUSE_NAMES;
}

export function composeDiagnosis(passageId: string, conversation: Conversation): Answer {
  const answer = composePassage(getPassage(passageId), conversation);
  return {
    ...answer,
    paragraphs: [
      joinSentences(`The likeliest cause is **${CAUSE_NAMES[passageId]}**.`, ...answer.paragraphs),
    ],
  };
}

export const composeDiagnosisQuestion: Composer = (conversation) => {
  const step = STEPS[findOpenStepIndex(conversation) + 1];
  if (!step) {
    const { answer, sources } = getPassage('expert-diagnosis');
    return {
      paragraphs: [`I can’t tell the cause from that, and treating on a guess can make it worse. ${answer}`],
      sources,
    };
  }
  return {
    paragraphs: [step.introduction],
    sources: getPassage('brown-patches').sources,
    prompt: { text: step.question, suggestedReplies: step.replies.map(({ text }) => text) },
  };
};

/** Answers a message that holds a suggested reply. Any other wording goes to retrieval. */
export const composeDiagnosisReply: Composer = (conversation) => {
  const { words } = conversation.latest;
  const reply = STEPS[findOpenStepIndex(conversation)]?.replies.find(
    ({ text }) => hasPhrase(words, [splitWords(text).join(' ')]) && !hasCue(words, 'negation'),
  );
  if (!reply) return undefined;
  const cause = reply.causes.find(({ when = {} }) => meetsCondition(when, conversation));
  return cause ? composeDiagnosis(cause.passageId, conversation) : composeDiagnosisQuestion(conversation);
};
