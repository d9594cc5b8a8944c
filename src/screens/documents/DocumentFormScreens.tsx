import {
  documentFieldsSchema,
  type DocumentFields,
  type SiteDocument,
} from '@siteroll/core/contracts/documents';
import {
  getDocumentKind,
  suggestTitle,
} from '@siteroll/core/documents/documentFile';
import {
  isOwnerOnlyByDefault,
  suggestDocumentType,
} from '@siteroll/core/documents/documentTypes';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DocumentInputs } from '../../components/documents/DocumentInputs';
import { DocumentThumbnail } from '../../components/documents/DocumentThumbnail';
import { FileViewer } from '../../components/documents/FileViewer';
import { FormScreen } from '../../components/site/FormScreen';
import { RecordFormLoader } from '../../components/site/RecordFormLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { useZodForm } from '../../components/form';
import { EmptyState, Row, RowGroup } from '../../components/ui';
import type { DocumentErrorCode } from '../../device/documentView';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions';
import { useDocument } from '../../hooks/documents/useDocuments';
import { formatByteSize } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { radii, useTheme } from '../../theme';

function suggestFields(fileName: string): DocumentFields {
  const title = suggestTitle(fileName);
  const type = suggestDocumentType(title);
  return { title, type, unit: null, isOwnerOnly: isOwnerOnlyByDefault(type) };
}

export function DocumentCreateScreen({
  route,
  navigation,
}: ScreenProps<'DocumentCreate'>) {
  const { source } = route.params;
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  const { createDocument } = useDocumentActions();
  const form = useZodForm(
    documentFieldsSchema,
    suggestFields(source.fileName ?? ''),
  );
  const [errorCode, setErrorCode] = useState<DocumentErrorCode | null>(null);
  const isViewable = !errorCode && getDocumentKind(source.mime) !== null;

  if (errorCode === 'damaged') {
    return (
      <SiteScreen title={t('createTitle')} layout="fixed">
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('unviewable.damaged.title')}
          message={t('unviewable.damaged.message')}
          action={{ label: t('backToList'), onPress: navigation.goBack }}
        />
      </SiteScreen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('createTitle')}
      hasOtherEdits
      onSubmit={fields => createDocument(fields, source)}
    >
      <View
        style={[
          styles.preview,
          isViewable && styles.viewport,
          { borderColor: colors.border },
        ]}
      >
        <FileViewer
          file={source.file}
          mime={source.mime}
          label={t('preview')}
          errorCode={errorCode}
          onError={setErrorCode}
        />
      </View>
      <DocumentInputs control={form.control} />
    </FormScreen>
  );
}

function DocumentEditForm({ document }: { document: SiteDocument }) {
  const { t } = useTranslation('documents');
  const { updateDocument } = useDocumentActions();
  const form = useZodForm(documentFieldsSchema, document);
  return (
    <FormScreen
      form={form}
      title={t('editTitle')}
      onSubmit={fields => updateDocument(document, fields)}
    >
      <RowGroup>
        <Row
          leading={<DocumentThumbnail document={document} />}
          title={document.fileName}
          subtitle={formatByteSize(document.byteCount)}
        />
      </RowGroup>
      <DocumentInputs control={form.control} />
    </FormScreen>
  );
}

export function DocumentEditScreen({ route }: ScreenProps<'DocumentEdit'>) {
  const { t } = useTranslation('documents');
  const query = useDocument(route.params.id);
  return (
    <RecordFormLoader query={query} title={t('editTitle')}>
      {document => <DocumentEditForm document={document} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({
  preview: {
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  viewport: { height: 220 },
});
