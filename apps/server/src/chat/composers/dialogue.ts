import { formatGrassNames, listMonthTasks } from '@lawn/agronomy';
import { MONTH_NAMES } from '../understanding/recognize-time';
import type { Conversation } from '../understanding/resolve-conversation';
import { isAcknowledgement, isStatement } from '../understanding/resolve-thread';
import { hasCue } from '../understanding/words';
import {
  composeFirst,
  formatBullets,
  selectWording,
  takeSentences,
  type Answer,
  type Composer,
} from './answer';
import { isDiagnosing } from './diagnosis';
import { composeGrassOverview } from './grass-care';
import { createGrassPrompt, GRASS_QUESTION } from './grass-prompt';
import { composePassage, getPassage } from './passage';
import { getAskedMonth, getCurrentMonth } from './timing';
import { composeWeedControl } from './weed-control';

const MAX_TASK_COUNT = 5;

export const OFF_TOPIC_WORDINGS = [
  'Sorry, I can only help with lawn and grass questions. Ask me about mowing, watering, feeding, weeds or brown patches.',
  'Sorry, that is outside my field too: I can only help with lawn and grass questions.',
];

/** Returns a composer of a fixed reply. The second wording serves when the first was the previous reply. */
function createFixedComposer(
  wordings: readonly string[],
  mentionsChemical?: false,
): (conversation: Conversation) => Answer {
  return (conversation) => ({
    paragraphs: [selectWording(wordings, conversation)],
    mentionsChemical,
    isSmallTalk: true,
  });
}

export const composeOffTopic = createFixedComposer(OFF_TOPIC_WORDINGS, false);

export const composeUnknown = createFixedComposer([
  'I don’t know the answer to that, and I would rather not guess. I only cover lawns and grass, so if it is about your lawn, try describing what you see in other words, or ask a local extension service or garden adviser.',
  'I don’t know that either, sorry. A local extension service or garden adviser is the best one to ask about your lawn.',
]);

export const composeThanks = createFixedComposer(
  ['You’re welcome. Ask any time you have another lawn question.', 'Glad to help. Good luck with the lawn.'],
  false,
);

const composeClosing = createFixedComposer(
  ['All right. Ask away if anything else comes up.', 'I’m here if you need anything more.'],
  false,
);

export const composeGreeting = createFixedComposer(
  [
    'Hello! I’m an AI lawn expert. I can help with mowing, watering, feeding, seeding, weeds, pests and brown patches.\n\nWhat would you like to know?',
    'I’m an AI that answers lawn questions from university and garden-society guidance. What is your lawn doing?',
  ],
  false,
);

export const composeObjection = createFixedComposer(
  [
    'My advice comes from the sources listed under each answer, but I can misread a question.\n\nCan you put it another way, with your grass and what you can see?',
    'Sorry that I haven’t helped. A local extension service or garden adviser can look at your own lawn.',
  ],
  false,
);

export const UNNAMED_SCAN_ANSWER: Answer = {
  paragraphs: [
    'I can’t tell which plant this is from the scan, so I can’t say whether it is harmful or which treatment suits it. Until you know, treat it as poisonous and keep children and pets from eating it.',
    'If it is small, dig it out with its roots before it seeds, wearing gloves, then reseed the gap and mow high to keep it out. Don’t cut or burn a tall or climbing plant that you can’t name. To identify it, scan one plant close up, with a flower or seed head.',
  ],
  mentionsChemical: false,
};

/** Retrieval would read so short a message as a follow-up. */
export const composeAcknowledgement: Composer = (conversation) => {
  const { latest } = conversation;
  if (isAcknowledgement(latest) && hasCue(latest.words, 'gratitude')) return composeThanks(conversation);
  const isBareReply = latest.words.length === 1 && hasCue(latest.words, 'reply');
  return (isAcknowledgement(latest) || isBareReply) && !isDiagnosing(conversation)
    ? composeClosing(conversation)
    : undefined;
};

export const composeUnknownPlant: Composer = ({ target, scan }) =>
  (target ?? scan?.guide)
    ? undefined
    : {
        paragraphs: [
          'The surest way to name it is to scan it: take a close, sharp photo of one plant, with a flower or seed head if it has one.',
        ],
        prompt: { text: 'Or can you describe its leaves, its flowers and how it grows?' },
      };

/** Replies to "I don't know" after the expert has asked for the grass. */
export const composeUnknownGrass: Composer = (conversation) => {
  const { latest, grasses } = conversation;
  const isUnsure =
    latest.precedingAnswer.endsWith(GRASS_QUESTION) &&
    grasses.length === 0 &&
    hasCue(latest.words, 'uncertainty');
  return isUnsure && !latest.hasPlace
    ? composePassage(
        getPassage(
          conversation.herbicides.length > 0 || conversation.target
            ? 'unlisted-grass'
            : 'identifying-your-grass',
        ),
        conversation,
      )
    : undefined;
};

export const composeMonthTasks: Composer = (conversation) => {
  const { lawnContext, grasses, question } = conversation;
  const month =
    getAskedMonth(conversation) ?? (question.times.length === 0 ? getCurrentMonth(conversation) : undefined);
  if (!month) return undefined;
  const tasks = listMonthTasks({ lawnContext, month }).slice(0, MAX_TASK_COUNT);
  if (tasks.length === 0) return composePassage(getPassage('winter-care'), conversation);
  const lawn = grasses.length > 0 ? `${formatGrassNames(grasses, lawnContext.country)} lawn` : 'lawn';
  return {
    paragraphs: [
      `Here is what your ${lawn} needs in ${MONTH_NAMES[month - 1]}:`,
      formatBullets(tasks.map(({ title, text }) => `**${title}.** ${takeSentences(text, 2)}`)),
    ],
    sources: grasses.flatMap(({ sources }) => sources),
    prompt: createGrassPrompt(conversation),
  };
};

/** Introduces the plant when a first message holds nothing but its name. */
export const composePlantIntroduction: Composer = (conversation) => {
  const { questions, latest, scan } = conversation;
  const isNameOnly =
    questions.length === 1 &&
    !scan &&
    latest.plants.length === 1 &&
    latest.herbicides.length + latest.times.length + latest.topicWords.length === 0 &&
    isStatement(latest) &&
    !hasCue(latest.words, 'question');
  const answer = isNameOnly
    ? composeFirst([composeWeedControl, composeGrassOverview], conversation)
    : undefined;
  return (
    answer && {
      ...answer,
      prompt: answer.prompt ?? { text: 'What would you like to know about it?' },
    }
  );
};
