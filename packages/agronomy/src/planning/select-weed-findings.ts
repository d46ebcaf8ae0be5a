import type { Confidence } from '@lawn/contract';
import dayjs from 'dayjs';
import { getTaxon } from '../catalog/catalog';

interface PlantFinding {
  taxonId: string | null;
  confidence: Confidence;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

/**
 * Returns the newest finding of each weed that a lawn's plan covers, keyed by guide id. A finding counts for a
 * year, because an annual weed seen in summer is prevented in the next spring. Low confidence never counts.
 */
export function selectWeedFindings<Finding extends PlantFinding>(
  findings: readonly Finding[],
  localDate: string,
): Map<string, Finding> {
  const minTime = dayjs(localDate).subtract(1, 'year').valueOf();
  const findingByGuideId = new Map<string, Finding>();
  for (const finding of findings) {
    const guide = getTaxon(finding.taxonId)?.guide;
    if (guide?.category !== 'weed' || finding.confidence === 'low') continue;
    if (finding.createdAt >= (findingByGuideId.get(guide.id)?.createdAt ?? minTime)) {
      findingByGuideId.set(guide.id, finding);
    }
  }
  return findingByGuideId;
}
