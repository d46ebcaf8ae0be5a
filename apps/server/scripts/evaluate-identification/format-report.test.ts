import { expect, test } from 'vitest';
import { formatReport } from './format-report';

test('repeated runs do not narrow the Wilson interval', () => {
  const outcomes = Array.from({ length: 10 }, (_, index) => ({
    photo: { kind: 'grassy_weed' },
    isMet: index < 8,
  }));
  const run = [{ name: 'Top-1', outcomes }];
  expect(formatReport([run, run, run])).toContain('| Top-1 | 80.0 (49–94; 10) |  | 80.0 (49–94; 10) |');
});
