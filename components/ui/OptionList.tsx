import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow, type OptionContent } from '@/components/common/OptionRow';
import { SearchField } from '@/components/common/SearchField';
import { createSearchPredicate, normalizeSearchText } from '@/domain/searchText';

import { ActionBar } from './ActionBar';
import { Overlay } from './Overlay';
import { RowList } from './RowList';
import { Screen } from './Screen';
import { StateView } from './StateView';

const MIN_SEARCHABLE_OPTION_COUNT = 13;

export interface Option<Value> extends OptionContent {
  value: Value;
  /** Further text that the search matches, such as the name in other languages. */
  keywords?: readonly string[];
}

interface OptionListProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** By default, only a long list has a search field. */
  isSearchable?: boolean;
  /** The caller unmounts the list after a selection. */
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** A full-screen list of choices that is open for as long as it is mounted. */
export function OptionList<Value extends string | number>(props: OptionListProps<Value>) {
  return (
    <Overlay label={props.title} onDismiss={props.onDismiss} testID="option-list">
      <OptionListContent {...props} />
    </Overlay>
  );
}

// The query state is inside the portal: state outside it reaches the input one commit late,
// which moves the cursor.
function OptionListContent<Value extends string | number>({
  title,
  subtitle,
  options,
  selectedValue,
  isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  onSelect,
  onDismiss,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    const matchesQuery = createSearchPredicate(query);
    return options.filter(({ label, description = '', keywords = [] }) =>
      matchesQuery(normalizeSearchText([label, description, ...keywords].join(' '))),
    );
  }, [options, query]);
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue);
  const opensAtSelection = query === '' && selectedIndex >= MIN_SEARCHABLE_OPTION_COUNT;

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <ActionBar onBack={onDismiss}>
          {isSearchable && <SearchField query={query} onChangeQuery={setQuery} />}
        </ActionBar>
      }
    >
      {matchingOptions.length === 0 ? (
        <StateView illustration="search" message={t('common.noMatches')} />
      ) : (
        <RowList
          key={query}
          data={matchingOptions}
          initialScrollIndex={opensAtSelection ? selectedIndex - 2 : undefined}
          keyExtractor={({ value }) => String(value)}
          renderItem={({ item: { value, ...content } }) => (
            <OptionRow
              {...content}
              role="radio"
              isChecked={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          )}
        />
      )}
    </Screen>
  );
}
