import { createFileExchange } from '@/services/files/createFileExchange';

const CACHE_DIRECTORY_URI = 'file:///cache/';

interface DownloadedFile {
  fileName: string;
  content: string;
}

function chooseBrowserFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** The share sheet downloads the file, and the document picker is the browser's file chooser. */
export function createPreviewFiles() {
  const cacheFileContents = new Map<string, string>();
  const sharedFiles: DownloadedFile[] = [];
  let pickedFile = new Blob();

  function downloadCacheFile(uri: string): DownloadedFile {
    const content = cacheFileContents.get(uri);
    if (content === undefined) throw new Error(`No file exists at uri "${uri}"`);
    const fileName = uri.slice(CACHE_DIRECTORY_URI.length);
    const href = URL.createObjectURL(new Blob([content]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return { fileName, content };
  }

  const fileExchange = createFileExchange({
    getCacheFile(fileName) {
      const uri = CACHE_DIRECTORY_URI + fileName;
      return { uri, write: (content) => void cacheFileContents.set(uri, content) };
    },
    getFile: () => pickedFile,
    shareAsync: (uri) => Promise.resolve(void sharedFiles.push(downloadCacheFile(uri))),
    async getDocumentAsync() {
      const file = await chooseBrowserFile();
      if (!file) return { canceled: true, assets: null };
      pickedFile = file;
      const { name, lastModified } = file;
      return { canceled: false, assets: [{ name, lastModified, uri: CACHE_DIRECTORY_URI + name }] };
    },
  });
  return { fileExchange, downloadCacheFile, controls: { getSharedFiles: () => sharedFiles } };
}

export type PreviewFiles = ReturnType<typeof createPreviewFiles>;
