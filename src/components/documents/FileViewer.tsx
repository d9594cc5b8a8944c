import { getDocumentKind } from '@siteroll/core/documents/documentFile';
import FileIcon from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { DocumentErrorCode } from '../../device/documentView';
import type { LocalFile } from '../../device/files';
import { spacing, useTheme } from '../../theme';
import { Badge, EmptyState, LoadingState } from '../ui';

const reasonAppearances = {
  damaged: { icon: FileX, tone: 'danger' },
  passwordProtected: { icon: KeyRound, tone: 'caution' },
  unsupported: { icon: FileIcon, tone: 'info' },
} as const;

interface FileViewerProps {
  file: LocalFile;
  mime: string;
  label: string;
  /** The parent holds the error, because its actions depend on it. */
  errorCode: DocumentErrorCode | null;
  onError(errorCode: DocumentErrorCode): void;
}

/** Shows the file with its page position, or the reason why it cannot be shown. */
export function FileViewer({
  file,
  mime,
  label,
  errorCode,
  onError,
}: FileViewerProps) {
  const { t } = useTranslation('documents');
  const { DocumentView } = useDevice();
  const { colors } = useTheme();
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const kind = getDocumentKind(mime);

  if (errorCode || !kind) {
    const reason = errorCode ?? 'unsupported';
    return (
      <EmptyState
        {...reasonAppearances[reason]}
        title={t(`unviewable.${reason}.title`)}
        message={t(`unviewable.${reason}.message`)}
      />
    );
  }
  return (
    <View style={styles.container}>
      <DocumentView
        file={file}
        kind={kind}
        accessibilityLabel={label}
        backgroundColor={colors.background}
        textColor={colors.text}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={onError}
      />
      {pageCount === 0 && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
          ]}
        >
          <LoadingState />
        </View>
      )}
      {pageCount > 1 && (
        <Badge
          tone="overlay"
          label={t('pagePosition', { pageNumber, pageCount })}
          style={styles.position}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  position: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.xxl,
    pointerEvents: 'none',
  },
});
