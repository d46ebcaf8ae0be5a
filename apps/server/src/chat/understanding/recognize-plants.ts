import { getTaxon, GUIDES, type Guide, type Region } from '@lawn/agronomy';
import plantNames from '../data/plant-names.json';
import { createNameMatcher, getNameKey, getPrecedingWords, type Span } from './name-matcher';
import { endsWithCue, hasCue, startsWithCue } from './words';

export interface PlantMention extends Span {
  guide: Guide;
  /** Other plants that the name can denote, such as fine fescue for "fescue". */
  alternatives: Guide[];
  /** `target` is a weed or an unwanted grass. `foreign` is someone else's grass, and `denied` one that the lawn is not. */
  role: 'lawn' | 'target' | 'foreign' | 'denied';
  isOwned: boolean;
}

type GuideIdsByRegion = { default: string[] } & Partial<Record<Region, string[]>>;

const EXCLUDED_KEYS = new Set(plantNames.excluded.map(getNameKey));
const SEASONAL_KEYS = new Set(plantNames.seasonal.map(getNameKey));
const MAX_INVASION_DISTANCE = 7;
const MAX_REMOVAL_QUESTION_LENGTH = 12;

function listGuideNames(guide: Guide): string[] {
  const names = [guide, ...guide.species].flatMap((taxon) => [
    taxon.commonName,
    taxon.scientificName,
    ...Object.values(taxon.regionalNames ?? {}),
    ...(taxon.aliases ?? []),
  ]);
  return [...names, ...guide.species.flatMap(({ synonyms = [] }) => synonyms)];
}

const nameEntries: (readonly [string, GuideIdsByRegion])[] = [
  ...GUIDES.flatMap((guide) =>
    listGuideNames(guide).map((name) => [name, { default: [guide.id] }] as [string, GuideIdsByRegion]),
  ),
  ...Object.entries(plantNames.ambiguous),
].filter(([name]) => !EXCLUDED_KEYS.has(getNameKey(name)));

export const PLANT_NAMES = nameEntries.map(([name]) => name);

export const findPlantNames = createNameMatcher(nameEntries);

/** Detects "bermuda creeping into my fescue", where `host` is the next grass that the text names. */
function isInvader(words: readonly string[], mention: Span, host?: Span): boolean {
  const followingWords = words.slice(mention.endIndex, host?.startIndex);
  return (
    Boolean(host) &&
    followingWords.length <= MAX_INVASION_DISTANCE &&
    endsWithCue(
      followingWords.filter((word) => !hasCue([word], 'determiner')),
      'invasion',
    )
  );
}

/** Detects "kikuyu creeping into it", where the pronoun stands for the lawn. */
export function hasPronounHost(words: readonly string[], { endIndex }: Span): boolean {
  return [0, 1].some((offset) => startsWithCue(words.slice(endIndex + offset), 'pronounHost'));
}

/** Detects "like clover but with yellow flowers" and "clover-like", which describe another plant. */
function isSimile(words: readonly string[], span: Span): boolean {
  const followingWords = words.slice(span.endIndex, span.endIndex + 2).join(' ');
  const isCompared = getPrecedingWords(words, span, 3).some(
    (word, index, list) =>
      word === 'like' && !['i', 'we', 'actually', 'dont', 'really'].includes(list[index - 1] ?? ''),
  );
  return (
    /^(?:like|looking) (?:weed|plant|thing|stuff|leaves|flowers)/.test(followingWords) ||
    (isCompared && /^(?:but|with|except|only)\b/.test(followingWords))
  );
}

function getGrassRole(words: readonly string[], mention: Span, nextGrass?: Span): PlantMention['role'] {
  const isRemoved =
    hasCue(getPrecedingWords(words, mention, words[mention.startIndex - 1] === 'of' ? 2 : 1), 'removal') &&
    !hasCue(getPrecedingWords(words, mention, 3), 'preservation');
  // The plant library puts the name first: "Kikuyu: how do I get rid of it?"
  const isRemovedByPronoun =
    mention.startIndex === 0 &&
    words.length - mention.endIndex <= MAX_REMOVAL_QUESTION_LENGTH &&
    hasCue(words, 'pronounRemoval') &&
    startsWithCue(words.slice(mention.endIndex), 'question');
  if (
    isRemoved ||
    isRemovedByPronoun ||
    hasPronounHost(words, mention) ||
    isInvader(words, mention, nextGrass)
  )
    return 'target';
  const precedingWords = getPrecedingWords(words, mention, 2);
  if (endsWithCue(getPrecedingWords(words, mention, 3), 'denial')) return 'denied';
  return hasCue(precedingWords, 'foreignOwner') && !hasCue(precedingWords.slice(-1), 'ownership')
    ? 'foreign'
    : 'lawn';
}

/** Finds plants by any of their names. `region` decides a name such as "couch" or "buffalo". */
export function recognizePlants(words: readonly string[], region?: Region): PlantMention[] {
  const mentions = findPlantNames(words).flatMap(({ value, ...span }) => {
    const guideIds = (region && value[region]) ?? value.default;
    const [guide, ...alternatives] = guideIds.map((guideId) => getTaxon(guideId)!.guide);
    const isSeasonPhrase =
      SEASONAL_KEYS.has(words.slice(span.startIndex, span.endIndex).join('')) &&
      ((region && region !== 'australia') || hasCue(getPrecedingWords(words, span, 1), 'timePreposition'));
    const isRejectedWeed =
      guide?.category === 'weed' && endsWithCue(getPrecedingWords(words, span, 4), 'rejection');
    return guide && !isSeasonPhrase && !isRejectedWeed && !isSimile(words, span)
      ? { ...span, guide, alternatives }
      : [];
  });
  return mentions.map((mention, index) => {
    const nextGrass = mentions
      .slice(index + 1)
      .find(({ guide }) => guide.category === 'grass' && guide !== mention.guide);
    const role = mention.guide.category === 'grass' ? getGrassRole(words, mention, nextGrass) : 'target';
    return {
      ...mention,
      role,
      isOwned: role === 'lawn' && hasCue(getPrecedingWords(words, mention, 3), 'ownership'),
    };
  });
}
