import type { Photo } from '@siteroll/core/contracts/photos';
import { html, type HtmlValue, type SafeHtml } from '@siteroll/core/pdf/html';
import { buildPhotoRow, type EmbeddedPhoto } from '@siteroll/core/pdf/photoRow';
import type { TFunction } from 'i18next';
import { formatDayAndTime, joinDetails } from '../../i18n/formatters';
import {
  countDaysApart,
  pairSides,
  type PhotoPair,
} from '../compare/photoPair';

export interface ReportContext {
  t: TFunction<['photoReport', 'compare']>;
  timeZone: string;
  numbersById: Map<string, number>;
  /** Null for a photo that is listed without its image. */
  imagesById: Map<string, EmbeddedPhoto | null>;
  formatUnitName(unit: string | null): string;
}

const FINGERPRINT_LINE_PATTERN = /.{32}/g;

function buildFact(label: string, value: HtmlValue): SafeHtml {
  return html`<dt>${label}</dt>
    <dd>${value}</dd>`;
}

function buildFacts({ t, timeZone }: ReportContext, photo: Photo): SafeHtml {
  const fingerprintLines = photo.sha256.match(FINGERPRINT_LINE_PATTERN);
  const isUploaded = fingerprintLines !== null;
  const takenAt = photo.hasCaptureTime
    ? formatDayAndTime(photo.takenAt, timeZone)
    : html`<span class="caution">${t('pdf.noCaptureTime')}</span>`;
  const uploadedAt = isUploaded
    ? formatDayAndTime(photo.uploadedAt, timeZone)
    : html`<span class="caution">${t('pdf.notUploaded')}</span>`;
  const facts = [
    buildFact(t('pdf.taken'), takenAt),
    buildFact(t('pdf.uploaded'), uploadedAt),
    buildFact(t('pdf.uploader'), photo.uploaderName),
    isUploaded &&
      buildFact(
        t('pdf.fingerprint'),
        fingerprintLines.map(
          line => html`<span class="fingerprint">${line}</span>`,
        ),
      ),
  ];
  return html`<dl class="facts">${facts}</dl>`;
}

/** Discloses what has been drawn on the image. */
function describeEdits(
  { t, numbersById }: ReportContext,
  photo: Photo,
): string {
  const number = photo.originalId && numbersById.get(photo.originalId);
  return joinDetails([
    photo.isMarkup &&
      (number ? t('pdf.markupOf', { number }) : t('pdf.markup')),
    photo.redacted && t('pdf.redacted'),
  ]);
}

function buildDetails(context: ReportContext, photo: Photo): SafeHtml {
  const { t, numbersById, imagesById, formatUnitName } = context;
  const number = numbersById.get(photo.id);
  const heading = joinDetails([
    number !== undefined && t('pdf.photoNumber', { number }),
    photo.unit && formatUnitName(photo.unit),
  ]);
  return html`<div>
    <h3>${heading}</h3>
    <p class="multiline">${photo.caption}</p>
    <p class="caution">${describeEdits(context, photo)}</p>
    ${!imagesById.get(photo.id) && html`<p class="danger">${t('pdf.missingImage')}</p>`}
    ${buildFacts(context, photo)}
  </div>`;
}

export function buildPhotoEntry(
  context: ReportContext,
  photo: Photo,
): SafeHtml {
  const image = context.imagesById.get(photo.id);
  return buildPhotoRow(image ? [image] : [], buildDetails(context, photo));
}

export function buildPairEntry(
  context: ReportContext,
  pair: PhotoPair,
): SafeHtml {
  const { t, timeZone, imagesById } = context;
  const figures = pairSides.map(side => {
    const image = imagesById.get(pair[side].id);
    return html`<div>
      <p class="overline">${t(`compare:sides.${side}`)}</p>
      ${image && html`<img src="${image.dataUri}" alt="" />`}
    </div>`;
  });
  const details = pairSides.map(side => buildDetails(context, pair[side]));
  return html`<section class="pair">
    <h3>
      ${t('compare:daysApart', { count: countDaysApart(pair, timeZone) })}
    </h3>
    <div class="pair-columns">${figures}${details}</div>
  </section>`;
}
