import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormattersContext } from '@/components/useFormatters';
import { createFormatters } from '@/locales/formatters';
import { i18n, resolveLanguage } from '@/locales/i18n';
import type { Device } from '@/services/device/Device';
import { useServices } from '@/services/Services';
import { useSettings } from '@/stores/settings';

import { useAppStateChange } from './useAppStateChange';

export function applyLanguage(device: Device): void {
  const setting = useSettings.getState().language;
  const language =
    setting === 'system' ? resolveLanguage(device.getLocale().languageCodes) : setting;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function LocalizationProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const languageSetting = useSettings((settings) => settings.language);
  const timeFormat = useSettings((settings) => settings.timeFormat);
  const language = resolveLanguage([useTranslation().i18n.language]);
  const formatters = useMemo(() => createFormatters(language, timeFormat), [language, timeFormat]);

  useEffect(() => applyLanguage(device), [device, languageSetting]);
  useAppStateChange((isForeground) => {
    if (isForeground) applyLanguage(device);
  });

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
