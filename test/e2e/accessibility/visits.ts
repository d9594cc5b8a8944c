import { getButton } from '../helpers/app';
import { installSpeechRecognition } from '../helpers/speech';
import { getPhotoTiles } from '../helpers/photos';
import { OCR_TIMEOUT_MS } from '../helpers/redaction';
import {
  chooseFiles,
  fillField,
  pressRadio,
  pressTile,
  returnHome,
  type Step,
  type Visit,
} from './steps';

const BILL_PATH = 'test/fixtures/reading/bills/bill-01.jpg';
const TICKET =
  'The kitchen faucet in unit 3A is dripping. Could it be fixed by Friday?\nThanks,\nMarcus Bell';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const openFirstPhoto: Step = page => getPhotoTiles(page).first().click();

const openUnknownSiteLink: Step = async page => {
  await page.goto('/blank.html');
  await page.goto(`/app.html#/sites/${UNKNOWN_ID}/task/${UNKNOWN_ID}`);
};

function waitForButton(name: string): Step {
  return page => getButton(page, name).waitFor({ timeout: OCR_TIMEOUT_MS });
}

// prettier-ignore
export const signedOutVisits: Visit[] = [
  ['SignIn', 'Siteroll'],
  ['EnterCode', 'Check your e-mail', fillField('E-mail', 'ana@example.com'), 'E-mail me a code'],
  ['ResetPassword', 'Reset your password', 'Back', 'Forgot password?'],
  ['SignUp', 'Create your account', 'Back', 'Create an account'],
];

