import Banknote from 'lucide-react-native/icons/banknote';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StatementPhotoPicker } from '../../components/ledger/StatementPhotoPicker';
import { StatementSummary } from '../../components/ledger/StatementSummary';
import { SiteScreen } from '../../components/site/SiteScreen';
import {
  Button,
  ButtonRow,
  RowGroup,
  Section,
  SwitchRow,
} from '../../components/ui';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useShareStatement } from '../../hooks/ledger/useShareStatement';
import { listStatementPhotos } from '../../services/ledger/statementDocument';
import type { LedgerScreenProps } from './withLedger';

export function LedgerStatementScreen({
  ledger,
}: LedgerScreenProps<'LedgerStatement'>) {
  const formatter = useLedgerFormatter();
  const { t } = formatter;
  const [hasHistory, setHasHistory] = useState(false);
  const [hasPdf, setHasPdf] = useState(false);
  const [hasPhotos, setHasPhotos] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { openShareSheet, copyText, isSharing } = useShareStatement(ledger, {
    hasHistory,
    hasPdf,
    photoIds: hasPhotos ? selectedIds : [],
  });
  const photos = listStatementPhotos(formatter, ledger);
  const paymentCount = ledger.payments.length;

  return (
    <SiteScreen
      title={t('statement.send')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Copy}
            label={t('statement.copy')}
            onPress={copyText}
          />
          <Button
            icon={Share}
            label={t('common:actions.share')}
            isLoading={isSharing}
            onPress={openShareSheet}
          />
        </ButtonRow>
      }
    >
      <StatementSummary ledger={ledger} />
      <Section title={t('statement.include')}>
        <RowGroup>
          <SwitchRow
            icon={Banknote}
            title={t('statement.history')}
            subtitle={t('statement.historyHint', { count: paymentCount })}
            isDisabled={paymentCount === 0}
            value={hasHistory}
            onChange={setHasHistory}
          />
          <SwitchRow
            icon={FileText}
            title={t('statement.pdf')}
            subtitle={t('statement.pdfHint')}
            value={hasPdf}
            onChange={setHasPdf}
          />
          <SwitchRow
            icon={Images}
            title={t('statement.photos')}
            subtitle={t('statement.photosHint', { count: photos.length })}
            isDisabled={photos.length === 0}
            value={hasPhotos}
            onChange={setHasPhotos}
          />
        </RowGroup>
      </Section>
      {hasPhotos && (
        <StatementPhotoPicker
          photos={photos}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      )}
    </SiteScreen>
  );
}
