import {
  buildPoisonHelp,
  detectEmergency,
  formatPoisonHelp,
  listVictims,
  type Emergency,
} from '@lawn/agronomy';
import type { Answer } from '../composers/answer';
import { composeCalculation } from '../composers/calculation';
import { mentionsChildOrAnimal } from '../composers/safety';
import type { Retriever } from '../retrieval/retriever';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { isAcknowledgement, isStatement } from '../understanding/resolve-thread';
import { hasCue, omitCue } from '../understanding/words';
import type { EmergencyClassifier, SuspectedEmergency } from './emergency-classifier';

/** From this probability, first aid replaces the answer. */
const MIN_FIRST_AID_PROBABILITY = 0.8;
/** From this probability, one sentence on getting help follows the answer. */
const MIN_NOTICE_PROBABILITY = 0.25;
/** A message that matches a document this well is an ordinary question. */
const MIN_NEW_TOPIC_SCORE = 0.6;

/** Excludes "weed", "feed" and "seed". */
const PAST_TENSE_PATTERN = /[^e]ed$/;
const INSISTENCE = 'I can’t judge from here how serious this is, so please make the call now.';
/** The bold title that opens `formatPoisonHelp`, whether the app or the server wrote the reply. */
const FIRST_AID_TITLE = /^\*\*[^*]+ now\*\*\n/;

/** After first aid, a message is still about the victim unless it turns to the lawn or gives thanks. */
function continuesReport(question: Question, bestDocumentScore: number): boolean {
  const { words, plants, isElliptical } = question;
  const endsReport =
    (!isElliptical && !isStatement(question) && bestDocumentScore >= MIN_NEW_TOPIC_SCORE) ||
    (['lawn', 'activity', 'seed', 'removal', 'gratitude', 'falseAlarm'] as const).some((cue) =>
      hasCue(words, cue),
    );
  return hasCue(words, 'victim') || (plants.length === 0 && !endsReport);
}

/** A report may span two messages: "I put down slug pellets", "the dog ate some". */
function detectReport(latest: Question, previous?: Question): Emergency | undefined {
  const emergency = detectEmergency(latest.text) ?? detectEmergency(latest.maskedWords.join(' '));
  if (!previous || emergency?.victims.length === 1) return emergency;
  const joinedText = `${previous.text} . ${latest.text}`;
  if (emergency) return { ...emergency, victims: listVictims(joinedText) };
  const joinedEmergency = detectEmergency(joinedText);
  return joinedEmergency && !detectEmergency(previous.text) ? joinedEmergency : undefined;
}

/** Judges the last of `questions`. A report stays open while the user goes on about it. */
export async function assessEmergency(
  questions: readonly Question[],
  classifyEmergency: EmergencyClassifier,
  retrieve: Retriever,
): Promise<SuspectedEmergency> {
  const [latest, previous] = [questions.at(-1)!, questions.at(-2)];
  const emergency = detectReport(latest, previous);
  if (emergency) return { ...emergency, probability: 1 };
  const { embedding, scores } = await retrieve(latest.maskedWords);
  if (
    previous &&
    FIRST_AID_TITLE.test(latest.precedingAnswer) &&
    continuesReport(latest, Math.max(...scores))
  )
    return assessEmergency(questions.slice(0, -1), classifyEmergency, retrieve);
  return classifyEmergency(latest.words.join(' '), embedding);
}

export function composeFirstAid(
  emergency: SuspectedEmergency,
  { latest, lawnContext }: Conversation,
): Answer | undefined {
  if (emergency.probability < MIN_FIRST_AID_PROBABILITY) return undefined;
  const help = buildPoisonHelp(emergency, lawnContext.country);
  const isRepeated =
    latest.precedingAnswer.includes(help.title) && !latest.precedingAnswer.includes(INSISTENCE);
  const steps = isRepeated ? [INSISTENCE, ...help.steps] : help.steps;
  return { paragraphs: [formatPoisonHelp({ ...help, steps })], mentionsChemical: false };
}

/** True for a message with no topic, and for arithmetic, a plan or a request that tells of no event or symptom. */
function excludesReport(conversation: Conversation): boolean {
  const { latest } = conversation;
  const { words } = latest;
  if (latest.isElliptical || isAcknowledgement(latest)) return true;
  if (hasCue(omitCue(words, 'personalPronoun'), 'victim')) return false;
  const hasPastEvent = hasCue(words, 'pastEvent') || words.some((word) => PAST_TENSE_PATTERN.test(word));
  return (
    (hasCue(words, 'hypothetical') && !hasPastEvent) ||
    (!mentionsChildOrAnimal(latest) && Boolean(composeCalculation(conversation)))
  );
}

export function addEmergencyNotice(
  answer: Answer,
  emergency: SuspectedEmergency,
  conversation: Conversation,
): Answer {
  if (emergency.probability < MIN_NOTICE_PROBABILITY || excludesReport(conversation)) return answer;
  const {
    latest,
    lawnContext: { country },
  } = conversation;
  const victims = listVictims(latest.text);
  const [contact] = country ? buildPoisonHelp({ kind: 'swallowed', victims }, country).contacts : [];
  const poisonLine = contact ? ` (**${contact.phoneNumber}**)` : '';
  const notice = victims.includes('person')
    ? `If anyone is hurt or may be poisoned, call a doctor or poison centre${poisonLine} now, or a vet for an animal.`
    : `If an animal is hurt or may be poisoned, call a vet or an animal poison line${poisonLine} now.`;
  return { ...answer, paragraphs: [...answer.paragraphs, notice], isRewritable: false };
}
