import type { TextFile } from '@/services/files/FileExchange';

export interface MailMessage {
  subject: string;
  body: string;
  attachment: TextFile;
}

export interface Mailer {
  /**
   * Opens the mail composer or, without a mail account, the share sheet with the attachment. The
   * platforms do not report delivery. A call while either is open does nothing.
   */
  composeMail: (message: MailMessage) => Promise<void>;
}
