import type { SiteDocument } from '@siteroll/core/contracts/documents';
import {
  correctFileExtension,
  getDocumentKind,
} from '@siteroll/core/documents/documentFile';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DocumentBadges } from '../../components/documents/DocumentBadges';
import { DownloadStatus } from '../../components/documents/DownloadStatus';
import { FileViewer } from '../../components/documents/FileViewer';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, Separator, Text } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import type { DocumentErrorCode } from '../../device/documentView';
import type { LocalFile } from '../../device/files';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions';
import { useDocumentFile } from '../../hooks/documents/useDocumentFile';
import { useDocument } from '../../hooks/documents/useDocuments';
import { useDocumentSummary } from '../../hooks/documents/useDocumentSummary';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { spacing } from '../../theme';

function DocumentDetail({ document }: { document: LocalRecord<SiteDocument> }) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const { shareSheet } = useDevice();
  const showError = useErrorToast();
  const { deleteDocument } = useDocumentActions();
  const summary = useDocumentSummary(document);
  const fileQuery = useDocumentFile(document, 'file');
  const [errorCode, setErrorCode] = useState<DocumentErrorCode | null>(null);
  const { id, title, type, mime } = document;
  const localFile = fileQuery.cachedFile?.file;
  const isViewable = !errorCode && getDocumentKind(mime) !== null;

  function shareFile(file: LocalFile) {
    const name = correctFileExtension(document.fileName, mime);
    shareSheet
      .shareContent({ subject: title, files: [{ file, name, mimeType: mime }] })
      .catch(showError);
  }

  return (
    <SiteScreen
      title={type === 'other' ? t('detailTitle') : t(`types.${type}`)}
      layout="fixed"
      isFullWidth
      headerRight={
        <RecordHeaderActions
          module="documents"
          name={title}
          message={t('deleteMessage')}
          onEdit={() => navigation.navigate('DocumentEdit', { id })}
          onDelete={() => deleteDocument(document)}
        />
      }
      footer={
        localFile && (
          <Button
            variant={isViewable ? 'secondary' : 'primary'}
            icon={Share}
            label={isViewable ? t('common:actions.share') : t('openElsewhere')}
            onPress={() => shareFile(localFile)}
          />
        )
      }
    >
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {summary}
        </Text>
        <DocumentBadges document={document} />
      </View>
      <Separator />
      {localFile ? (
        <FileViewer
          file={localFile}
          mime={mime}
          label={title}
          errorCode={errorCode}
          onError={setErrorCode}
        />
      ) : (
        <DownloadStatus query={fileQuery} byteCount={document.byteCount} />
      )}
    </SiteScreen>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>) {
  const { t } = useTranslation('documents');
  const query = useDocument(route.params.id);
  return (
    <RecordLoader query={query} title={t('detailTitle')}>
      {document => <DocumentDetail key={document.id} document={document} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
