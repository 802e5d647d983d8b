export interface TextFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

/** Page dimensions in points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfFile {
  fileName: string;
  html: string;
  page: PageLayout;
}

/**
 * Shares content with other apps. Each promise resolves when the share sheet closes: the system does
 * not report whether the user sent the content or cancelled.
 */
export interface Sharing {
  shareMessage(message: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(file: PdfFile): Promise<void>;
  /** Deletes the temporary copies of files that were shared or picked. */
  deleteTemporaryFiles(): Promise<void>;
}
