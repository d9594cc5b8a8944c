import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftList } from '../../components/drafts/DraftList';
import { DraftProgressCard } from '../../components/drafts/DraftProgressCard';
import { TicketSheet } from '../../components/drafts/TicketSheet';
import { PreparationProgress } from '../../components/photos/PreparationProgress';
import { SiteScreen } from '../../components/site/SiteScreen';
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  Sheet,
  SwitchRow,
} from '../../components/ui';
import { useDraftPhotoPicker } from '../../hooks/drafts/useDraftPhotoPicker';
import { useDrafts } from '../../hooks/drafts/useDrafts';
import { usePermission } from '../../hooks/sites/usePermission';
import { spacing } from '../../theme';

export function DraftsScreen() {
  const { t } = useTranslation('drafts');
  const { cards, queuedItems, progress } = useDrafts();
  const canWrite = usePermission('tasks', 'write');
  const picker = useDraftPhotoPicker();
  const [openSheet, setOpenSheet] = useState<'add' | 'ticket' | null>(null);
  const hasQueuedItems = queuedItems.length > 0;
  const isEmpty = cards.length === 0 && !hasQueuedItems;
  const closeSheet = () => setOpenSheet(null);

  function startPicking(pickPhotos: () => void) {
    closeSheet();
    pickPhotos();
  }

  if (!canWrite) {
    return (
      <SiteScreen title={t('title')} layout="fixed">
        <EmptyState
          icon={Lock}
          title={t('readOnly.title')}
          message={t('readOnly.message')}
        />
      </SiteScreen>
    );
  }

  const inputOptions = (
    <RowGroup>
      <Row
        icon={ClipboardPaste}
        tone="info"
        title={t('add.ticket')}
        subtitle={t('add.ticketHint')}
        onPress={() => setOpenSheet('ticket')}
      />
      <SwitchRow
        icon={CreditCard}
        tone="violet"
        title={t('add.payment')}
        subtitle={t('add.paymentHint')}
        value={picker.isPaymentBatch}
        onChange={picker.setIsPaymentBatch}
      />
    </RowGroup>
  );
  const photoButtons = picker.progress ? (
    <PreparationProgress progress={picker.progress} />
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t('add.library')}
        onPress={() => startPicking(picker.pickFromLibrary)}
      />
      <Button
        icon={Camera}
        label={t('add.camera')}
        onPress={() => startPicking(picker.takePhotos)}
      />
    </ButtonRow>
  );

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      headerRight={
        !isEmpty && (
          <IconButton
            icon={Plus}
            tone="brand"
            label={t('add.title')}
            onPress={() => setOpenSheet('add')}
          />
        )
      }
      footer={isEmpty || picker.progress ? photoButtons : undefined}
    >
      {hasQueuedItems && <DraftProgressCard {...progress} />}
      {isEmpty ? (
        <EmptyState
          icon={ScanText}
          tone="brand"
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <View style={styles.options}>{inputOptions}</View>
        </EmptyState>
      ) : (
        <DraftList cards={cards} queuedItems={queuedItems} />
      )}
      <Sheet
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
        title={t('add.title')}
        footer={photoButtons}
      >
        {inputOptions}
      </Sheet>
      {openSheet === 'ticket' && <TicketSheet onClose={closeSheet} />}
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  options: {
    alignSelf: 'stretch',
    marginTop: spacing.xxl,
    marginHorizontal: -spacing.sm,
  },
});
