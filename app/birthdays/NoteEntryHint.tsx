import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { SPACING } from '@/constants/layout';

import type { ContactsAccess } from './useContactsAccess';

/** Explains the `#dd.MM.yyyy#Name#` form and the notes that it is read from, with an example. */
export function NoteEntryHint({ access }: { access: ContactsAccess }) {
  const { t } = useTranslation();
  const sharedStyles = useSharedStyles();
  const grantedVariant = access.areNotesRestricted ? 'restricted' : 'anyNote';
  return (
    <View style={styles.hint} testID="birthday-note-hint">
      <AppText variant="detail" tone="textSecondary" style={styles.text}>
        {t(`birthdays.hint.${access.isGranted ? grantedVariant : 'appNote'}`)}
      </AppText>
      <View style={[sharedStyles.card, styles.example]}>
        <AppText variant="detail" weight="semibold" selectable style={styles.text}>
          {t('birthdays.hint.example')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.medium,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
  example: { maxWidth: '100%', padding: SPACING.medium },
});
