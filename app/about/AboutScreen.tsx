import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { Section } from '@/components/common/Section';
import { SelectRow } from '@/components/common/SelectRow';
import { Illustration } from '@/components/icons/Illustration';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { SPACING } from '@/constants/layout';
import { SCHOOL_HOLIDAY_LINKS } from '@/constants/schoolHolidaySource';
import packageManifest from '@/package.json';

import { LicenseList } from './LicenseList';
import { LinkedText, type WebLink } from './LinkedText';
import { loadPackageLicenses } from './loadPackageLicenses';

const TOPIC_LINKS = {
  storage: [],
  network: [],
  holidays: [{ label: 'Nager.Date', url: 'https://nagerholidays.com' }],
  schoolHolidays: SCHOOL_HOLIDAY_LINKS,
  moon: [{ label: 'astronomia', url: 'https://github.com/commenthol/astronomia' }],
  artwork: [
    { label: 'Oxanium', url: 'https://github.com/sevmeyer/oxanium' },
    { label: 'Material Design Icons', url: 'https://github.com/Templarian/MaterialDesign' },
    { label: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
  ],
} satisfies Record<string, readonly WebLink[]>;

function TopicCard({ topic }: { topic: keyof typeof TOPIC_LINKS }) {
  const { t } = useTranslation();
  const sharedStyles = useSharedStyles();
  return (
    <View style={[sharedStyles.card, styles.card]}>
      <AppText variant="label">{t(`about.${topic}.title`)}</AppText>
      <LinkedText text={t(`about.${topic}.text`)} links={TOPIC_LINKS[topic]} />
    </View>
  );
}

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  const { t } = useTranslation();
  const [isLicenseListOpen, setIsLicenseListOpen] = useState(false);
  const packageCount = loadPackageLicenses().length;
  return (
    <Screen
      title={t('about.title')}
      testID="about-screen"
      footer={<ActionBar onBack={() => navigation.goBack()} />}
    >
      <ScrollColumn>
        <View style={styles.identity}>
          <Illustration name="diary" size={104} />
          <AppText variant="title">Weekleaf</AppText>
          <AppText variant="detail" tone="textSecondary" style={styles.tagline}>
            {t('about.tagline')}
          </AppText>
          <Chip label={t('about.version', { version: packageManifest.version })} />
        </View>
        <Section title={t('about.privacySection')}>
          <TopicCard topic="storage" />
          <TopicCard topic="network" />
        </Section>
        <Section title={t('about.dataSection')}>
          <TopicCard topic="holidays" />
          <TopicCard topic="schoolHolidays" />
          <TopicCard topic="moon" />
        </Section>
        <Section title={t('about.licenseSection')}>
          <TopicCard topic="artwork" />
          <SelectRow
            label={t('about.libraries')}
            value={t('about.libraryCount', { count: packageCount })}
            icon="chevron-right"
            onPress={() => setIsLicenseListOpen(true)}
            testID="licenses-button"
          />
        </Section>
      </ScrollColumn>
      {isLicenseListOpen && <LicenseList onClose={() => setIsLicenseListOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.small },
  tagline: { textAlign: 'center' },
  card: { gap: SPACING.tiny, paddingHorizontal: SPACING.large, paddingTop: SPACING.large },
});
