import {
  MAX_LEDGER_YEAR,
  MIN_LEDGER_YEAR,
} from '@siteroll/core/contracts/ledgerFields';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, radii, spacing, useTheme } from '../../theme';
import { IconButton, Text } from '../ui';

export interface YearSwitchProps {
  year: number;
  onYearChange(year: number): void;
}

export function YearSwitch({ year, onYearChange }: YearSwitchProps) {
  const { t } = useTranslation('ledger');
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.field }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('previousYear')}
        isDisabled={year <= MIN_LEDGER_YEAR}
        onPress={() => onYearChange(year - 1)}
      />
      <Text
        accessibilityLiveRegion="polite"
        variant="bodyStrong"
        isTabular
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.year}
      >
        {year}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('nextYear')}
        isDisabled={year >= MAX_LEDGER_YEAR}
        onPress={() => onYearChange(year + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radii.round,
  },
  year: { marginHorizontal: -spacing.xs, pointerEvents: 'none' },
});
