import { brandColors, brandName, buildMarkSvg } from '../brand/mark';
import { baseCss } from './baseCss';
import { html, SafeHtml, type HtmlValue } from './html';

export interface PdfDocumentOptions {
  title: string;
  siteName: string;
  /** The date of the document, formatted for its reader. */
  dateLabel: string;
  body: HtmlValue;
  /** Rules added to `baseCss`. They are not escaped, so they must hold no user text. */
  css?: string;
}

const markSvg = new SafeHtml(
  buildMarkSvg({
    size: 28,
    color: brandColors.white,
    backgroundColor: brandColors.green,
    cornerRatio: 0.24,
    scale: 0.68,
  }),
);

/** A complete HTML document with the Siteroll header, which can load no script or remote resource. */
export function buildPdfDocument({
  title,
  siteName,
  dateLabel,
  body,
  css = '',
}: PdfDocumentOptions): string {
  const styleElement = new SafeHtml(`<style>${baseCss}${css}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <header class="document-header">
          <div class="brand-row">
            ${markSvg}
            <span class="brand-name">${brandName}</span>
            <span class="secondary">${dateLabel}</span>
          </div>
          <h1>${title}</h1>
          <p class="site-name">${siteName}</p>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
