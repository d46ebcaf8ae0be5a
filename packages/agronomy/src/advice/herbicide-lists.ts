import type { HerbicideOption } from '../herbicides/select-herbicides';
import type { HerbicideTiming } from '../herbicides/timing';
import { capitalizeText, formatList } from '../quantities/format-list';
import type { GuideList, GuideListItem } from './guide-card';
import { hasAlternative, type TreatmentOptions } from './treatment-options';

export const READ_LABEL_TEXT =
  'Read the product label first and follow it. Keep children and pets off the lawn for as long as it says. Wear gloves, and cover your arms and legs.';

const TIMING_LABELS: Record<HerbicideTiming, string> = {
  preEmergent: 'before it sprouts',
  postEmergent: 'once it is growing',
};

function formatActives(options: readonly HerbicideOption[]): string {
  const names = options.map(({ activeIngredient }) => activeIngredient);
  return capitalizeText(formatList(names, 'or'));
}

function isComponentOf(option: HerbicideOption, mix: HerbicideOption): boolean {
  const names = option.activeIngredient.split(' + ');
  const mixNames = mix.activeIngredient.split(' + ');
  return mixNames.length > names.length && names.every((name) => mixNames.includes(name));
}

/** Drops an option that a larger mix in the same list already names, under the same conditions. */
function omitMixComponents(options: readonly HerbicideOption[]): HerbicideOption[] {
  const isCoveredBy = (option: HerbicideOption, mix: HerbicideOption): boolean =>
    isComponentOf(option, mix) &&
    mix.conditions.length === option.conditions.length &&
    option.timings.every((timing) => mix.timings.includes(timing));
  return options.filter((option) => !options.some((mix) => isCoveredBy(option, mix)));
}

/** Drops a mix that has a listed component, because a warning on the component covers every product with it. */
function omitImpliedMixes(options: readonly HerbicideOption[]): HerbicideOption[] {
  return options.filter((mix) => !options.some((option) => isComponentOf(option, mix)));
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

/** States each text once, under the options that share it. */
function listSharedTextItems(
  options: readonly HerbicideOption[],
  listTexts: (option: HerbicideOption) => string[],
  formatTitle: (group: HerbicideOption[]) => string | undefined = formatActives,
): GuideListItem[] {
  const textsByTitle = new Map<string | undefined, string[]>();
  for (const [text, group] of groupOptions(options, listTexts)) {
    const title = formatTitle(group);
    textsByTitle.set(title, [...(textsByTitle.get(title) ?? []), text]);
  }
  return [...textsByTitle].map(([title, texts]) => ({ ...(title && { title }), text: texts.join(' ') }));
}

function listConditionalItems(options: readonly HerbicideOption[]): GuideListItem[] {
  const labelledOptions = options.map((option) =>
    option.timings.includes('postEmergent')
      ? option
      : { ...option, activeIngredient: `${option.activeIngredient} (${TIMING_LABELS.preEmergent})` },
  );
  return groupOptions(labelledOptions, ({ reasons, conditions }) => [
    reasons.filter((reason) => !conditions.includes(reason)).join(' '),
  ]).map(([text, group]) => ({ title: formatActives(group), text }));
}

/** Lays a selection out so that each active and each sentence appears in as few places as possible. */
export function buildHerbicideLists(
  selection: TreatmentOptions,
  formatTiming: (timing: HerbicideTiming) => string,
): GuideList[] {
  const isTolerated = ({ causes }: HerbicideOption): boolean => !causes.includes('tolerance');
  const recommended = omitMixComponents(selection.recommended);
  const tolerated = omitMixComponents(selection.checkLabel.filter(isTolerated));
  const conditional = omitMixComponents(selection.checkLabel.filter((option) => !isTolerated(option)));
  const usable = [...recommended, ...tolerated, ...conditional];
  const listTimingItems = (options: readonly HerbicideOption[]): GuideListItem[] =>
    [...new Set(options.flatMap(({ timings }) => timings))].map((timing) => {
      const group = options.filter(({ timings }) => timings.includes(timing));
      return {
        title: capitalizeText(TIMING_LABELS[timing]),
        text: `${formatActives(group)}, in ${formatTiming(timing)}.`,
      };
    });
  // Beside a better option, a conditional one is only a warning and needs no directions for use.
  const outranked = conditional.filter((option) => hasAlternative(option, [...recommended, ...tolerated]));
  const precautionItems = listSharedTextItems(
    usable,
    (option) => [...option.conditions, ...(outranked.includes(option) ? [] : option.precautions)],
    (group) => (group.length > 1 && group.length === usable.length ? undefined : formatActives(group)),
  );
  return [
    { title: 'Suits your lawn', tone: 'positive', items: listTimingItems(recommended) },
    {
      title: 'Suits your grass, with the conditions below',
      tone: 'caution',
      items: listTimingItems(tolerated),
    },
    {
      title: 'Only if the label lists your grass',
      tone: 'caution',
      items: listConditionalItems(conditional),
    },
    {
      title: 'Avoid on the lawn, spot-treat only',
      tone: 'caution',
      items: listSharedTextItems(selection.spotOnly, ({ reasons }) => reasons),
    },
    {
      title: 'Avoid',
      tone: 'danger',
      items: listSharedTextItems(omitImpliedMixes(selection.avoid), ({ reasons }) => reasons),
    },
    { title: 'Before you treat', tone: 'neutral', items: [{ text: READ_LABEL_TEXT }, ...precautionItems] },
  ];
}
