import { getTaxon, normalizeSearchText } from '@lawn/agronomy';
import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators';
import type { Conversation, JournalEntry, Lawn, Message, PendingScan, RecordOf, Scan } from './records';

const sanitizeArray = (value: unknown): unknown => value ?? [];
const sanitizeObject = (value: unknown): unknown => value ?? {};
const sanitizeNullable = (value: unknown): unknown => value ?? null;

export class BaseModel extends Model {
  @field('created_at') createdAt!: number;
  @field('updated_at') updatedAt!: number;

  /** Valid only inside a create or update block. */
  assignFields(fields: object): void {
    Object.assign(this, fields);
  }
}

class ScanModel extends BaseModel implements Scan {
  static override table = 'scans';
  @field('image_path') imagePath!: string;
  @field('thumb_path') thumbPath!: string;
  @json('additional_image_paths_json', sanitizeArray) additionalImagePaths!: string[];
  @field('taxon_id') taxonId!: string | null;
  @field('common_name') commonName!: string;
  @field('scientific_name') scientificName!: string | null;
  @field('category') category!: Scan['category'];
  @field('confidence') confidence!: Scan['confidence'];
  @field('unclear_photo') unclearPhoto!: boolean;
  @field('unclear_reason') unclearReason!: Scan['unclearReason'];
  @field('lawn_condition') lawnCondition!: Scan['lawnCondition'];
  @json('features_json', sanitizeArray) features!: string[];
  @json('care_json', sanitizeObject) care!: Scan['care'];
  @json('hazards_json', sanitizeArray) hazards!: Scan['hazards'];
  /** Pairs take half the space of objects, and a browser parses every row at launch. */
  @json('candidates_json', sanitizeArray) private candidatePairs!: [taxonId: string, probability: number][];
  @json('trait_answers_json', sanitizeObject) traitAnswers!: Scan['traitAnswers'];
  @field('is_user_chosen') isUserChosen!: boolean;
  @json('replaced_identification_json', sanitizeNullable)
  replacedIdentification!: Scan['replacedIdentification'];
  @field('lawn_id') lawnId!: string | null;
  @field('note') note!: string;
  @field('favorite') favorite!: boolean;
  /** Normalised here because SQLite's LIKE folds the case of ASCII letters only. */
  @field('search_text') searchText!: string;

  get candidates(): Scan['candidates'] {
    return this.candidatePairs.map(([taxonId, probability]) => ({ taxonId, probability }));
  }

  set candidates(candidates: Scan['candidates']) {
    this.candidatePairs = candidates.map(({ taxonId, probability }) => [taxonId, probability]);
  }

  override assignFields(fields: object): void {
    super.assignFields(fields);
    const taxon = getTaxon(this.taxonId);
    const names = [
      this.commonName,
      this.scientificName,
      taxon?.commonName,
      ...Object.values(taxon?.regionalNames ?? {}),
    ];
    this.searchText = [...new Set(names), this.note]
      .map((text) => normalizeSearchText(text ?? ''))
      .join('\n');
  }
}

class PendingScanModel extends BaseModel implements PendingScan {
  static override table = 'pending_scans';
  @field('image_path') imagePath!: string;
  @field('thumb_path') thumbPath!: string;
  @field('lawn_id') lawnId!: string | null;
}

class ConversationModel extends BaseModel implements Conversation {
  static override table = 'conversations';
  @field('title') title!: string;
  @field('scan_id') scanId!: string | null;
  @field('lawn_id') lawnId!: string | null;
  @field('last_message_at') lastMessageAt!: number;
}

class MessageModel extends BaseModel implements Message {
  static override table = 'messages';
  @field('conversation_id') conversationId!: string;
  @field('role') role!: Message['role'];
  @field('text') text!: string;
  @field('status') status!: Message['status'];
  @json('sources_json', sanitizeArray) sources!: Message['sources'];
  @json('suggested_replies_json', sanitizeArray) suggestedReplies!: string[];
}

class LawnModel extends BaseModel implements Lawn {
  static override table = 'lawns';
  @field('name') name!: string;
  @json('grass_taxon_ids_json', sanitizeArray) grassTaxonIds!: string[];
  @field('is_grass_confirmed') isGrassConfirmed!: boolean;
  @field('area_square_metres') areaSquareMetres!: number | null;
  @field('sun_exposure') sunExposure!: Lawn['sunExposure'];
  @field('seeding_date') seedingDate!: string | null;
}

class JournalEntryModel extends BaseModel implements JournalEntry {
  static override table = 'journal_entries';
  @field('lawn_id') lawnId!: string;
  @field('kind') kind!: JournalEntry['kind'];
  @field('note') note!: string;
  @field('occurred_at') occurredAt!: number;
}

class UsageCounterModel extends BaseModel implements RecordOf<'usage_counters'> {
  static override table = 'usage_counters';
  @field('scans_used') scansUsed!: number;
  @field('chat_messages_used') chatMessagesUsed!: number;
}

class PreferenceModel extends BaseModel implements RecordOf<'preferences'> {
  static override table = 'preferences';
  @json('value_json', sanitizeObject) value!: Record<string, unknown>;
}

export const MODEL_CLASSES = [
  ScanModel,
  PendingScanModel,
  ConversationModel,
  MessageModel,
  LawnModel,
  JournalEntryModel,
  UsageCounterModel,
  PreferenceModel,
];
