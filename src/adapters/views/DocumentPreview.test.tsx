import { render, screen } from '@testing-library/react-native';

import { DocumentPreview } from './DocumentPreview';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

function renderWebView() {
  render(<DocumentPreview html="<p>Invoice</p>" accessibilityLabel="Preview" />);
  return screen.getByLabelText('Preview');
}

test('disables JavaScript', () => {
  expect(renderWebView()).toHaveProp('javaScriptEnabled', false);
});

test.each([
  ['about:blank', true],
  ['https://example.com', false],
])('onShouldStartLoadWithRequest for %s returns %s', (url, isAllowed) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
