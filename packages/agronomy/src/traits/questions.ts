/** The questions of the turf key. Their text is shown to users as it stands. */
export const TRAIT_QUESTIONS = [
  {
    id: 'runners',
    question: 'Does it spread by runners?',
    hint: 'Look where it meets a path or bed, then lift a small piece with a trowel and shake off the soil.',
    options: [
      { id: 'none', label: 'No, just tufts with fine roots' },
      { id: 'surface', label: 'Runners on top of the soil' },
      { id: 'underground', label: 'Runners under the soil' },
      { id: 'both', label: 'Runners above and below' },
      { id: 'bulb', label: 'No, it grows from a bulb' },
    ],
  },
  {
    id: 'blade_width',
    question: 'How wide is a blade?',
    hint: 'Lay a few full-grown blades beside a matchstick and judge the typical one.',
    options: [
      { id: 'needle', label: 'As thin as a needle' },
      { id: 'narrow', label: 'About one matchstick' },
      { id: 'medium', label: 'About two matchsticks' },
      { id: 'wide', label: 'As wide as a pencil, or more' },
    ],
  },
  {
    id: 'leaf_tip',
    question: 'What shape is the tip of a blade?',
    hint: 'Find a young blade that the mower has not cut.',
    options: [
      { id: 'pointed', label: 'Tapers to a point' },
      { id: 'boat', label: 'Curves up like the bow of a boat' },
      { id: 'rounded', label: 'Blunt or rounded' },
    ],
  },
  {
    id: 'vernation',
    question: 'Is the newest leaf rolled or folded?',
    hint: 'Twirl a shoot between finger and thumb. A rolled one turns like a straw; a folded one feels flat.',
    options: [
      { id: 'rolled', label: 'Rolled, in a round shoot' },
      { id: 'folded', label: 'Folded, in a flat shoot' },
    ],
  },
  {
    id: 'stem_shape',
    question: 'Is the stem triangular?',
    hint: 'Cut a shoot near the ground, look at the cut end and feel for three edges.',
    options: [
      { id: 'triangular', label: 'Yes, it has three sides' },
      { id: 'round_or_flat', label: 'No, it is round or flat' },
    ],
  },
  {
    id: 'winter_color',
    question: 'How does it look after winter frosts?',
    hint: 'Think back to last winter. Choose “Not sure” if you get no frost.',
    options: [
      { id: 'green', label: 'Stays mostly green' },
      { id: 'brown', label: 'Turns straw brown until spring' },
      { id: 'absent', label: 'Dies away and leaves gaps' },
    ],
  },
  {
    id: 'seed_head',
    question: 'What do the seed heads look like?',
    hint: 'Check along fences and edges that the mower misses, and trace the stalk back to the same plant.',
    options: [
      { id: 'panicle', label: 'Branched, like a tiny tree' },
      { id: 'spike', label: 'One slim, tightly packed spike' },
      { id: 'ear', label: 'A flat, zigzag ear, like thin wheat' },
      { id: 'fork', label: 'A V or Y shape' },
      { id: 'fingers', label: 'Three or more fingers at the top' },
      { id: 'side_branches', label: 'Rows of seeds on spaced side arms' },
      { id: 'bristly', label: 'One bristly brush' },
      { id: 'cluster', label: 'Soft balls or tight clusters' },
      { id: 'burs', label: 'Hard, spiny burs' },
    ],
  },
  {
    id: 'collar',
    question: 'What is there where the blade meets the stem?',
    hint: 'Bend a blade back and zoom in with your camera. If you see both claws and a flap, choose the claws.',
    options: [
      { id: 'auricles', label: 'Two claws round the stem' },
      { id: 'tall_membrane', label: 'A tall, thin flap' },
      { id: 'short_membrane', label: 'A low rim, or nothing' },
      { id: 'hairs', label: 'A fringe of hairs' },
    ],
  },
  {
    id: 'leaf_underside',
    question: 'Is the underside of a blade shiny?',
    hint: 'Turn a dry blade over and tilt it in the light.',
    options: [
      { id: 'glossy', label: 'Yes, glossy' },
      { id: 'dull', label: 'No, dull' },
    ],
  },
  {
    id: 'leaf_veins',
    question: 'Is the top of a blade ribbed?',
    hint: 'Flatten a blade over your finger and look closely in good light.',
    options: [
      { id: 'ribbed', label: 'Ribbed all over, like corduroy' },
      { id: 'smooth', label: 'Smooth, or just a line down the middle' },
    ],
  },
  {
    id: 'leaf_hairs',
    question: 'Is it hairy?',
    hint: 'Hold a whole shoot up to the light.',
    options: [
      { id: 'none', label: 'No hairs' },
      { id: 'sparse', label: 'Only at the base or edges of the blade' },
      { id: 'dense', label: 'Hairs across the blade or stem' },
    ],
  },
  {
    id: 'stiffness',
    question: 'How does it feel?',
    hint: 'Check for burs, then lower your palm gently on to the tips.',
    options: [
      { id: 'soft', label: 'Soft and bendy' },
      { id: 'stiff', label: 'Stiff, tough or prickly' },
    ],
  },
  {
    id: 'base_color',
    question: 'What colour is the bottom of a shoot?',
    hint: 'Pull up a few shoots and peel off any dead, brown layers.',
    options: [
      { id: 'red', label: 'Red, pink or purple' },
      { id: 'pale', label: 'White or green' },
    ],
  },
  {
    id: 'runner_thickness',
    question: 'How thick are the surface runners?',
    hint: 'Pick a well-grown runner and look at a bare stretch between two joints.',
    options: [
      { id: 'thin', label: 'A matchstick or thinner' },
      { id: 'thick', label: 'A phone cable or thicker' },
    ],
  },
  {
    id: 'runner_leaves',
    question: 'How do the leaves sit along a runner?',
    hint: 'Lift a surface runner and look at several joints behind its tip.',
    options: [
      { id: 'opposite', label: 'Two or more at each joint' },
      { id: 'alternate', label: 'One at each joint, left then right' },
    ],
  },
  {
    id: 'smell',
    question: 'Does it smell of onion or garlic?',
    hint: 'Wear gloves, crush a leaf and sniff it. Never taste it.',
    options: [
      { id: 'onion', label: 'Yes, clearly' },
      { id: 'none', label: 'No' },
    ],
  },
] as const;

export const MAX_TRAIT_QUESTIONS = 5;

export type TraitQuestion = (typeof TRAIT_QUESTIONS)[number];
export type TraitQuestionId = TraitQuestion['id'];
export type TraitOptionId<QuestionId extends TraitQuestionId = TraitQuestionId> = Extract<
  TraitQuestion,
  { id: QuestionId }
>['options'][number]['id'];

/** An answer is null for "Not sure", and absent for a question that was not asked. */
export type TraitAnswers = Partial<Record<TraitQuestionId, TraitOptionId | null>>;

/** Sums to 1 over the options of one question. An absent option has probability 0. */
export type TraitProbabilities = Partial<Record<TraitOptionId, number>>;
