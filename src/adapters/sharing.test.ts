import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PAGE = { width: 612, height: 792, margin: 36 };

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

async function sharePdf(html: string) {
  const printedFile = new File(Paths.cache, 'random-name.pdf');
  printedFile.write(html);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
  await sharing.sharePdf({ fileName: 'Invoice.pdf', html, page: PAGE });
}

test('shares the latest PDF under its fileName', async () => {
  await sharePdf('first');
  await sharePdf('second');

  expect(getSharedFile().name).toBe('Invoice.pdf');
  expect(await getSharedFile().text()).toBe('second');
});

test('prints a PDF with textZoom 100', async () => {
  await sharePdf('invoice');

  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject({ textZoom: 100 });
});

test('replaces path separators in fileName', async () => {
  await sharing.shareTextFile({ fileName: 'Lee/Ortiz.csv', mimeType: 'text/csv', text: 'a,b' });

  expect(getSharedFile().name).toBe('Lee-Ortiz.csv');
});

test('deleteTemporaryFiles deletes a shared file', async () => {
  await sharing.shareTextFile({ fileName: 'Hours.csv', mimeType: 'text/csv', text: 'a,b' });
  expect(getSharedFile().exists).toBe(true);

  await sharing.deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});
