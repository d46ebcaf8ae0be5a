import { identifyResponseSchema } from '@lawn/contract';
import { describe, expect, it } from 'vitest';
import { readReferenceTable } from '../../test/reference-tables';
import { GUIDES } from '../catalog';
import { resolveLawnGrasses } from '../herbicides';
import { buildCardsFromCare, buildCareGuide, omitHerbicides } from '.';

const FESCUE = { grassScientificNames: ['Festuca arundinacea'], country: 'US', units: 'imperial' };
const ST_AUGUSTINE = { ...FESCUE, grassScientificNames: ['Stenotaphrum secundatum'] };

const buildGuide = (taxonId, lawnContext, overrides) =>
  buildCareGuide({
    taxonId,
    category: 'weed',
    confidence: 'high',
    candidates: [],
    lawnContext,
    ...overrides,
  });
const listCardIds = ({ cards }, section) =>
  cards.filter((card) => card.section === section).map(({ id }) => id);
const getTreatList = ({ cards }, title) =>
  cards.find(({ id }) => id === 'treat').lists.find((list) => list.title === title);

it.each([undefined, FESCUE, { ...ST_AUGUSTINE, country: 'AU', units: 'metric' }])(
  'meets the contract for every guide on lawn %j',
  (lawnContext) => {
    for (const { id, commonName, scientificName, category } of GUIDES) {
      const guide = buildGuide(id, lawnContext);
      const response = {
        ...guide,
        commonName,
        scientificName,
        category,
        confidence: 'high',
        unclearPhoto: false,
      };
      expect(identifyResponseSchema.safeParse(response).error, id).toBeUndefined();
      expect(Object.values(guide.care).join(' '), id).not.toMatch(/[{}[\]]|undefined|NaN/);
      expect(new Set(guide.cards.map((card) => card.id)).size, id).toBe(guide.cards.length);
    }
  },
);

describe('weed', () => {
  it.each([undefined, 'US', 'AU', 'GB'])(
    'warns St. Augustinegrass off quinclorac for crabgrass in %s',
    (country) => {
      const guide = buildGuide('digitaria-sanguinalis', { ...ST_AUGUSTINE, country });
      expect(guide.recommendedActiveIngredients).not.toContain('quinclorac');
      expect(guide.care.treat).toMatch(/Avoid: Quinclorac – It severely injures/);
    },
  );

  it('recommends quinclorac for crabgrass in tall fescue', () => {
    expect(buildGuide('crabgrass', FESCUE).recommendedActiveIngredients).toContain('quinclorac');
  });

  it('names no active and asks for the grass of an unknown lawn', () => {
    const { care } = buildGuide('crabgrass');
    expect(care.treat).toContain('tell us your lawn’s grass');
    expect(care.treat).not.toMatch(/quinclorac|prodiamine/i);
  });

  it('keeps its warnings but suggests nothing at Low confidence', () => {
    const { cards } = buildGuide('crabgrass', ST_AUGUSTINE, { confidence: 'low' });
    expect(cards.find(({ id }) => id === 'treat').lists.map(({ title }) => title)).toEqual([
      'Avoid',
      'Before you treat',
    ]);
  });

  it('lists a caution pair under the label condition', () => {
    const list = getTreatList(buildGuide('dandelion', ST_AUGUSTINE), 'Only if the label lists your grass');
    expect(list.items.map(({ title }) => title)).toContain('2,4-D + MCPP + dicamba');
  });

  it('states a local rule once', () => {
    const { care } = buildGuide('white-clover', { ...FESCUE, subdivision: 'US-MD' });
    expect(care.treat.match(/Montgomery/g)).toHaveLength(1);
  });

  it('times a pre-emergent earlier in a warm climate', () => {
    expect(buildGuide('crabgrass', { ...FESCUE, subdivision: 'US-OH' }).care.treat).toContain(
      'in early to mid spring',
    );
    expect(buildGuide('crabgrass', { ...ST_AUGUSTINE, subdivision: 'US-FL' }).care.treat).toContain(
      'in late winter to early spring',
    );
  });

  it('offers to keep clover, with prevention below', () => {
    const guide = buildGuide('white-clover');
    expect(listCardIds(guide, 'main')).toEqual(['identify', 'remove', 'treat', 'keep']);
    expect(listCardIds(guide, 'prevention')).toEqual(['watering', 'fertilizing', 'mowing']);
  });
});

