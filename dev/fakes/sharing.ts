import type { PdfFile, Sharing, TextFile } from '@/ports/sharing';

import { createMemoryCell, type StateCell } from './stateCell';

export type SharedItem =
  | { kind: 'message'; message: string }
  | ({ kind: 'textFile' } & TextFile)
  | ({ kind: 'pdf' } & PdfFile);

export interface FakeSharing extends Sharing {
  lastItem: StateCell<SharedItem | null>;
}

export function createFakeSharing(): FakeSharing {
  const lastItem = createMemoryCell<SharedItem | null>(null);
  return {
    lastItem,
    shareMessage: async (message) => lastItem.set({ kind: 'message', message }),
    shareTextFile: async (file) => lastItem.set({ kind: 'textFile', ...file }),
    sharePdf: async (file) => lastItem.set({ kind: 'pdf', ...file }),
    deleteTemporaryFiles: async () => lastItem.set(null),
  };
}
