import {
  candidateSchema,
  careGuideSchema,
  categorySchema,
  confidenceSchema,
  hazardSchema,
  lawnConditionSchema,
  LIMITS,
  sourceSchema,
  sunExposureSchema,
  unclearReasonSchema,
} from '@lawn/contract';
import { z } from 'zod';

export const LAWN_NAME_LENGTH = 60;

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Milliseconds since the Unix epoch. */
const timestampSchema = z.int().nonnegative();
/** Relative to the PhotoStore, whose directory moves at each iOS update. It starts with its record's id. */
const photoPathSchema = z.string().regex(/^[\w-]{1,64}(\.[\w-]+)?\.jpg$/);

const baseSchema = z.object({ id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema });

const pendingScanSchema = baseSchema.extend({
  imagePath: photoPathSchema,
  thumbPath: photoPathSchema,
  lawnId: idSchema.nullable(),
});

const identificationSchema = z.object({
  taxonId: z.string().nullable(),
  commonName: z.string(),
  scientificName: z.string().nullable(),
  category: categorySchema,
  confidence: confidenceSchema,
});

const scanSchema = pendingScanSchema.extend({
  ...identificationSchema.shape,
  additionalImagePaths: z.array(photoPathSchema),
  unclearPhoto: z.boolean(),
  unclearReason: unclearReasonSchema.nullable(),
  lawnCondition: lawnConditionSchema.nullable(),
  /** As received. `features` and `care` are empty for a taxon that the catalog knows. */
  features: z.array(z.string()),
  care: careGuideSchema,
  hazards: z.array(hazardSchema),
  /** From the photos alone: neither `traitAnswers` nor a correction changes them. */
  candidates: z.array(candidateSchema.pick({ taxonId: true, probability: true })),
  /** Option id by question id; null is "Not sure". */
  traitAnswers: z.record(z.string(), z.string().nullable()),
  isUserChosen: z.boolean(),
  /** What the user's choice replaced. It is meaningful only while `isUserChosen` is true. */
  replacedIdentification: identificationSchema.nullable(),
  note: z.string().max(LIMITS.noteLength),
  favorite: z.boolean(),
});

const conversationSchema = baseSchema.extend({
  title: z.string().max(LIMITS.conversationTitleLength),
  scanId: idSchema.nullable(),
  lawnId: idSchema.nullable(),
  lastMessageAt: timestampSchema,
});

const messageSchema = baseSchema.extend({
  conversationId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  status: z.enum(['sending', 'sent', 'failed']),
  sources: z.array(sourceSchema),
  suggestedReplies: z.array(z.string()),
});

const lawnSchema = baseSchema.extend({
  name: z.string().min(1).max(LAWN_NAME_LENGTH),
  /** Ids of grass guides. Empty means "not sure". */
  grassTaxonIds: z.array(z.string()),
  /** False while `grassTaxonIds` holds every plausible grass of an uncertain scan. */
  isGrassConfirmed: z.boolean(),
  areaSquareMetres: z.number().positive().nullable(),
  sunExposure: sunExposureSchema.nullable(),
  seedingDate: z.iso.date().nullable(),
});

const journalEntrySchema = baseSchema.extend({
  lawnId: idSchema,
  kind: z.enum(['mowing', 'feeding', 'watering', 'treatment']),
  note: z.string().max(LIMITS.noteLength),
  occurredAt: timestampSchema,
});

/** `id` is the local date, as YYYY-MM-DD. */
const usageCounterSchema = baseSchema.extend({ scansUsed: z.int(), chatMessagesUsed: z.int() });

const preferenceSchema = baseSchema.extend({ value: z.record(z.string(), z.unknown()) });

/** The plain, immutable values that the database layer hands to the rest of the app. */
export const RECORD_SCHEMAS = {
  scans: scanSchema,
  pending_scans: pendingScanSchema,
  conversations: conversationSchema,
  messages: messageSchema,
  lawns: lawnSchema,
  journal_entries: journalEntrySchema,
  usage_counters: usageCounterSchema,
  preferences: preferenceSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;
export type BaseRecord = z.infer<typeof baseSchema>;
export type RecordOf<Table extends TableName> = z.infer<(typeof RECORD_SCHEMAS)[Table]>;
/** The id and timestamps default to a new UUID and the current time. */
export type NewRecord<Table extends TableName> = Omit<RecordOf<Table>, keyof BaseRecord> &
  Partial<BaseRecord>;

export type Scan = RecordOf<'scans'>;
export type PendingScan = RecordOf<'pending_scans'>;
export type Conversation = RecordOf<'conversations'>;
export type Message = RecordOf<'messages'>;
export type Lawn = RecordOf<'lawns'>;
export type JournalEntry = RecordOf<'journal_entries'>;
