import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentPreviewProps } from '@/ports/nativeViews';

/** The URL under which iOS loads inline HTML. */
const DOCUMENT_URL = 'about:blank';

/** Shows generated HTML that contains users' text, so it runs no script and follows no link. */
export function DocumentPreview({ html, accessibilityLabel }: DocumentPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // The library opens a URL outside the whitelist in the browser without asking the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      cacheEnabled={false}
      // The preview matches the PDF, which does not follow the system's text size.
      textZoom={100}
    />
  );
}
