import type { ModuleKey } from '@siteroll/core/access/modules';
import {
  hasPermission,
  type SiteAccess,
} from '@siteroll/core/access/permissions';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Contact from 'lucide-react-native/icons/contact';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../components/ui';
import type { ScreenName } from '../navigation/routes';
import type { Tone } from '../theme';

export const tileGroups = ['work', 'records', 'site'] as const;

export type TileKey = ModuleKey | 'team' | 'subscription' | 'export' | 'guide';

interface Tile {
  group: (typeof tileGroups)[number];
  screen: ScreenName;
  icon: IconComponent;
  tone: Tone;
  /** Who sees a tile that is not a module. */
  audience?: 'owner' | 'everyone';
}

/** Drives the Home tiles, the team's access switches and the guide. Titles are in the `tiles` namespace. */
export const tiles = {
  photos: { group: 'work', screen: 'Photos', icon: Images, tone: 'brand' },
  tasks: { group: 'work', screen: 'Tasks', icon: SquareKanban, tone: 'brand' },
  walkthroughs: {
    group: 'work',
    screen: 'Walkthroughs',
    icon: Mic,
    tone: 'brand',
  },
  issues: {
    group: 'work',
    screen: 'Issues',
    icon: TriangleAlert,
    tone: 'brand',
  },
  maintenance: {
    group: 'work',
    screen: 'Maintenance',
    icon: Wrench,
    tone: 'brand',
  },
  todos: { group: 'work', screen: 'Todos', icon: ListChecks, tone: 'brand' },
  documents: {
    group: 'records',
    screen: 'Documents',
    icon: FolderOpen,
    tone: 'info',
  },
  sops: { group: 'records', screen: 'Sops', icon: ClipboardList, tone: 'info' },
  inventory: {
    group: 'records',
    screen: 'Inventory',
    icon: Package,
    tone: 'info',
  },
  contacts: {
    group: 'records',
    screen: 'Contacts',
    icon: Contact,
    tone: 'info',
  },
  bills: { group: 'records', screen: 'Bills', icon: Receipt, tone: 'info' },
  ledger: {
    group: 'records',
    screen: 'Ledger',
    icon: CalendarCheck,
    tone: 'info',
  },
  assistant: {
    group: 'site',
    screen: 'Assistant',
    icon: Sparkles,
    tone: 'violet',
  },
  secretNotes: {
    group: 'site',
    screen: 'SecretNotes',
    icon: KeyRound,
    tone: 'violet',
  },
  team: {
    group: 'site',
    screen: 'Team',
    icon: Users,
    tone: 'violet',
    audience: 'owner',
  },
  subscription: {
    group: 'site',
    screen: 'Subscription',
    icon: CreditCard,
    tone: 'violet',
    audience: 'owner',
  },
  export: {
    group: 'site',
    screen: 'Export',
    icon: Download,
    tone: 'violet',
    audience: 'everyone',
  },
  guide: {
    group: 'site',
    screen: 'Guide',
    icon: BookOpen,
    tone: 'violet',
    audience: 'everyone',
  },
} as const satisfies Record<TileKey, Tile>;

export function listVisibleTileKeys(access: SiteAccess): TileKey[] {
  return (Object.keys(tiles) as TileKey[]).filter(key => {
    const { audience }: Tile = tiles[key];
    return audience
      ? audience === 'everyone' || audience === access.role
      : hasPermission(access, { module: key as ModuleKey, action: 'read' });
  });
}
