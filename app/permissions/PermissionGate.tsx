import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/icons/Illustration';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { SPACING } from '@/constants/layout';
import { updateSettings, useSettings } from '@/stores/settings';

import { PermissionCard } from './PermissionCard';
import { usePermission } from './usePermission';

function passGate() {
  updateSettings({ hasPassedPermissionGate: true });
}

/** Asks for access on first launch. Renders `children` once both are granted or the user continues. */
export function PermissionGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const hasPassedGate = useSettings((settings) => settings.hasPassedPermissionGate);
  const calendarStatus = usePermission('calendar').status;
  const contactsStatus = usePermission('contacts').status;
  const isFullyGranted = calendarStatus === 'granted' && contactsStatus === 'granted';

  useEffect(() => {
    if (isFullyGranted && !hasPassedGate) passGate();
  }, [isFullyGranted, hasPassedGate]);

  if (hasPassedGate || isFullyGranted) return children;

  const isCalendarAnswered = calendarStatus !== 'undetermined';
  const isFullyAnswered = isCalendarAnswered && contactsStatus !== 'undetermined';
  return (
    <Screen
      title={t('permissions.title')}
      subtitle={t('permissions.subtitle')}
      testID="permission-gate"
      footer={
        <ActionBar>
          <AppButton
            isFlexible
            variant={isFullyAnswered ? 'filled' : 'outlined'}
            label={t('permissions.continue')}
            onPress={passGate}
          />
        </ActionBar>
      }
    >
      <ScrollColumn>
        <View style={styles.introduction}>
          <Illustration name="diary" size={168} />
          <AppText style={styles.privacy}>{t('permissions.privacy')}</AppText>
        </View>
        <PermissionCard kind="calendar" isPrimary={!isCalendarAnswered} />
        <PermissionCard kind="contacts" isPrimary={isCalendarAnswered && !isFullyAnswered} />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.large,
    padding: SPACING.large,
  },
  privacy: { textAlign: 'center' },
});
