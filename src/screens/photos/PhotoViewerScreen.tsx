import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PhotoDetailsPanel } from '../../components/photos/viewer/PhotoDetailsPanel';
import { PhotoPager } from '../../components/photos/viewer/PhotoPager';
import { ViewerActionBar } from '../../components/photos/viewer/ViewerActionBar';
import { ViewerMenu } from '../../components/photos/viewer/ViewerMenu';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Banner } from '../../components/ui';
import { usePhoto } from '../../hooks/photos/usePhoto';
import { usePhotoSequence } from '../../hooks/photos/usePhotoSequence';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import type { ScreenProps } from '../../navigation/routes';
import { hasStatus } from '../../services/api/apiError';
import { ThemeProvider } from '../../theme';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['photos', 'common']);
  const formatUnit = useFormatUnit();
  const sequence = usePhotoSequence(route.params);
  const query = usePhoto(sequence.photoId);
  const { record: photo, error } = query;
  // Offline, the image can be cached although its record is not.
  const isUnreachable = !photo && error !== null && !hasStatus(error, 403, 404);
  const isMissing = !photo && !query.isLoading && !isUnreachable;

  return (
    <ThemeProvider preference="dark">
      <SiteScreen
        layout="fixed"
        isFullWidth
        title={photo?.unit ? formatUnit(photo.unit) : t('photo')}
        headerRight={
          photo && <ViewerMenu photo={photo} onReplace={sequence.showPhoto} />
        }
        footer={photo && <ViewerActionBar photo={photo} />}
      >
        {isMissing ? (
          <QueryFallback query={query} />
        ) : (
          <>
            <PhotoPager
              sequence={sequence}
              label={photo?.caption || t('photo')}
              photoSize={photo && { width: photo.width, height: photo.height }}
            />
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              style={styles.details}
            >
              {photo && <PhotoDetailsPanel key={photo.id} photo={photo} />}
              {isUnreachable && (
                <Banner
                  message={t('viewer.unavailable')}
                  action={{
                    label: t('common:actions.retry'),
                    onPress: query.refetch,
                  }}
                />
              )}
            </ScrollView>
          </>
        )}
      </SiteScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  // The minimum fits a caption, both times and one row of links, so the photo stays in place between pages.
  details: { flexGrow: 0, minHeight: 150, maxHeight: '38%' },
});
