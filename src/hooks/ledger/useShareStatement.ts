import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { joinDetails } from '../../i18n/formatters';
import { createLedgerFormatter } from '../../services/ledger/ledgerFormatter';
import { shareStatement } from '../../services/ledger/shareStatement';
import {
  buildStatementDocument,
  listStatementPhotos,
} from '../../services/ledger/statementDocument';
import { buildStatementText } from '../../services/ledger/statementText';
import { useErrorToast } from '../app/useErrorToast';
import { usePhotoLoader } from '../photos/usePhotoLoader';
import { useFormatUnit } from '../sites/useFormatUnit';
import { useSite, useToday } from '../sites/useSite';

interface StatementChoices {
  hasHistory: boolean;
  hasPdf: boolean;
  photoIds: string[];
}

export function useShareStatement(
  ledger: Ledger,
  { hasHistory, hasPdf, photoIds }: StatementChoices,
) {
  const { t } = useTranslation(['ledger', 'common']);
  const device = useDevice();
  const site = useSite();
  const today = useToday();
  const photoLoader = usePhotoLoader();
  const formatUnit = useFormatUnit();
  const showToast = useToast();
  const showError = useErrorToast();
  const sharing = useMutation({
    mutationFn: shareStatement,
    onError: showError,
  });
  const formatter = createLedgerFormatter(t, site.currency);
  const statement = buildStatementDocument(formatter, ledger, {
    location: joinDetails([site.name, ledger.unit && formatUnit(ledger.unit)]),
    today,
    hasHistory,
  });

  async function loadPhotoFile(photoId: string) {
    const { file } = await photoLoader.loadPhoto({
      siteId: site.id,
      photoId,
      variant: 'image',
    });
    return file;
  }

  function openShareSheet() {
    const photos = listStatementPhotos(formatter, ledger).filter(photo =>
      photoIds.includes(photo.photoId),
    );
    sharing.mutate({
      device,
      formatter,
      statement,
      hasPdf,
      photos,
      loadPhotoFile,
    });
  }

  function copyText() {
    device.clipboard
      .writeText(buildStatementText(formatter, statement))
      .then(() => showToast({ message: t('statement.copied') }), showError);
  }

  return { openShareSheet, copyText, isSharing: sharing.isPending };
}
