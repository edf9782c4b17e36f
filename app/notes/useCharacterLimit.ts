import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/domain/noteText';

/** The fraction of the limit from which the character count is displayed. */
const COUNTER_THRESHOLD = 0.9;

/** A counter as `hint` when `text` nears `limit`, or an `error` when it exceeds it. */
export function useCharacterLimit(text: string, limit: number): { hint?: string; error?: string } {
  const { t } = useTranslation();
  const minCount = limit * COUNTER_THRESHOLD;
  const characterCount = useMemo(
    () => (text.length < minCount ? 0 : countCharacters(text)),
    [text, minCount],
  );
  if (characterCount < minCount) return {};
  return characterCount > limit
    ? { error: t('notes.editor.overLimit', { count: characterCount - limit, limit }) }
    : { hint: t('notes.editor.characterCount', { characterCount, limit }) };
}
