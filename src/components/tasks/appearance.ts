import type { TaskCategory } from '@siteroll/core/tasks/categories';
import type { TaskState } from '@siteroll/core/tasks/states';
import Bug from 'lucide-react-native/icons/bug';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Hammer from 'lucide-react-native/icons/hammer';
import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tent from 'lucide-react-native/icons/tent';
import Trees from 'lucide-react-native/icons/trees';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

export const stateAppearances: Record<TaskState, Appearance> = {
  request: { icon: CircleDashed, tone: 'violet' },
  open: { icon: CircleDot, tone: 'neutral' },
  in_progress: { icon: CirclePlay, tone: 'info' },
  on_hold: { icon: CirclePause, tone: 'caution' },
  complete: { icon: CircleCheck, tone: 'brand' },
};

export const categoryAppearances: Record<TaskCategory, Appearance> = {
  plumbing: { icon: Droplets, tone: 'info' },
  electrical: { icon: Zap, tone: 'caution' },
  hvac: { icon: Fan, tone: 'info' },
  appliance: { icon: Refrigerator, tone: 'violet' },
  cleaning: { icon: SprayCan, tone: 'brand' },
  pest: { icon: Bug, tone: 'danger' },
  repair: { icon: Hammer, tone: 'caution' },
  painting: { icon: PaintRoller, tone: 'violet' },
  locks: { icon: KeyRound, tone: 'caution' },
  grounds: { icon: Trees, tone: 'brand' },
  safety: { icon: ShieldAlert, tone: 'danger' },
  supplies: { icon: Package, tone: 'info' },
  setup: { icon: Tent, tone: 'violet' },
  other: { icon: ClipboardList, tone: 'neutral' },
};
