import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

const TIMESTAMP_COLUMNS: ColumnSchema[] = [
  { name: 'created_at', type: 'number', isIndexed: true },
  { name: 'updated_at', type: 'number' },
];

export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'scans',
      columns: [
        ...TIMESTAMP_COLUMNS,
        { name: 'image_path', type: 'string' },
        { name: 'thumb_path', type: 'string' },
        { name: 'additional_image_paths_json', type: 'string' },
        { name: 'taxon_id', type: 'string', isOptional: true },
        { name: 'common_name', type: 'string' },
        { name: 'scientific_name', type: 'string', isOptional: true },
        { name: 'category', type: 'string' },
        { name: 'confidence', type: 'string' },
        { name: 'unclear_photo', type: 'boolean' },
        { name: 'unclear_reason', type: 'string', isOptional: true },
        { name: 'lawn_condition', type: 'string', isOptional: true },
        { name: 'trait_answers_json', type: 'string' },
        { name: 'is_user_chosen', type: 'boolean' },
        { name: 'replaced_identification_json', type: 'string', isOptional: true },
        { name: 'lawn_id', type: 'string', isOptional: true, isIndexed: true },
        { name: 'note', type: 'string' },
        { name: 'favorite', type: 'boolean' },
        { name: 'search_text', type: 'string' },
        // SQLite reads a row from its start, so a filter never reads these large columns.
        { name: 'features_json', type: 'string' },
        { name: 'care_json', type: 'string' },
        { name: 'hazards_json', type: 'string' },
        { name: 'candidates_json', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'pending_scans',
      columns: [
        ...TIMESTAMP_COLUMNS,
        { name: 'image_path', type: 'string' },
        { name: 'thumb_path', type: 'string' },
        { name: 'lawn_id', type: 'string', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'conversations',
      columns: [
        ...TIMESTAMP_COLUMNS,
        { name: 'title', type: 'string' },
        { name: 'scan_id', type: 'string', isOptional: true },
        { name: 'lawn_id', type: 'string', isOptional: true },
        { name: 'last_message_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'messages',
      columns: [
        ...TIMESTAMP_COLUMNS,
        { name: 'conversation_id', type: 'string', isIndexed: true },
        { name: 'role', type: 'string' },
        { name: 'text', type: 'string' },
        { name: 'status', type: 'string' },
        { name: 'sources_json', type: 'string' },
        { name: 'suggested_replies_json', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'lawns',
      columns: [
        ...TIMESTAMP_COLUMNS,
        { name: 'name', type: 'string' },
        { name: 'grass_taxon_ids_json', type: 'string' },
        { name: 'is_grass_confirmed', type: 'boolean' },
        { name: 'area_square_metres', type: 'number', isOptional: true },
        { name: 'sun_exposure', type: 'string', isOptional: true },
        { name: 'seeding_date', type: 'string', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'journal_entries',
      columns: [
        ...TIMESTAMP_COLUMNS,
        { name: 'lawn_id', type: 'string', isIndexed: true },
        { name: 'kind', type: 'string' },
        { name: 'note', type: 'string' },
        { name: 'occurred_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'usage_counters',
      columns: [
        ...TIMESTAMP_COLUMNS,
        { name: 'scans_used', type: 'number' },
        { name: 'chat_messages_used', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'preferences',
      columns: [...TIMESTAMP_COLUMNS, { name: 'value_json', type: 'string' }],
    }),
  ],
});

/** Each increment of `schema.version` needs a step here: without one, WatermelonDB erases the database. */
export const migrations = schemaMigrations({ migrations: [] });
