import { resolveLawnGrasses, type GrassGuide, type Guide } from '@lawn/agronomy';
import type { Confidence, LawnContext } from '@lawn/contract';
import type { Question } from './parse-question';
import type { PlantMention } from './recognize-plants';

export interface LawnGrasses {
  /** The grasses that the question is about. */
  grasses: GrassGuide[];
  /** Other grasses that the user has, names or may mean. A herbicide verdict warns about them too. */
  alternativeGrasses: GrassGuide[];
  /** The grasses of the saved lawn, the scan and every message, any of which the user may go on to treat. */
  knownGrasses: GrassGuide[];
  /** True when `grasses` rests on a scan below High confidence, or on someone else's lawn. */
  isGrassUncertain: boolean;
}

/** In "he has bermuda but my fescue…", the grasses before the user's own are not the lawn. */
function listLawnMentions({ plants }: Question): PlantMention[] {
  const mentions = plants.filter(({ role }) => role === 'lawn');
  return mentions.slice(
    Math.max(
      0,
      mentions.findIndex(({ isOwned }) => isOwned),
    ),
  );
}

/** Lists the plants whose latest mention is as a lawn, whoever owns it. */
function listMentionedLawns(questions: readonly Question[]): Guide[] {
  const roleByGuide = new Map(
    questions.flatMap(({ plants }) => plants.map(({ guide, role }) => [guide, role])),
  );
  return [...roleByGuide].flatMap(([guide, role]) => (role === 'lawn' || role === 'foreign' ? guide : []));
}

function filterGrasses(guides: readonly Guide[]): GrassGuide[] {
  return [...new Set(guides)].filter((guide) => guide.category === 'grass');
}

export function listScientificNames(guides: readonly Guide[]): string[] {
  return guides.map(({ species }) => species[0]!.scientificName);
}

/** The latest message that names a grass takes precedence over the scan, and the scan over the saved lawn. */
export function resolveGrasses(
  questions: readonly Question[],
  savedLawn: LawnContext,
  scan: { guides: readonly Guide[]; confidence: Confidence },
  isDetailOnly: boolean,
): LawnGrasses & { scientificNames: string[] } {
  const lawnMentions = questions.map(listLawnMentions).findLast((mentions) => mentions.length > 0) ?? [];
  const scannedGrasses = scan.confidence === 'low' ? [] : filterGrasses(scan.guides);
  const namedGrasses = lawnMentions.length > 0 ? lawnMentions.map(({ guide }) => guide) : scannedGrasses;
  const ownNames =
    namedGrasses.length > 0 ? listScientificNames(namedGrasses) : (savedLawn.grassScientificNames ?? []);

  // "Can I use it on my mum's bluegrass?" and "he uses it on his bluegrass, can I?" look alike, so both lawns count.
  const latestMentions = questions.at(-1)!.plants.filter(({ role }) => role !== 'denied');
  const foreignMentions = latestMentions.some(({ role }) => role === 'lawn')
    ? []
    : latestMentions.filter(({ role }) => role === 'foreign');
  const isHerbicideNamed = questions.slice(-3).some(({ herbicides }) => herbicides.length > 0);
  // "And my mum's zoysia?" asks the previous question again, for that lawn alone.
  const isLawnReplaced = isDetailOnly && !isHerbicideNamed && foreignMentions.length > 0;
  const foreignNames =
    isHerbicideNamed || isLawnReplaced || ownNames.length === 0
      ? listScientificNames(foreignMentions.map(({ guide }) => guide))
      : [];
  const scientificNames = isLawnReplaced ? foreignNames : [...ownNames, ...foreignNames];

  const grasses = resolveLawnGrasses({ grassScientificNames: scientificNames });
  const savedGrasses = resolveLawnGrasses(savedLawn);
  const otherGuides = [...lawnMentions, ...latestMentions].flatMap(({ guide, alternatives }) => [
    guide,
    ...alternatives,
  ]);
  const isScanDoubtful =
    lawnMentions.length === 0 &&
    scan.confidence !== 'high' &&
    scannedGrasses.some((grass) => !savedGrasses.includes(grass));
  const knownGrasses = filterGrasses([...savedGrasses, ...scannedGrasses, ...listMentionedLawns(questions)]);
  return {
    scientificNames,
    grasses,
    knownGrasses,
    alternativeGrasses: filterGrasses([...otherGuides, ...knownGrasses]).filter(
      (grass) => !grasses.includes(grass),
    ),
    isGrassUncertain: isScanDoubtful || (ownNames.length === 0 && foreignNames.length > 0),
  };
}
