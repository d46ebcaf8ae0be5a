import { useState } from 'react';
import { observeChatDraft, saveChatDraft } from '@/database/conversations';
import type { Database } from '@/database/create-database';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { showErrorToast } from '@/ui';

const SAVE_DELAY_MS = 300;

interface UnsavedDraft {
  text: string;
  timer: ReturnType<typeof setTimeout>;
}

/** Holds a draft until its save succeeds, so that it outlives the screen even when the storage is full. */
const unsavedDraftsByDatabase = new WeakMap<Database, Map<string, UnsavedDraft>>();

function scheduleSave(database: Database, draftKey: string, text: string): void {
  const unsavedDrafts = unsavedDraftsByDatabase.get(database) ?? new Map<string, UnsavedDraft>();
  unsavedDraftsByDatabase.set(database, unsavedDrafts);
  async function saveDraft(): Promise<void> {
    await saveChatDraft(database, draftKey, text);
    if (unsavedDrafts.get(draftKey)?.timer === timer) unsavedDrafts.delete(draftKey);
  }
  clearTimeout(unsavedDrafts.get(draftKey)?.timer);
  const timer = setTimeout(() => saveDraft().catch(showErrorToast), text ? SAVE_DELAY_MS : 0);
  unsavedDrafts.set(draftKey, { text, timer });
}

/** Like `useState`, for text that survives leaving the screen and restarting the app. */
export function useDraft(draftKey: string, defaultText = ''): [string, (text: string) => void] {
  const { database } = useServices();
  const savedText = useLiveQuery(observeChatDraft, draftKey);
  const [editedText, setEditedText] = useState(
    () => unsavedDraftsByDatabase.get(database)?.get(draftKey)?.text,
  );
  function setText(text: string): void {
    setEditedText(text);
    scheduleSave(database, draftKey, text);
  }
  return [editedText ?? savedText ?? defaultText, setText];
}
