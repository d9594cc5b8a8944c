import { useTranslation } from 'react-i18next';
import { usePhotoMonths } from '../../../hooks/photos/usePhotoMonths';
import { formatMonth } from '../../../i18n/formatters';
import type { PhotoFilter } from '../../../services/photos/photoFilter';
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
  const { query, months } = usePhotoMonths(unit);
  const options = months?.map((month, index) => ({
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
