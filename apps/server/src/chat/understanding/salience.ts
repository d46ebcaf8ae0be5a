import type { Guide } from '@lawn/agronomy';
import type { Question } from './parse-question';
import type { Conversation } from './resolve-conversation';
import { listThreadQuestions } from './resolve-thread';
import { hasCue, omitCue, startsWithCue } from './words';

/** `focus`: the thread names the subject or points at it. `background`: it is only known. */
type Salience = 'absent' | 'background' | 'focus';

type SubjectKind = 'target' | 'grass' | 'plant' | 'plantPair' | 'herbicide';

/** Returns the two plants that the user may be comparing, or fewer. */
export function listComparedPlants(conversation: Conversation): Guide[] {
  const guides = [conversation.question, ...conversation.replies].flatMap(({ plants }) =>
    plants.map(({ guide }) => guide),
  );
  const earlierGuides = conversation.history.flatMap(({ plants }) => plants.map(({ guide }) => guide));
  const scanGuides = conversation.scan?.guide ? [conversation.scan.guide] : [];
  return [...new Set([...guides, ...earlierGuides, ...scanGuides])].slice(0, 2);
}

/** Detects "henbit or ground ivy". */
function isContrast({ words, plants: [first, second] }: Question): boolean {
  return (
    Boolean(first && second) &&
    ['or', 'vs', 'v', 'versus'].includes(words.slice(first!.endIndex, second!.startIndex).join(' '))
  );
}

/** True unless the question speaks of the lawn and points at nothing else. */
export function isScanImplied({ question: { words } }: Conversation): boolean {
  return hasCue(words, 'anaphor') || !hasCue(words, 'lawn');
}

/** True for a question that starts a thread on a care job without a chemical, and so cannot mean going ahead. */
export function isNewCareQuestion({ history, latest: { words } }: Conversation): boolean {
  const isCareQuestion =
    startsWithCue(omitCue(words, 'acknowledgement'), 'question') && hasCue(words, 'activity');
  return history.length === 0 && isCareQuestion && !hasCue(words, 'spraying') && !hasCue(words, 'chemical');
}

export function isAboutScannedGrass({ scan, question }: Conversation): boolean {
  return (
    scan?.guide?.category === 'grass' && hasCue(omitCue(question.words, 'dummyPronoun'), 'demonstrative')
  );
}

/** True when the thread opens by pointing at a scanned plant that has no guide and is no lawn grass. */
export function isAboutUnnamedScan({ scan, target, history, question }: Conversation): boolean {
  const { words, plants } = history[0] ?? question;
  return (
    Boolean(scan && !scan.guide && scan.category !== 'grass') &&
    !target &&
    plants.length === 0 &&
    hasCue(words, 'anaphor')
  );
}

function getPlantSalience(guides: readonly Guide[], conversation: Conversation): Salience {
  if (guides.length === 0) return 'absent';
  const { scan } = conversation;
  const isNamed = listThreadQuestions(conversation).some(({ plants }) =>
    plants.some(({ guide }) => guides.includes(guide)),
  );

  return isNamed || (scan?.guide && guides.includes(scan.guide) && isScanImplied(conversation))
    ? 'focus'
    : 'background';
}

export function getSalience(subject: SubjectKind, conversation: Conversation): Salience {
  const { target, grasses, herbicides, scan } = conversation;
  const targetGuides = target ? [target.guide] : [];
  if (['target', 'plant'].includes(subject) && isAboutUnnamedScan(conversation)) return 'focus';
  switch (subject) {
    case 'target':
      return getPlantSalience(targetGuides, conversation);
    case 'grass':
      return getPlantSalience(grasses, conversation);
    case 'plant':
      if (target) return getPlantSalience(targetGuides, conversation);
      return getPlantSalience(scan?.guide ? [...grasses, scan.guide] : grasses, conversation) === 'focus'
        ? 'background'
        : 'absent';
    case 'plantPair':
      if (isContrast(conversation.question)) return 'focus';
      return listComparedPlants(conversation).length === 2 ? 'background' : 'absent';
    case 'herbicide':
      return herbicides.length > 0 ? 'focus' : 'absent';
  }
}
