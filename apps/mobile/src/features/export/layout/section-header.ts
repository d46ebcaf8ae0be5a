import { HAZARD_SEVERITIES } from '@/components/hazard-cards';
import { CATEGORY_TONES, FILLED_BAR_COUNTS } from '@/components/scan-badges';
import { CATEGORY_LABELS, CONFIDENCE_LABELS, type Tone } from '@/ui';
import type { ReportSection } from '../report/report';
import { addSpaceBefore, createRule, translateShapes, type Box } from './boxes';
import { createPanel } from './panel';
import type { Shape } from './shapes';
import type { Typesetter } from './typesetter';

const BADGE_HEIGHT = 16;
const BADGE_PADDING = 6;
const BADGE_GAP = 4;
const BAR_HEIGHTS = [3, 5.5, 8];
const BAR_PITCH = 3.6;
const UNCERTAINTY_TEXT = 'The photo did not settle which plant this is. Confirm it before any treatment.';

/** The category and the confidence, side by side. */
function createBadges(
  typesetter: Typesetter,
  { category, confidence }: ReportSection,
): Box & { width: number } {
  const shapes: Shape[] = [];
  function addBadge(x: number, text: string, indent: number, tone?: Tone): number {
    const label = text.toUpperCase();
    const width = indent + typesetter.measureText(label, 'smallLabel') + 2 * BADGE_PADDING;
    shapes.push(
      {
        kind: 'rectangle',
        x,
        y: 0,
        width,
        height: BADGE_HEIGHT,
        color: tone ? `${tone}Soft` : 'surfaceMuted',
      },
      ...translateShapes(
        typesetter.createLine(label, 'smallLabel', tone ?? 'text'),
        x + BADGE_PADDING + indent,
        2,
      ),
    );
    return x + width;
  }

  const left = addBadge(0, CATEGORY_LABELS[category], 0, CATEGORY_TONES[category]) + BADGE_GAP;
  if (!confidence) return { width: addBadge(left, 'Identified by hand', 0), height: BADGE_HEIGHT, shapes };
  const width = addBadge(
    left,
    `${CONFIDENCE_LABELS[confidence]} confidence`,
    (BAR_HEIGHTS.length + 1) * BAR_PITCH,
  );
  const barColor = confidence === 'high' ? 'primary' : 'caution';
  BAR_HEIGHTS.forEach((height, index) => {
    const color = index < FILLED_BAR_COUNTS[confidence] ? barColor : 'surface';
    const x = left + BADGE_PADDING + index * BAR_PITCH;
    shapes.push({ kind: 'rectangle', x, y: 12 - height, width: 2.4, height, color });
  });
  return { width, height: BADGE_HEIGHT, shapes };
}

/** The full-width start of a section: names, badges, details, hazards and the note. */
export function createSectionHeader(typesetter: Typesetter, section: ReportSection, width: number): Box[] {
  const { name, scientificName, details, guide, isUncertain, note } = section;
  const badges = createBadges(typesetter, section);
  const rule = createRule(width, 2, 'pitch');
  function createNotice(title: string, items: { text: string }[], tone?: Tone): Box[] {
    return items.length > 0 ? addSpaceBefore(7, createPanel(typesetter, { title, items }, width, tone)) : [];
  }
  return [
    { ...rule, shapes: [...rule.shapes, ...translateShapes(badges, width - badges.width, 14)] },
    ...addSpaceBefore(6, typesetter.createParagraph(name, width - badges.width - BADGE_PADDING, 'title')),
    ...typesetter.createParagraph(scientificName ?? '', width, 'italic'),
    ...addSpaceBefore(2, typesetter.createParagraph(details.join('  ·  '), width, 'body', 'textMuted')),
    ...HAZARD_SEVERITIES.flatMap(({ title, tone }) => {
      const hazards = guide.hazards.filter(({ severity }) => severity === tone);
      return createNotice(title, hazards, tone);
    }),
    ...createNotice('Uncertain', isUncertain ? [{ text: UNCERTAINTY_TEXT }] : [], 'other'),
    ...createNotice('Note', note ? [{ text: note }] : []),
  ];
}
