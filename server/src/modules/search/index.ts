import { searchRoutes } from '@siteroll/core/contracts/search';
import { sql } from 'drizzle-orm';
import { handleRoute, type BaseContext } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { searchRecords } from './searchRecords';

/** The triggers only add words, so those of edited and deleted records remain until this runs. */
export async function deleteUnusedWords({ db }: BaseContext): Promise<void> {
  // With NOT EXISTS, the planner expects an early match and scans the table for each word.
  await db.execute(sql`
    delete from search_words where 0 = (
      select count(*) from search_entries
      where site_id = search_words.site_id and lexemes @@ quote_literal(stem_search_word(word))::tsquery)`);
}

export const searchModule: ServerModule = {
  routes: [handleRoute(searchRoutes.search, searchRecords)],
  jobs: [
    {
      name: 'delete-unused-search-words',
      cron: '25 3 * * *',
      options: { expireInSeconds: 3600 },
      runJob: deleteUnusedWords,
    },
  ],
};
