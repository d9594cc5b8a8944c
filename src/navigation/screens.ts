import { assistantScreens } from '../screens/assistant/screens';
import { authScreens } from '../screens/auth/screens';
import { draftScreens } from '../screens/drafts/screens';
import { exportScreens } from '../screens/export/screens';
import { guideScreens } from '../screens/guide/screens';
import { settingsScreens } from '../screens/settings/screens';
import { homeScreens } from '../screens/home/screens';
import { inventoryScreens } from '../screens/inventory/screens';
import { contactScreens } from '../screens/contacts/screens';
import { documentScreens } from '../screens/documents/screens';
import { sopScreens } from '../screens/sops/screens';
import { ledgerScreens } from '../screens/ledger/screens';
import { issueScreens } from '../screens/issues/screens';
import { maintenanceScreens } from '../screens/maintenance/screens';
import { redactionScreens } from '../screens/redaction/screens';
import { searchScreens } from '../screens/search/screens';
import { taskScreens } from '../screens/tasks/screens';
import { todoScreens } from '../screens/todos/screens';
import { photoScreens } from '../screens/photos/screens';
import { siteScreens } from '../screens/sites/screens';
import { subscriptionScreens } from '../screens/subscription/screens';
import { teamScreens } from '../screens/team/screens';
import { billScreens } from '../screens/bills/screens';
import { compareScreens } from '../screens/compare/screens';
import { markupScreens } from '../screens/markup/screens';
import { photoReportScreens } from '../screens/photoReport/screens';
import { outboxScreens } from '../screens/outbox/screens';
import type { ScreenDefinition } from './defineScreen';
import { walkthroughScreens } from '../screens/walkthroughs/screens';

// prettier-ignore
export const screens: ScreenDefinition[] = [
  ...authScreens,
  ...siteScreens,
  ...subscriptionScreens,
  ...teamScreens,
  ...homeScreens,
  ...searchScreens,
  ...assistantScreens,
  ...draftScreens,
  ...photoScreens,
  ...markupScreens,
  ...compareScreens,
  ...photoReportScreens,
  ...outboxScreens,
  ...settingsScreens,
  ...guideScreens,
  ...exportScreens,
  ...taskScreens,
  ...redactionScreens,
  ...inventoryScreens,
  ...contactScreens,
  ...documentScreens,
  ...sopScreens,
  ...ledgerScreens,
  ...issueScreens,
  ...maintenanceScreens,
  ...todoScreens,
  ...billScreens,
  ...walkthroughScreens,
];
