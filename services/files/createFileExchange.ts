import type * as DocumentPicker from 'expo-document-picker';
import type { File } from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import type { FileExchange, TextFile } from './FileExchange';

interface FileModules {
  getCacheFile: (fileName: string) => Pick<File, 'uri'> & { write: (content: string) => void };
  getFile: (uri: string) => Pick<File, 'size' | 'text'>;
  shareAsync: typeof Sharing.shareAsync;
  getDocumentAsync: typeof DocumentPicker.getDocumentAsync;
}

export function createFileExchange(modules: FileModules): FileExchange {
  let isSharing = false;

  function writeCacheFile({ fileName, content }: TextFile): string {
    const cacheFile = modules.getCacheFile(fileName);
    cacheFile.write(content);
    return cacheFile.uri;
  }

  return {
    writeCacheFile,
    async shareFile(file) {
      if (isSharing) return;
      isSharing = true;
      try {
        await modules.shareAsync(writeCacheFile(file), { mimeType: file.mimeType, UTI: file.uti });
      } finally {
        isSharing = false;
      }
    },
    async pickFile() {
      // No `type` filter: Android providers report inconsistent MIME types for the same file.
      const { assets } = await modules.getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return undefined;
      const file = modules.getFile(asset.uri);
      return { fileName: asset.name, byteCount: file.size, readText: () => file.text() };
    },
  };
}
