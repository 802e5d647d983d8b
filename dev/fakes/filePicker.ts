import type { FilePicker, PickedFile, PickedImage } from '@/ports/files';

import { createMemoryCell, type StateCell } from './stateCell';

/** Each picker returns its cell's value; null simulates a cancelled picker. */
export interface FakeFilePicker extends FilePicker {
  file: StateCell<PickedFile | null>;
  image: StateCell<PickedImage | null>;
}

export function createFakeFilePicker(): FakeFilePicker {
  const file = createMemoryCell<PickedFile | null>(null);
  const image = createMemoryCell<PickedImage | null>(null);
  return { file, image, pickFile: async () => file.get(), pickImage: async () => image.get() };
}
