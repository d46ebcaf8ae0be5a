import { describe, expect, it } from 'vitest';
import { parseQuestion } from './parse-question';
import { recognizePlaces } from './recognize-places';
import { createSpellingCorrector } from './spelling-corrector';
import { splitWords } from './words';

const parseText = (text, country) => parseQuestion(text, splitWords(text), { country });

describe('parseQuestion', () => {
  it.each([
    ['crab grass in my St. Augustine', 'US', ['target crabgrass', 'lawn st-augustinegrass']],
    ['bermuda creeping into my fescue', 'US', ['target bermudagrass', 'lawn tall-fescue']],
    ['weed control in bermuda', 'US', ['lawn bermudagrass']],
    ['not zoysia, it is centipede', 'US', ['denied zoysiagrass', 'lawn centipedegrass']],
    ['couch and buffalo', 'AU', ['lawn bermudagrass', 'lawn st-augustinegrass']],
    ['couch grass', 'GB', ['target quackgrass']],
    ['in winter grass needs peat moss', undefined, []],
    ['how to water grass', 'US', []],
  ])('finds the plants of "%s" in %s', (text, country, expected) => {
    expect(parseText(text, country).plants.map(({ role, guide }) => `${role} ${guide.id}`)).toEqual(expected);
  });

  it.each([
    ['24D or round up', ['2,4-D', 'glyphosate']],
    ['can I use Celsius on it', ['dicamba', 'thiencarbazone']],
    ['it is 30 degrees celsius on the lawn', []],
    ['rake the moss out', []],
  ])('finds the herbicides of "%s"', (text, expected) => {
    expect(parseText(text).herbicides.flatMap(({ actives }) => actives.map(({ name }) => name))).toEqual(
      expected,
    );
  });

  it.each([
    ['25-0-5 on 200 m²', { nitrogenPercent: 25, areaSquareMetres: 200, units: 'metric' }],
    ['2,5 kg per 100 sqm', { productGramsPerM2: 25, units: 'metric' }],
    ['½ inch in 20 mins', { collectedMm: 12.7, testMinutes: 20, units: 'imperial' }],
    ['want 25mm, got 5mm in half an hour', { collectedMm: 5, testMinutes: 30, depthMm: 25, units: 'metric' }],
    ['sown on 2026-09-14', {}],
  ])('finds the quantities of "%s"', (text, expected) => {
    expect(parseText(text).quantities).toEqual(expected);
  });

  it('tells the month of May from the verb', () => {
    expect(parseText('may I feed in May').times.map(({ month }) => month)).toEqual([5]);
  });
});

describe('recognizePlaces', () => {
  it('ignores a place inside a plant name', () => {
    const places = recognizePlaces(splitWords('Canada thistle in Kentucky bluegrass in Ohio'));
    expect(places.map(({ subdivision }) => subdivision)).toEqual(['US-OH']);
  });
});

describe('createSpellingCorrector', () => {
  it('corrects unknown words and keeps common ones', () => {
    const { correctWords } = createSpellingCorrector(['dandelion grass water'], (word) => word === 'glass');
    expect(correctWords(['dandylion', 'wtaer', 'glass', 'xylophone'])).toEqual([
      'dandelion',
      'water',
      'glass',
      'xylophone',
    ]);
  });
});
