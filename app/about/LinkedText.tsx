import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useServices } from '@/services/Services';
import { showMessage } from '@/stores/snackbar';

export interface WebLink {
  label: string;
  url: string;
}

/** A paragraph, followed by links that open in the browser. */
export function LinkedText({ text, links }: { text: string; links: readonly WebLink[] }) {
  const { t } = useTranslation();
  const { device } = useServices();

  function openLink(url: string) {
    device.openUrl(url).catch(() => showMessage(t('about.linkFailed')));
  }

  return (
    <View>
      <AppText variant="detail" tone="textSecondary">
        {text}
      </AppText>
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Pressable
            key={url}
            role="link"
            aria-label={label}
            onPress={() => openLink(url)}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
          >
            <AppText variant="detail" weight="semibold" style={styles.label}>
              {label}
            </AppText>
            <Icon name="open-in-new" size={14} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    minHeight: SPACING.large,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.huge,
  },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, textDecorationLine: 'underline' },
});
