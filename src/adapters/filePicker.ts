import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import {
  type FilePicker,
  MAX_IMAGE_SIDE_PX,
  type PickedFile,
  type PickedImage,
} from '@/ports/files';

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and cloud apps label a JSON file as text or as a binary stream.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes()),
  };
}

async function pickImage(): Promise<PickedImage | null> {
  // The system's photo picker runs in its own process and needs no permission.
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  const manipulator = ImageManipulator.manipulate(asset.uri);
  // The picker's dimensions can be 0, so they are read from the decoded image.
  const { width, height } = await manipulator.renderAsync();
  if (Math.max(width, height) > MAX_IMAGE_SIDE_PX) {
    manipulator.resize(
      width > height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX },
    );
  }
  // PNG keeps a logo's transparency. Encoding also drops the photo's metadata, such as its location.
  const { uri } = await (await manipulator.renderAsync()).saveAsync({ format: SaveFormat.PNG });
  const file = new File(uri);
  return { uri, mimeType: 'image/png', base64: await file.base64(), blob: file };
}

export const filePicker: FilePicker = { pickFile, pickImage };
