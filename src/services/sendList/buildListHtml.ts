import {
  countDaysLate,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { html, type SafeHtml } from '@siteroll/core/pdf/html';
import { buildPdfDocument } from '@siteroll/core/pdf/pdfDocument';
import { buildPhotoRow, type EmbeddedPhoto } from '@siteroll/core/pdf/photoRow';
import type { i18n as I18n } from 'i18next';
import { formatDay, joinDetails } from '../../i18n/formatters';
import { formatDueDate, formatLocation } from './buildMessage';
import type { SendList, SendListEntry } from './buildSendList';

const css = '.description { margin-top: 8px; } .overline { margin-top: 8px; }';

function buildTaskDetails(
  i18n: I18n,
  { number, task }: SendListEntry,
  today: CalendarDate,
): SafeHtml {
  const t = i18n.getFixedT(null, ['sendList', 'tasks']);
  const subtitle = joinDetails([
    formatLocation(i18n, task),
    t(`tasks:categories.${task.category}`),
  ]);
  const stateClass = task.state === 'on_hold' ? 'caution' : '';
  const dueClass = countDaysLate(task.dueDate, today) > 0 ? 'danger' : '';
  const dueLabel = formatDueDate(i18n, task, today);
  const reporterLabel =
    task.reporter && t('pdf.reporter', { name: task.reporter });
  return html`<h3>${number}. ${task.title}</h3>
    <p class="secondary">${subtitle}</p>
    <p>
      <span class="${stateClass}">${t(`tasks:states.${task.state}`)}</span>
      ${dueLabel && html`· <span class="${dueClass}">${dueLabel}</span>`}
    </p>
    ${reporterLabel && html`<p class="secondary">${reporterLabel}</p>`}
    ${task.description && html`<p class="description multiline">${task.description}</p>`}`;
}

/** One row for each photo, beside its task. `note` is printed above the list. */
export function buildListHtml(
  i18n: I18n,
  list: SendList,
  photosById: ReadonlyMap<string, EmbeddedPhoto>,
  note: string,
): string {
  const t = i18n.getFixedT(null, 'sendList');

  function buildRows(entry: SendListEntry): SafeHtml[] {
    const details = buildTaskDetails(i18n, entry, list.today);
    if (entry.attachments.length === 0) {
      return [buildPhotoRow([], details)];
    }
    const repeatedTitle = html`<h3 class="secondary">
      ${entry.number}. ${entry.task.title}
    </h3>`;
    return entry.attachments.map(({ id, number }, index) => {
      const photo = photosById.get(id);
      if (!photo) {
        throw new Error(`photosById has no entry for photo ${id}`);
      }
      return buildPhotoRow(
        [photo],
        [
          index === 0 ? details : repeatedTitle,
          html`<p class="overline">${t('pdf.photo', { number })}</p>`,
        ],
      );
    });
  }

  return buildPdfDocument({
    title: t('pdf.title', { name: list.recipientName }),
    siteName: list.siteName,
    dateLabel: formatDay(list.today),
    body: [
      list.isPartial && html`<p class="card caution">${t('pdf.partial')}</p>`,
      note && html`<p class="card multiline">${note}</p>`,
      ...list.entries.flatMap(buildRows),
    ],
    css,
  });
}
