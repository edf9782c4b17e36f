import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/common/AppButton';
import { ActionBar } from '@/components/ui/ActionBar';

import type { MonthSpan } from './useEventScan';

const STEP_MONTH_COUNT = 12;
export const INITIAL_SPAN: MonthSpan = {
  firstOffset: -STEP_MONTH_COUNT,
  lastOffset: STEP_MONTH_COUNT,
};

export function SpanButtons({
  span,
  onChange,
}: {
  span: MonthSpan;
  onChange: (span: MonthSpan) => void;
}) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <AppButton
        isFlexible
        label={t('search.earlier')}
        onPress={() => onChange({ ...span, firstOffset: span.firstOffset - STEP_MONTH_COUNT })}
      />
      <AppButton
        isFlexible
        label={t('search.later')}
        onPress={() => onChange({ ...span, lastOffset: span.lastOffset + STEP_MONTH_COUNT })}
      />
    </ActionBar>
  );
}
