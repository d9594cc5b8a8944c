import type { TileSummary } from '@siteroll/core/contracts/home';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/app/useIsNarrowWindow';
import { useTileSummaries } from '../../hooks/home/useTileSummaries';
import { getSiteAccess } from '../../hooks/sites/usePermission';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatShortDay } from '../../i18n/formatters';
import {
  listVisibleTileKeys,
  tileGroups,
  tiles,
  type TileKey,
} from '../../modules/tiles';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Card, IconWell, Section, Text } from '../ui';

export function ModuleTiles() {
  const { t } = useTranslation('tiles');
  const navigation = useAppNavigation();
  const today = useToday();
  const tileKeys = listVisibleTileKeys(getSiteAccess(useSite()));
  const summaries: Partial<Record<TileKey, TileSummary>> = useTileSummaries();
  const columnCount = useIsNarrowWindow() ? 2 : 3;

  function describeTile(key: TileKey): string {
    const { count = 0, date } = summaries[key] ?? {};
    const hint = t(`hints.${key}`);
    return count === 0
      ? hint
      : t(`counts.${key}`, {
          count,
          date: date && formatShortDay(date, today),
          defaultValue: hint,
        });
  }

  return tileGroups.map(group => {
    const groupKeys = tileKeys.filter(key => tiles[key].group === group);
    return (
      groupKeys.length > 0 && (
        <Section key={group} title={t(`groups.${group}`)}>
          <View style={styles.grid}>
            {groupKeys.map(key => (
              <View
                key={key}
                testID={`tile-${key}`}
                style={[
                  styles.cell,
                  { width: `${Math.floor(10_000 / columnCount) / 100}%` },
                ]}
              >
                <Card
                  style={styles.tile}
                  onPress={() => navigation.navigate(tiles[key].screen)}
                >
                  <IconWell icon={tiles[key].icon} tone={tiles[key].tone} />
                  <View>
                    <Text variant="label">{t(`titles.${key}`)}</Text>
                    <Text variant="small" tone="secondary">
                      {describeTile(key)}
                    </Text>
                  </View>
                </Card>
              </View>
            ))}
          </View>
        </Section>
      )
    );
  });
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1, gap: spacing.sm },
});
