import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileExchange } from '@/services/files/createDeviceFileExchange';

// expo-file-system runs on the in-memory native mock that the package ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = {
  fileName: 'notes.json',
  content: '"Grüße"',
  mimeType: 'application/json',
  uti: 'public.json',
};

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
});

it('overwrites the cache file and shares it with its types', async () => {
  const fileExchange = createDeviceFileExchange();
  fileExchange.writeCacheFile({ ...TEXT_FILE, content: 'An earlier and longer export' });
  await fileExchange.shareFile(TEXT_FILE);
  const cacheFile = new File(Paths.cache, 'notes.json');
  expect(await cacheFile.text()).toBe(TEXT_FILE.content);
  expect(shareAsync).toHaveBeenCalledWith(cacheFile.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('ignores a second call while the share sheet is open', async () => {
  const { shareFile } = createDeviceFileExchange();
  await Promise.all([shareFile(TEXT_FILE), shareFile(TEXT_FILE)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('shares again after a failure', async () => {
  const { shareFile } = createDeviceFileExchange();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));
  await expect(shareFile(TEXT_FILE)).rejects.toThrow('Sharing failed');
  await shareFile(TEXT_FILE);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('returns the name, size in bytes and text of a picked file', async () => {
  const { pickFile, writeCacheFile } = createDeviceFileExchange();
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'My backup.json', uri: writeCacheFile(TEXT_FILE), lastModified: 0 }],
  });
  const file = await pickFile();
  expect(file).toMatchObject({ fileName: 'My backup.json', byteCount: 9 });
  expect(await file?.readText()).toBe(TEXT_FILE.content);
});

it('returns undefined if the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceFileExchange().pickFile()).toBeUndefined();
});
