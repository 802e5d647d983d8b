export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8, without a leading byte-order mark. */
  readText(): Promise<string>;
}

export interface PickedImage {
  /** A local URI that an `Image` can show. */
  uri: string;
  mimeType: 'image/png' | 'image/jpeg';
  base64: string;
  /** The same bytes, for a multipart upload. */
  blob: Blob;
}

/** The longest side of a picked image in pixels, which keeps any logo under 1 MB. */
export const MAX_IMAGE_SIDE_PX = 480;

/** The system's pickers. Each resolves to null when the user cancels. */
export interface FilePicker {
  pickFile(): Promise<PickedFile | null>;
  /** Picks from the photo library and scales the image down to `MAX_IMAGE_SIDE_PX`. */
  pickImage(): Promise<PickedImage | null>;
}
