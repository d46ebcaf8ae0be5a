import { screen, within } from '@testing-library/react-native';
import { createJournalEntry } from '@/database/journal-entries';
import { createLawn } from '@/database/lawns';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { renderApp } from '../../../test/render-app';

const getMarchTime = (day) => new Date(2026, 2, day, 12).getTime();

test("the earlier scan comes first, with only its lawn's entries between the two", async () => {
  const services = await createTestServices();
  const { id: lawnId } = await createLawn(services.database, {});
  const otherLawn = await createLawn(services.database, { name: 'Other' });
  const earlierScan = await seedScan(services, { lawnId, createdAt: getMarchTime(2), note: 'Dense patch' });
  const laterScan = await seedScan(services, { lawnId, createdAt: getMarchTime(25) });
  for (const day of [1, 20, 5, 26]) {
    await createJournalEntry(services.database, {
      lawnId,
      kind: 'treatment',
      note: `Day ${day}`,
      occurredAt: getMarchTime(day),
    });
  }
  await createJournalEntry(services.database, {
    lawnId: otherLawn.id,
    kind: 'mowing',
    note: 'Day 10',
    occurredAt: getMarchTime(10),
  });
  await renderApp(services, `/compare?scanIds=${laterScan.id},${earlierScan.id}`);

  const notes = await screen.findAllByText(/^Day \d+$/);
  expect(notes.map(({ props }) => props.children)).toEqual(['Day 5', 'Day 20']);
  expect(within(screen.getByLabelText('Before')).getByText(/^2 Mar 2026/)).toBeVisible();
  expect(within(screen.getByLabelText('Note before')).getByText('Dense patch')).toBeVisible();
  expect(screen.getByText('23 days')).toBeVisible();
});

test('a comparison with a deleted scan says so', async () => {
  const services = await createTestServices();
  const { id } = await seedScan(services);
  await renderApp(services, `/compare?scanIds=${id},deleted`);

  expect(await screen.findByText('One of these may have been deleted.')).toBeVisible();
});
