import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { SPACING } from '@/constants/layout';
import { useServices, type Services } from '@/services/Services';

import { backUpNotes, restoreNotes } from './backupActions';

export function NotesSettings() {
  const { t } = useTranslation();
  const services = useServices();
  const sharedStyles = useSharedStyles();
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action: (services: Services) => Promise<void>) {
    setIsBusy(true);
    await action(services);
    setIsBusy(false);
  }

  return (
    <Section title={t('notes.title')}>
      <View style={[sharedStyles.card, styles.card]}>
        <AppText variant="detail" tone="textSecondary">
          {t('notes.backup.explanation')}
        </AppText>
        <View style={styles.actions}>
          <AppButton
            icon="tray-arrow-up"
            label={t('notes.backup.action')}
            isDisabled={isBusy}
            onPress={() => void runAction(backUpNotes)}
            style={styles.action}
          />
          <AppButton
            icon="tray-arrow-down"
            label={t('notes.restore.action')}
            isDisabled={isBusy}
            onPress={() => void runAction(restoreNotes)}
            style={styles.action}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.large, gap: SPACING.medium },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1, maxWidth: '100%' },
});