describe('grass', () => {
  it('offers removal only where the grass is foreign to a known lawn', () => {
    expect(listCardIds(buildGuide('bermudagrass', FESCUE), 'removal')).toEqual(['remove', 'treat']);
    expect(listCardIds(buildGuide('tall-fescue', FESCUE), 'removal')).toEqual([]);
    expect(listCardIds(buildGuide('bermudagrass'), 'removal')).toEqual([]);
  });

  it('uses the regional mowing height', () => {
    expect(buildGuide('st-augustinegrass', { country: 'AU', units: 'metric' }).care.mowing).toContain(
      '35–65 mm',
    );
    expect(buildGuide('st-augustinegrass', ST_AUGUSTINE).care.mowing).toContain('2.5–4 in');
  });

  it('states the local fertiliser ban', () => {
    expect(buildGuide('st-augustinegrass', { subdivision: 'US-FL' }).care.fertilizing).toContain('1 June');
  });

  it('takes the higher cut and the lighter feed of the plausible grasses at Low confidence', () => {
    const candidates = [
      { taxonId: 'stenotaphrum-secundatum', probability: 0.3 },
      { taxonId: 'eremochloa-ophiuroides', probability: 0.2 },
    ];
    const { care } = buildGuide('bermudagrass', { units: 'imperial' }, { confidence: 'low', candidates });
    expect(care.mowHeightMinMm).toBe(64);
    expect(care.fertilizing).toContain('Aim for 2 lb of nitrogen');
  });

  it('gives general care for turf with no name', () => {
    expect(listCardIds(buildGuide(null, undefined, { category: 'grass' }), 'main')).toEqual([
      'watering',
      'fertilizing',
      'mowing',
    ]);
  });

  it('agrees with the reference mowing heights', ({ skip }) => {
    for (const row of readReferenceTable('turf-care.tsv', skip)) {
      const [grass] = resolveLawnGrasses({ grassScientificNames: [row.scientific_name] });
      const { care } = buildGuide(grass.id, { country: 'US' });
      expect(Math.abs(care.mowHeightMinMm - row.mow_min_in * 25.4), grass.id).toBeLessThan(2);
      expect(Math.abs(care.mowHeightMaxMm - row.mow_max_in * 25.4), grass.id).toBeLessThan(2);
    }
  });
});

describe('stored care', () => {
  it('keeps the timing and drops the actives', () => {
    const { care } = buildGuide('crabgrass', FESCUE);
    const storedCare = omitHerbicides(care);
    expect(storedCare.treat).toContain(care.treat.split('\n')[0]);
    expect(storedCare.treat).not.toMatch(/quinclorac|prodiamine|sethoxydim/i);
    expect(storedCare.remove).toBe(care.remove);
  });

  it('builds cards in the reader’s units', () => {
    const care = {
      watering: 'Weekly.',
      fertilizing: 'In spring.',
      mowing: 'Often.',
      mowHeightMinMm: 50,
      mowHeightMaxMm: 75,
    };
    expect(buildCardsFromCare(care, 'grass', 'imperial')).toMatchObject([
      { title: 'Watering', paragraphs: ['Weekly.'] },
      { title: 'Fertilising' },
      { title: 'Mowing', figure: { value: '2–3 in' } },
    ]);
  });
});

it('asks for no handling of a harmless plant that could be a dangerous one', () => {
  const candidates = [
    { taxonId: 'glechoma-hederacea', probability: 0.7 },
    { taxonId: 'toxicodendron-radicans', probability: 0.3 },
  ];
  expect(buildGuide('ground-ivy').care.identify).toContain('between your fingers');

  const { identify, remove } = buildGuide('ground-ivy', undefined, { candidates }).care;

  expect(identify).toContain('Do not touch');
  expect(identify).not.toContain('between your fingers');
  expect(remove).toMatch(/^Rule out the dangerous plant/);
});
