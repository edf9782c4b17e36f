import type { PreviewContext } from '@/dev/PreviewContext';
import { createMailer } from '@/services/mail/createMailer';
import { createFakeMailComposer } from '@/test/fakes/fakeMailComposer';

import type { PreviewFiles } from './previewFiles';

/** The mail composer downloads its attachments. */
export function createPreviewMail({ scenario }: PreviewContext, files: PreviewFiles) {
  const mailAttachments: ReturnType<PreviewFiles['downloadCacheFile']>[] = [];
  const mailComposer = createFakeMailComposer(
    scenario.hasMailAccount ?? true,
    ({ attachments = [] }) => mailAttachments.push(...attachments.map(files.downloadCacheFile)),
  );
  return {
    mailer: createMailer(mailComposer, files.fileExchange),
    controls: { getMailAttachments: () => mailAttachments },
  };
}
