import type { PreviewContext } from '@/dev/PreviewContext';

import type { PreviewFiles } from './previewFiles';

// TODO: implement with the adapter over a fake composer.
export function createPreviewMail(_context: PreviewContext, _files: PreviewFiles) {
  return { mailer: {}, controls: {} };
}
