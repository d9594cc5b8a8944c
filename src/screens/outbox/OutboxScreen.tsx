import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { OutboxEntrySheet } from '../../components/outbox/OutboxEntrySheet';
import { OutboxRow } from '../../components/outbox/OutboxRow';
import { SectionListView } from '../../components/site/SectionListView';
import { groupIntoSections } from '../../components/site/sectionRows';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Screen,
} from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../hooks/app/useAccount';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import { useOutboxEntries } from '../../hooks/outbox/useOutboxEntries';
import { useSiteList } from '../../hooks/sites/useSite';
import { formatDayAndTime, joinDetails } from '../../i18n/formatters';
import {
  hasFailed,
  hasTypedFields,
  hasUpload,
  type OutboxEntry,
} from '../../services/outbox/outboxEntries';

export function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const { locale } = useDevice();
  const [{ timeZone }] = useState(() => locale.getRegionalSettings());
  const isOnline = useStore(useAccount().sender.store, state => state.isOnline);
  const siteList = useSiteList();
  const entries = useOutboxEntries();
  const { sendEntries, shareEntries, copyText, discardEntries } =
    useOutboxActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const today = getCalendarDate(Date.now(), timeZone);
  const selectedEntry = entries.find(entry => entry.id === selectedId);
  const uploadEntries = entries.filter(hasUpload);
  const hasRejection = entries.some(entry => entry.state === 'rejected');
  const canSend =
    isOnline && entries.some(entry => entry.state !== 'inaccessible');

  function getSectionTitle(entry: OutboxEntry): string {
    const site = siteList.sites.find(({ id }) => id === entry.change.siteId);
    return site
      ? joinDetails([site.name, hasFailed(entry) && t('states.rejected')])
      : t('inaccessibleSite');
  }

  const failedSections = groupIntoSections(
    entries.filter(hasFailed),
    getSectionTitle,
  ).map(section => ({
    ...section,
    action:
      section.items.length > 1
        ? {
            label: t('discardAll'),
            onPress: () => discardEntries(section.items),
          }
        : undefined,
  }));
  const pendingSections = groupIntoSections(
    entries.filter(entry => !hasFailed(entry)),
    getSectionTitle,
  );

  return (
    <Screen
      layout="fixed"
      title={t('title')}
      subtitle={
        entries.length > 0
          ? t('changeCount', { count: entries.length })
          : undefined
      }
      headerRight={
        <>
          {entries.some(hasTypedFields) && (
            <IconButton
              icon={Copy}
              tone="brand"
              label={t('copyAll')}
              onPress={() => copyText(entries)}
            />
          )}
          {uploadEntries.length > 0 && (
            <IconButton
              icon={Share}
              tone="brand"
              label={t('shareAll')}
              onPress={() => shareEntries(uploadEntries)}
            />
          )}
        </>
      }
      banner={!isOnline && <Banner icon={CloudOff} message={t('offline')} />}
      footer={
        canSend && (
          <Button
            icon={hasRejection ? RotateCw : Send}
            label={t(hasRejection ? 'retryAll' : 'sendNow')}
            onPress={() => sendEntries(entries)}
          />
        )
      }
    >
      <SectionListView
        list={siteList}
        sections={[...failedSections, ...pendingSections]}
        emptyState={
          <EmptyState
            icon={CloudCheck}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        renderRow={entry => (
          <OutboxRow
            entry={entry}
            timeLabel={formatDayAndTime(
              entry.change.createdAt,
              timeZone,
              today,
            )}
            onPress={() => setSelectedId(entry.id)}
            onRetry={() => sendEntries([entry])}
          />
        )}
      />
      {selectedEntry && (
        <OutboxEntrySheet
          entry={selectedEntry}
          isOnline={isOnline}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
