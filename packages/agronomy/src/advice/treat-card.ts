import type { Confidence, LawnContext } from '@lawn/contract';
import type { Control, GrassGuide, WeedGuide } from '../catalog/schema';
import { formatGrassNames, resolveLawnGrasses } from '../herbicides/lawn-grasses';
import {
  HERBICIDE_TIMINGS,
  selectHerbicides,
  type HerbicideOption,
  type HerbicideSelection,
  type HerbicideTiming,
} from '../herbicides/select-herbicides';
import { capitalizeText, formatList } from '../quantities/format-list';
import { formatPeriods } from '../regions/format-periods';
import { createCard, type GuideCard, type GuideContent, type GuideListItem } from './guide-card';

export const READ_LABEL_TEXT =
  'Read the product label first and follow it. Keep children and pets off the lawn for as long as it says.';
export const LOW_CONFIDENCE_TEXT =
  'We are not sure enough of this plant to suggest a weedkiller. Confirm what it is before you spray.';

const TIMING_LABELS: Record<HerbicideTiming, string> = {
  preEmergent: 'before it sprouts',
  postEmergent: 'once it is growing',
};

function formatActives(options: readonly HerbicideOption[], conjunction: 'and' | 'or'): string {
  return capitalizeText(
    formatList(
      options.map(({ activeIngredient }) => activeIngredient),
      conjunction,
    ),
  );
}

function groupOptions(
  options: readonly HerbicideOption[],
  listTexts: (option: HerbicideOption) => string[],
): [text: string, options: HerbicideOption[]][] {
  return [...new Set(options.flatMap(listTexts))].map((text) => [
    text,
    options.filter((option) => listTexts(option).includes(text)),
  ]);
}

function listTimingItems(options: readonly HerbicideOption[], control: Control): GuideListItem[] {
  return HERBICIDE_TIMINGS.flatMap((timing) => {
    const group = options.filter(({ timings }) => timings.includes(timing));
    if (group.length === 0) return [];
    const text = `${formatActives(group, 'or')}, in ${formatPeriods(control[timing]!.periods)}.`;
    return { title: capitalizeText(TIMING_LABELS[timing]), text };
  });
}

function listConditionalItems(options: readonly HerbicideOption[], control: Control): GuideListItem[] {
  return groupOptions(options, ({ reasons }) => [reasons.join(' ')]).map(([text, group]) => {
    if (!control.preEmergent) return { title: formatActives(group, 'or'), text };
    const titles = groupOptions(group, ({ timings }) => [
      timings.length > 1 ? 'before or after it sprouts' : TIMING_LABELS[timings[0]!],
    ]).map(([label, subgroup]) => `${formatActives(subgroup, 'or')} (${label})`);
    return { title: titles.join('. '), text };
  });
}

function listSharedTextItems(
  options: readonly HerbicideOption[],
  listTexts: (option: HerbicideOption) => string[],
): GuideListItem[] {
  const textsByTitle = new Map<string, string[]>();
  for (const [text, group] of groupOptions(options, listTexts)) {
    const title = formatActives(group, 'and');
    textsByTitle.set(title, [...(textsByTitle.get(title) ?? []), text]);
  }
  return [...textsByTitle].map(([title, texts]) => ({ title, text: texts.join(' ') }));
}

function describeSelection(
  selection: HerbicideSelection,
  confidence: Confidence,
  lawnContext: LawnContext,
): string {
  if (confidence === 'low') return LOW_CONFIDENCE_TEXT;
  if (!selection.isLawnKnown) {
    return 'A weedkiller that suits one grass can kill another, so tell us your lawn’s grass to see which are safe on it.';
  }
  const grassNames = formatGrassNames(resolveLawnGrasses(lawnContext), lawnContext.country);
  return selection.recommended.length + selection.checkLabel.length > 0
    ? `We checked these active ingredients against your ${grassNames} lawn.`
    : `We know of no weedkiller for it that you can spread over your ${grassNames} lawn now, so start with the steps under Remove.`;
}

type Treatment = { card: GuideCard } & Pick<GuideContent, 'recommendedActiveIngredients' | 'sources'>;

export function buildTreatment(
  guide: WeedGuide | GrassGuide,
  confidence: Confidence,
  lawnContext: LawnContext,
): Treatment {
  const { control } = guide;
  const selection = selectHerbicides({ taxonId: guide.id, confidence, lawnContext });
  const { recommended, checkLabel } = selection;
  const restricted = checkLabel.filter(({ causes }) => causes.every((cause) => cause === 'restriction'));
  const conditional = checkLabel.filter((option) => !restricted.includes(option));
  // A warning about something that the reader cannot buy would only lengthen the card.
  const avoid = selection.avoid.filter(({ causes }) => !causes.includes('availability'));
  const localRules = groupOptions(restricted, ({ reasons }) => reasons).map(([text]) => ({ text }));
  const precautions = listSharedTextItems([...recommended, ...checkLabel], (option) => option.precautions);
  const hasHerbicides = HERBICIDE_TIMINGS.some((timing) => control[timing]);
  const card = createCard(
    {
      id: 'treat',
      section: guide.category === 'grass' ? 'removal' : 'main',
      paragraphs: [
        control.treat,
        ...(hasHerbicides ? [describeSelection(selection, confidence, lawnContext)] : []),
      ],
      lists: [
        { title: 'Suits your lawn', tone: 'positive', items: listTimingItems(recommended, control) },
        {
          title: 'Suits your grass, but check local rules',
          tone: 'caution',
          items: [...listTimingItems(restricted, control), ...localRules],
        },
        {
          title: 'Only if the label lists your grass',
          tone: 'caution',
          items: listConditionalItems(conditional, control),
        },
        { title: 'Avoid', tone: 'danger', items: listSharedTextItems(avoid, ({ reasons }) => reasons) },
        { title: 'Before you treat', tone: 'neutral', items: [{ text: READ_LABEL_TEXT }, ...precautions] },
      ],
    },
    lawnContext,
  );
  return {
    card,
    recommendedActiveIngredients: recommended.map(({ activeIngredient }) => activeIngredient),
    sources: [...recommended, ...checkLabel, ...avoid].flatMap(({ sources }) => sources),
  };
}
