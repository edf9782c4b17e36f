import type { FileExchange } from '@/services/files/FileExchange';

import type { Mailer } from './Mailer';

// TODO: implement.
export function createDeviceMailer(_fileExchange: FileExchange): Mailer {
  return {};
}
