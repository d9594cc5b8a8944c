import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteSection } from '../../components/site/NoteSection';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordHeading } from '../../components/site/RecordHeading';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { ExportActions } from '../../components/walkthroughs/ExportActions';
import { ResumeActions } from '../../components/walkthroughs/ResumeActions';
import { StoredPdfRow } from '../../components/walkthroughs/StoredPdfRow';
import { SummarySection } from '../../components/walkthroughs/SummarySection';
import { WalkthroughBadges } from '../../components/walkthroughs/WalkthroughBadges';
import { EditWalkthroughSheet } from '../../components/walkthroughs/WalkthroughSheets';
import { WriteUpSegments } from '../../components/walkthroughs/WriteUpSegments';
import { useAccount } from '../../hooks/app/useAccount';
import { usePermission } from '../../hooks/sites/usePermission';
import { useRecording } from '../../hooks/walkthroughs/useRecording';
import { useRecordingStatus } from '../../hooks/walkthroughs/useRecordingStatus';
import { useWalkthroughActions } from '../../hooks/walkthroughs/useWalkthroughActions';
import { useWalkthrough } from '../../hooks/walkthroughs/useWalkthroughs';
import { useWalkthroughSubtitle } from '../../hooks/walkthroughs/useWalkthroughSubtitle';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';

function WriteUp({ walkthrough }: { walkthrough: LocalRecord<Walkthrough> }) {
  const { t } = useTranslation('walkthroughs');
  const { id, title, summary, pdfStoredAt } = walkthrough;
  const subtitle = useWalkthroughSubtitle(walkthrough);
  const { deleteWalkthrough } = useWalkthroughActions();
  const { deleteRecording } = useRecording(id);
  const [editedRecord, setEditedRecord] = useState<Walkthrough | null>(null);
  const isAuthor = useAccount().user.id === walkthrough.createdBy;
  const canFinish = usePermission(
    'walkthroughs',
    isAuthor ? 'write' : 'manage',
  );
  const { pendingText, isUnfinished } = useRecordingStatus(walkthrough);
  const navigation = useAppNavigation();
  const onContinue =
    isAuthor && canFinish
      ? () => navigation.navigate('WalkthroughRecorder', { id })
      : undefined;

  async function handleDelete() {
    await deleteRecording();
    await deleteWalkthrough(walkthrough);
  }

  return (
    <SiteScreen
      title={t('writeUp.title')}
      headerRight={
        <RecordHeaderActions
          module="walkthroughs"
          name={title}
          message={t('writeUp.deleteMessage')}
          onEdit={() => setEditedRecord(walkthrough)}
          onDelete={handleDelete}
        />
      }
      footer={
        isUnfinished && canFinish ? (
          <ResumeActions walkthrough={walkthrough} onContinue={onContinue} />
        ) : (
          <ExportActions walkthrough={walkthrough} onContinue={onContinue} />
        )
      }
    >
      <RecordHeading
        title={title}
        subtitle={subtitle}
        syncState={walkthrough.syncState}
      >
        <WalkthroughBadges walkthrough={walkthrough} />
      </RecordHeading>
      {pdfStoredAt && (
        <StoredPdfRow walkthrough={walkthrough} storedAt={pdfStoredAt} />
      )}
      <SummarySection summary={summary} />
      <WriteUpSegments walkthrough={walkthrough} />
      <NoteSection title={t('writeUp.pendingText')} text={pendingText} />
      {editedRecord && (
        <EditWalkthroughSheet
          walkthrough={editedRecord}
          onClose={() => setEditedRecord(null)}
        />
      )}
    </SiteScreen>
  );
}

export function WalkthroughDetailScreen({
  route,
}: ScreenProps<'WalkthroughDetail'>) {
  const { t } = useTranslation('walkthroughs');
  const query = useWalkthrough(route.params.id);
  return (
    <RecordLoader query={query} title={t('writeUp.title')}>
      {walkthrough => <WriteUp walkthrough={walkthrough} />}
    </RecordLoader>
  );
}
