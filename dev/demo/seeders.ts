import type { DemoContext } from './demoContext';
import { seedBills } from './seedBills';
import { seedContacts } from './seedContacts';
import { seedDocuments } from './seedDocuments';
import { seedSops } from './seedSops';
import { seedLedger } from './seedLedger';
import { seedMarkup } from './seedMarkup';
import { seedPhotos } from './seedPhotos';
import { seedTeam } from './seedTeam';
import { seedTasks } from './seedTasks';
import { seedInventory } from './seedInventory';
import { seedIssues } from './seedIssues';
import { seedMaintenance } from './seedMaintenance';
import { seedTodos } from './seedTodos';
import { seedWalkthroughs } from './seedWalkthroughs';

/** Photos come first, because other records link to them. */
// prettier-ignore
export const seeders: ((demo: DemoContext) => Promise<void>)[] = [
  seedPhotos,
  seedMarkup,
  seedTeam,
  seedBills,
  seedLedger,
  seedTasks,
  seedInventory,
  seedContacts,
  seedDocuments,
  seedSops,
  seedIssues,
  seedMaintenance,
  seedTodos,
  seedWalkthroughs,
];
