import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import { useDialogQueue } from '@/stores/dialog';

import { ScrollColumn } from './ScrollColumn';
import { Sheet } from './Sheet';

/** Displays the requests of `showDialog`. */
export function DialogHost() {
  const { t } = useTranslation();
  const request = useDialogQueue(({ requests }) => requests[0]);
  if (!request) return null;

  const { title, message, choices = [], dismissLabel, close } = request;
  return (
    <Sheet title={title} onDismiss={() => close()} testID="dialog">
      <ScrollColumn>
        {!!message && (
          <AppText variant="label" weight="regular" tone="textSecondary" style={styles.message}>
            {message}
          </AppText>
        )}
        {choices.map((choice, choiceIndex) => (
          <AppButton
            key={choice.label}
            label={choice.label}
            variant={choiceIndex === 0 ? 'filled' : 'outlined'}
            isDestructive={choice.isDestructive}
            testID={choice.testID ?? (choiceIndex === 0 ? 'confirm-button' : undefined)}
            onPress={() => close(choiceIndex)}
          />
        ))}
        <AppButton
          label={dismissLabel ?? t(choices.length > 0 ? 'common.cancel' : 'common.ok')}
          testID="dismiss-button"
          onPress={() => close()}
        />
      </ScrollColumn>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: SPACING.medium } });
