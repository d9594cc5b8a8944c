import type { BillKind } from '@siteroll/core/bills/billKinds';
import Car from 'lucide-react-native/icons/car';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const kindAppearances: Record<
  BillKind,
  { icon: IconComponent; tone: Tone }
> = {
  utility: { icon: Zap, tone: 'caution' },
  invoice: { icon: ReceiptText, tone: 'info' },
  vehicle_payment: { icon: Car, tone: 'violet' },
  vehicle_insurance: { icon: Umbrella, tone: 'brand' },
};
