import { capitalizeText, formatGrassNames, formatList, type GrassGuide } from '@lawn/agronomy';
import { recognizeHerbicides, type HerbicideMention } from '../understanding/recognize-herbicides';
import type { Conversation } from '../understanding/resolve-conversation';
import { isNewCareQuestion } from '../understanding/salience';
import { hasCue, splitWords } from '../understanding/words';
import { joinSentences, takeSentences, type Answer } from './answer';
import {
  describeRisk,
  getVerdict,
  isNonSelective,
  listActives,
  OTHER_GRASS_WARNING,
} from './herbicide-tolerance';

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
    return hasCue(question.words, 'applied') ? answer : addWarning(answer, UNKNOWN_PRODUCT_TEXT);
  const verdict = getVerdict(conversation);
  // `addLawnRisk` warns that a non-selective herbicide kills grass.
  if (isNonSelective(conversation) && verdict.causes.join() === 'tolerance') return answer;
  const warning = describeRisk(verdict, conversation);
  return { ...addWarning(answer, warning), hasVerdict: verdict.verdict === 'avoid' };
}

/** Lists the herbicides that the user has named, and those that replies have recommended in bold or just named. */
function listPendingHerbicides(conversation: Conversation): HerbicideMention[] {
  const { questions, previousAnswers, latest, herbicides } = conversation;
  if (isNewCareQuestion(conversation)) return herbicides;
  const boldTexts = previousAnswers.flatMap((text) => text.match(/\*\*.+?\*\*/g) ?? []);
  // The first paragraph holds any warning, which would otherwise renew itself in every reply.
  const texts = [...boldTexts, ...latest.precedingAnswer.split('\n\n').slice(1)];
  return [
    ...questions.flatMap((question) => question.herbicides),
    ...texts.flatMap((text) => recognizeHerbicides(splitWords(text))),
  ];
}

/** Refuses each of `herbicides` that `grass` may not tolerate, unless the sentence `opening` already does. */
function describeSelectiveRisk(
  herbicides: readonly HerbicideMention[],
  grass: GrassGuide,
  opening: string,
  conversation: Conversation,
): string {
  const lawn = formatGrassNames([grass], conversation.lawnContext.country);
  const isRefused = (name: string): boolean =>
    opening.includes(lawn) &&
    (opening.includes(OTHER_GRASS_WARNING)
      ? listActives(conversation).some((active) => active.name === name)
      : /do not use/i.test(opening) && opening.includes(name));
  const verdicts = herbicides
    .filter(({ actives }) => actives.every(({ kind }) => kind !== 'non_selective'))
    .filter(({ actives }) => !actives.every(({ name }) => isRefused(name)))
    .map((mention) => getVerdict({ ...conversation, herbicides: [mention] }, grass))
    .filter(({ causes }) => causes.includes('tolerance'));
  const [harmfulNames, doubtfulNames] = ['avoid', 'check_label'].map((outcome) => {
    const names = verdicts
      .filter(({ verdict }) => verdict === outcome)
      .map(({ activeIngredient }) => activeIngredient);
    return formatList([...new Set(names)], 'or');
  });
  return joinSentences(
    harmfulNames && `Do not use ${harmfulNames} on ${lawn}.`,
    doubtfulNames && `Do not use ${doubtfulNames} on ${lawn} unless the label lists that grass.`,
  );
}

/** Opens `answer` with the harm that any herbicide in it, or earlier in the conversation, does to a known grass. */
export function addLawnRisk(answer: Answer, conversation: Conversation): Answer {
  const { grasses, knownGrasses, questions } = conversation;
  const text = joinSentences(...answer.paragraphs);
  const opening = takeSentences(text, 1);
  const pendingHerbicides = listPendingHerbicides(conversation);
  const herbicides = [...pendingHerbicides, ...recognizeHerbicides(splitWords(text))];
  const warnings = knownGrasses.map((grass) => {
    // The composers already qualify their own suggestions for `grasses` with the need to check the label.
    const isRelevant = (mention: HerbicideMention): boolean =>
      !grasses.includes(grass) ||
      (!answer.hasVerdict && questions.some((question) => question.herbicides.includes(mention))) ||
      getVerdict({ ...conversation, herbicides: [mention] }, grass).verdict === 'avoid';
    return describeSelectiveRisk(herbicides.filter(isRelevant), grass, opening, conversation);
  });
  const reminders = (knownGrasses.length > 0 ? herbicides : pendingHerbicides)
    .flatMap(({ actives }) => actives)
    .filter(({ kind, name }) => kind === 'non_selective' && !opening.includes(`not use ${name}`))
    .map(({ name }) => `${capitalizeText(name)} kills grass too, so keep it off any that you want to keep.`);
  const warning = joinSentences(...warnings, ...new Set(reminders));
  return warning ? addWarning(answer, warning) : answer;
}
