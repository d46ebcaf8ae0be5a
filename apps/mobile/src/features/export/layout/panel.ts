import type { ColorName, Tone } from '@/ui';
import { addSpaceBefore, attachHeading, stackBoxes, translateShapes, type Box } from './boxes';
import { measureColumn } from './columns';
import type { Typesetter } from './typesetter';

const PADDING_X = 8;
const PADDING_Y = 5;
const ITEM_GAP = 3;
/** A taller panel may break, because moving it whole would leave a large gap. */
const MAX_UNBROKEN_HEIGHT = 120;
/** Hides the anti-aliased seam between the backgrounds of adjacent boxes. */
const BACKGROUND_OVERLAP = 1;

interface TitledList {
  title: string;
  items: readonly { title?: string; text: string }[];
}

export function formatContinuation(title: string): string {
  return `${title} (continued)`;
}

export function createListItem(
  typesetter: Typesetter,
  { title = '', text }: TitledList['items'][number],
  width: number,
): Box[] {
  const heading = typesetter.createParagraph(title, width, 'strong');
  return addSpaceBefore(ITEM_GAP, attachHeading(heading, typesetter.createParagraph(text, width)));
}

export function createList(
  typesetter: Typesetter,
  { title, items }: TitledList,
  width: number,
  titleColor?: ColorName,
): Box[] {
  const createHeading = (text: string): Box[] =>
    typesetter.createParagraph(text.toUpperCase(), width, 'smallLabel', titleColor);
  const content = items.flatMap((item) => createListItem(typesetter, item, width));
  return attachHeading(
    createHeading(title),
    addSpaceBefore(1, content),
    createHeading(formatContinuation(title)),
  );
}

/** A list on a tinted background. Without a `tone`, the tint is neutral. */
export function createPanel(typesetter: Typesetter, list: TitledList, width: number, tone?: Tone): Box[] {
  const color: ColorName = tone ? `${tone}Soft` : 'background';
  function addBackground(box: Box, paddingTop: number, paddingBottom: number): Box {
    const height = paddingTop + box.height + paddingBottom;
    return {
      height,
      shapes: [
        { kind: 'rectangle', x: 0, y: 0, width, height: height + BACKGROUND_OVERLAP, color },
        ...translateShapes(box, PADDING_X, paddingTop),
      ],
      continuation: box.continuation && addBackground(box.continuation, PADDING_Y, 0),
    };
  }
  const boxes = createList(typesetter, list, width - 2 * PADDING_X, tone).map((box, index, { length }) =>
    addBackground(
      box,
      index === 0 ? PADDING_Y : (box.spaceBefore ?? 0),
      index === length - 1 ? PADDING_Y : 0,
    ),
  );
  return measureColumn(boxes) <= MAX_UNBROKEN_HEIGHT ? [stackBoxes(boxes)] : boxes;
}
