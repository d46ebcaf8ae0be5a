import { GUIDES, type GrassGuide, type WeedGuide } from '@lawn/agronomy';
import { OFF_TOPIC_QUESTIONS, PASSAGES, type Passage } from '@lawn/agronomy/knowledge';
import cues from '../data/cues.json';
import intentFile from '../data/intents.json';
import plantDescriptionFile from '../data/plant-descriptions.json';
import productBrands from '../data/product-brands.json';
import stopWords from '../data/stop-words.json';
import { HERBICIDE_NAMES } from '../understanding/recognize-herbicides';
import { PLACE_NAMES } from '../understanding/recognize-places';
import { PLANT_NAMES } from '../understanding/recognize-plants';
import { MONTH_NAMES } from '../understanding/recognize-time';
import { splitWords } from '../understanding/words';

export type IntentId = keyof typeof intentFile;

/** A kind of question that is answered from the catalog, for whichever `subject` the conversation has. */
export interface Intent {
  id: IntentId;
  subject: 'target' | 'grass' | 'plant' | 'plantPair' | 'herbicide' | 'none';
  questions: string[];
  /** Phrases, such as a question word, that the encoder gives too little weight. */
  keywords?: string[];

  /** General passages that this intent replaces when the conversation has its subject. */
  passageIds: string[];
}

type Topic =
  | { kind: 'passage'; passage: Passage }
  | { kind: 'intent'; intent: Intent }
  | { kind: 'description'; guide: WeedGuide | GrassGuide }
  | { kind: 'off_topic' };

/** Something that a question can be about, with the texts that retrieve it. */
export type Document = Topic & { examples: string[]; keywords: string[]; body?: string };

export const INTENTS = Object.entries(intentFile).map(([id, intent]) => ({ ...intent, id })) as Intent[];

const PLANT_DESCRIPTIONS: Record<string, string[]> = plantDescriptionFile;

function createDocument(
  topic: Topic,
  examples: readonly string[],
  body?: string,
  keywords: string[] = [],
): Document {
  return {
    ...topic,
    examples: examples.map((example) => splitWords(example).join(' ')),
    keywords,
    body,
  };
}

export const DOCUMENTS: readonly Document[] = [
  ...PASSAGES.map((passage) =>
    createDocument(
      { kind: 'passage', passage },
      [passage.title, ...passage.questions],
      passage.answer,
      passage.keywords,
    ),
  ),
  ...INTENTS.map((intent) =>
    createDocument({ kind: 'intent', intent }, intent.questions, undefined, intent.keywords),
  ),
  ...GUIDES.filter((guide) => guide.category !== 'other').map((guide) =>
    createDocument(
      { kind: 'description', guide },
      [guide.features.join(', '), ...(PLANT_DESCRIPTIONS[guide.id] ?? [])],
      guide.category === 'weed' ? `${guide.identify} ${guide.handCheck}` : guide.handCheck,
    ),
  ),
  ...OFF_TOPIC_QUESTIONS.map((question) => createDocument({ kind: 'off_topic' }, [question])),
];

/** Lists the texts whose words a misspelling may be corrected to. */
export function listVocabularyTexts(): string[] {
  const documentTexts = DOCUMENTS.flatMap(({ examples, keywords, body = '' }) => [
    ...examples,
    ...keywords,
    body,
  ]);
  return [
    ...documentTexts,
    ...PLANT_NAMES,
    ...HERBICIDE_NAMES,
    ...PLACE_NAMES,
    ...MONTH_NAMES,
    ...Object.values({ ...cues, ...productBrands }).flat(),
    ...stopWords,
  ];
}
