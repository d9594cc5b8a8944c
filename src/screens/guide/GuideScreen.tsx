import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGuideSheet } from '../../components/guide/TileGuideSheet';
import { TutorialRow } from '../../components/guide/TutorialRow';
import { Row, RowGroup, Screen, Section, Text } from '../../components/ui';
import { useGuideAccess } from '../../hooks/guide/useGuideAccess';
import { useGuideText } from '../../hooks/guide/useGuideText';
import { useSiteList } from '../../hooks/sites/useSite';
import { joinDetails } from '../../i18n/formatters';
import {
  listVisibleTileKeys,
  tileGroups,
  tiles,
  type TileKey,
} from '../../modules/tiles';

export function GuideScreen() {
  const { t } = useTranslation(['guide', 'tiles']);
  const { currentSite } = useSiteList();
  const access = useGuideAccess();
  const [openTileKey, setOpenTileKey] = useState<TileKey | null>(null);
  const tileKeys = listVisibleTileKeys(access);
  const getGuideText = useGuideText();

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails([currentSite?.name, getGuideText('subtitle')])}
    >
      <Section title={t('tutorialsTitle')}>
        <RowGroup>
          <TutorialRow tutorialKey="introduction" />
          {tileKeys.includes('tasks') && (
            <TutorialRow tutorialKey="photoDrafts" />
          )}
          {tileKeys.includes('tasks') && (
            <TutorialRow tutorialKey="ticketDrafts" />
          )}
        </RowGroup>
      </Section>
      {tileGroups
        .map(group => ({
          group,
          groupKeys: tileKeys.filter(key => tiles[key].group === group),
        }))
        .filter(({ groupKeys }) => groupKeys.length > 0)
        .map(({ group, groupKeys }) => (
          <Section key={group} title={t(`tiles:groups.${group}`)}>
            <RowGroup>
              {groupKeys.map(key => (
                <Row
                  key={key}
                  testID={`guide-${key}`}
                  icon={tiles[key].icon}
                  tone={tiles[key].tone}
                  title={t(`tiles:titles.${key}`)}
                  subtitle={getGuideText(`tiles.${key}.summary`)}
                  onPress={() => setOpenTileKey(key)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      <Text variant="caption" tone="secondary" align="center">
        {getGuideText('footnote')}
      </Text>
      {openTileKey && (
        <TileGuideSheet
          tileKey={openTileKey}
          onClose={() => setOpenTileKey(null)}
        />
      )}
    </Screen>
  );
}
