import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PdfFile, Sharing, TextFile } from '@/ports/sharing';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** The app's own directory and those in which the print and picker libraries write copies. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Print',
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

// The file outlives the share sheet, because an Android app may read it after the sheet has closed.
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  // `fileName` can contain a client's name, and it becomes part of a path and of a file URI.
  return new File(directory, fileName.replace(/[/\\:*?"<>|#%[\]^`{}]/g, '-'));
}

async function shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = prepareExportFile(fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf({ fileName, html, page }: PdfFile): Promise<void> {
  const { width, height, margin } = page;
  // Android ignores `margins` and reads the document's `@page` rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Android's default `textZoom` follows the system font scale, which would overflow the pages.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

export const sharing: Sharing = {
  async shareMessage(message) {
    await Share.share({ message });
  },
  shareTextFile,
  sharePdf,
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
