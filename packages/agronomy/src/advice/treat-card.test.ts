import { expect, it } from 'vitest';
import { buildCareGuide } from '.';

const FESCUE = { grassScientificNames: ['Festuca arundinacea'], country: 'US' };
const BERMUDA = { grassScientificNames: ['Cynodon dactylon'], country: 'US' };
const ST_AUGUSTINE = { grassScientificNames: ['Stenotaphrum secundatum'], country: 'US' };
const SPOT_TITLE = 'Avoid on the lawn, spot-treat only';

const buildGuide = (taxonId, lawnContext, confidence = 'high') =>
  buildCareGuide({ taxonId, category: 'weed', confidence, candidates: [], lawnContext });
const listItemTitles = ({ cards }, listTitle) =>
  cards
    .find(({ id }) => id === 'treat')
    .lists.filter(({ title }) => title === listTitle)
    .flatMap(({ items }) => items.map(({ title }) => title));

it('lists a non-selective active for spot treatment without recommending it', () => {
  const guide = buildGuide('poison-ivy', ST_AUGUSTINE);
  expect(listItemTitles(guide, SPOT_TITLE)).toEqual(['Glyphosate']);
  expect(listItemTitles(guide, 'Avoid')).toEqual(['Triclopyr']);
  expect(guide.recommendedActiveIngredients).toEqual([]);
});

it.each([
  ['under a ban', { ...FESCUE, subdivision: 'CA-ON' }, 'high'],
  ['at Low confidence', FESCUE, 'low'],
])('offers no spot treatment %s', (_, lawnContext, confidence) => {
  const guide = buildGuide('quackgrass', lawnContext, confidence);
  expect(listItemTitles(guide, SPOT_TITLE)).toEqual([]);
  expect(listItemTitles(guide, 'Avoid')).toEqual(['Glyphosate']);
});

it.each([
  ['dandelion', ['Once it is growing', 'Before it sprouts']],
  ['crabgrass', ['Before it sprouts', 'Once it is growing']],
])('orders the timings of %s by its life cycle', (taxonId, expected) => {
  expect(listItemTitles(buildGuide(taxonId, FESCUE), 'Suits your lawn')).toEqual(expected);
});

it('states when the lawn tolerates only a pre-emergent', () => {
  expect(buildGuide('crabgrass', ST_AUGUSTINE).care.treat).toContain('Only a preventer');
  expect(buildGuide('crabgrass', FESCUE).care.treat).not.toContain('Only a preventer');
});

it('warns against the harmful component rather than one of its mixes', () => {
  const guide = buildGuide('lawn-burweed', { ...ST_AUGUSTINE, country: 'AU' });
  expect(listItemTitles(guide, 'Avoid')).toEqual(['Dicamba']);
});

it('omits an unavailable active when an alternative is on sale', () => {
  const guide = buildGuide('white-clover', { grassScientificNames: ['Lolium perenne'], country: 'GB' });
  expect(listItemTitles(guide, 'Avoid')).toEqual([]);
});

it('keeps the precautions of a conditional post-emergent beside a recommended pre-emergent', () => {
  const guide = buildGuide('carpetweed', ST_AUGUSTINE);
  expect(listItemTitles(guide, 'Suits your lawn')).toEqual(['Before it sprouts']);
  expect(guide.care.treat).toContain('still air');
});

it('warns of spring green-up only on a warm-season lawn', () => {
  expect(buildGuide('carpetweed', BERMUDA).care.treat).toContain('greening up');
  expect(buildGuide('carpetweed', FESCUE).care.treat).not.toContain('greening up');
});

it.each([
  ['2027-04-15', ['mesotrione']],
  ['2027-03-15', []],
])('on 15 April, recommends for a lawn sown on %s only %j', (seedingDate, expected) => {
  const guide = buildGuide('crabgrass', { ...FESCUE, localDate: '2027-04-15', seedingDate });
  expect(guide.recommendedActiveIngredients).toEqual(expected);
});

it.each(['giant-hogweed', 'water-hemlock', 'hemlock-water-dropwort', 'poison-sumac'])(
  'recommends no active for %s, which needs a contractor',
  (taxonId) => {
    const guide = buildGuide(taxonId, FESCUE);
    expect(guide.care.treat).toMatch(/contractor|licensed applicator/);
    expect(guide.recommendedActiveIngredients).toEqual([]);
  },
);

it.each([
  ['quackgrass', { ...FESCUE, subdivision: 'CA-ON' }],
  ['ground-ivy', { subdivision: 'CA-NS' }],
  ['dallisgrass', { ...FESCUE, country: 'FR' }],
])('gives no directions for a banned treatment of %s on %j', (taxonId, lawnContext) => {
  const { treat } = buildGuide(taxonId, lawnContext).care;
  expect(treat.split('\n')[0]).toMatch(/synthetic weedkillers.*Use the steps under Remove/);
  expect(treat).not.toMatch(/spray|wipe|paint|dabbing/i);
});

it('states a general ban before the directions for a permitted active', () => {
  const guide = buildGuide('dandelion', { ...FESCUE, subdivision: 'CA-ON' });
  expect(guide.care.treat).toMatch(/^Ontario bans.*\nSpot-spray/);
  expect(guide.recommendedActiveIngredients).toEqual(['iron HEDTA']);
});

it('offers spot treatment of a plant that a general ban exempts', () => {
  const guide = buildGuide('poison-ivy', { ...FESCUE, subdivision: 'CA-ON' });
  expect(listItemTitles(guide, SPOT_TITLE)).toEqual(['Glyphosate']);
  expect(listItemTitles(buildGuide('poison-ivy', { ...FESCUE, country: 'FR' }), SPOT_TITLE)).toEqual([]);
});

it.each(['Cynodon dactylon', 'Cenchrus clandestinus'])(
  'recommends the usual Australian bindii mix on %s',
  (name) => {
    const guide = buildGuide('lawn-burweed', { grassScientificNames: [name], country: 'AU' });
    expect(guide.recommendedActiveIngredients).toContain('MCPA + bromoxynil');
  },
);

it('omits an active that the grass permits only outside the treatment periods', () => {
  expect(buildGuide('wild-garlic', ST_AUGUSTINE).recommendedActiveIngredients).not.toContain('imazaquin');
  expect(buildGuide('wild-garlic', BERMUDA).recommendedActiveIngredients).toContain('imazaquin');
  expect(buildGuide('purple-nutsedge', ST_AUGUSTINE).recommendedActiveIngredients).toContain('imazaquin');
});
