import {
  formatGrassNames,
  formatList,
  selectHerbicides,
  type GrassGuide,
  type HerbicideOption,
  type HerbicideTiming,
  type WeedGuide,
} from '@lawn/agronomy';
import type { Conversation } from '../understanding/resolve-conversation';
import { formatName, joinSentences, type Answer } from './answer';
import { describeGrassDoubt, isTolerated } from './herbicide-tolerance';

export type TargetGuide = WeedGuide | GrassGuide;

const MAX_NAMED_ACTIVE_COUNT = 3;

export const UNCERTAIN_SCAN_TEXT =
  'I’m not sure enough of this plant to suggest a weedkiller. Confirm what it is before you spray, with a close, sharp scan in good light.';

function formatActives(options: readonly HerbicideOption[], conjunction: 'and' | 'or'): string {
  return formatList(
    options.slice(0, MAX_NAMED_ACTIVE_COUNT).map(({ activeIngredient }) => `**${activeIngredient}**`),
    conjunction,
  );
}

/** States which actives for `guide` suit the lawn. The text is empty for an unknown lawn. */
export function describeHerbicideOptions(
  guide: TargetGuide,
  timing: HerbicideTiming,
  conversation: Conversation,
): Pick<Answer, 'sources'> & { text: string } {
  const { lawnContext, grasses, target } = conversation;
  const selection = selectHerbicides({
    taxonId: guide.id,
    confidence: target?.confidence ?? 'low',
    lawnContext,
  });
  if (!selection.isLawnKnown || !(guide.control[timing] ?? guide.control.preEmergent)) return { text: '' };
  const filterTiming = (options: HerbicideOption[]): HerbicideOption[] =>
    options.filter(({ timings }) => timings.includes(timing));
  const [recommended, conditional] = [
    filterTiming(selection.recommended),
    filterTiming(selection.checkLabel),
  ];
  const restricted = conditional.filter(isTolerated);
  // `addHerbicideLimits` opens on the sowing date unless the answer is a verdict on a named herbicide.
  const obstacle = filterTiming(selection.avoid).find(({ causes }) =>
    causes.every(
      (cause) => cause === 'restriction' || (cause === 'seeding' && conversation.herbicides.length > 0),
    ),
  );
  const lawn = formatGrassNames(grasses, lawnContext.country);
  const goal = `${timing === 'preEmergent' ? 'To prevent' : 'For'} ${formatName(guide, conversation)} in ${lawn}`;
  const options = [recommended, restricted, conditional].find((list) => list.length > 0);
  if (!options) {
    const hasOtherTiming = selection.recommended.length + selection.checkLabel.length > 0;
    if (hasOtherTiming && timing === 'postEmergent') {
      const { text, sources } = describeHerbicideOptions(guide, 'preEmergent', conversation);
      const limit = 'Only a preventer can be spread over your lawn, so tackle grown plants one by one.';
      return { text: joinSentences(limit, obstacle?.reasons[0], text), sources };
    }
    return {
      text: joinSentences(
        `${goal}, I know of no ${hasOtherTiming ? 'preventer' : 'weedkiller'} that you can spread over the lawn${selection.avoid.some(({ causes }) => causes.includes('seeding')) ? ' now' : ''}.`,
        obstacle?.reasons[0],
      ),
      sources: obstacle?.sources,
    };
  }
  return {
    text: joinSentences(
      options === conditional
        ? `${goal}, ${formatActives(options, 'or')} can work, but only if the label lists your grass.`
        : `${goal}, use a product with ${formatActives(options, 'or')}.`,
      options !== recommended && options[0]!.reasons[0],
      options === recommended &&
        options.length < MAX_NAMED_ACTIVE_COUNT &&
        restricted[0] &&
        `Your grass also tolerates ${formatActives(restricted.slice(0, 1), 'or')}. ${restricted[0].reasons[0]}`,
      describeGrassDoubt(conversation),
    ),
    sources: options.flatMap(({ sources }) => sources),
  };
}
