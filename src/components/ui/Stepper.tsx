import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { maxFontScales, radii, sizes, spacing, useTheme } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names what is counted, for "Increase …" and "Decrease …". */
  label: string;
  value: number;
  onStep(delta: 1 | -1): void;
  /** Makes the number a button, for typing an exact value. */
  onPressValue?(): void;
  minimum?: number;
  maximum?: number;
  isDisabled?: boolean;
  isLarge?: boolean;
}

export function Stepper({
  label,
  value,
  onStep,
  onPressValue,
  minimum = 0,
  maximum = Infinity,
  isDisabled,
  isLarge,
}: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const valueText = (
    <Text
      variant={isLarge ? 'display' : 'bodyStrong'}
      isTabular
      accessibilityLiveRegion="polite"
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {value}
    </Text>
  );
  return (
    <View
      style={[
        styles.stepper,
        isLarge && styles.large,
        { backgroundColor: colors.field },
      ]}
    >
      <IconButton
        icon={Minus}
        variant="secondary"
        label={t('fields.decrease', { label })}
        isDisabled={isDisabled || value <= minimum}
        onPress={() => onStep(-1)}
      />
      {onPressValue ? (
        <Pressable
          role="button"
          aria-label={t('fields.labelWithValue', { label, value })}
          disabled={isDisabled}
          onPress={() => onPressValue()}
          style={({ pressed }) => [styles.value, getFeedbackStyle(pressed)]}
        >
          {valueText}
        </Pressable>
      ) : (
        <View style={styles.value}>{valueText}</View>
      )}
      <IconButton
        icon={Plus}
        variant="secondary"
        label={t('fields.increase', { label })}
        isDisabled={isDisabled || value >= maximum}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: radii.round,
  },
  large: { padding: spacing.sm },
  value: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
