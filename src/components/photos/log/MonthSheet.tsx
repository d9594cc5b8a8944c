import { photoRoutes } from '@siteroll/core/contracts/photos';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/data/useApiQuery';
import { formatMonth } from '../../../i18n/formatters';
import {
  buildUnitQuery,
  type PhotoFilter,
} from '../../../services/photos/photoFilter';
import { QueryFallback } from '../../site/QueryFallback';
import { Sheet } from '../../ui';
import { OptionList } from '../../ui/OptionList';

interface MonthSheetProps {
  unit: PhotoFilter['unit'];
  /** `YYYY-MM`, or null for the latest photos. */
  value: string | null;
  onSelect(month: string | null): void;
  onClose(): void;
}

/** Open while mounted. */
export function MonthSheet({
  unit,
  value,
  onSelect,
  onClose,
}: MonthSheetProps) {
  const { t } = useTranslation('photos');
  const query = useApiQuery(photoRoutes.listMonths, {
    query: buildUnitQuery(unit),
  });
  const options = query.data?.items.map((month, index) => ({
    value: index === 0 ? null : month,
    label: formatMonth(month),
  }));

  function handleSelect(month: string | null) {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet isOpen title={t('log.jumpToMonth')} layout="fixed" onClose={onClose}>
      {options ? (
        <OptionList options={options} value={value} onSelect={handleSelect} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
