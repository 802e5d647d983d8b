import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

function createPickerResult(content: string | Uint8Array) {
  const file = new File(Paths.cache, 'picked');
  file.write(content);
  const asset = { uri: file.uri, name: 'picked', lastModified: 0, width: 0, height: 0 };
  return { canceled: false as const, assets: [asset] };
}

test('resolves to null when a picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect([await filePicker.pickFile(), await filePicker.pickImage()]).toEqual([null, null]);
});

test('reads UTF-8 text without its byte-order mark', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(createPickerResult('\uFEFFMuñoz'));

  const file = await filePicker.pickFile();

  expect(await file?.readText()).toBe('Muñoz');
});

test('rejects bytes that are not UTF-8', async () => {
  const bytes = Uint8Array.from(Buffer.from('Muñoz', 'latin1'));
  jest.mocked(getDocumentAsync).mockResolvedValue(createPickerResult(bytes));

  const file = await filePicker.pickFile();

  await expect(file?.readText()).rejects.toThrow();
});

test.each([
  [4000, 3000, [{ width: 480 }]],
  [3000, 4000, [{ height: 480 }]],
  [480, 200, []],
])('resizes an image of %i by %i with %j', async (width, height, expectedSizes) => {
  const result = createPickerResult('image');
  const resize = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync: async () => result.assets[0] });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, renderAsync } as never);

  await filePicker.pickImage();

  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});
