import type {
  Segment,
  Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { html } from '@siteroll/core/pdf/html';
import { buildPdfDocument } from '@siteroll/core/pdf/pdfDocument';
import { buildPhotoRow, type EmbeddedPhoto } from '@siteroll/core/pdf/photoRow';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { listSummaryLines } from '@siteroll/core/walkthroughs/summary';
import type { i18n as I18n } from 'i18next';
import {
  formatDayAndTime,
  formatTime,
  formatUnit,
  joinDetails,
} from '../../i18n/formatters';

const css = `
.overline { margin-bottom: 4px; }
.summary { break-inside: auto; }
.summary .multiline { margin-top: 8px; }
.segment-text { font-size: 14px; }
`;

interface WalkthroughDocument {
  site: { name: string; timeZone: string };
  walkthrough: Walkthrough;
  /** The PDF marks a photo that has no entry as not included. */
  imagesByPhotoId: ReadonlyMap<string, EmbeddedPhoto>;
}

export function buildWalkthroughHtml(
  i18n: I18n,
  { site, walkthrough, imagesByPhotoId }: WalkthroughDocument,
): string {
  const t = i18n.getFixedT(null, ['walkthroughs', 'common']);
  const { title, unit, summary, segments, startedAt } = walkthrough;

  function buildSegmentRow({ text, photoId, at }: Segment, index: number) {
    const image = photoId ? imagesByPhotoId.get(photoId) : undefined;
    const heading = joinDetails([
      String(index + 1),
      formatTime(at, site.timeZone),
    ]);
    const omissionNote =
      photoId &&
      !image &&
      html`<p class="caution">${t('pdf.photoOmitted')}</p>`;
    return buildPhotoRow(image ? [image] : [], [
      html`<p class="overline">${heading}</p>`,
      html`<p class="segment-text multiline">${text}</p>`,
      omissionNote,
    ]);
  }

  const byline = joinDetails([
    t('pdf.author', { name: walkthrough.createdByName }),
    t('common:photoCount', { count: listPhotoIds(segments).length }),
  ]);
  const unitLabel = unit && formatUnit(i18n.getFixedT(null, 'site'), unit);
  return buildPdfDocument({
    title,
    css,
    siteName: joinDetails([site.name, unitLabel]),
    dateLabel: formatDayAndTime(startedAt, site.timeZone),
    body: [
      html`<p class="secondary">${byline}</p>`,
      summary &&
        html`<section class="card summary">
          <p class="overline">${t('fields.summary')}</p>
          ${listSummaryLines(summary).map(line => html`<p class="multiline">${line}</p>`)}
        </section>`,
      segments.map(buildSegmentRow),
    ],
  });
}
