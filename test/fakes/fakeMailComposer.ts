import type { MailComposerOptions } from 'expo-mail-composer';

import type { MailComposerModule } from '@/services/mail/createMailer';

/** Simulates expo-mail-composer. The composer stays open until the result of `onCompose` settles. */
export function createFakeMailComposer(
  hasMailAccount: boolean,
  onCompose: (options: MailComposerOptions) => unknown,
): MailComposerModule {
  return {
    isAvailableAsync: async () => hasMailAccount,
    async composeAsync(options) {
      if (!hasMailAccount) throw new Error('composeAsync was called without a mail account');
      await onCompose(options);
      return { status: 'sent' };
    },
  };
}
