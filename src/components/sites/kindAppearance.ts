import type { SiteKind } from '@siteroll/core/contracts/sites';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Tent from 'lucide-react-native/icons/tent';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const kindAppearance: Record<
  SiteKind,
  { icon: IconComponent; tone: Tone }
> = {
  property: { icon: House, tone: 'brand' },
  event: { icon: Tent, tone: 'violet' },
  project: { icon: HardHat, tone: 'caution' },
};
