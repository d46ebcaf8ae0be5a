import { buildScan } from '@/database/scans';
import { buildFakeResult } from '../../dev/fake-ai-client';
import { buildScanGuide } from './scan-guide';

test("the danger of a candidate outside the catalog shows beside the catalog's own", () => {
  const result = buildFakeResult({ 'Glechoma hederacea': 0.6, 'Toxicodendron radicans': 0.2 });
  const unknownDanger = { severity: 'danger', text: 'Manchineel cannot be ruled out.' };
  const scan = buildScan(
    {
      ...result,
      candidates: [...result.candidates, { taxonId: 'hippomane-mancinella', probability: 0.2 }],
      hazards: [unknownDanger, ...result.hazards],
    },
    { id: 'scan', createdAt: 1, lawnId: null },
  );

  expect(buildScanGuide(scan, {}).hazards).toEqual(scan.hazards);
});
