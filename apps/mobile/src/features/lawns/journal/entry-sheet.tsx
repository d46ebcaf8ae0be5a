import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { JOURNAL_KINDS } from '@/components/journal-entry-row';
import { createJournalEntry, deleteJournalEntry, updateJournalEntry } from '@/database/journal-entries';
import type { JournalEntry } from '@/database/records';
import { formatLocalDate } from '@/platform/clock';
import { useBrowserExitGuard } from '@/platform/use-browser-exit-guard';
import { useServices } from '@/services/services';
import { useToday } from '@/state/use-today';
import { Button, ChoiceGroup, confirmAction, DateField, Sheet, SheetBody, showToast, TextField } from '@/ui';
import { confirmDiscard } from '../confirm-discard';
import { createEntryFormSchema, ENTRY_KINDS, type EntryFields } from './entry-form-schema';

const KIND_OPTIONS = ENTRY_KINDS.map((value) => ({ value, label: JOURNAL_KINDS[value].label }));
const NOTE_PLACEHOLDERS: Record<JournalEntry['kind'], string> = {
  mowing: 'Height, or how the lawn looked',
  feeding: 'Which fertiliser, and how much',
  watering: 'How long, or how much',
  treatment: 'What you used, and where',
};

/** An entry without an `id` is new. */
export type EntryDraft = Pick<JournalEntry, 'lawnId' | 'kind'> & Partial<JournalEntry>;

export function EntrySheet({ draft, onClose }: { draft: EntryDraft; onClose: () => void }): ReactNode {
  const { database, clock } = useServices();
  const today = useToday();
  const { id, lawnId, kind, note = '', occurredAt } = draft;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createEntryFormSchema(clock, occurredAt)),
    defaultValues: { kind, note, date: occurredAt === undefined ? today : formatLocalDate(occurredAt) },
  });
  const { isDirty } = useFormState({ control });
  const selectedKind = useWatch({ control, name: 'kind' });
  useBrowserExitGuard(isDirty, requestClose);

  async function saveEntry(fields: EntryFields): Promise<void> {
    if (id) await updateJournalEntry(database, id, fields);
    else await createJournalEntry(database, { ...fields, lawnId });
    onClose();
    showToast('success', `${JOURNAL_KINDS[fields.kind].label} ${id ? 'updated' : 'logged'}`);
  }

  async function confirmDeletion(entryId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this entry?',
      message: 'It will be removed from the journal for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteJournalEntry(database, entryId);
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = <Button label="Save" onPress={handleSubmit(saveEntry)} />;
  return (
    <Sheet title={id ? 'Edit entry' : `Log ${kind}`} onClose={requestClose} footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <SheetBody>
          {id ? (
            <Controller
              control={control}
              name="kind"
              render={({ field: { value, onChange } }) => (
                <ChoiceGroup label="Job" options={KIND_OPTIONS} value={value} onChange={onChange} />
              )}
            />
          ) : null}
          <Controller
            control={control}
            name="note"
            render={({ field: { ref, value, onChange }, fieldState }) => (
              <TextField
                ref={ref}
                label="Note (optional)"
                placeholder={NOTE_PLACEHOLDERS[selectedKind]}
                multiline
                value={value}
                onChangeText={onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="date"
            render={({ field: { value, onChange }, fieldState }) => (
              <DateField
                label="Date"
                maxDate={today}
                value={value}
                onChange={onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          {id ? <Button label="Delete entry" variant="danger" onPress={() => confirmDeletion(id)} /> : null}
        </SheetBody>
      </ScrollView>
    </Sheet>
  );
}
