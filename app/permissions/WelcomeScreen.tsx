import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DEVICE_QUERY_KEY } from '@/app/shell/createQueryClient';
import { useAppStateChange } from '@/app/shell/useAppStateChange';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/icons/Illustration';
import { useTheme } from '@/components/theme/theme';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { SPACING } from '@/constants/layout';

import { PermissionCard } from './PermissionCard';
import { usePermission } from './usePermission';

/** The window height, divided by the font scale, that fits the drawing above both requests. */
const MIN_ILLUSTRATED_HEIGHT = 740;
const MAX_TEXT_WIDTH = 310;

export function WelcomeScreen({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { fontScale } = useTheme();
  const isIllustrated = useWindowDimensions().height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  const calendarStatus = usePermission('calendar').status;
  const contactsStatus = usePermission('contacts').status;

  // `AppLifecycle` rereads the permissions on every other screen, but mounts behind the gate.
  useAppStateChange((isForeground) => {
    if (isForeground) void queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY });
  });

  const isCalendarAnswered = calendarStatus !== 'undetermined';
  const isFullyAnswered = isCalendarAnswered && contactsStatus !== 'undetermined';
  const introduction = (
    <View style={styles.introduction}>
      {isIllustrated && <Illustration name="diary" size={168} />}
      <AppText style={[styles.privacy, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        {t('permissions.privacy')}
      </AppText>
    </View>
  );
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
            onPress={onContinue}
          />
        </ActionBar>
      }
    >
      <ScrollColumn>
        {isIllustrated && introduction}
        <PermissionCard kind="calendar" isPrimary={!isCalendarAnswered} />
        <PermissionCard kind="contacts" isPrimary={isCalendarAnswered && !isFullyAnswered} />
        {!isIllustrated && introduction}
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
  privacy: { width: '100%', textAlign: 'center' },
});
