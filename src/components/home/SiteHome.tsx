import Camera from 'lucide-react-native/icons/camera';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useAccount } from '../../hooks/app/useAccount';
import type { AttentionList } from '../../hooks/home/useAttentionList';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite } from '../../hooks/sites/useSite';
import { useAppNavigation } from '../../navigation/routes';
import { invalidateSite } from '../../services/cache/queryClient';
import { useTheme } from '../../theme';
import { DraftsBanner } from '../drafts/DraftsBanner';
import { IntroductionPrompt } from '../guide/IntroductionPrompt';
import { LatestPhotos } from '../photos/LatestPhotos';
import { StagedUploadBanner } from '../photos/StagedUploadBanner';
import { SiteScreen } from '../site/SiteScreen';
import { Button, ButtonRow } from '../ui';
import { AttentionSection } from './AttentionSection';
import { HomeHeader } from './HomeHeader';
import { ModuleTiles } from './ModuleTiles';
import { SiteSummary } from './SiteSummary';

export function SiteHome({ attentionList }: { attentionList: AttentionList }) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { queryClient } = useAccount();
  const siteId = useSite().id;
  const { takePhotos } = useAddPhotos();
  const canAddTasks = usePermission('tasks', 'write');
  const canAddPhotos = usePermission('photos', 'write');
  const refresh = useMutation({
    mutationFn: () => invalidateSite(queryClient, siteId),
  });

  const footer = (canAddTasks || canAddPhotos) && (
    <ButtonRow>
      {canAddTasks && (
        <Button
          variant={canAddPhotos ? 'secondary' : 'primary'}
          icon={ScanText}
          label={t('tasksFromPhotos')}
          onPress={() => navigation.navigate('Drafts')}
        />
      )}
      {canAddPhotos && (
        <Button icon={Camera} label={t('takePhotos')} onPress={takePhotos} />
      )}
    </ButtonRow>
  );

  return (
    <SiteScreen
      header={<HomeHeader />}
      footer={footer}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          tintColor={colors.textSecondary}
        />
      }
    >
      <SiteSummary />
      <IntroductionPrompt />
      <StagedUploadBanner isInline />
      <DraftsBanner />
      <AttentionSection list={attentionList} />
      <LatestPhotos />
      <ModuleTiles />
    </SiteScreen>
  );
}
