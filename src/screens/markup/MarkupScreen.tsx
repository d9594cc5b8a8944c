import { useTranslation } from 'react-i18next';
import { MarkupEditor } from '../../components/markup/MarkupEditor';
import { RecordLoader } from '../../components/site/RecordLoader';
import { usePhoto } from '../../hooks/photos/usePhoto';
import type { ScreenProps } from '../../navigation/routes';
import { ThemeProvider } from '../../theme';

export function MarkupScreen({ route }: ScreenProps<'Markup'>) {
  const { t } = useTranslation('markup');
  const query = usePhoto(route.params.photoId);
  return (
    <ThemeProvider preference="dark">
      <RecordLoader query={query} title={t('title')}>
        {photo => <MarkupEditor photo={photo} />}
      </RecordLoader>
    </ThemeProvider>
  );
}
