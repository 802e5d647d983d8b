import { type FilePicker, MAX_IMAGE_SIDE_PX, type PickedImage } from '@/ports/files';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Rejects invalid UTF-8 as the phone does; `file.text()` would replace the bytes silently. */
async function readUtf8Text(file: File): Promise<string> {
  return new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
}

async function scaleImage(file: File): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const uri = canvas.toDataURL('image/png');
  const blob = await (await fetch(uri)).blob();
  return { uri, blob, mimeType: 'image/png', base64: uri.slice(uri.indexOf(',') + 1) };
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile('*/*');
    return file && { name: file.name, sizeBytes: file.size, readText: () => readUtf8Text(file) };
  },
  async pickImage() {
    const file = await chooseFile('image/*');
    return file && scaleImage(file);
  },
};
