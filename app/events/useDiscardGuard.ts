import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showDialog } from '@/stores/dialog';

/**
 * Asks `question` before the screen is removed with unsaved changes: by its Back button, Android's
 * Back or iOS's swipe. While `isWriting`, the screen stays to show the result. Returns a function
 * that turns the guard off.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  question: string,
  isWriting: boolean,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusRef = useRef<'enabled' | 'asking' | 'disabled'>('enabled');

  async function confirmDiscard(): Promise<boolean> {
    statusRef.current = 'asking';
    const isConfirmed = await showDialog({
      title: question,
      choices: [{ label: t('events.discard.confirm'), value: true, isDestructive: true }],
      dismissLabel: t('events.discard.keepEditing'),
    });
    statusRef.current = 'enabled';
    return !!isConfirmed;
  }

  usePreventRemove(hasUnsavedChanges || isWriting, ({ data: { action } }) => {
    if (statusRef.current === 'disabled') navigation.dispatch(action);
    else if (statusRef.current === 'enabled' && !isWriting) {
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
    }
  });

  return () => {
    statusRef.current = 'disabled';
  };
}
