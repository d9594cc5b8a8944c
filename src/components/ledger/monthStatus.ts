import type { Charge } from '@siteroll/core/contracts/ledgerRecords';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Contrast from 'lucide-react-native/icons/contrast';
import Minus from 'lucide-react-native/icons/minus';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const statusAppearances = {
  untracked: { tone: 'neutral', icon: Minus },
  upcoming: { tone: 'neutral', icon: Circle },
  due: { tone: 'caution', icon: Clock },
  late: { tone: 'danger', icon: CircleAlert },
  partial: { tone: 'caution', icon: Contrast },
  paid: { tone: 'brand', icon: Check },
  partialAhead: { tone: 'info', icon: Contrast },
  paidAhead: { tone: 'info', icon: CheckCheck },
} as const satisfies Record<string, { tone: Tone; icon: IconComponent }>;

type MonthStatus = keyof typeof statusAppearances;

const futureStatuses: Record<Charge['state'], MonthStatus> = {
  untracked: 'untracked',
  unpaid: 'upcoming',
  partial: 'partialAhead',
  paid: 'paidAhead',
};

export function getMonthStatus({
  state,
  isFuture,
  daysLate,
}: Charge): MonthStatus {
  if (isFuture) {
    return futureStatuses[state];
  }
  if (state === 'unpaid') {
    return daysLate > 0 ? 'late' : 'due';
  }
  return state;
}
