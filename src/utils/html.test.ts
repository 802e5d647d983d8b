import { html } from './html';

describe('html', () => {
  it('escapes markup characters and quotes in a value', () => {
    expect(String(html`${`<&>"'`}`)).toBe('&#60;&#38;&#62;&#34;&#39;');
  });

  it('escapes a value in a nested template once', () => {
    expect(String(html`<p>${[html`<b>${'A&B'}</b>`, '<']}</p>`)).toBe('<p><b>A&#38;B</b>&#60;</p>');
  });

  it('renders 0 but not null or false', () => {
    expect(String(html`${null}${0}${false}`)).toBe('0');
  });
});
