import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import {
  iconSizes,
  maxFontScales,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { getFeedbackStyle, Icon, Text, type Action } from '../ui';

interface ActionBarProps {
  /** `false` entries are skipped. */
  actions: readonly ((Required<Action> & { isLoading?: boolean }) | false)[];
  isDisabled?: boolean;
}

/** A footer row of labelled icons, for more actions than fit as buttons. */
export function ActionBar({ actions, isDisabled }: ActionBarProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {actions
        .filter(action => action !== false)
        .map(({ label, icon, isLoading, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={() => onPress()}
            style={({ pressed }) => [
              styles.action,
              getFeedbackStyle(pressed, isDisabled),
            ]}
          >
            {isLoading ? (
              <ActivityIndicator
                aria-hidden
                color={colors.brand}
                style={styles.spinner}
              />
            ) : (
              <Icon icon={icon} size="lg" tone="brand" />
            )}
            <Text
              variant="small"
              weight="semibold"
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  spinner: { height: iconSizes.lg },
});
