import type { BuiltCareGuide } from '@lawn/agronomy';
import type { Category, Confidence } from '@lawn/contract';
import type { JpegImage } from '@/platform/photo-preparation';

/** One scan. */
export interface ReportSection {
  name: string;
  scientificName: string | null;
  category: Category;
  /** Null when the user chose the plant. */
  confidence: Confidence | null;
  isUncertain: boolean;
  /** When it was scanned, and on which lawn. */
  details: string[];
  guide: BuiltCareGuide;
  /** Empty when notes are excluded. */
  note: string;
  /** Null when the photo is missing, and undefined when photos are excluded. */
  photo?: JpegImage | null;
}

/** The scans of one plant. */
export interface Finding extends Pick<ReportSection, 'name' | 'category' | 'isUncertain'> {
  hasDanger: boolean;
  scanCount: number;
  firstSectionIndex: number;
}

export interface NextStep {
  title: string;
  text: string;
}

/** Everything that a PDF says, on any platform. */
export interface Report {
  title: string;
  /** What kind of report it is, when `title` is a lawn's name. */
  kicker?: string;
  businessName: string;
  /** The date, then facts about the lawn. */
  details: string[];
  paperSize: 'a4' | 'letter';
  /** Most important first. */
  findings: Finding[];
  /** Most urgent first. Only a client report has them. */
  nextSteps: NextStep[];
  sections: ReportSection[];
}
