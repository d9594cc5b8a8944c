import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoList } from '../../../hooks/photos/usePhotoList';
import { usePhotoSelection } from '../../../hooks/photos/usePhotoSelection';
import type { PhotoFilter } from '../../../services/photos/photoFilter';
import { SiteScreen } from '../../site/SiteScreen';
import { TextButton } from '../../ui';
import { PhotoGrid } from './PhotoGrid';
import { SelectionActions } from './SelectionActions';

interface PhotoLogLayoutProps {
  title: string;
  filter: PhotoFilter;
  emptyState: ReactNode;
  menuButton?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  /** Rendered above the grid. */
  children?: ReactNode;
}

/** A screen with the grid of the photos under `filter`, and its selection mode. */
export function PhotoLogLayout({
  title,
  filter,
  emptyState,
  menuButton,
  banner,
  footer,
  children,
}: PhotoLogLayoutProps) {
  const { t } = useTranslation(['photos', 'common']);
  const list = usePhotoList(filter);
  const selection = usePhotoSelection();
  const { selectedIds, endSelection } = selection;
  const selectedPhotos =
    selectedIds && list.items.filter(photo => selectedIds.has(photo.id));

  const selectButton = list.items.length > 0 && (
    <TextButton
      label={t('common:actions.select')}
      onPress={() => selection.setSelected([], true)}
    />
  );
  const selectionProps = selectedPhotos && {
    title:
      selectedPhotos.length > 0
        ? t('selection.count', { count: selectedPhotos.length })
        : t('selection.title'),
    headerLeft: null,
    headerRight: (
      <TextButton label={t('common:actions.cancel')} onPress={endSelection} />
    ),
    footer: <SelectionActions photos={selectedPhotos} onDone={endSelection} />,
  };

  return (
    <SiteScreen
      layout="fixed"
      isFullWidth
      title={title}
      headerRight={
        <>
          {selectButton}
          {menuButton}
        </>
      }
      banner={banner}
      footer={footer}
      {...selectionProps}
    >
      {children}
      <PhotoGrid
        list={list}
        filter={filter}
        selection={selection}
        emptyState={emptyState}
      />
    </SiteScreen>
  );
}
