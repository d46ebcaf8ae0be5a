import { formatArea, selectWeedFindings, type BuiltCareGuide } from '@lawn/agronomy';
import { from, lastValueFrom, mergeMap, toArray } from 'rxjs';
import { describeLawnGrasses } from '@/components/describe-lawn-grasses';
import { getLawn } from '@/database/lawns';
import type { Lawn, Scan } from '@/database/records';
import type { Services } from '@/services/services';
import { getLawnContext } from '@/state/lawn-context';
import { buildScanGuide, getScanName, isScanUncertain } from '@/state/scan-guide';
import { formatCount, formatDate, formatDateTime } from '@/ui';
import { readReportPhoto } from './read-report-photo';
import type { Report, ReportSection } from './report';
import { listFindings, listNextSteps } from './summarize-report';

const LETTER_PAPER_COUNTRIES = ['US', 'CA', 'MX'];
/** Bounds the number of full-size photos that are decoded at once. */
const SECTION_CONCURRENCY = 4;

export interface ReportRequest {
  scans: readonly Scan[];
  /** Makes it a client report. */
  lawn: Lawn | null;
  /** Whether the lawn has older scans that the export limit left out. */
  isTruncated: boolean;
  businessName: string;
  includePhotos: boolean;
  includeNotes: boolean;
}

/** Without them, most sections fit on one page. A plausible danger remains among the hazards. */
function omitLookAlikes(guide: BuiltCareGuide): BuiltCareGuide {
  const cards = guide.cards.map((card) => ({
    ...card,
    lists: card.lists.filter(({ title }) => title !== 'Look-alikes'),
  }));
  return { ...guide, cards };
}

async function buildSection(
  services: Services,
  scan: Scan,
  { includePhotos, includeNotes }: ReportRequest,
): Promise<ReportSection> {
  const lawn = await getLawn(services.database, scan.lawnId);
  const lawnContext = await getLawnContext(services, scan.lawnId);
  const { country } = lawnContext;
  const guide = buildScanGuide(scan, lawnContext);
  return {
    name: getScanName(scan, country),
    scientificName: scan.scientificName,
    category: scan.category,
    confidence: scan.isUserChosen ? null : scan.confidence,
    isUncertain: isScanUncertain(scan),
    details: [
      `Scanned ${formatDateTime(scan.createdAt)}`,
      ...(lawn ? [`Lawn: ${lawn.name} (${describeLawnGrasses(lawn, country)})`] : []),
    ],
    guide: scan.confidence === 'high' ? omitLookAlikes(guide) : guide,
    note: includeNotes ? scan.note.trim() : '',
    photo: includePhotos ? await readReportPhoto(services.photoStore, scan.imagePath) : undefined,
  };
}

export async function buildReport(services: Services, request: ReportRequest): Promise<Report> {
  const { scans, lawn, isTruncated, businessName } = request;
  const sections: ReportSection[] = [];
  async function addSection(scan: Scan, index: number): Promise<void> {
    sections[index] = await buildSection(services, scan, request);
  }
  await lastValueFrom(from(scans).pipe(mergeMap(addSection, SECTION_CONCURRENCY), toArray()));
  const lawnContext = await getLawnContext(services, lawn?.id ?? null);
  const { country = '', units } = lawnContext;
  const report: Report = {
    title: 'Lawn scan report',
    businessName,
    details: [
      formatDate(services.clock.getTime()),
      formatCount(scans.length, isTruncated ? 'newest scan' : 'scan'),
    ],
    paperSize: LETTER_PAPER_COUNTRIES.includes(country) ? 'letter' : 'a4',
    findings: listFindings(sections),
    nextSteps: [],
    sections,
  };
  if (!lawn) return report;

  const weedTaxonIds = [...selectWeedFindings(scans, lawnContext.localDate!).keys()];
  return {
    ...report,
    title: lawn.name,
    kicker: 'Lawn report',
    details: [
      ...report.details,
      describeLawnGrasses(lawn, country),
      ...(lawn.areaSquareMetres ? [formatArea(lawn.areaSquareMetres, units)] : []),
    ],
    nextSteps: listNextSteps(report.findings, weedTaxonIds, lawnContext),
  };
}
