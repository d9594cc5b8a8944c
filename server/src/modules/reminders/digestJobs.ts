import { DIGEST_HOUR } from '@siteroll/core/contracts/account';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { getClockTimeMs } from '@siteroll/core/dates/wallTime';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import { runInTransaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import type { BaseContext } from '../../http/routeHandler';
import type { Job } from '../../services/jobs/jobQueue';
import { getUser } from '../account/queries';
import { listAttentionItems } from '../home/attention';
import { buildDigestMail } from './digestMail';

const NOON_HOUR = 12;
const MAX_DIGEST_ITEMS = 20;

export const sendDigestJob: Job<{ userId: string }> = {
  name: 'send-digest',
  async runJob(baseContext, { userId }) {
    const context = { ...baseContext, userId };
    const user = await getUser(context);
    if (user.digestTimeZone === null) {
      return;
    }
    const attention = await listAttentionItems(context, MAX_DIGEST_ITEMS);
    if (attention.totalCount > 0) {
      const { mailer, publicUrl } = context.services;
      const today = getCalendarDate(context.now, user.digestTimeZone);
      await mailer.sendMail(
        buildDigestMail(publicUrl, { ...attention, email: user.email, today }),
      );
    }
  },
};

function isDigestTime(now: string, timeZone: string): boolean {
  const hour = millisecondsToHours(getClockTimeMs(Date.parse(now), timeZone));
  return hour >= DIGEST_HOUR && hour < NOON_HOUR;
}

/** The conditional update succeeds once per user and date, however many instances run it. */
function enqueueZoneDigests(
  { services, now }: BaseContext,
  timeZone: string,
): Promise<void> {
  const today = getCalendarDate(now, timeZone);
  return runInTransaction(services.db, async db => {
    const recipients = await db
      .update(users)
      .set({ lastDigestDate: today })
      .where(
        and(
          eq(users.digestTimeZone, timeZone),
          or(isNull(users.lastDigestDate), lt(users.lastDigestDate, today)),
        ),
      )
      .returning({ userId: users.id });
    for (const recipient of recipients) {
      await services.jobs.enqueueJob(db, sendDigestJob, recipient);
    }
  });
}

export const enqueueDigestsJob: Job = {
  name: 'enqueue-digests',
  // Every UTC offset is a multiple of 15 minutes.
  cron: '*/15 * * * *',
  async runJob(context) {
    const zoneRows = await context.db
      .selectDistinct({ timeZone: users.digestTimeZone })
      .from(users);
    for (const { timeZone } of zoneRows) {
      if (timeZone && isDigestTime(context.now, timeZone)) {
        await enqueueZoneDigests(context, timeZone);
      }
    }
  },
};
