import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListView } from '../../components/site/RecordListView';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, EmptyState } from '../../components/ui';
import { WalkthroughCard } from '../../components/walkthroughs/WalkthroughCard';
import { StartWalkthroughSheet } from '../../components/walkthroughs/WalkthroughSheets';
import { useAddAction } from '../../hooks/sites/useAddAction';
import { useWalkthroughList } from '../../hooks/walkthroughs/useWalkthroughs';

export function WalkthroughsScreen() {
  const { t } = useTranslation('walkthroughs');
  const list = useWalkthroughList();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = useAddAction('walkthroughs', t('add'), () =>
    setIsSheetOpen(true),
  );

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      footer={addAction && list.items.length > 0 && <Button {...addAction} />}
    >
      <RecordListView
        list={list}
        data={list.items}
        renderItem={({ item }) => <WalkthroughCard walkthrough={item} />}
        emptyState={
          <EmptyState
            icon={Mic}
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        }
      />
      {isSheetOpen && (
        <StartWalkthroughSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </SiteScreen>
  );
}
