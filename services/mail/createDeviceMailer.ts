import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { FileExchange } from '@/services/files/FileExchange';

import { createMailer } from './createMailer';
import type { Mailer } from './Mailer';

export function createDeviceMailer(fileExchange: FileExchange): Mailer {
  return createMailer({ composeAsync, isAvailableAsync }, fileExchange);
}
