import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';

import { DaySheetRow, type DaySheetRowProps } from './DaySheetRow';

interface RowSheetProps {
  title: string;
  rows: DaySheetRowProps[];
  emptyState?: ReactElement;
  primaryButton?: ReactNode;
  onDismiss: () => void;
  testID: string;
}

/** Uses `FlatList`, which takes the height of its content; `FlashList` needs a fixed height. */
export function RowSheet({ rows, emptyState, primaryButton, ...sheetProps }: RowSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <FlatList
        data={rows}
        initialNumToRender={20}
        renderItem={({ item }) => <DaySheetRow {...item} />}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.rows}
      />
      <ActionBar>
        <AppButton
          icon="close"
          label={t('common.close')}
          isIconOnly={!!primaryButton}
          isFlexible={!primaryButton}
          onPress={sheetProps.onDismiss}
        />
        {primaryButton}
      </ActionBar>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.tiny } });
