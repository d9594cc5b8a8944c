import type { ReorderReason } from '@siteroll/core/inventory/reorder';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const appearanceByStatus = {
  outOfStock: { icon: CircleAlert, tone: 'danger' },
  lowStock: { icon: TrendingDown, tone: 'caution' },
  flagged: { icon: Flag, tone: 'info' },
  inStock: { icon: Check, tone: 'brand' },
} as const;

export function StockBadge({ status }: { status: ReorderReason | 'inStock' }) {
  const { t } = useTranslation('inventory');
  return (
    <Badge label={t(`status.${status}`)} {...appearanceByStatus[status]} />
  );
}
