import { accountModule } from './account';
import { assistantModule } from './assistant';
import { authModule } from './auth';
import { billsModule } from './bills';
import { contactsModule } from './contacts';
import { documentsModule } from './documents';
import { draftsModule } from './drafts';
import { exportModule } from './export';
import { homeModule } from './home';
import { inventoryModule } from './inventory';
import { issuesModule } from './issues';
import { ledgerModule } from './ledger';
import { maintenanceModule } from './maintenance';
import { photosModule } from './photos';
import { remindersModule } from './reminders';
import { searchModule } from './search';
import type { ServerModule } from './serverModule';
import { sitesModule } from './sites';
import { sopsModule } from './sops';
import { subscriptionsModule } from './subscriptions';
import { systemModule } from './system';
import { tasksModule } from './tasks';
import { teamModule } from './team';
import { todosModule } from './todos';
import { walkthroughsModule } from './walkthroughs';

export const serverModules: readonly ServerModule[] = [
  assistantModule,
  authModule,
  billsModule,
  draftsModule,
  homeModule,
  accountModule,
  exportModule,
  remindersModule,
  ledgerModule,
  photosModule,
  searchModule,
  sitesModule,
  subscriptionsModule,
  systemModule,
  tasksModule,
  teamModule,
  inventoryModule,
  contactsModule,
  documentsModule,
  sopsModule,
  maintenanceModule,
  todosModule,
  issuesModule,
  walkthroughsModule,
];
