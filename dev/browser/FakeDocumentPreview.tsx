import type { ReactElement } from 'react';

import type { DocumentPreviewProps } from '@/ports/nativeViews';

export function FakeDocumentPreview({
  html,
  accessibilityLabel,
}: DocumentPreviewProps): ReactElement {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      style={{ flex: 1, width: '100%', border: 0, background: 'white', colorScheme: 'light' }}
    />
  );
}
