import type { CareGuide, Category, Units } from '@lawn/contract';
import { normalizeSearchText } from '../catalog/normalize-search-text';
import { HERBICIDES } from '../herbicides/herbicide-catalog';
import { CARE_TOPICS, CONTROL_TOPICS, createCard, type GuideCard } from './guide-card';
import { formatMowingFigure } from './care-targets';
import { READ_LABEL_TEXT } from './herbicide-lists';

/** Builds cards from a guide as the server sent it, for a taxon that this catalog does not know. */
export function buildCardsFromCare(care: CareGuide, category: Category, units?: Units): GuideCard[] {
  const min = care.mowHeightMinMm ?? care.mowHeightMaxMm;
  const mowingFigure = min ? formatMowingFigure({ min, max: care.mowHeightMaxMm ?? min }, units) : undefined;
  const buildCards = (
    topics: typeof CARE_TOPICS | typeof CONTROL_TOPICS,
    section: GuideCard['section'],
  ): GuideCard[] =>
    topics.flatMap((id) => {
      const paragraphs = care[id]?.split('\n').filter(Boolean) ?? [];
      const figure = id === 'mowing' ? mowingFigure : undefined;
      return paragraphs.length > 0 ? createCard({ id, section, figure, paragraphs }, { units }) : [];
    });
  return category === 'grass'
    ? [...buildCards(CARE_TOPICS, 'main'), ...buildCards(CONTROL_TOPICS, 'removal')]
    : [...buildCards(CONTROL_TOPICS, 'main'), ...buildCards(CARE_TOPICS, 'prevention')];
}

function hasHerbicideName(text: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return HERBICIDES.some(({ name }) => normalizedText.includes(normalizeSearchText(name)));
}

/** Removes the lawn-specific part of `treat` before storage, because it goes stale when the lawn changes. */
export function omitHerbicides(care: CareGuide): CareGuide {
  if (!care.treat || !hasHerbicideName(care.treat)) return care;
  // Only the first line is independent of the lawn's grass.
  const lines = care.treat.split('\n', 1).filter((line) => !hasHerbicideName(line));
  return { ...care, treat: [...lines, READ_LABEL_TEXT].join('\n') };
}
