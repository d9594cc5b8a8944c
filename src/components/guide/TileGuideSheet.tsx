import { useTranslation } from 'react-i18next';
import { useGuideText } from '../../hooks/guide/useGuideText';
import { useSiteList } from '../../hooks/sites/useSite';
import { tiles, type TileKey } from '../../modules/tiles';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Sheet, Text } from '../ui';
import { NumberedItem } from './NumberedItem';

interface TileGuideSheetProps {
  tileKey: TileKey;
  onClose(): void;
}

export function TileGuideSheet({ tileKey, onClose }: TileGuideSheetProps) {
  const { t } = useTranslation(['guide', 'tiles']);
  const navigation = useAppNavigation();
  const { currentSite } = useSiteList();
  const getGuideText = useGuideText();
  const { screen, icon } = tiles[tileKey];
  const title = t(`tiles:titles.${tileKey}`);
  const tips = getGuideText(`tiles.${tileKey}.tips`).split('\n');
  const canOpenTile = currentSite !== null && tileKey !== 'guide';

  function handleOpen() {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        canOpenTile && (
          <Button
            icon={icon}
            label={t('openTile', { title })}
            onPress={handleOpen}
          />
        )
      }
    >
      <Text tone="secondary">{getGuideText(`tiles.${tileKey}.summary`)}</Text>
      {tips.map((tip, index) => (
        <NumberedItem key={tip} position={index + 1}>
          <Text>{tip}</Text>
        </NumberedItem>
      ))}
    </Sheet>
  );
}
