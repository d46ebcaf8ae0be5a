import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTaxon } from '../catalog/catalog';
import { interpretCandidates } from '../identification';
import { applyTraitAnswers } from './apply-trait-answers';
import { MAX_TRAIT_QUESTIONS } from './questions';
import { selectNextQuestion } from './select-next-question';
import { answersArbitrary, candidatesArbitrary, createCandidates, PROPERTY_OPTIONS } from './test/fixtures';
import { collectTypicalAnswers } from './test/typical-answers';
import { KEY_SPECIES } from './trait-catalog';

const TURF_SPECIES = KEY_SPECIES.filter(({ guide }) => guide.category === 'grass');

describe('selectNextQuestion', () => {
  it.each([
    ['lolium-perenne', 'lolium-multiflorum', 'vernation'],
    ['festuca-rubra', 'festuca-arundinacea', 'blade_width'],
    ['poa-pratensis', 'poa-annua', 'runners'],
    ['allium-vineale', 'ornithogalum-umbellatum', 'smell'],
  ])('separates %s from %s by %s', (firstId, secondId, expectedQuestionId) => {
    const candidates = createCandidates({ [firstId]: 0.5, [secondId]: 0.5 });
    expect(selectNextQuestion(candidates, {}).id).toBe(expectedQuestionId);
  });

  it('asks about surface runners only after the user has found them', () => {
    const candidates = createCandidates({ 'stenotaphrum-secundatum': 0.5, 'axonopus-fissifolius': 0.5 });
    expect(selectNextQuestion(candidates, { runners: 'surface', seed_head: null }).id).toMatch(/^runner_/);
    expect(selectNextQuestion(candidates, { runners: null, seed_head: null }).id).not.toMatch(/^runner_/);
  });

  it('stops before the limit once the result is certain', () => {
    const candidates = createCandidates({ 'festuca-rubra': 0.8, 'festuca-arundinacea': 0.2 });
    expect(Object.keys(collectTypicalAnswers(candidates, 'festuca-rubra')).length).toBeLessThan(
      MAX_TRAIT_QUESTIONS,
    );
  });

  it('has no question without a grass-like candidate', () => {
    expect(selectNextQuestion(createCandidates({ 'trifolium-repens': 0.6 }), {})).toBeUndefined();
  });

  it('never repeats a question or exceeds MAX_TRAIT_QUESTIONS', () => {
    const property = fc.property(candidatesArbitrary, answersArbitrary, (candidates, scriptedAnswers) => {
      const answers = {};
      for (let index = 0; index < MAX_TRAIT_QUESTIONS; index++) {
        const question = selectNextQuestion(candidates, answers);
        if (!question) break;
        expect(answers).not.toHaveProperty(question.id);
        answers[question.id] = scriptedAnswers[question.id] ?? null;
      }
      expect(selectNextQuestion(candidates, answers)).toBeUndefined();
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
  });

  it.each(TURF_SPECIES)(
    'separates $id at High from each turf guide that the photo prefers',
    ({ id, guide }) => {
      for (const alternative of TURF_SPECIES.filter((taxon) => taxon.guide !== guide)) {
        const candidates = createCandidates({ [alternative.id]: 0.55, [id]: 0.4 });
        const { taxonId, confidence } = interpretCandidates(
          applyTraitAnswers(candidates, collectTypicalAnswers(candidates, id)),
        );
        expect([getTaxon(taxonId).guide.id, confidence], alternative.id).toEqual([guide.id, 'high']);
      }
    },
  );
});
