import { useEffect } from 'react';

import type { Note } from '@/domain/note';
import { getNormalizedText } from '@/domain/noteSearch';

const START_DELAY_MS = 300;
const BATCH_NOTE_COUNT = 20;

/** Normalizes `notes` in batches before the first search keystroke needs all of them at once. */
export function useSearchPreparation(notes: readonly Note[]): void {
  useEffect(() => {
    function normalizeBatch(startIndex: number) {
      const endIndex = startIndex + BATCH_NOTE_COUNT;
      notes.slice(startIndex, endIndex).forEach(getNormalizedText);
      if (endIndex < notes.length) timer = setTimeout(() => normalizeBatch(endIndex));
    }
    let timer = setTimeout(() => normalizeBatch(0), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [notes]);
}
