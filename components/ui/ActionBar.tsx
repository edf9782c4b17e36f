import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { WindowFontScaleLimit } from '@/components/theme/WindowFontScaleLimit';
import { SPACING } from '@/constants/layout';

interface ActionBarProps {
  /** Adds a Back button before `children`. */
  onBack?: () => void;
  children?: ReactNode;
}

/** A row of controls in the `footer` of a `Screen`. A footer may hold several. */
export function ActionBar({ onBack, children }: ActionBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <WindowFontScaleLimit>
        {onBack && (
          <AppButton
            icon="chevron-left"
            label={t('common.back')}
            isIconOnly={!!children}
            isFlexible={!children}
            onPress={onBack}
            testID="back-button"
          />
        )}
        {children}
      </WindowFontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: SPACING.small } });
