import { html } from '@siteroll/core/pdf/html';
import { buildPdfDocument } from '@siteroll/core/pdf/pdfDocument';

describe('html', () => {
  it('escapes markup and quotes in a value', () => {
    expect(html`${'<b x="1">&\''}`.markup).toBe(
      '&lt;b x=&quot;1&quot;&gt;&amp;&#39;',
    );
  });

  it('does not escape a nested template again', () => {
    expect(html`${html`<b>${'&'}</b>`}`.markup).toBe('<b>&amp;</b>');
  });

  it('escapes and joins the items of an array', () => {
    expect(html`${['<', [1, '>']]}`.markup).toBe('&lt;1&gt;');
  });

  it('omits null, undefined and false, but not 0', () => {
    expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
  });
});

it('buildPdfDocument keeps markup in every field as text', () => {
  const text = '</title><script>alert(1)</script>';
  const markup = buildPdfDocument({
    title: text,
    siteName: text,
    dateLabel: text,
    body: text,
  });
  expect(markup).not.toContain('<script');
});
