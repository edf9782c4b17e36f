import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { Banner } from '@/components/common/Banner';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { SPACING } from '@/constants/layout';
import { MAX_CHARACTER_COUNTS } from '@/domain/noteText';

import { useCharacterLimit } from './useCharacterLimit';

interface NoteBodyFieldProps extends Pick<TextInputProps, 'onFocus' | 'onBlur' | 'onLayout'> {
  body: string;
  onChange: (body: string) => void;
  maxHeight?: number;
  ref: Ref<TextInput>;
}

export function NoteBodyField({
  body,
  onChange,
  maxHeight,
  onLayout,
  ...inputProps
}: NoteBodyFieldProps) {
  const { t } = useTranslation();
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const { hint, error } = useCharacterLimit(body, MAX_CHARACTER_COUNTS.body);
  return (
    <>
      {!!error && <Banner kind="error" message={error} />}
      <View style={[sharedStyles.card, styles.field, { maxHeight }]} onLayout={onLayout}>
        <AppTextInput
          {...inputProps}
          multiline
          label={t('notes.editor.bodyLabel')}
          placeholder={t('notes.editor.bodyPlaceholder')}
          value={body}
          onChangeText={onChange}
          testID="note-body-input"
        />
        {!!hint && (
          <AppText variant="caption" tone="textSecondary" style={styles.counter}>
            {hint}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook((theme) => ({
  // With a definite height the input scrolls its own text and keeps the caret in view.
  field: { height: 60 + 60 * theme.fontScale, flexGrow: 1 },
  counter: { textAlign: 'right', paddingHorizontal: SPACING.large, paddingVertical: SPACING.tiny },
}));
