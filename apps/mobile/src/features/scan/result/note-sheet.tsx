import { formatNumber } from '@lawn/agronomy';
import { LIMITS } from '@lawn/contract';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Database } from '@/database/create-database';
import type { Scan } from '@/database/records';
import { updateScan } from '@/database/scans';
import { useServices } from '@/services/services';
import { Button, confirmAction, describeError, Sheet, SheetBody, TextField } from '@/ui';

/** Edits made during a write share the next write, so that slow storage builds no backlog. */
function createNoteWriter(database: Database, scanId: string): (note: string) => Promise<void> {
  let latestNote: string;
  let pendingWrite: Promise<void> | null = null;

  async function writeLatestNote(): Promise<void> {
    let note;
    try {
      while (note !== latestNote) {
        note = latestNote;
        await updateScan(database, scanId, { note });
      }
    } finally {
      pendingWrite = null;
    }
  }

  return (note) => {
    latestNote = note;
    return (pendingWrite ??= writeLatestNote());
  };
}

/** Saves each edit at once, because a closed tab or a killed app gives no chance to save later. */
export function NoteSheet({ scan, onClose }: { scan: Scan; onClose: () => void }): ReactNode {
  const { database } = useServices();
  const [writeNote] = useState(() => createNoteWriter(database, scan.id));
  const [text, setText] = useState(scan.note);
  const [saveError, setSaveError] = useState<string>();
  const excessLength = text.length - LIMITS.noteLength;
  const counter = `${formatNumber(text.length)} / ${formatNumber(LIMITS.noteLength)}`;
  const error =
    excessLength > 0
      ? `${counter} · Too long to save. Shorten it by ${formatNumber(excessLength)}.`
      : saveError;

  /** Resolves to whether `note` was saved. */
  async function saveNote(note: string): Promise<boolean> {
    if (note.length > LIMITS.noteLength) return false;
    try {
      await writeNote(note.trim());
      setSaveError(undefined);
      return true;
    } catch (cause) {
      setSaveError(`Not saved: ${describeError(cause)}`);
      return false;
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    void saveNote(newText);
  }

  async function closeSheet(): Promise<void> {
    const canClose =
      text.trim() === scan.note ||
      (await saveNote(text)) ||
      (await confirmAction({
        title: 'Discard your latest changes?',
        message: 'They have not been saved. The note will go back to its last saved text.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet title="Your note" onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <SheetBody>
          {/* `maxLength` would cut a long paste without a word. */}
          <TextField
            label="Note"
            placeholder="Where it grows, what you tried…"
            multiline
            autoFocus
            value={text}
            onChangeText={changeText}
            hint={`${counter} · Saved as you type`}
            error={error}
            style={styles.input}
          />
        </SheetBody>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { height: 152 } });
