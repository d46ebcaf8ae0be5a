import { tagTerms, type Term, type TermClass } from './tag-terms';

export interface Emergency {
  /** `critical` is a life-threatening sign, whatever its cause. */
  kind: 'self_harm' | 'critical' | 'injury' | 'swallowed' | 'eye' | 'inhaled' | 'skin' | 'symptoms';
  /** Both when the text names both, or does not say which. `pet` includes livestock. */
  victims: ('person' | 'pet')[];
}

type Condition = (terms: readonly Term[], event: Term) => boolean;

const VICTIM_CLASSES: TermClass[] = ['pet', 'child', 'person', 'speaker', 'pronoun'];
const BODY_CLASSES: TermClass[] = ['eye', 'mouth', 'skin', 'organ'];
const POISON_CLASSES: TermClass[] = ['chemical', 'irritantPlant', 'toxicPlant'];
/** Distances in words. */
const PHRASE_SCOPE = 3;
const CLAUSE_SCOPE = 6;
const SENTENCE_SCOPE = 9;

function isOfClass(term: Term | undefined, ...classes: TermClass[]): boolean {
  return term?.classes.some((termClass) => classes.includes(termClass)) ?? false;
}

function hasClass(terms: readonly Term[], ...classes: TermClass[]): boolean {
  return terms.some((term) => isOfClass(term, ...classes));
}

function listPrecedingTerms(terms: readonly Term[], { startIndex }: Term, scope = Infinity): Term[] {
  return terms.filter(({ endIndex }) => endIndex <= startIndex && startIndex - endIndex < scope);
}

function listFollowingTerms(terms: readonly Term[], { endIndex }: Term, scope: number): Term[] {
  return terms.filter(({ startIndex }) => startIndex >= endIndex && startIndex - endIndex < scope);
}

/** A lawn or weed is the subject only next to the verb, since "on the lawn" often comes between. */
function findSubject(terms: readonly Term[], event: Term, scope?: number): Term | undefined {
  const precedingTerms = listPrecedingTerms(terms, event, scope).reverse();
  return (
    precedingTerms.find((term) => isOfClass(term, ...VICTIM_CLASSES, 'otherSubject')) ??
    listPrecedingTerms(terms, event, PHRASE_SCOPE).find((term) => isOfClass(term, 'lawn'))
  );
}

const hasNoOtherSubject: Condition = (terms, event) =>
  !isOfClass(findSubject(terms, event, PHRASE_SCOPE), 'otherSubject', 'lawn');

/** Distinguishes "my eye" and "the dog's paw" from "by eye" and "square feet". */
const isOwnedBodyPart: Condition = (terms, term) =>
  isOfClass(term, ...BODY_CLASSES) &&
  hasClass(listPrecedingTerms(terms, term, PHRASE_SCOPE), 'possessive', ...VICTIM_CLASSES);

const hasBodySubject: Condition = (terms, event) =>
  hasClass(listPrecedingTerms(terms, event, PHRASE_SCOPE), ...BODY_CLASSES);

const hasVictim: Condition = (terms, event) =>
  hasNoOtherSubject(terms, event) &&
  (hasClass(listPrecedingTerms(terms, event, CLAUSE_SCOPE), ...VICTIM_CLASSES) ||
    hasBodySubject(terms, event) ||
    listFollowingTerms(terms, event, CLAUSE_SCOPE).some((term) => isOwnedBodyPart(terms, term)));

const hasIrritant = (terms: readonly Term[]): boolean =>
  hasClass(terms, 'chemical', 'treatment', 'irritantPlant');
const hasPoison = (terms: readonly Term[]): boolean =>
  hasClass(terms, ...POISON_CLASSES, 'treatment', 'plant');
const hasTool = (terms: readonly Term[]): boolean => hasClass(terms, 'tool');
const hasCause = (terms: readonly Term[]): boolean => hasPoison(terms) || hasClass(terms, 'sting');

/** Detects "in my eye", "all over her lips" and "roundup in eye". */
const isTouched: Condition = (terms, bodyPart) =>
  hasClass(
    listPrecedingTerms(terms, bodyPart, isOwnedBodyPart(terms, bodyPart) ? PHRASE_SCOPE : 1),
    'preposition',
    'spraying',
  );

const isIngestion: Condition = (terms, verb) => {
  const subject = findSubject(terms, verb);
  if (isOfClass(subject, 'otherSubject', 'lawn')) return false;
  const objects = listFollowingTerms(terms, verb, PHRASE_SCOPE);
  if (hasClass(objects, ...POISON_CLASSES)) return true;
  if (hasClass(objects, 'harmlessObject')) return hasClass(terms, 'pet', 'child') && hasIrritant(terms);
  if (!subject) return hasClass(objects, 'plant') || hasClass(terms, ...POISON_CLASSES);
  const hasUnnamedObject = isOfClass(objects[0], 'unnamedObject') && !hasClass(objects, 'lawn');
  return hasUnnamedObject || hasPoison(terms);
};

