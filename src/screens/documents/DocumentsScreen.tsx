import { documentTypes } from '@siteroll/core/documents/documentTypes';
import { limits } from '@siteroll/core/limits';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { SearchableListScreen } from '../../components/site/SearchableListScreen';
import { SectionListView } from '../../components/site/SectionListView';
import { ActionSheet, LoadingState } from '../../components/ui';
import { useAddDocument } from '../../hooks/documents/useAddDocument';
import { useDocumentList } from '../../hooks/documents/useDocuments';
import { useAddAction } from '../../hooks/sites/useAddAction';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { formatByteSize } from '../../i18n/formatters';

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const list = useDocumentList();
  const formatUnit = useFormatUnit();
  const { isPreparing, addFile, addFromCamera, addFromLibrary } =
    useAddDocument();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = useAddAction('documents', t('add'), () =>
    setIsSheetOpen(true),
  );

  return (
    <SearchableListScreen
      title={t('title')}
      searchLabel={t('search')}
      items={list.items}
      getSearchFields={({ title, type, unit, fileName }) => [
        title,
        t(`types.${type}`),
        unit && formatUnit(unit),
        fileName,
      ]}
      addAction={isPreparing ? undefined : addAction}
      emptyStateProps={{
        icon: FolderOpen,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      renderList={(documents, emptyState) =>
        isPreparing ? (
          <LoadingState message={t('sources.preparing')} />
        ) : (
          <SectionListView
            isBelowFilters
            list={list}
            sections={documentTypes.map(type => ({
              title: t(`sections.${type}`),
              items: documents.filter(document => document.type === type),
            }))}
            renderRow={document => <DocumentRow document={document} />}
            emptyState={emptyState}
          />
        )
      }
    >
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('add')}
        actions={[
          {
            icon: FileUp,
            label: t('sources.file'),
            description: t('sources.fileHint', {
              limit: formatByteSize(limits.documentBytes),
            }),
            onPress: addFile,
          },
          {
            icon: Camera,
            label: t('sources.camera'),
            description: t('sources.cameraHint'),
            onPress: addFromCamera,
          },
          {
            icon: ImagePlus,
            label: t('sources.library'),
            description: t('sources.libraryHint'),
            onPress: addFromLibrary,
          },
        ]}
      />
    </SearchableListScreen>
  );
}
