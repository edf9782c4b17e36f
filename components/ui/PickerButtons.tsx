import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/common/AppButton';

import { ActionBar } from './ActionBar';

interface PickerButtonsProps {
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  confirmTestID?: string;
}

/** Cancel and the confirming button of a date or time picker in a sheet. */
export function PickerButtons({
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onDismiss,
  confirmTestID,
}: PickerButtonsProps) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <AppButton style={styles.button} label={t('common.cancel')} onPress={onDismiss} />
      <AppButton
        style={styles.button}
        variant="filled"
        label={confirmLabel}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
        testID={confirmTestID}
      />
    </ActionBar>
  );
}

// Equal widths would cut off the longer label at a large font scale.
const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
