import { LOGO_PATHS } from '@/components/logo';
import { APP_NAME } from '@/ui';
import type { Report } from '../report/report';
import { addSpaceBefore, createRule, stackBoxes, translateShapes, type Box } from './boxes';
import { PAGE_MARGIN, type Shape } from './shapes';
import type { Typesetter } from './typesetter';

const STRIPE_WIDTH = 52;
const STRIPE_SLOPE = Math.tan((18 * Math.PI) / 180);
const LOGO_SIZE = 36;
const LOGO_GAP = 10;

function createStripes(width: number, height: number): Shape[] {
  const slant = height * STRIPE_SLOPE;
  const data = `M0 0H${STRIPE_WIDTH}L${STRIPE_WIDTH - slant} ${height}H${-slant}Z`;
  const shapes: Shape[] = [{ kind: 'rectangle', x: 0, y: 0, width, height, color: 'pitch' }];
  for (let x = 0; x < width + slant; x += 2 * STRIPE_WIDTH) {
    shapes.push({ kind: 'path', x, y: 0, data, scale: 1, color: 'pitchStripe' });
  }
  return shapes;
}

function createLetterhead(typesetter: Typesetter, name: string, width: number): Box {
  const nameBox = stackBoxes(
    typesetter.createParagraph(name, width - LOGO_SIZE - LOGO_GAP, 'heading', 'chalk'),
  );
  const path = { kind: 'path', x: 0, y: 0, scale: LOGO_SIZE / 100 } as const;
  return {
    height: LOGO_SIZE,
    shapes: [
      { ...path, data: LOGO_PATHS.circle, color: 'chalk', strokeWidth: 4 },
      { ...path, data: LOGO_PATHS.outerBlades, color: 'chalk' },
      { ...path, data: LOGO_PATHS.centerBlade, color: 'flag' },
      ...translateShapes(nameBox, LOGO_SIZE + LOGO_GAP, (LOGO_SIZE - nameBox.height) / 2),
    ],
  };
}

/** The striped top of the cover, from edge to edge. */
export function createCoverBanner(typesetter: Typesetter, report: Report, pageWidth: number): Box {
  const { businessName, kicker = '', title, details } = report;
  const width = pageWidth - 2 * PAGE_MARGIN;
  const content = stackBoxes([
    createLetterhead(typesetter, businessName || APP_NAME, width),
    ...addSpaceBefore(44, [
      typesetter.createLine(kicker.toUpperCase(), 'heading', 'flag'),
      ...typesetter.createParagraph(title, width, 'display', 'chalk'),
    ]),
    { ...createRule(width, 2, 'chalk'), spaceBefore: 12 },
    ...addSpaceBefore(10, typesetter.createParagraph(details.join('  ·  '), width, 'lead', 'chalk')),
  ]);
  const height = PAGE_MARGIN + content.height + 26;
  return {
    height,
    shapes: [...createStripes(pageWidth, height), ...translateShapes(content, PAGE_MARGIN, PAGE_MARGIN)],
  };
}
