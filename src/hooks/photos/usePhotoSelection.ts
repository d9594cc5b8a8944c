import type { Photo } from '@siteroll/core/contracts/photos';
import { limits } from '@siteroll/core/limits';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton, useToast } from '../../components/ui';

export interface PhotoSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Also enters selection mode. */
  setSelected(photos: readonly Photo[], isSelected: boolean): void;
  endSelection(): void;
}

export function usePhotoSelection(): PhotoSelection {
  const { t } = useTranslation('photos');
  const showToast = useToast();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useBackButton(selectedIds !== null, endSelection);

  return useMemo(() => {
    function setSelected(photos: readonly Photo[], isSelected: boolean) {
      const nextIds = new Set(selectedIds);
      photos.forEach(({ id }) =>
        isSelected ? nextIds.add(id) : nextIds.delete(id),
      );
      if (nextIds.size > limits.photosPerBatch) {
        showToast({
          message: t('selection.limit', { count: limits.photosPerBatch }),
        });
      }
      setSelectedIds(new Set([...nextIds].slice(0, limits.photosPerBatch)));
    }
    return { selectedIds, setSelected, endSelection };
  }, [selectedIds, endSelection, showToast, t]);
}
