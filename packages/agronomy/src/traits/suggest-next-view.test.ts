import { LIMITS } from '@lawn/contract';
import { describe, expect, it } from 'vitest';
import { suggestNextView } from './suggest-next-view';
import { createCandidates } from './test/fixtures';

describe('suggestNextView', () => {
  it.each([
    ['poa-pratensis', 'grass', /uncut blades/, /runner/],
    ['eleusine-indica', 'weed', /blade meets the stem/, /whole clump/],
    ['trifolium-repens', 'weed', /flower/, /whole plant/],
  ])('suggests two views of %s, then none', (taxonId, category, secondView, thirdView) => {
    const query = { category, candidates: createCandidates({ [taxonId]: 0.6 }) };
    expect(suggestNextView(query, 1)).toMatch(secondView);
    expect(suggestNextView(query, 2)).toMatch(thirdView);
    expect(suggestNextView(query, LIMITS.photosPerScan)).toBeUndefined();
  });

  it.each([1, 2])('warns against touching a possibly dangerous plant at photoCount %i', (photoCount) => {
    const candidates = createCandidates({ 'trifolium-repens': 0.6, 'toxicodendron-radicans': 0.2 });
    expect(suggestNextView({ category: 'weed', candidates }, photoCount)).toMatch(
      /without touching|do not touch/i,
    );
  });
});
