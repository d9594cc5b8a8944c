import type { Photo } from '@siteroll/core/contracts/photos';
import type { Site } from '@siteroll/core/contracts/sites';
import {
  getCalendarDate,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { html, type HtmlValue, type SafeHtml } from '@siteroll/core/pdf/html';
import { buildPdfDocument } from '@siteroll/core/pdf/pdfDocument';
import type { EmbeddedPhoto } from '@siteroll/core/pdf/photoRow';
import type { i18n as I18n } from 'i18next';
import { formatShortDay, formatUnit } from '../../i18n/formatters';
import {
  buildPairEntry,
  buildPhotoEntry,
  type ReportContext,
} from './photoHtml';
import { reportCss } from './reportCss';
import { buildReportOutline, sortChronologically } from './reportOutline';

export interface ReportItem {
  photo: Photo;
  /** Null lists the photo without its image. */
  image: EmbeddedPhoto | null;
}

export interface Report {
  site: Pick<Site, 'name' | 'timeZone'>;
  authorName: string;
  today: CalendarDate;
  items: ReportItem[];
  isPair: boolean;
}

/** "Oct 2, 2026 – Jan 7, 2027", or one day. */
export function formatPeriod(
  photos: readonly Photo[],
  timeZone: string,
): string {
  const days = sortChronologically(photos).map(({ takenAt }) =>
    formatShortDay(getCalendarDate(takenAt, timeZone)),
  );
  return [...new Set([days[0], days.at(-1)])].join(' – ');
}

function buildSummary(
  { t, timeZone, formatUnitName }: ReportContext,
  { items, authorName }: Report,
): SafeHtml {
  const photos = items.map(item => item.photo);
  const missingCount = items.filter(item => !item.image).length;
  const unitNames = new Set(photos.map(photo => formatUnitName(photo.unit)));
  const countLabel =
    missingCount > 0
      ? t('pdf.countWithMissing', { photoCount: photos.length, missingCount })
      : photos.length;
  const entries = [
    [t('pdf.location'), [...unitNames].sort().join(', ')],
    [t('pdf.period'), formatPeriod(photos, timeZone)],
    [t('pdf.photos'), countLabel],
    [t('pdf.author'), authorName],
  ].map(
    ([label, value]) =>
      html`<div>
        <dt class="overline">${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="card summary">${entries}</dl>`;
}

function buildSection(title: string, entries: SafeHtml[]): HtmlValue {
  return entries.length > 0 && [html`<h2>${title}</h2>`, entries];
}

function buildNotes({ t, timeZone }: ReportContext): SafeHtml {
  return html`<section class="card notes">
    <h3>${t('pdf.notes.title')}</h3>
    <p>${t('pdf.notes.times', { timeZone: timeZone.replaceAll('_', ' ') })}</p>
    <p>${t('pdf.notes.fingerprint')}</p>
  </section>`;
}

export function buildReportHtml(i18n: I18n, report: Report): string {
  const { site, today, items, isPair } = report;
  const t = i18n.getFixedT(null, ['photoReport', 'compare'] as const);
  const { pairs, unpairedPhotos, numbersById } = buildReportOutline(
    items.map(item => item.photo),
    isPair,
  );
  const context: ReportContext = {
    t,
    numbersById,
    timeZone: site.timeZone,
    imagesById: new Map(items.map(({ photo, image }) => [photo.id, image])),
    formatUnitName: unit => formatUnit(i18n.getFixedT(null, 'site'), unit),
  };
  return buildPdfDocument({
    title: t('title'),
    siteName: site.name,
    dateLabel: formatShortDay(today),
    css: reportCss,
    body: [
      buildSummary(context, report),
      buildSection(
        t('pdf.pairs'),
        pairs.map(pair => buildPairEntry(context, pair)),
      ),
      buildSection(
        t(pairs.length > 0 ? 'pdf.otherPhotos' : 'pdf.photos'),
        unpairedPhotos.map(photo => buildPhotoEntry(context, photo)),
      ),
      buildNotes(context),
    ],
  });
}
