import { createFileExchange } from '@/services/files/createFileExchange';
import { createMailer } from '@/services/mail/createMailer';

import { createFakeMailComposer } from '../fakes/fakeMailComposer';

const URI = 'file:///cache/holidays-de-2027.ics';
const MESSAGE = {
  subject: 'Holidays 2027',
  body: 'Attached',
  attachment: {
    fileName: 'holidays-de-2027.ics',
    content: 'BEGIN:VCALENDAR',
    mimeType: 'text/calendar',
    uti: 'com.apple.ical.ics',
  },
};

function createHarness(hasMailAccount) {
  const [onCompose, write, shareAsync] = [jest.fn(), jest.fn(), jest.fn()];
  const fileExchange = createFileExchange({
    getCacheFile: (fileName) => ({ uri: `file:///cache/${fileName}`, write }),
    shareAsync,
  });
  const mailer = createMailer(createFakeMailComposer(hasMailAccount, onCompose), fileExchange);
  return { mailer, onCompose, write, shareAsync };
}

test('writes the file and attaches its URI', async () => {
  const { mailer, onCompose, write, shareAsync } = createHarness(true);
  await mailer.composeMail(MESSAGE);
  expect(write).toHaveBeenCalledWith('BEGIN:VCALENDAR');
  expect(onCompose.mock.calls).toEqual([
    [{ subject: 'Holidays 2027', body: 'Attached', attachments: [URI] }],
  ]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['there is no mail account', false],
  ['the composer rejects', true],
])('opens the share sheet if %s', async (_description, hasMailAccount) => {
  const { mailer, onCompose, shareAsync } = createHarness(hasMailAccount);
  onCompose.mockRejectedValue(new Error('Injected failure'));
  await mailer.composeMail(MESSAGE);
  expect(shareAsync.mock.calls).toEqual([
    [URI, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' }],
  ]);
});

test('ignores a call while the composer is open', async () => {
  const { mailer, onCompose } = createHarness(true);
  await Promise.all([mailer.composeMail(MESSAGE), mailer.composeMail(MESSAGE)]);
  expect(onCompose).toHaveBeenCalledTimes(1);
});

test('rejects if the file cannot be written, and accepts the next call', async () => {
  const { mailer, onCompose, write } = createHarness(true);
  write.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(mailer.composeMail(MESSAGE)).rejects.toThrow('ENOSPC');
  write.mockReset();
  await mailer.composeMail(MESSAGE);
  expect(onCompose).toHaveBeenCalledTimes(1);
});
