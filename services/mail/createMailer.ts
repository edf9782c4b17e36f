import type { MailComposerOptions } from 'expo-mail-composer';

import type { FileExchange } from '@/services/files/FileExchange';

import type { Mailer, MailMessage } from './Mailer';

export interface MailComposerModule {
  isAvailableAsync: () => Promise<boolean>;
  composeAsync: (options: MailComposerOptions) => Promise<unknown>;
}

export function createMailer(mailComposer: MailComposerModule, fileExchange: FileExchange): Mailer {
  let isComposing = false;

  /** Resolves to false if the composer could not be opened. */
  async function openComposer({ subject, body, attachment }: MailMessage): Promise<boolean> {
    try {
      if (!(await mailComposer.isAvailableAsync())) return false;
      const attachments = [fileExchange.writeCacheFile(attachment)];
      await mailComposer.composeAsync({ subject, body, attachments });
      return true;
    } catch {
      return false;
    }
  }

  return {
    async composeMail(message) {
      if (isComposing) return;
      isComposing = true;
      try {
        if (!(await openComposer(message))) await fileExchange.shareFile(message.attachment);
      } finally {
        isComposing = false;
      }
    },
  };
}
