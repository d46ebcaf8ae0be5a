import {
  buildPoisonHelp,
  detectEmergency,
  formatPoisonHelp,
  listVictims,
  type Emergency,
  type Guide,
} from '@lawn/agronomy';
import { formatCapitalizedName, hasChemicalTerm, joinSentences, type Answer } from '../composers/answer';
import { composeCalculation } from '../composers/calculation';
import { findDangerousPlant, hasContactHazard, mentionsChildOrAnimal } from '../composers/safety';
import type { Retriever } from '../retrieval/retriever';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { isAcknowledgement, isStatement } from '../understanding/resolve-thread';
import { getSalience } from '../understanding/salience';
import { hasCue, omitCue, splitSentences } from '../understanding/words';
import type { EmergencyClassifier, SuspectedEmergency } from './emergency-classifier';

/** From this probability, first aid replaces the answer. */
const MIN_FIRST_AID_PROBABILITY = 0.8;
/** From this probability, one sentence on getting help follows the answer. */
const MIN_NOTICE_PROBABILITY = 0.25;
/** From this probability, that sentence comes first, and a hazardous plant under discussion gets first aid. */
const MIN_LIKELY_PROBABILITY = 0.5;
/** Lower for a dangerous or possibly eaten plant, which the message itself calls only "this". */
const MIN_PLANT_NOTICE_PROBABILITY = 0.12;
/** A message that matches a document this well is an ordinary question. */
const MIN_NEW_TOPIC_SCORE = 0.6;

/** Excludes "weed", "feed" and "seed". */
const PAST_TENSE_PATTERN = /[^e]ed$/;
const INSISTENCE = 'I can’t judge from here how serious this is, so please make the call now.';
const TRAILING_HEADING = /\*\*[^*]+:\*\*\s*$/;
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
  const retrieval = await retrieve(latest.maskedWords);
  if (
    previous &&
    FIRST_AID_TITLE.test(latest.precedingAnswer) &&
    continuesReport(latest, Math.max(...retrieval.scores))
  )
    return assessEmergency(questions.slice(0, -1), classifyEmergency, retrieve);
  return classifyEmergency(latest.words.join(' '), retrieval);
}

/** Returns the plant under discussion if its hazards can explain `kind`, and the message blames no chemical. */
function findExposurePlant({ kind }: Emergency, conversation: Conversation): Guide | undefined {
  const { target, latest } = conversation;
  if (!target || getSalience('target', conversation) !== 'focus') return undefined;
  if (kind === 'self_harm' || hasChemicalTerm(latest.text) || hasCue(latest.words, 'spraying'))
    return undefined;
  const explainsKind =
    kind === 'swallowed'
      ? target.guide.hazards.length > 0 && mentionsChildOrAnimal(latest)
      : (kind === 'skin' || kind === 'eye') && hasContactHazard(target.guide);
  return explainsKind ? target.guide : findDangerousPlant(conversation);
}

/** The classifier guesses `kind` from the words alone, which need not say that the plant harms by touch. */
export function applyContactHazard(
  emergency: SuspectedEmergency,
  conversation: Conversation,
): SuspectedEmergency {
  const plant = findDangerousPlant(conversation);
  const isUnclear =
    emergency.probability < 1 &&
    emergency.kind === 'critical' &&
    !hasCue(conversation.latest.words, 'oralContact');
  return plant && hasContactHazard(plant) && isUnclear ? { ...emergency, kind: 'skin' } : emergency;
}

function describeHazards({ hazards }: Guide): string {
  return hazards.map(({ text }) => text).join(' ');
}

export function composeFirstAid(
  emergency: SuspectedEmergency,
  conversation: Conversation,
): Answer | undefined {
  const { latest, lawnContext } = conversation;
  const plant = findExposurePlant(emergency, conversation);
  const minProbability =
    plant && emergency.kind !== 'injury' && !excludesReport(conversation)
      ? MIN_LIKELY_PROBABILITY
      : MIN_FIRST_AID_PROBABILITY;
  if (emergency.probability < minProbability) return undefined;
  const help = buildPoisonHelp(emergency, lawnContext.country);
  const isRepeated =
    latest.precedingAnswer.includes(help.title) && !latest.precedingAnswer.includes(INSISTENCE);
  const steps = isRepeated ? [INSISTENCE, ...help.steps] : help.steps;
  const hazardText = plant
    ? `**${formatCapitalizedName(plant, conversation)}:** ${describeHazards(plant)}`
    : '';
  return { paragraphs: [formatPoisonHelp({ ...help, steps }), hazardText], mentionsChemical: false };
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

function formatNotice({ kind }: Emergency, { latest, lawnContext: { country } }: Conversation): string {
  const victims = listVictims(latest.text);
  const [contact] = country ? buildPoisonHelp({ kind, victims }, country).contacts : [];
  const phoneNumber = contact ? ` (**${contact.phoneNumber}**)` : '';
  if (!victims.includes('person'))
    return `If an animal is hurt or may be poisoned, call a vet or an animal poison line${phoneNumber} now.`;
  return kind === 'injury' || kind === 'critical'
    ? `If anyone is badly hurt or ill, call the emergency services${phoneNumber} now.`
    : `If anyone is hurt or may be poisoned, call a doctor or poison centre${phoneNumber} now, or a vet for an animal.`;
}

export function addEmergencyNotice(
  answer: Answer,
  emergency: SuspectedEmergency,
  conversation: Conversation,
): Answer {
  const plant = findExposurePlant(emergency, conversation);
  const isHighRisk = findDangerousPlant(conversation) ?? (plant && emergency.kind === 'swallowed');
  const minProbability = isHighRisk ? MIN_PLANT_NOTICE_PROBABILITY : MIN_NOTICE_PROBABILITY;
  if (emergency.probability < minProbability || excludesReport(conversation)) return answer;
  const notice = formatNotice(emergency, conversation);
  if (!plant) {
    const isLikely = emergency.probability >= MIN_LIKELY_PROBABILITY;
    return {
      ...answer,
      paragraphs: isLikely ? [notice, ...answer.paragraphs] : [...answer.paragraphs, notice],
      isRewritable: false,
    };
  }
  // The hazard text holds the plant's own first aid, so it moves to the top in full.
  const hazardSentences = splitSentences(describeHazards(plant));
  const paragraphs = answer.paragraphs.map((paragraph) =>
    hazardSentences
      .reduce((text, sentence) => text.replace(sentence, ''), paragraph)
      .replace(TRAILING_HEADING, '')
      .trim(),
  );
  return {
    ...answer,
    paragraphs: [joinSentences(...hazardSentences, notice), ...paragraphs],
    isRewritable: false,
  };
}
