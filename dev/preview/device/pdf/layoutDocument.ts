import { pageLayout } from '@siteroll/core/pdf/pageLayout';
import type { FontFile } from '../fonts';

export const POINTS_PER_PIXEL = 72 / 96;

const { width, height, margin } = pageLayout;

// Each CSS column is one page, so the browser itself applies `break-inside` and `break-after`.
// Kerning and glyph substitution are off because pdf-lib draws text without them.
const paginationCss = `
html { overflow: hidden; }
body {
  width: ${width - 2 * margin}pt;
  height: ${height - 2 * margin}pt;
  margin: ${margin}pt;
  column-width: ${width - 2 * margin}pt;
  column-gap: ${2 * margin}pt;
  column-fill: auto;
}
* {
  font-family: Inter !important;
  font-kerning: none !important;
  font-variant: none !important;
  text-rendering: geometricPrecision;
}`;

function convertPageBreaksToColumnBreaks(body: HTMLElement) {
  for (const element of body.querySelectorAll<HTMLElement>('*')) {
    const computedStyle = getComputedStyle(element);
    for (const property of ['breakBefore', 'breakAfter'] as const) {
      if (computedStyle[property] === 'page') {
        element.style[property] = 'column';
      }
    }
  }
}

/** Lays `html` out in `frame` as pages side by side, and returns its body. */
export async function layoutDocument(
  frame: HTMLIFrameElement,
  html: string,
  fontFiles: FontFile[],
): Promise<HTMLElement> {
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position: fixed; top: 0; visibility: hidden; width: ${width}pt; height: ${height}pt`;
  frame.srcdoc = html;
  await new Promise(resolve => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  const { head, body, fonts } = frame.contentDocument!;
  head.insertAdjacentHTML('beforeend', `<style>${paginationCss}</style>`);
  for (const { weight, content } of fontFiles) {
    fonts.add(
      await new FontFace('Inter', content, { weight: String(weight) }).load(),
    );
  }
  convertPageBreaksToColumnBreaks(body);
  return body;
}
