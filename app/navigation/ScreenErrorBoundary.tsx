import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/common/AppButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useToday } from '@/stores/clock';
import { showDate } from '@/stores/displayedWeek';

import { openWeek, rootNavigation } from './routes';

function ScreenError({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const today = useToday();

  function returnToWeek() {
    // The outermost boundary has unmounted the navigators, which mount again at Week.
    if (rootNavigation.isReady()) openWeek(today);
    else showDate(today);
    resetErrorBoundary();
  }

  return (
    <Screen
      title={t('common.screenError.title')}
      testID="screen-error"
      footer={
        <ActionBar>
          <AppButton
            isFlexible
            variant="filled"
            label={t('common.screenError.backToWeek')}
            onPress={returnToWeek}
          />
        </ActionBar>
      }
    >
      <StateView
        illustration="warning"
        message={t('common.screenError.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>;
}

/** The `screenLayout` of both navigators: a render error replaces only the screen that threw it. */
export function renderInErrorBoundary({ children }: { children: ReactElement }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
