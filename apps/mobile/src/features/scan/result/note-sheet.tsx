import { formatNumber } from '@lawn/agronomy';
import { LIMITS } from '@lawn/contract';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Scan } from '@/database/records';
import { updateScan } from '@/database/scans';
import { useServices } from '@/services/services';
import { Button, confirmAction, describeError, Sheet, SheetBody, TextField } from '@/ui';

/** Saves each edit at once, because a closed tab or a killed app gives no chance to save later. */
export function NoteSheet({ scan, onClose }: { scan: Scan; onClose: () => void }): ReactNode {
  const { database } = useServices();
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
      await updateScan(database, scan.id, { note: note.trim() });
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
