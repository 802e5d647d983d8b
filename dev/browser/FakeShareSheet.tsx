import type { ReactElement } from 'react';

import { Card, ListGroup, ListRow, Sheet, Text } from '@/components';
import type { PdfFile, TextFile } from '@/ports/sharing';
import { useCell } from '@dev/useCell';

import { device } from './browserApp';

function downloadFile({ fileName, mimeType, text }: TextFile): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

function printDocument({ html }: PdfFile): void {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  const printWindow = window.open(url);
  printWindow?.addEventListener('load', () => printWindow.print());
}

export function FakeShareSheet(): ReactElement | null {
  const item = useCell(device.sharing.lastItem);
  if (!item) return null;
  return (
    <Sheet visible title="Share sheet" onClose={() => device.sharing.lastItem.set(null)}>
      {item.kind === 'message' ? (
        <Card>
          <Text selectable>{item.message}</Text>
        </Card>
      ) : (
        <ListGroup>
          <ListRow
            icon="document-text"
            title={item.fileName}
            subtitle={item.kind === 'pdf' ? 'Print or save as PDF' : 'Download'}
            onPress={() => (item.kind === 'pdf' ? printDocument(item) : downloadFile(item))}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
