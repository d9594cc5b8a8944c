import { z } from 'zod';
import { defineRoute } from '../api/route';
import { calendarDateSchema } from './fields';
import { attentionItemSchema } from './home';

const upcomingItemSchema = attentionItemSchema
  .pick({ type: true, id: true, siteId: true, title: true, unit: true })
  .extend({ dueDate: calendarDateSchema });

export type UpcomingItem = z.infer<typeof upcomingItemSchema>;

export const reminderRoutes = {
  listUpcomingItems: defineRoute({
    method: 'GET',
    path: '/upcoming',
    summary:
      'List what is due in the next 30 days across all sites, earliest first',
    access: 'account',
    response: z.object({ items: z.array(upcomingItemSchema) }),
  }),
};
