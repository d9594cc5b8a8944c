import { siteRoutes } from '@siteroll/core/contracts/sites';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardConfirmation } from '../../components/form';
import { AttachmentGrid } from '../../components/sendList/AttachmentGrid';
import { EmptySendList } from '../../components/sendList/EmptySendList';
import { MessageSection } from '../../components/sendList/MessageSection';
import { NextRecipientBanner } from '../../components/sendList/NextRecipientBanner';
import { ShareActions } from '../../components/sendList/ShareActions';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import {
  Banner,
  ChipGroup,
  ErrorState,
  RowGroup,
  SwitchRow,
} from '../../components/ui';
import { useAccount } from '../../hooks/app/useAccount';
import { useApiQuery } from '../../hooks/data/useApiQuery';
import { useSendList } from '../../hooks/sendList/useSendList';
import { useShareList } from '../../hooks/sendList/useShareList';
import { useTaskCounts } from '../../hooks/tasks/useTaskCounts';
import type { ScreenProps } from '../../navigation/routes';
import {
  findNextRecipient,
  listRecipients,
  type Recipient,
} from '../../services/sendList/recipients';
import { spacing } from '../../theme';

interface SendListComposerProps {
  recipients: Recipient[];
  recipient: Recipient;
  onSelect(personId: string): void;
}

function SendListComposer({
  recipients,
  recipient,
  onSelect,
}: SendListComposerProps) {
  const { t } = useTranslation(['sendList', 'common']);
  const [isPdf, setIsPdf] = useState(false);
  const [sharedIds, setSharedIds] = useState<string[]>([]);
  const { query, list, message, editedIds, saveEdit, setPhotosExcluded } =
    useSendList(recipient);
  const sharing = useShareList(list, message);
  useDiscardConfirmation(editedIds.some(id => !sharedIds.includes(id)));

  const hasTeam = recipients.length > 1;
  const isReady = !query.isLoading && list.entries.length > 0;
  const partialMessage = t('partialList', { name: recipient.shortName });
  const options = recipients.map(({ id, shortName, taskCount }) => ({
    value: id,
    label:
      taskCount > 0
        ? t('personWithCount', { name: shortName, count: taskCount })
        : shortName,
  }));

  async function handleShare() {
    if (await sharing.shareList({ isPdf })) {
      setSharedIds(ids => [...ids, recipient.id]);
    }
  }

  const footer = (
    <>
      {sharedIds.includes(recipient.id) && (
        <NextRecipientBanner
          recipient={recipient}
          nextRecipient={findNextRecipient(recipients, sharedIds)}
          onSelect={onSelect}
        />
      )}
      <ShareActions
        text={message.text}
        sharing={sharing}
        onShare={handleShare}
        onExclude={photoIds => setPhotosExcluded(photoIds, true)}
      />
    </>
  );

  return (
    <SiteScreen title={t('title')} footer={isReady && footer}>
      {hasTeam && (
        <ChipGroup
          label={t('person')}
          options={options}
          value={recipient.id}
          onChange={onSelect}
          style={styles.chips}
        />
      )}
      {isReady ? (
        <>
          {list.isPartial && (
            <Banner
              isInline
              message={partialMessage}
              action={{
                label: t('common:actions.retry'),
                onPress: () => query.refetch(),
              }}
            />
          )}
          <MessageSection
            key={recipient.id}
            message={message}
            onEdit={saveEdit}
          />
          {list.photos.length > 0 && (
            <AttachmentGrid
              list={list}
              failedAttachments={sharing.failedAttachments}
              onChange={setPhotosExcluded}
            />
          )}
          <RowGroup>
            <SwitchRow
              icon={FileText}
              title={t('asPdf')}
              subtitle={t('asPdfHint')}
              value={isPdf}
              onChange={setIsPdf}
            />
          </RowGroup>
        </>
      ) : (
        <QueryFallback query={query}>
          {list.isPartial ? (
            <ErrorState
              message={partialMessage}
              onRetry={() => query.refetch()}
            />
          ) : (
            <EmptySendList recipient={recipient} hasTeam={hasTeam} />
          )}
        </QueryFallback>
      )}
    </SiteScreen>
  );
}

export function SendListScreen({ navigation, route }: ScreenProps<'SendList'>) {
  const { t } = useTranslation('sendList');
  const { userId } = useAccount();
  const people = useApiQuery(siteRoutes.listPeople);
  const countTasks = useTaskCounts();
  const recipients = listRecipients(
    people.data?.items ?? [],
    userId,
    assigneeId => countTasks({ state: 'unfinished', assigneeId }) ?? 0,
  );
  const recipient =
    recipients.find(({ id }) => id === route.params?.personId) ?? recipients[0];

  return recipient ? (
    <SendListComposer
      recipients={recipients}
      recipient={recipient}
      onSelect={personId => navigation.setParams({ personId })}
    />
  ) : (
    <SiteScreen title={t('title')} layout="fixed">
      <QueryFallback query={people} />
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  // The chips have their own padding and scroll to the edges of the screen.
  chips: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
