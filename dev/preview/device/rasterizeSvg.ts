import type { ImageSize } from '@siteroll/core/images/imageSize';
import { fromByteArray } from 'base64-js';
import type { RefObject } from 'react';
import type { Svg } from 'react-native-svg';
import { loadFontFiles } from './fonts';

/** The web build of `Svg`, which the package's types do not describe. */
type WebSvg = Svg & { elementRef: RefObject<SVGSVGElement> };

async function createFontStyle(): Promise<SVGStyleElement> {
  const style = document.createElementNS('http://www.w3.org/2000/svg', 'style');
  style.append('text { font-synthesis: none; }');
  for (const { family, content } of await loadFontFiles()) {
    const base64 = fromByteArray(new Uint8Array(content));
    style.append(
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`,
    );
  }
  return style;
}

/** Embeds the app's fonts, which `Svg.toDataURL` loses: an SVG image cannot use the fonts of its page. */
export async function rasterizeSvg(
  svg: Svg,
  size: ImageSize,
): Promise<HTMLImageElement> {
  const element = document.importNode((svg as WebSvg).elementRef.current, true);
  element.removeAttribute('style');
  element.setAttribute('width', String(size.width));
  element.setAttribute('height', String(size.height));
  if (element.querySelector('text')) {
    element.prepend(await createFontStyle());
  }
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(element))}`;
  await image.decode();
  return image;
}
