import { parse } from 'papaparse';
import { getSnapshot } from '@/database/snapshot';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { buildScanCsv } from './build-scan-csv';

test.each([
  ['By the "old" shed, north side\nГазон 🌱', 'By the "old" shed, north side\nГазон 🌱'],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['- sprayed', "'- sprayed"],
  ['1/2', "'1/2"],
  ['007', "'007"],
  ['.5', "'.5"],
  ['1 1/2', "'1 1/2"],
  ['£45.50', "'£45.50"],
  ['(20)', "'(20)"],
  ['3 May', "'3 May"],
  ['Sept 3, 2027 9:30am', "'Sept 3, 2027 9:30am"],
  ['true', "'true"],
  ['May', 'May'],
  ['3 marigolds', '3 marigolds'],
])('the note %j stays text', async (note, expectedCell) => {
  const services = await createTestServices();
  await seedScan(services, { note, createdAt: new Date(2027, 4, 3, 9, 5).getTime() });

  const csv = buildScanCsv(await getSnapshot(services.database));

  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(parse(csv, { header: true }).data).toMatchObject([
    { Date: '2027-05-03 09:05', Category: 'Weed', Note: expectedCell },
  ]);
});
