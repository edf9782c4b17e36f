import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/services/Services';
import { serializeRecord } from '@/services/versionedRecord';
import { registerReloadGuard } from '@/stores/reloadGuards';

import { DRAFT_KEY, draftFormat } from './draftRecord';
import type { EventEditorParams } from './EventEditorParams';
import type { DraftState } from './useEventDraft';

/** Stores the open editor before the app reloads, for `useDraftRecovery`. */
export function useDraftBackup(
  params: EventEditorParams,
  { edits, draft }: DraftState,
  isWriteBlocked: boolean,
): void {
  const { storage } = useServices();
  const navigation = useNavigation();
  const isStoredRef = useRef(false);

  const storeDraft = useEffectEvent(async () => {
    // A draft that is being written would be saved twice, and the record holds only one editor.
    if (isWriteBlocked || !navigation.isFocused()) return false;
    // The default timing of a new event depends on the clock and the zone.
    const storedEdits = params.mode === 'create' ? { ...edits, timing: draft.timing } : edits;
    isStoredRef.current = true;
    try {
      await storage.setItem(
        DRAFT_KEY,
        serializeRecord({ ...params, edits: storedEdits }, draftFormat),
      );
      return true;
    } catch {
      return false;
    }
  });

  // Another guard can delay or refuse the reload while the user continues to edit.
  useEffect(() => {
    if (isStoredRef.current) void storeDraft();
  }, [edits]);

  useEffect(() => {
    const unregisterGuard = registerReloadGuard(() => storeDraft());
    return () => {
      unregisterGuard();
      // A record that cannot be removed reopens the editor at the next launch, and loses nothing.
      if (isStoredRef.current) storage.removeItem(DRAFT_KEY).catch(() => undefined);
    };
  }, [storage]);
}
