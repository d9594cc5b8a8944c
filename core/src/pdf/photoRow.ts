import type { ImageSize } from '../images/imageSize';
import { html, type HtmlValue, type SafeHtml } from './html';

export interface EmbeddedPhoto extends ImageSize {
  dataUri: string;
}

/** Places `photos` to the left of `content`, on one page. With no photo, `content` takes the full width. */
export function buildPhotoRow(
  photos: EmbeddedPhoto[],
  content: HtmlValue,
): SafeHtml {
  const images = photos.map(
    photo => html`<img src="${photo.dataUri}" alt="" />`,
  );
  return html`<section class="photo-row">
    <div class="photo-row-columns">
      ${images.length > 0 && html`<div class="photo-row-images">${images}</div>`}
      <div class="photo-row-content">${content}</div>
    </div>
  </section>`;
}
