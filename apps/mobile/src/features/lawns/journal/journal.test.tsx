import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createJournalEntry, getJournalEntries } from '@/database/journal-entries';
import { createLawn } from '@/database/lawns';
import { createTestServices, seedScan } from '../../../../test/create-test-services';
import { pressAlertButton, pressControl, renderApp } from '../../../../test/render-app';

const START_TIME = new Date(2026, 4, 1, 9).getTime();
let services, database, lawnId;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
  lawnId = (await createLawn(database, {})).id;
});

test('two presses log a job', async () => {
  await renderApp(services, `/lawns/${lawnId}`);
  await pressControl('Log mowing');
  await pressControl('Save');

  expect(await screen.findByText('Today')).toBeVisible();
  expect(await getJournalEntries(database, { lawnId })).toMatchObject([{ kind: 'mowing', note: '' }]);
});

test('an edit keeps the time of an entry, and a deletion removes it', async () => {
  await createJournalEntry(database, { lawnId, kind: 'feeding', note: 'Iron', occurredAt: START_TIME });
  await renderApp(services, `/lawns/${lawnId}/timeline`);
  await pressControl(/Iron/);
  await pressControl('Treatment', 'radio');
  expect(screen.getByPlaceholderText('What you used, and where')).toBeVisible();
  await pressControl('Save');
  await screen.findByText('Treatment updated');
  expect(await getJournalEntries(database, { lawnId })).toMatchObject([
    { kind: 'treatment', occurredAt: START_TIME },
  ]);

  await pressControl(/Iron/);
  await pressControl('Delete entry');
  await pressAlertButton('Delete');

  expect(await screen.findByText('Nothing here yet')).toBeVisible();
});

test('a failed save shows its cause, and closing asks before the note is lost', async () => {
  await renderApp(services, `/lawns/${lawnId}/timeline`);
  await pressControl('Log treatment');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'By the gate');
  jest.spyOn(database.adapter, 'batch').mockRejectedValueOnce(new Error('database or disk is full'));
  await pressControl('Save');
  expect(await screen.findByText('Not enough storage')).toBeVisible();

  await pressControl('Close');
  await pressAlertButton('Keep editing');

  expect(screen.getByDisplayValue('By the gate')).toBeVisible();
  expect(await getJournalEntries(database, { lawnId })).toEqual([]);
});

test('each validation or write error replaces the previous one', async () => {
  await renderApp(services, `/lawns/${lawnId}/timeline`);
  await pressControl('Log mowing');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'x'.repeat(2_001));
  await pressControl('Save');
  expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Short');
  await waitFor(() => expect(screen.queryByText(/characters or fewer/)).toBeNull());

  jest
    .spyOn(database.adapter, 'batch')
    .mockRejectedValueOnce(new Error('ENOSPC'))
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await pressControl('Save');
  expect(await screen.findByText('Not enough storage')).toBeVisible();
  await pressControl('Save');

  expect(await screen.findByText("That didn't work — try again")).toBeVisible();
  expect(screen.queryByText('Not enough storage')).toBeNull();
});

test("the timeline pages through one lawn's entries and scans, newest first", async () => {
  const expectedIds = [];
  for (let index = 0; index < 70; index++) {
    const time = START_TIME + index * 3_600_000;
    const record = await (index % 3
      ? createJournalEntry(database, { lawnId, kind: 'mowing', note: '', occurredAt: time })
      : seedScan(services, { lawnId, createdAt: time }));
    expectedIds.unshift(record.id);
  }
  await seedScan(services);
  await renderApp(services, `/lawns/${lawnId}/timeline`);
  await screen.findByText('May 2026');
  const list = screen.UNSAFE_root.find(({ props }) => props.getItemType);

  for (const itemCount of [20, 40, 60, 70]) {
    await waitFor(() => expect(list.props.data.map(({ id }) => id)).toEqual(expectedIds.slice(0, itemCount)));
    if (itemCount < 70) fireEvent(list, 'endReached');
  }
});