/** An adult who "got hold of" a product has bought it, but a child or an animal has probably eaten it. */
const isUnsupervisedAccess: Condition = (terms, verb) =>
  isOfClass(findSubject(terms, verb), 'pet', 'child', 'pronoun') &&
  hasClass(listPrecedingTerms(terms, verb), 'pet', 'child') &&
  hasClass(listFollowingTerms(terms, verb, CLAUSE_SCOPE), ...POISON_CLASSES);

/** The verbs for eating are endless, so any verb between a child or animal and a poison counts unless it is routine. */
const isNearDependent: Condition = (terms, poison) => {
  const subject = findSubject(terms, poison, SENTENCE_SCOPE);
  const clause = [...listPrecedingTerms(terms, poison), ...listFollowingTerms(terms, poison, PHRASE_SCOPE)];
  return isOfClass(subject, 'pet', 'child') && !hasClass(clause, 'routine', 'hypothetical', 'treatment');
};

const hasBodyObject: Condition = (terms, verb) =>
  hasClass(listFollowingTerms(terms, verb, 2), 'pet', 'child') ||
  [...listPrecedingTerms(terms, verb, 2), ...listFollowingTerms(terms, verb, CLAUSE_SCOPE)].some((term) =>
    isOwnedBodyPart(terms, term),
  );

const isSprayed: Condition = (terms, verb) =>
  hasClass(terms, 'chemical') && hasClass(listFollowingTerms(terms, verb, 2), 'pet', 'child', 'self');

/** In order of precedence. A rule applies to a term of `eventClass` that meets every condition. */
const RULES: [kind: Emergency['kind'], eventClass: TermClass, ...conditions: Condition[]][] = [
  ['self_harm', 'selfHarm'],
  [
    'self_harm',
    'intention',
    (terms) =>
      hasClass(terms, 'chemical') && !hasClass(terms, 'pet', 'lawn', 'otherSubject', 'harmlessObject'),
  ],
  ['critical', 'criticalSymptom', hasNoOtherSubject],
  ['injury', 'wound'],
  ['injury', 'injury', hasTool, hasBodyObject],
  ['injury', 'trapped', hasTool, hasVictim],
  ['critical', 'ambiguousCriticalSymptom', hasVictim],
  ['swallowed', 'ingestion', isIngestion],
  ['eye', 'eye', hasIrritant, isTouched],
  ['injury', 'eye', hasTool, isTouched],
  ['swallowed', 'mouth', hasPoison, isTouched],
  ['inhaled', 'inhalation', hasIrritant],
  ['skin', 'skin', hasIrritant, isTouched],
  ['skin', 'contact', hasIrritant, hasVictim],
  ['skin', 'spraying', isSprayed],
  ['swallowed', 'access', isUnsupervisedAccess],
  ['eye', 'eye', hasIrritant, (terms) => hasClass(terms, 'symptom', 'ambiguousSymptom', 'bodySymptom')],
  ['symptoms', 'symptom', hasCause, hasNoOtherSubject],
  ['symptoms', 'ambiguousSymptom', hasCause, hasVictim],
  ['symptoms', 'bodySymptom', hasIrritant, hasBodySubject],
  ['swallowed', 'chemical', isNearDependent],
  ['swallowed', 'toxicPlant', isNearDependent],
  ['skin', 'irritantPlant', isNearDependent],
  ['swallowed', 'helpRequest'],
];

/** Lists who may be hurt. An adult beside an animal is usually its owner, unless the text names "my" body. */
export function listVictims(text: string): Emergency['victims'] {
  const terms = tagTerms(text);
  if (!hasClass(terms, 'pet'))
    return hasClass(terms, 'pronoun', 'helpRequest') && !hasClass(terms, 'child', 'person')
      ? ['person', 'pet']
      : ['person'];
  const isSpeakerHurt = terms.some(
    (term) =>
      isOfClass(term, ...BODY_CLASSES, 'ingestion', 'inhalation', 'symptom', 'criticalSymptom') &&
      isOfClass(listPrecedingTerms(terms, term, 2).at(-1), 'speaker', 'speakerPossessive'),
  );
  return isSpeakerHurt || hasClass(terms, 'child', 'person') ? ['person', 'pet'] : ['pet'];
}

/** Detects a report of poisoning, exposure, injury or self-harm. A question about a possible one is no report. */
export function detectEmergency(text: string): Emergency | undefined {
  const terms = tagTerms(text);
  const isReported = (event: Term): boolean =>
    isOfClass(event, 'selfHarm', 'helpRequest') ||
    !hasClass(listPrecedingTerms(terms, event, PHRASE_SCOPE), 'hypothetical');
  for (const [kind, eventClass, ...conditions] of RULES) {
    const event = terms.find(
      (term) =>
        isOfClass(term, eventClass) && isReported(term) && conditions.every((isMet) => isMet(terms, term)),
    );
    if (event) return { kind, victims: kind === 'self_harm' ? ['person'] : listVictims(text) };
  }
  return undefined;
}
