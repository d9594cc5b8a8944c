import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SignUp } from '@siteroll/core/contracts/auth';
import type { Photo } from '@siteroll/core/contracts/photos';
import type { RecordLink } from '@siteroll/core/contracts/recordLink';
import type { Task } from '@siteroll/core/contracts/tasks';
import type { JpegFile } from '../device/imageCodec';
import type { DocumentSource } from '../services/documents/documentSource';
import type { PhotoFilter } from '../services/photos/photoFilter';
import type { TutorialKey } from '../modules/tutorials';

type RecordParams = { id: string };

export type RootStackParamList = {
  // Accounts
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  EnterCode: { email: string; signUpValues?: SignUp };
  ResetPassword: { email: string };

  // Home
  Home: undefined;
  Attention: undefined;
  RecordRedirect: RecordLink & { siteId: string };

  // Sites
  SiteCreate: undefined;
  SiteEdit: undefined;
  SecretNotes: undefined;

  // Team
  Team: undefined;

  // Photos
  Photos: undefined;
  /** The viewer swipes through `photoIds`, or through the log under `filter`. */
  PhotoViewer: RecordParams & {
    photoIds?: readonly string[];
    filter?: PhotoFilter;
  };
  PhotoBatches: undefined;
  PhotoBatch: RecordParams;
  PhotoUpload: undefined;
  LogCamera: undefined;
  Camera: { requestId: string; maxCount: number; overlayPhotoId?: string };

  // Markup, comparison and reports
  Markup: { photoId: string };
  Compare: { unit: string | null; photoId?: string };
  /** With `isPair`, the two photos of `selection` are a before and after pair. */
  PhotoReport: { unit?: string | null; selection?: Photo[]; isPair?: boolean };

  // Drafts
  Drafts: undefined;

  // Tasks
  Tasks: { assigneeId?: string } | undefined;
  TaskDetail: RecordParams & { opensPhotoSource?: boolean };
  TaskEdit: RecordParams;
  TaskCreate: Partial<
    Pick<
      Task,
      | 'title'
      | 'description'
      | 'unit'
      | 'assigneeId'
      | 'state'
      | 'photoIds'
      | 'issueId'
    >
  >;
  SendList: { personId?: string } | undefined;

  // Walkthroughs
  Walkthroughs: undefined;
  WalkthroughDetail: RecordParams;
  WalkthroughRecorder: RecordParams;

  // Issues
  Issues: undefined;
  IssueDetail: RecordParams;
  IssueCreate: undefined;
  IssueEdit: RecordParams;

  // Maintenance
  Maintenance: undefined;
  ScheduleDetail: RecordParams;
  ScheduleCreate: undefined;
  ScheduleEdit: RecordParams;
  ServiceDetail: RecordParams;

  // Inventory
  Inventory: undefined;
  InventoryItemDetail: RecordParams;
  InventoryItemCreate: undefined;
  InventoryItemEdit: RecordParams;

  // To-do
  Todos: undefined;

  // Documents
  Documents: undefined;
  DocumentDetail: RecordParams;
  DocumentCreate: { source: DocumentSource };
  DocumentEdit: RecordParams;

  // SOPs
  Sops: undefined;
  SopDetail: RecordParams;
  SopCreate: undefined;
  SopEdit: RecordParams;

  // Contacts
  Contacts: undefined;
  ContactDetail: RecordParams;
  ContactCreate: undefined;
  ContactEdit: RecordParams;

  // Redaction
  Redaction: {
    requestId: string;
    photo: JpegFile;
    batchPosition?: { index: number; count: number };
  };

  // Bills
  Bills: undefined;
  BillDetail: RecordParams;
  BillCreate: undefined;
  BillEdit: RecordParams;
  BillScan: { scan: JpegFile; accountLast4: string | null };

  // Ledger
  Ledger: undefined;
  LedgerDetail: RecordParams & { year?: number };
  LedgerCreate: undefined;
  LedgerEdit: RecordParams;
  LedgerTerms: RecordParams & { fromMonth?: string };
  LedgerStatement: RecordParams;

  // Search and assistant
  Search: undefined;
  Assistant: undefined;

  // Subscription and export
  Subscription: undefined;
  Export: undefined;

  // Settings
  Settings: undefined;
  Reminders: undefined;
  Storage: undefined;
  Privacy: undefined;
  About: undefined;
  Licenses: undefined;
  SiteDelete: { siteId: string; siteName: string };
  AccountDelete: undefined;
  Guide: undefined;
  Tutorial: { tutorialKey: TutorialKey };
  Outbox: undefined;
};

export type ScreenName = keyof RootStackParamList;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
