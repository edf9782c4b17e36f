import { startTransition, useState } from 'react';

import { SearchField } from '@/components/common/SearchField';

/** Holds the typed text and reports it in a transition, so that typing never waits for results. */
export function QueryField({ onChangeQuery }: { onChangeQuery: (query: string) => void }) {
  const [inputText, setInputText] = useState('');

  function changeText(text: string) {
    setInputText(text);
    startTransition(() => onChangeQuery(text.trim()));
  }

  return (
    <SearchField autoFocus query={inputText} onChangeQuery={changeText} testID="search-input" />
  );
}
