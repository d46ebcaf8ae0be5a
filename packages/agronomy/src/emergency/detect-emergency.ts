import { tagTerms, type Term, type TermClass } from './tag-terms';

export interface Emergency {
  /** `critical` is a life-threatening sign, whatever its cause. */
  kind: 'self_harm' | 'critical' | 'swallowed' | 'eye' | 'inhaled' | 'skin' | 'symptoms';
  /** Both when the text names both, or does not say which. */
  victims: ('person' | 'pet')[];
}

const VICTIM_CLASSES: TermClass[] = ['pet', 'person', 'pronoun'];
/** Distances in words. */
const HYPOTHETICAL_SCOPE = 3;
const OBJECT_SCOPE = 3;
const SUBJECT_SCOPE = 3;

function isOfClass(term: Term | undefined, ...classes: TermClass[]): boolean {
  return term?.classes.some((termClass) => classes.includes(termClass)) ?? false;
}

function hasClass(terms: readonly Term[], ...classes: TermClass[]): boolean {
  return terms.some((term) => isOfClass(term, ...classes));
}

function listPrecedingTerms(terms: readonly Term[], { startIndex }: Term, scope = Infinity): Term[] {
  return terms.filter(({ endIndex }) => endIndex <= startIndex && startIndex - endIndex < scope);
}

function findSubject(terms: readonly Term[], event: Term, scope?: number): Term | undefined {
  return listPrecedingTerms(terms, event, scope)
    .filter((term) => isOfClass(term, ...VICTIM_CLASSES, 'otherSubject'))
    .pop();
}

function isIngestion(terms: readonly Term[], verb: Term): boolean {
  const subject = findSubject(terms, verb);
  if (isOfClass(subject, 'otherSubject')) return false;
  const objects = terms.filter(
    ({ startIndex }) => startIndex >= verb.endIndex && startIndex - verb.endIndex < OBJECT_SCOPE,
  );
  if (hasClass(objects, 'chemical', 'irritantPlant')) return true;
  if (hasClass(objects, 'harmlessObject')) return hasClass(terms, 'pet') && hasClass(terms, 'chemical');
  if (!subject) return hasClass(objects, 'plant') || hasClass(terms, 'chemical');
  const hasUnnamedObject = objects.length > 0 && objects.every((term) => isOfClass(term, 'unnamedObject'));
  return hasUnnamedObject || hasClass(terms, 'chemical', 'irritantPlant', 'plant');
}

type Rule = [
  kind: Emergency['kind'],
  eventClass: TermClass,
  matches: (terms: Term[], event: Term) => boolean,
];

const hasIrritant = (terms: Term[]): boolean => hasClass(terms, 'chemical', 'irritantPlant');
const hasCause = (terms: Term[]): boolean => hasIrritant(terms) || hasClass(terms, 'plant', 'sting');
const hasContact = (terms: Term[]): boolean => hasIrritant(terms) && hasClass(terms, 'contact');
const hasVictim = (terms: Term[], event: Term): boolean =>
  isOfClass(findSubject(terms, event, SUBJECT_SCOPE), ...VICTIM_CLASSES);

/** In order of precedence. */
const RULES: Rule[] = [
  ['self_harm', 'selfHarm', () => true],
  [
    'critical',
    'criticalSymptom',
    (terms, event) => !isOfClass(findSubject(terms, event, SUBJECT_SCOPE), 'otherSubject'),
  ],
  ['critical', 'ambiguousCriticalSymptom', hasVictim],
  ['swallowed', 'ingestion', isIngestion],
  ['eye', 'eye', hasIrritant],
  ['inhaled', 'inhalation', hasIrritant],
  ['skin', 'skin', hasContact],
  ['symptoms', 'symptom', hasCause],
  ['symptoms', 'ambiguousSymptom', (terms, event) => hasCause(terms) && hasVictim(terms, event)],
];

function listVictims(terms: readonly Term[], event: Term): Emergency['victims'] {
  if (!hasClass(terms, 'pet')) {
    return isOfClass(findSubject(terms, event), 'pronoun') && !hasClass(terms, 'person')
      ? ['person', 'pet']
      : ['person'];
  }
  const nearbyTerms = listPrecedingTerms(terms, event, 2 * SUBJECT_SCOPE);
  return hasClass(nearbyTerms.slice(-2), 'person') ? ['person', 'pet'] : ['pet'];
}

/** Detects a report of poisoning, exposure or self-harm. A question about a possible one is no report. */
export function detectEmergency(text: string): Emergency | undefined {
  const terms = tagTerms(text);
  const isReported = (event: Term): boolean =>
    isOfClass(event, 'selfHarm') ||
    !hasClass(listPrecedingTerms(terms, event, HYPOTHETICAL_SCOPE), 'hypothetical');
  for (const [kind, eventClass, matches] of RULES) {
    const event = terms.find(
      (term) => isOfClass(term, eventClass) && isReported(term) && matches(terms, term),
    );
    if (event) return { kind, victims: kind === 'self_harm' ? ['person'] : listVictims(terms, event) };
  }
  return undefined;
}
