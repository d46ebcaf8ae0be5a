import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { collectHazards, interpretCandidates } from '../identification';
import { applyTraitAnswers } from './apply-trait-answers';
import { sumProbabilities } from '../identification/arithmetic';
import { answersArbitrary, candidatesArbitrary, createCandidates, PROPERTY_OPTIONS } from './test/fixtures';

const TOLERANCE = 1e-9;
const COOL_TURF = createCandidates({
  'festuca-arundinacea': 0.4,
  'lolium-perenne': 0.3,
  'poa-pratensis': 0.2,
});
const BLUEGRASS_ANSWERS = {
  runners: 'underground',
  leaf_tip: 'boat',
  leaf_veins: 'smooth',
  leaf_underside: 'dull',
};
const ST_AUGUSTINE_ANSWERS = {
  runners: 'surface',
  blade_width: 'wide',
  leaf_tip: 'rounded',
  runner_leaves: 'opposite',
  seed_head: 'spike',
};

function getProbability(candidates, taxonId) {
  return candidates.find((candidate) => candidate.taxonId === taxonId)?.probability ?? 0;
}

describe('applyTraitAnswers', () => {
  it.each([
    ['no answer', {}],
    ['only null answers', { runners: null, leaf_tip: null }],
    ['unknown question and option ids', { runners: 'aerial', height: 'tall' }],
  ])('keeps the probabilities for %s', (_, answers) => {
    expect(applyTraitAnswers(COOL_TURF, answers)).toEqual(COOL_TURF);
  });

  it('raises the candidate that matches the answers to High', () => {
    expect(interpretCandidates(applyTraitAnswers(COOL_TURF, BLUEGRASS_ANSWERS))).toMatchObject({
      taxonId: 'poa-pratensis',
      confidence: 'high',
    });
  });

  it('tolerates one incorrect answer', () => {
    const [best] = applyTraitAnswers(COOL_TURF, { ...BLUEGRASS_ANSWERS, vernation: 'rolled' });
    expect(best.taxonId).toBe('poa-pratensis');
  });

  it('does not reach High on one answer against the photo', () => {
    expect(interpretCandidates(applyTraitAnswers(COOL_TURF, { leaf_tip: 'boat' })).confidence).not.toBe(
      'high',
    );
  });

  it('ranks first a turf grass that the candidates omit', () => {
    expect(applyTraitAnswers(COOL_TURF, ST_AUGUSTINE_ANSWERS)[0].taxonId).toBe('stenotaphrum-secundatum');
  });

  it('does not reach High for a plant that is probably outside the catalog', () => {
    const candidates = createCandidates({ 'stenotaphrum-secundatum': 0.3, 'axonopus-compressus': 0.05 });
    expect(interpretCandidates(applyTraitAnswers(candidates, ST_AUGUSTINE_ANSWERS)).confidence).not.toBe(
      'high',
    );
  });

  it('names a grass that the photo left unnamed when every answer matches it', () => {
    const candidates = createCandidates({ 'stenotaphrum-secundatum': 0.2, 'axonopus-compressus': 0.05 });
    expect(interpretCandidates(applyTraitAnswers(candidates, ST_AUGUSTINE_ANSWERS)).taxonId).toBe(
      'stenotaphrum-secundatum',
    );
  });

  it('prefers the lawn grass to an equally probable weed when the answers match both', () => {
    const candidates = createCandidates({ 'poa-annua': 0.5, 'poa-pratensis': 0.5 });
    expect(
      getProbability(applyTraitAnswers(candidates, { leaf_tip: 'boat' }), 'poa-pratensis'),
    ).toBeGreaterThan(0.6);
  });

  it('raises a danger card when a presumed wild garlic has a bulb but no onion smell', () => {
    const candidates = createCandidates({ 'allium-vineale': 0.7 });
    const posterior = applyTraitAnswers(candidates, { runners: 'bulb', smell: 'none' });
    expect(collectHazards(null, posterior).map(({ severity }) => severity)).toContain('danger');
  });

  it('returns unique candidates with non-negative probabilities in descending order', () => {
    const property = fc.property(candidatesArbitrary, answersArbitrary, (candidates, answers) => {
      const posterior = applyTraitAnswers(Object.freeze(candidates), answers);
      const probabilities = posterior.map(({ probability }) => probability);
      expect(new Set(posterior.map(({ taxonId }) => taxonId)).size).toBe(posterior.length);
      expect(probabilities).toEqual(probabilities.toSorted((first, second) => second - first));
      expect(Math.min(...probabilities)).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves at least a quarter of the unassigned probability unassigned', () => {
    const property = fc.property(candidatesArbitrary, answersArbitrary, (candidates, answers) => {
      const lowerBound = (1 - sumProbabilities(candidates)) / 4;
      expect(1 - sumProbabilities(applyTraitAnswers(candidates, answers))).toBeGreaterThan(
        lowerBound - TOLERANCE,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never raises a broadleaf candidate', () => {
    const property = fc.property(candidatesArbitrary, answersArbitrary, (candidates, answers) => {
      expect(getProbability(applyTraitAnswers(candidates, answers), 'trifolium-repens')).toBeLessThan(
        getProbability(candidates, 'trifolium-repens') + TOLERANCE,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
