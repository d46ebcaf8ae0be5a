import { capitalizeText, formatGrassNames, formatList, type GrassGuide } from '@lawn/agronomy';
import { recognizeHerbicides, type HerbicideMention } from '../understanding/recognize-herbicides';
import type { Conversation } from '../understanding/resolve-conversation';
import { hasCue, splitWords } from '../understanding/words';
import { isRepetition, joinSentences, type Answer } from './answer';
import {
  describeRisk,
  getVerdict,
  isNonSelective,
  isTolerated,
  listActives,
  OTHER_GRASS_WARNING,
} from './herbicide-tolerance';
import { mentionsChildOrAnimal } from './safety';

export const UNKNOWN_PRODUCT_TEXT =
  'I have no data under that name, so don’t use it unless its label lists home lawns and your grass. One brand often covers several products, and some of them kill grass.';

function addWarning(answer: Answer, warning: string): Answer {
  return { ...answer, paragraphs: [warning, ...answer.paragraphs], mentionsChemical: true };
}

/** Whatever a question asks about a named herbicide, the answer says so if the lawn cannot take it. */
export function addHerbicideRisk(answer: Answer, conversation: Conversation): Answer {
  const { herbicides, question } = conversation;
  if (answer.hasVerdict || answer.mentionsChemical === false || herbicides.length === 0) return answer;
  if (listActives(conversation).length === 0)
    return isRepetition(UNKNOWN_PRODUCT_TEXT, conversation) || hasCue(question.words, 'applied')
      ? answer
      : addWarning(answer, UNKNOWN_PRODUCT_TEXT);
  const verdict = getVerdict(conversation);
  if (!isNonSelective(conversation) || verdict.causes.join() !== 'tolerance')
    return {
      ...addWarning(answer, describeRisk(verdict, conversation)),
      hasVerdict: verdict.verdict === 'avoid',
    };
  const reminder = `${capitalizeText(verdict.activeIngredient)} kills grass too, so keep it off any that you want to keep.`;
  if (isRepetition(reminder, conversation)) return answer;
  const isIncidental =
    mentionsChildOrAnimal(question) ||
    (['applied', 'renovation', 'seed'] as const).some((cue) => hasCue(question.words, cue));
  return isIncidental
    ? { ...answer, paragraphs: [...answer.paragraphs, reminder] }
    : addWarning(answer, reminder);
}

/** Lists the herbicides that the user has named, and those that replies have recommended in bold. */
function listEarlierHerbicides({ questions, previousAnswers }: Conversation): HerbicideMention[] {
  const boldTexts = previousAnswers.flatMap((text) => text.match(/\*\*.+?\*\*/g) ?? []);
  return [
    ...questions.flatMap(({ herbicides }) => herbicides),
    ...boldTexts.flatMap((text) => recognizeHerbicides(splitWords(text))),
  ];
}

function describeSelectiveRisk(
  herbicides: readonly HerbicideMention[],
  grass: GrassGuide,
  conversation: Conversation,
): string {
  const verdicts = herbicides
    .filter(({ actives }) => actives.length > 0 && actives.every(({ kind }) => kind !== 'non_selective'))
    .map((mention) => getVerdict({ ...conversation, herbicides: [mention] }, grass))
    .filter((verdict) => !isTolerated(verdict));
  const [harmfulNames, doubtfulNames] = ['avoid', 'check_label'].map((outcome) => {
    const names = verdicts
      .filter(({ verdict }) => verdict === outcome)
      .map(({ activeIngredient }) => activeIngredient);
    return formatList([...new Set(names)], 'or');
  });
  const lawn = formatGrassNames([grass], conversation.lawnContext.country);
  return joinSentences(
    harmfulNames && `Do not use ${harmfulNames} on ${lawn}.`,
    doubtfulNames && `Do not use ${doubtfulNames} on ${lawn} unless the label lists that grass.`,
  );
}

/** Warns when `answer` suggests a herbicide for `grasses` that another of `knownGrasses` cannot take. */
export function addSuggestedHerbicideRisk(answer: Answer, conversation: Conversation): Answer {
  const { grasses, knownGrasses, target } = conversation;
  const text = answer.paragraphs.join(' ');
  const judgedActives =
    answer.hasVerdict && text.includes(OTHER_GRASS_WARNING) ? listActives(conversation) : [];
  const herbicides = [...conversation.herbicides, ...recognizeHerbicides(splitWords(text))].filter(
    (mention) =>
      mention.actives.some((active) => !judgedActives.includes(active)) &&
      getVerdict({ ...conversation, herbicides: [mention] }).verdict !== 'avoid',
  );
  const warning = joinSentences(
    ...knownGrasses
      .filter((grass) => !grasses.includes(grass) && grass !== target?.guide)
      .map((grass) => describeSelectiveRisk(herbicides, grass, conversation)),
  );
  return warning && answer.mentionsChemical !== false ? addWarning(answer, warning) : answer;
}

/** Warns when "the same stuff" or "the leftovers" may go on a grass that cannot take an earlier herbicide. */
export function addEarlierHerbicideRisk(answer: Answer, conversation: Conversation): Answer {
  const { latest, herbicides, grasses } = conversation;
  if (herbicides.length > 0) return answer;
  const namedGrasses = latest.plants.flatMap(({ guide, role }) =>
    guide.category === 'grass' && (role === 'lawn' || role === 'foreign') ? guide : [],
  );
  const isAboutSpraying = hasCue(latest.words, 'spraying') || hasCue(latest.words, 'leftover');
  if (!isAboutSpraying && (namedGrasses.length === 0 || hasCue(latest.words, 'activity'))) return answer;
  const warning = joinSentences(
    ...[...new Set(namedGrasses.length > 0 ? namedGrasses : grasses)].map((grass) =>
      describeSelectiveRisk(listEarlierHerbicides(conversation), grass, conversation),
    ),
  );
  return warning ? addWarning(answer, warning) : answer;
}
