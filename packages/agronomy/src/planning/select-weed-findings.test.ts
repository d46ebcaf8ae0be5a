import { expect, it } from 'vitest';
import { findSpeciesByScientificName } from '../catalog';
import { selectWeedFindings } from '.';

const TODAY = '2027-03-10';

function createFinding(scientificName, date, confidence = 'high') {
  const [{ id }] = findSpeciesByScientificName(scientificName);
  return { taxonId: id, confidence, createdAt: new Date(`${date}T12:00`).getTime() };
}

it('keeps the newest finding of a guide, in any input order', () => {
  const older = createFinding('Digitaria sanguinalis', '2026-07-01');
  const newer = createFinding('Digitaria ischaemum', '2026-08-01', 'medium');
  expect([...selectWeedFindings([older, newer], TODAY).values()]).toEqual([newer]);
  expect([...selectWeedFindings([newer, older], TODAY).values()]).toEqual([newer]);
});

it.each([
  ['Low confidence', createFinding('Taraxacum officinale', TODAY, 'low')],
  ['a finding older than a year', createFinding('Taraxacum officinale', '2026-03-09')],
  ['a lawn grass', createFinding('Poa pratensis', TODAY)],
  ['an unknown taxon', { ...createFinding('Taraxacum officinale', TODAY), taxonId: 'from-a-newer-catalog' }],
])('excludes %s', (_, finding) => {
  expect(selectWeedFindings([finding], TODAY).size).toBe(0);
});
