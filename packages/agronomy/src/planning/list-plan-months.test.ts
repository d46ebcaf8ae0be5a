import { expect, it } from 'vitest';
import { listPlanMonths } from '.';

it('lists twelve consecutive months from the last day of a long month', () => {
  const months = listPlanMonths({ lawnContext: { localDate: '2026-12-31' } });
  expect(months.slice(0, 3)).toMatchObject([
    { startDate: '2026-12-01', name: 'December' },
    { startDate: '2027-01-01', name: 'January' },
    { startDate: '2027-02-01', name: 'February' },
  ]);
  expect(new Set(months.map(({ name }) => name)).size).toBe(12);
});

it('schedules sowing in the month of a seeding date in the next year', () => {
  const months = listPlanMonths({ lawnContext: { localDate: '2026-10-05', seedingDate: '2027-04-20' } });
  const sowingMonths = months.filter(({ tasks }) => tasks.some(({ id }) => id === 'sow'));
  expect(sowingMonths).toMatchObject([{ startDate: '2027-04-01' }]);
});
