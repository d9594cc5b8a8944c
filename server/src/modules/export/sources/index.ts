import type { ExportSource } from '../exportContext';
import { assistantSource } from './assistant';
import { billSource } from './bills';
import { contactSource } from './contacts';
import { documentSource } from './documents';
import { inventorySource } from './inventory';
import { issueSource } from './issues';
import { ledgerSource } from './ledger';
import { maintenanceSource } from './maintenance';
import { photoSource } from './photos';
import { siteSource } from './site';
import { sopSource } from './sops';
import { taskSource } from './tasks';
import { todoSource } from './todos';
import { walkthroughSource } from './walkthroughs';

/** Photos come last, so they include every photo that an earlier entry refers to. */
export const exportSources: readonly ExportSource[] = [
  siteSource,
  taskSource,
  issueSource,
  maintenanceSource,
  inventorySource,
  todoSource,
  assistantSource,
  contactSource,
  sopSource,
  billSource,
  ledgerSource,
  walkthroughSource,
  documentSource,
  photoSource,
];