/** Each group starts on the demo owner's Home. No visit may change a record on the server. */
// prettier-ignore
export const demoVisits: Record<string, Visit[]> = {
  'Home, search and the assistant': [
    ['Home', 'What needs you', 'Dismiss'],
    ['Home-switcher', 'Your sites', /, switch site$/],
    ['SiteCreate', 'New site', /^New site/],
    ['Attention', 'What needs you', 'Back', /^See all/],
    ['Search', 'Photos', 'Back', /^Search/, fillField('Search this site', 'boiler')],
    ['Assistant', 'Assistant', pressTile('assistant')],
    ['Guide', 'Guide', pressTile('guide')],
    ['Tutorial', 'Siteroll in a minute', /^Siteroll in a minute/],
    ['RecordRedirect', 'You can’t open this', openUnknownSiteLink],
  ],
  photos: [
    ['Photos', 'Photo log', pressTile('photos')],
    ['PhotoViewer', /^Unit/, openFirstPhoto],
    ['Markup', 'Markup', 'Mark up'],
    ['Compare', /over time$/, /^(Back|Close|Cancel)$/, 'Compare'],
    ['PhotoBatches', 'Past uploads', pressTile('photos'), 'More', 'Past uploads'],
    ['PhotoBatch', 'Past upload', /\d photos/],
    ['PhotoReport', 'Photo report', 'Back', 'Back', 'More', 'Photo report'],
    ['LogCamera', 'Camera', 'Back', 'Take photos'],
    ['PhotoUpload', 'Review photos', 'Take photo', waitForButton('Photo 1'), 'Done'],
  ],
  'tasks and the team': [
    ['Tasks', 'Tasks', pressTile('tasks')],
    ['TaskDetail', 'Task', /^Leak under bathroom sink/],
    ['TaskEdit', 'Edit task', 'Edit'],
    ['TaskCreate', 'New task', 'Back', 'Back', 'Add task'],
    ['SendList', 'Send list', 'Back', 'Send list'],
    ['Team', 'Team', pressTile('team')],
    ['Team-member', /Theo/, /^Theo Marsh/],
    ['Drafts-empty', 'Turn photos into tasks', 'Close', returnHome, 'Tasks from photos'],
    ['Drafts', 'Tasks from photos', /^Paste ticket text/, fillField('Ticket text', TICKET), 'Draft a task', waitForButton('Save')],
  ],
  'walkthroughs, issues and to-dos': [
    ['Issues', 'Issues', pressTile('issues')],
    ['IssueDetail', 'Issue', /Damp patch in living room/],
    ['IssueEdit', 'Edit issue', 'Edit'],
    ['IssueCreate', 'New issue', 'Back', 'Back', 'Add issue'],
    ['Todos', 'To-do', pressTile('todos')],
    ['Walkthroughs', 'Walkthroughs', pressTile('walkthroughs')],
    ['WalkthroughDetail', 'Write-up', /Turnover check/],
  ],
  'maintenance and inventory': [
    ['Maintenance', 'Maintenance', pressTile('maintenance')],
    ['ScheduleDetail', 'Schedule', /Change furnace filters.+after each service/],
    ['ScheduleEdit', 'Edit schedule', 'Edit'],
    ['ScheduleCreate', 'New schedule', 'Back', 'Back', 'Add schedule'],
    ['Maintenance-log', 'Maintenance', 'Back', pressRadio('Service log')],
    ['ServiceDetail', 'Service', /Bled the radiators/],
    ['Inventory', 'Inventory', pressTile('inventory')],
    ['InventoryItemDetail', 'Item', /^Furnace filters/],
    ['InventoryItemEdit', 'Edit item', 'Edit'],
    ['InventoryItemCreate', 'New item', 'Back', 'Back', 'Add item'],
  ],
  'documents, procedures and contacts': [
    ['Sops', 'SOPs', pressTile('sops')],
    ['SopDetail', 'Procedure', /\d steps/],
    ['SopEdit', 'Edit procedure', 'Edit'],
    ['SopCreate', 'New procedure', 'Back', 'Back', 'Add procedure'],
    ['Contacts', 'Contacts', pressTile('contacts')],
    ['ContactDetail', 'Contact', /Luis Peña/],
    ['ContactEdit', 'Edit contact', 'Edit'],
    ['ContactCreate', 'New contact', 'Back', 'Back', 'Add contact'],
    ['Documents', 'Documents', pressTile('documents')],
    ['DocumentDetail', 'Warranty', /Boiler warranty/],
    ['DocumentEdit', 'Edit document', 'Edit'],
    ['DocumentCreate', 'New document', 'Back', 'Back', 'Add document', chooseFiles(/^Choose a file/, BILL_PATH)],
  ],
  bills: [
    ['Bills', 'Bills', pressTile('bills')],
    ['BillDetail', 'Bill', /Ortega Plumbing/],
    ['BillEdit', 'Edit bill', 'Edit'],
    ['BillCreate', 'New bill', 'Back', 'Back', 'Add by hand'],
    ['Redaction', 'Cover numbers', 'Back', 'Scan bill', chooseFiles('Add from library', BILL_PATH), waitForButton('Use this photo')],
    ['BillScan', 'Review bill', 'Use this photo', waitForButton('Save bill')],
  ],
  'the ledger': [
    ['Ledger', 'Ledger', pressTile('ledger')],
    ['LedgerCreate', 'New payer', 'Add payer'],
    ['LedgerDetail', 'K. Osei', 'Back', /K\. Osei/],
    ['LedgerEdit', 'Edit payer', 'Edit'],
    ['LedgerTerms', 'Change terms', 'Back', 'Change terms'],
    ['LedgerStatement', 'Send what they owe', 'Back', 'Send what they owe'],
  ],
  settings: [
    ['SecretNotes', 'Protected notes', pressTile('secretNotes')],
    ['Subscription', 'Subscription', pressTile('subscription')],
    ['Export', 'Export', pressTile('export')],
    ['Settings', 'Settings', 'Back', 'Settings'],
    ['Reminders', 'Reminders', /^Reminders/],
    ['Storage', 'Storage', 'Back', /^Storage/],
    ['Outbox', 'Waiting changes', 'Back', /^Waiting changes/],
    ['SiteEdit', 'Edit site', 'Back', /^Edit site/],
    ['SiteDelete', 'Delete site', 'Back', /^Delete site/],
    ['AccountDelete', 'Delete account', 'Back', /^Delete account/],
    ['Privacy', 'What is stored and sent', 'Back', /^What is stored/],
    ['About', 'About', 'Back', /^About/],
    ['Licenses', 'Licenses', /^Licenses/],
  ],
};

/** Starts on the Home of a site without records. */
// prettier-ignore
export const emptySiteVisits: Visit[] = [
  ['Home-empty', 'Work'],
  ['Photos-empty', 'No photos yet', pressTile('photos')],
  ['Tasks-empty', 'No open tasks', pressTile('tasks')],
  ['SendList-empty', 'No one to send a list to yet', 'Send list'],
  ['Issues-empty', 'No open issues', pressTile('issues')],
  ['Maintenance-empty', 'No schedules yet', pressTile('maintenance')],
  ['Todos-empty', 'Nothing on your list', pressTile('todos')],
  ['Documents-empty', 'No documents yet', pressTile('documents')],
  ['Sops-empty', 'No procedures yet', pressTile('sops')],
  ['Inventory-empty', 'No items yet', pressTile('inventory')],
  ['Contacts-empty', 'No contacts yet', pressTile('contacts')],
  ['Bills-empty', 'No bills yet', pressTile('bills')],
  ['Ledger-empty', 'No payers yet', pressTile('ledger')],
  ['SecretNotes-empty', 'No protected notes yet', pressTile('secretNotes'), 'Show notes'],
  ['Team-empty', 'Team', pressTile('team')],
  ['Walkthroughs-empty', 'No walkthroughs yet', pressTile('walkthroughs')],
  ['WalkthroughRecorder', 'Walkthrough', installSpeechRecognition, 'Start a walkthrough', 'Start recording'],
  ['Camera', 'Camera', 'Take photo'],
];
