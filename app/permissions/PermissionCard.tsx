import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { SPACING } from '@/constants/layout';

import {
  useGrantPermissionAction,
  useOpenSettingsAction,
  usePermission,
  type PermissionKind,
} from './usePermission';

const ICONS = { calendar: 'calendar-multiple-check', contacts: 'cake-variant-outline' } as const;

export function PermissionCard({ kind, isPrimary }: { kind: PermissionKind; isPrimary: boolean }) {
  const { t } = useTranslation();
  const sharedStyles = useSharedStyles();
  const { status, canAskAgain } = usePermission(kind);
  const grantAction = useGrantPermissionAction(kind);
  const openSettingsAction = useOpenSettingsAction();
  return (
    <View style={[sharedStyles.card, styles.card]}>
      <View style={styles.header}>
        <Icon name={ICONS[kind]} />
        <AppText role="heading" weight="semibold" style={styles.title}>
          {t(`permissions.${kind}.title`)}
        </AppText>
        {status === 'granted' && <Chip isFilled label={t('permissions.granted')} />}
      </View>
      <AppText variant="detail" tone="textSecondary">
        {t(`permissions.${kind}.purpose`)}
      </AppText>
      {status === 'denied' && (
        <Banner
          kind="error"
          message={t(`permissions.${kind}.denied`)}
          action={openSettingsAction}
        />
      )}
      {status !== 'granted' && canAskAgain && (
        <AppButton {...grantAction} variant={isPrimary ? 'filled' : 'outlined'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.large, gap: SPACING.medium },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.medium },
  title: { flexGrow: 1 },
});
