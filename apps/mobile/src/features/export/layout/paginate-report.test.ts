import { buildCareGuide, GUIDES } from '@lawn/agronomy';
import fontkit from '@pdf-lib/fontkit';
import * as fc from 'fast-check';
import { listFindings } from '../report/summarize-report';
import { loadFontSet } from './font-set';
import { paginateReport } from './paginate-report';
import { PAGE_MARGIN } from './shapes';
import { TEXT_STYLES } from './text-styles';
import { Typesetter } from './typesetter';

const FOOTER_SHAPE_COUNT = 2;
const TOLERANCE = 0.01;
const EMPTY_GUIDE = { features: [], hazards: [], cards: [] };

let typesetter;
beforeAll(async () => {
  typesetter = new Typesetter(await loadFontSet(fontkit.create), (text, { size }) => [...text].length * size);
});

function createSection(fields) {
  return {
    name: 'Plant',
    scientificName: null,
    category: 'weed',
    confidence: 'high',
    details: ['Scanned'],
    guide: EMPTY_GUIDE,
    note: '',
    ...fields,
  };
}

function paginateSections(sections, fields = {}) {
  const report = {
    title: 'Title',
    businessName: '',
    details: [],
    paperSize: 'letter',
    nextSteps: [],
    ...fields,
  };
  return paginateReport({ ...report, sections, findings: listFindings(sections) }, typesetter);
}

function getVariant({ style }) {
  return Object.keys(TEXT_STYLES).find(
    (variant) => TEXT_STYLES[variant].font === style.font && TEXT_STYLES[variant].size === style.size,
  );
}

function listLines(shapes) {
  return shapes.filter(({ kind }) => kind === 'text');
}

function listShapesOutsideMargins({ pages, width, height }) {
  return pages
    .flatMap((shapes) => shapes.slice(0, -FOOTER_SHAPE_COUNT))
    .filter(({ kind }) => kind === 'text' || kind === 'image')
    .filter((shape) => {
      const right = shape.x + (shape.width ?? typesetter.measureText(shape.text, getVariant(shape)));
      return right > width - PAGE_MARGIN + TOLERANCE || shape.y + (shape.height ?? 0) > height - PAGE_MARGIN;
    });
}

test.each(['a4', 'letter'])('every guide of the catalog is set whole on %s paper', (paperSize) => {
  const lawnContext = { country: 'US', units: 'imperial', grassScientificNames: ['Stenotaphrum secundatum'] };
  const sections = GUIDES.map(({ id, commonName, category }, index) =>
    createSection({
      name: commonName,
      category,
      guide: buildCareGuide({ taxonId: id, category, confidence: 'medium', candidates: [], lawnContext }),
      photo: [{ base64: '', aspectRatio: 4 / 3 }, { base64: '', aspectRatio: 0.2 }, null, undefined][
        index % 4
      ],
    }),
  );

  const pagedDocument = paginateSections(sections, { paperSize, title: 'W'.repeat(60) });

  expect(listShapesOutsideMargins(pagedDocument)).toEqual([]);
  const pageLines = pagedDocument.pages
    .slice(1)
    .map((shapes) => listLines(shapes).slice(0, -FOOTER_SHAPE_COUNT));
  const strandedHeadings = pageLines.flatMap((lines) =>
    lines.filter((line, index) => {
      const endsColumn = (lines[index + 1]?.y ?? 0) < line.y;
      return endsColumn && getVariant(line) !== 'body';
    }),
  );
  expect(strandedHeadings).toEqual([]);
  const printedText = pageLines
    .flat()
    .flatMap((line) => (getVariant(line) === 'body' ? line.text : []))
    .join(' ');
  const expectedTexts = sections.flatMap(({ guide: { hazards, features, cards } }) => [
    ...features,
    ...cards.flatMap(({ paragraphs }) => paragraphs),
    ...[...hazards, ...cards.flatMap(({ lists }) => lists).flatMap(({ items }) => items)].map(
      ({ text }) => text,
    ),
  ]);
  expect(expectedTexts.filter((text) => !printedText.includes(text))).toEqual([]);
});

test('any note keeps every character, in order and within the margins', () => {
  const fragment = fc
    .tuple(
      fc.constantFrom('W', 'i ', ' ', 'a\n', '\r\n', '\t', 'Ж', '草', '🌱', '<b>'),
      fc.integer({ min: 1, max: 300 }),
    )
    .map(([text, count]) => text.repeat(count));
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const note = fragments.join('').trim();
      const pagedDocument = paginateSections([createSection({ note, details: [] })]);
      const lines = listLines(pagedDocument.pages.slice(1).flat()).filter(
        (line) => getVariant(line) === 'body',
      );
      expect(removeWhitespace(lines.map(({ text }) => text).join(''))).toBe(removeWhitespace(note));
      expect(listShapesOutsideMargins(pagedDocument)).toEqual([]);
    }),
    { seed: 1, numRuns: 40, examples: [[['W'.repeat(2000)]]] },
  );
});

test("the cover refers to the page on which each plant's section starts", () => {
  const { pages } = paginateSections([
    createSection({ name: 'First', note: 'line\n'.repeat(100) }),
    createSection({ name: 'Second', photo: { base64: '', aspectRatio: 1 } }),
  ]);

  const [coverText, ...pageTexts] = pages.map((shapes) =>
    listLines(shapes)
      .map(({ text }) => text)
      .join('|'),
  );
  expect(coverText).toMatch(/First\|Page 2\|.*Second\|Page 4\|.*Page 1 of 4/);
  expect(pageTexts[1]).toMatch(/^First \(continued\)\|NOTE \(CONTINUED\)/);
  expect(pageTexts[2]).toMatch(/Second.*Page 4 of 4/);
});
