import { useState } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';

import { SearchContent } from './SearchContent';
import { INITIAL_SPAN, SpanButtons } from './SpanButtons';
import { useEventScan } from './useEventScan';

/** Holds the scan above the query, so that a keystroke re-renders neither it nor the span's buttons. */
export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  const [span, setSpan] = useState(INITIAL_SPAN);
  const scan = useEventScan(span);
  return (
    <SearchContent
      span={span}
      scan={scan}
      spanButtons={<SpanButtons span={span} onChange={setSpan} />}
      onBack={() => navigation.goBack()}
    />
  );
}
