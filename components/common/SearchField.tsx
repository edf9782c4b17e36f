import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { SPACING } from '@/constants/layout';

import { AppButton } from './AppButton';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  /** The placeholder and accessible name. The default is "Search". */
  label?: string;
  autoFocus?: boolean;
  testID?: string;
}

/** Fills the free width of an `ActionBar`. */
export function SearchField({ query, onChangeQuery, label, autoFocus, testID }: SearchFieldProps) {
  const { t } = useTranslation();
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const name = label ?? t('common.search');
  return (
    <View style={[sharedStyles.card, styles.field]}>
      <AppTextInput
        label={name}
        placeholder={name}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        testID={testID}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" tone="textSecondary" />
      </View>
      {query !== '' && (
        <AppButton
          variant="plain"
          icon="close"
          isIconOnly
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', borderColor: theme.border },
  input: { paddingLeft: 40 },
  icon: { position: 'absolute', left: SPACING.large, pointerEvents: 'none' },
}));
