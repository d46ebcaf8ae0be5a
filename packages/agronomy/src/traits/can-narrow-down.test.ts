import { describe, expect, it } from 'vitest';
import { interpretCandidates } from '../identification';
import { canNarrowDown } from './can-narrow-down';
import { createCandidates } from './test/fixtures';

describe('canNarrowDown', () => {
  it.each([
    [true, 'turf at Low', { 'poa-pratensis': 0.4, 'lolium-perenne': 0.3 }],
    [true, 'a grassy weed named by its genus', { 'digitaria-sanguinalis': 0.35, 'digitaria-ischaemum': 0.3 }],
    [true, 'a sedge at Medium', { 'cyperus-esculentus': 0.6, 'cyperus-rotundus': 0.3 }],
    [
      true,
      'a broadleaf name among mostly grassy candidates',
      { 'trifolium-repens': 0.3, 'poa-annua': 0.25, 'poa-pratensis': 0.25 },
    ],
    [true, 'an unnamed plant that resembles a grass', { 'poa-annua': 0.15, 'poa-pratensis': 0.1 }],
    [false, 'turf at High', { 'poa-pratensis': 0.9 }],
    [false, 'a broadleaf weed', { 'trifolium-repens': 0.6, 'poa-annua': 0.1 }],
    [false, 'a plant outside the catalog', { 'poa-annua': 0.1 }],
  ])('is %s for %s', (expected, _, probabilities) => {
    const candidates = createCandidates(probabilities);
    expect(canNarrowDown({ ...interpretCandidates(candidates), candidates })).toBe(expected);
  });

  it('is false for a rejected photo, such as one of artificial turf', () => {
    const candidates = createCandidates({ 'poa-pratensis': 0.3 });
    expect(canNarrowDown({ ...interpretCandidates(candidates), candidates, unclearPhoto: true })).toBe(false);
  });

  it('is false for a response without candidates', () => {
    expect(
      canNarrowDown({ taxonId: 'poa-pratensis', category: 'grass', confidence: 'low', candidates: [] }),
    ).toBe(false);
  });
});
