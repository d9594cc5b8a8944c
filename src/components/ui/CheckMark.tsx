import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { overlayColors, radii, useTheme } from '../../theme';

interface CheckMarkProps {
  isChecked: boolean;
  isOverPhoto?: boolean;
}

/** The visual part of a checkbox, for use inside another control such as a photo tile. */
export function CheckMark({ isChecked, isOverPhoto }: CheckMarkProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { borderColor: isChecked ? colors.brand : colors.textSecondary },
        isOverPhoto && styles.overPhoto,
        isChecked && { backgroundColor: colors.brand },
      ]}
    >
      {isChecked && <Check size={14} strokeWidth={3} color={colors.onBrand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
  overPhoto: {
    borderColor: overlayColors.control,
    backgroundColor: overlayColors.background,
  },
});
