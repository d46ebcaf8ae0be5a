import type { GuideCard } from '@lawn/agronomy';
import { GUIDE_SECTION_TITLES } from '@/components/care-guide-view';
import { LIST_EMPHASES } from '@/components/guide-card-view';
import type { JpegImage } from '@/platform/photo-preparation';
import type { ReportSection } from '../report/report';
import { addSpaceBefore, attachHeading, createRule, translateShapes, type Box } from './boxes';
import { createList, createPanel, formatContinuation } from './panel';
import type { Typesetter } from './typesetter';

const CARD_GAP = 10;
const PARAGRAPH_GAP = 4;
const BULLET_INDENT = 8;
const MAX_PHOTO_HEIGHT = 210;
const PLACEHOLDER_HEIGHT = 60;
const PLACEHOLDER_TEXT = 'Photo missing';

function createPlaceholder(typesetter: Typesetter, width: number): Box {
  const { height, shapes } = createRule(width, PLACEHOLDER_HEIGHT, 'surfaceMuted');
  const label = typesetter.createLine(PLACEHOLDER_TEXT, 'body', 'textMuted');
  const x = (width - typesetter.measureText(PLACEHOLDER_TEXT, 'body')) / 2;
  return { height, shapes: [...shapes, ...translateShapes(label, x, (height - label.height) / 2)] };
}

/** Shows the whole photo, because a crop could cut off the plant. */
function createPhoto(image: JpegImage, maxWidth: number): Box {
  const { aspectRatio } = image;
  const height = Math.min(maxWidth / aspectRatio, MAX_PHOTO_HEIGHT);
  return { height, shapes: [{ kind: 'image', x: 0, y: 0, width: height * aspectRatio, height, image }] };
}

function createCard(typesetter: Typesetter, title: string, content: Box[]): Box[] {
  if (content.length === 0) return [];
  const createHeading = (text: string): Box[] => [typesetter.createLine(text.toUpperCase(), 'label')];
  return addSpaceBefore(
    CARD_GAP,
    attachHeading(createHeading(title), addSpaceBefore(1, content), createHeading(formatContinuation(title))),
  );
}

function createBullet(typesetter: Typesetter, text: string, width: number): Box[] {
  const bullet = typesetter.createLine('•', 'strong', 'primary');
  return typesetter.createParagraph(text, width - BULLET_INDENT).map((box, index) => ({
    ...box,
    shapes: [...(index === 0 ? bullet.shapes : []), ...translateShapes(box, BULLET_INDENT, 0)],
  }));
}

function createFigure(typesetter: Typesetter, { value, label }: NonNullable<GuideCard['figure']>): Box {
  const { height, shapes } = typesetter.createLine(value, 'figure');
  const labelLine = typesetter.createLine(label, 'strong', 'textMuted');
  const x = typesetter.measureText(`${value} `, 'figure');
  return {
    height,
    shapes: [...shapes, ...labelLine.shapes.map((shape) => ({ ...shape, x, y: shapes[0]!.y }))],
  };
}

function createGuideCard(typesetter: Typesetter, card: GuideCard, width: number): Box[] {
  const paragraphs = card.paragraphs.map((text) => typesetter.createParagraph(text, width));
  const lists = card.lists.map((list) => {
    const tone = LIST_EMPHASES[list.tone]?.tone;
    return tone ? createPanel(typesetter, list, width, tone) : createList(typesetter, list, width);
  });
  const content = [...paragraphs, ...lists].flatMap((boxes) => addSpaceBefore(PARAGRAPH_GAP, boxes));
  const figure = card.figure ? [createFigure(typesetter, card.figure)] : [];
  return createCard(typesetter, card.title, attachHeading(figure, addSpaceBefore(0, content)));
}

/** The part of a section that is set in columns of `width`: the photo and the care guide. */
export function createSectionBody(typesetter: Typesetter, section: ReportSection, width: number): Box[] {
  const { features, cards } = section.guide;
  const cardBoxes = cards.flatMap((card, index) => {
    const boxes = createGuideCard(typesetter, card, width);
    if (card.section === 'main' || card.section === cards[index - 1]?.section) return boxes;
    const heading = [typesetter.createLine(GUIDE_SECTION_TITLES[card.section], 'heading')];
    return addSpaceBefore(CARD_GAP, attachHeading(heading, addSpaceBefore(PARAGRAPH_GAP, boxes)));
  });
  const bullets = features.flatMap((text) => createBullet(typesetter, text, width));
  return [
    ...(section.photo ? [createPhoto(section.photo, width)] : []),
    ...(section.photo === null ? [createPlaceholder(typesetter, width)] : []),
    ...createCard(typesetter, 'Distinguishing features', bullets),
    ...cardBoxes,
  ];
}
