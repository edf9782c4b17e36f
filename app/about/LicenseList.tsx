import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { SelectRow } from '@/components/common/SelectRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Overlay } from '@/components/ui/Overlay';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { Sheet } from '@/components/ui/Sheet';

import { loadPackageLicenses, type PackageLicense } from './loadPackageLicenses';

/** A full-screen list of the bundled packages. A row opens its licence text. */
export function LicenseList({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [packageLicenses] = useState(loadPackageLicenses);
  const [openNotice, setOpenNotice] = useState<PackageLicense>();
  const closeNotice = () => setOpenNotice(undefined);
  return (
    <>
      <Overlay label={t('about.libraries')} onDismiss={onClose} testID="license-list">
        <Screen title={t('about.libraries')} footer={<ActionBar onBack={onClose} />}>
          <RowList
            data={packageLicenses}
            renderItem={({ item: notice }) => (
              <SelectRow
                label={notice.license}
                value={notice.packageName}
                icon="chevron-right"
                onPress={() => setOpenNotice(notice)}
              />
            )}
          />
        </Screen>
      </Overlay>
      {openNotice && (
        <Sheet title={openNotice.license} onDismiss={closeNotice} testID="license-sheet">
          <ScrollColumn tabIndex={0}>
            <AppText variant="detail">{openNotice.text}</AppText>
          </ScrollColumn>
          <AppButton label={t('common.close')} onPress={closeNotice} />
        </Sheet>
      )}
    </>
  );
}
