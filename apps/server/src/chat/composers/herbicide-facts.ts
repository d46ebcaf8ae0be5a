import {
  capitalizeText,
  formatGrassNames,
  formatList,
  formatPlantNames,
  formatWeeks,
  getHerbicideVerdict,
  GUIDES,
  HERBICIDES,
  type Guide,
  type Herbicide,
} from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue } from '../understanding/words';
import { formatBullets, joinSentences, type Composer } from './answer';
import { createGrassPrompt } from './grass-prompt';
import { UNCERTAIN_SCAN_TEXT } from './herbicide-options';
import { describeGrassDoubt, formatMix, isTolerated, listActives } from './herbicide-tolerance';
import { composeHerbicideVerdict } from './herbicide-verdict';
import { composePassage, getPassage } from './passage';
import { sortByPrevalence } from './prevalence';

const MAX_EXAMPLE_WEED_COUNT = 4;

const KIND_DESCRIPTIONS: Record<Herbicide['kind'], string> = {
  broadleaf: 'a selective weedkiller for broadleaf weeds',
  grass: 'a weedkiller for grasses',
  broad_spectrum: 'a selective weedkiller for some grassy and broadleaf weeds',
  sedge: 'a selective weedkiller used mainly on sedges',
  moss: 'a moss killer',
  pre_emergent: 'a pre-emergent, which stops seeds as they sprout',
  non_selective: 'a non-selective weedkiller, which kills grass as well as weeds',
};

const KIND_HEADINGS: Partial<Record<Herbicide['kind'], string>> = {
  broadleaf: 'Broadleaf weeds',
  broad_spectrum: 'Some grassy and broadleaf weeds',
  grass: 'Grassy weeds',
  sedge: 'Sedges',
  pre_emergent: 'Before weeds sprout',
  moss: 'Moss',
};

function listCommonTargets({ name }: Herbicide, { lawnContext }: Conversation): Guide[] {
  const targets = GUIDES.filter(
    (guide) =>
      guide.category === 'weed' &&
      [guide.control.preEmergent, guide.control.postEmergent].some((use) =>
        use?.activeIngredients.slice(0, 3).includes(name),
      ),
  );
  return sortByPrevalence(targets, lawnContext).slice(0, MAX_EXAMPLE_WEED_COUNT);
}

export const composeHerbicideSummary: Composer = (conversation) => {
  const actives = listActives(conversation).slice(0, 4);
  const namesPlant = [conversation.question, ...conversation.replies].some(({ plants }) => plants.length > 0);
  if (actives.length === 0) return undefined;
  if (namesPlant || conversation.target) return composeHerbicideVerdict(conversation);
  const paragraphs = actives.map((active) => {
    const targetNames = formatPlantNames(
      listCommonTargets(active, conversation),
      conversation.lawnContext.country,
    );
    return joinSentences(
      `${capitalizeText(active.name)} is ${KIND_DESCRIPTIONS[active.kind]}.`,
      targetNames && `It is used against ${targetNames}.`,
    );
  });
  return {
    paragraphs,
    sources: getHerbicideVerdict(formatMix(actives), conversation.lawnContext).sources,
    prompt: actives.some(({ kind }) => kind === 'non_selective')
      ? undefined
      : createGrassPrompt(conversation),
  };
};

export const composeHerbicideSeeding: Composer = (conversation) => {
  const actives = listActives(conversation);
  const intervals = actives.flatMap(({ seeding }) => seeding ?? []);
  const isAsked =
    hasCue(conversation.question.words, 'seed') || hasCue(conversation.question.words, 'youngGrass');
  if (isAsked && formatMix(actives) === 'glyphosate')
    return composePassage(getPassage('planting-after-glyphosate'), conversation);
  if (!isAsked || intervals.length === 0 || intervals.length < actives.length) return undefined;
  const weeksBefore = Math.max(...intervals.map((interval) => interval.weeksBefore));
  const weeksAfter = Math.max(...intervals.map((interval) => interval.weeksAfter));
  const name = formatMix(actives);
  const text = joinSentences(
    weeksBefore > 0
      ? `Wait at least **${formatWeeks(weeksBefore)}** after using ${name} before you sow, or the grass seed can fail.`
      : `${capitalizeText(name)} needs no wait before sowing, provided that its label allows that for your grass.`,
    `Once seed is down, do not use it for at least **${formatWeeks(weeksAfter)}**, because seedlings are easily injured.`,
  );
  return { paragraphs: [text], sources: getHerbicideVerdict(name, conversation.lawnContext).sources };
};

export const composeGrassHerbicides: Composer = (conversation) => {
  const { grasses, lawnContext, target } = conversation;
  if (grasses.length === 0) return undefined;
  if (target?.confidence === 'low') return { paragraphs: [UNCERTAIN_SCAN_TEXT] };
  const lawn = formatGrassNames(grasses, lawnContext.country);
  const verdicts = HERBICIDES.map(({ name, kind }) => ({ ...getHerbicideVerdict(name, lawnContext), kind }));
  const suitable = verdicts.filter(isTolerated);
  const harmful = verdicts.filter(
    ({ verdict, causes, kind }) =>
      verdict === 'avoid' && causes.join() === 'tolerance' && kind !== 'non_selective',
  );
  const formatNames = (list: typeof verdicts): string =>
    formatList(
      list.map(({ activeIngredient }) => activeIngredient),
      'or',
    );
  const items = Object.entries(KIND_HEADINGS).flatMap(([kind, heading]) => {
    const names = formatNames(suitable.filter((verdict) => verdict.kind === kind));
    return names ? `**${heading}:** ${names}` : [];
  });
  return {
    paragraphs: [
      items.length > 0
        ? `These active ingredients suit established ${lawn}:`
        : `I can’t confirm any weedkiller for your ${lawn} lawn, so use only a product whose label names that grass.`,
      formatBullets(items),
      joinSentences(
        harmful.length > 0 && `Never use ${formatNames(harmful)} on it.`,
        ...new Set(
          suitable.filter(({ verdict }) => verdict === 'check_label').flatMap(({ reasons }) => reasons),
        ),
        describeGrassDoubt(conversation),
        'Tell me the weed and I can narrow it down.',
      ),
    ],
    sources: suitable.flatMap(({ sources }) => sources),
    mentionsChemical: true,
  };
};
