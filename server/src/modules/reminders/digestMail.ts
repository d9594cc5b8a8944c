import type { AttentionItem } from '@siteroll/core/contracts/home';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Mail } from '../../services/mail/mailer';
import { buildMail } from '../../services/mail/mailTemplate';

interface Digest {
  email: string;
  today: CalendarDate;
  items: AttentionItem[];
  totalCount: number;
}

function formatDay(date: CalendarDate): string {
  return format(parseISO(date), 'EEE, MMM d');
}

function describeDueDate(
  { dueDate, daysLate }: AttentionItem,
  today: CalendarDate,
): string | null {
  if (dueDate === null) {
    return null;
  }
  if (daysLate > 0) {
    return daysLate === 1 ? '1 day late' : `${daysLate} days late`;
  }
  return dueDate === today ? 'Due today' : `Due ${formatDay(dueDate)}`;
}

export function buildDigestMail(
  publicUrl: string,
  { email, today, items, totalCount }: Digest,
): Mail {
  return buildMail(publicUrl, {
    to: email,
    subject: `What needs you on ${formatDay(today)}`,
    heading:
      totalCount === 1
        ? '1 thing needs you'
        : `${totalCount.toLocaleString('en-US')} things need you`,
    paragraphs:
      totalCount > items.length
        ? [
            `These are the ${items.length} most urgent. Open Siteroll for the rest.`,
          ]
        : [],
    listItems: items.map(item => ({
      title: item.title,
      detail: [item.siteName, item.unit, describeDueDate(item, today)]
        .filter(Boolean)
        .join(' · '),
    })),
    footnote:
      'You asked for this e-mail. To stop it, open Siteroll and go to Settings, then Reminders.',
  });
}
