import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileExchange } from './createFileExchange';
import type { FileExchange } from './FileExchange';

export function createDeviceFileExchange(): FileExchange {
  return createFileExchange({
    getCacheFile: (fileName) => new File(Paths.cache, fileName),
    getFile: (uri) => new File(uri),
    shareAsync,
    getDocumentAsync,
  });
}
