import { StyleSheet } from 'react-native';
import { opacities } from '../../theme';

export function getFeedbackStyle(isPressed: boolean, isDisabled = false) {
  if (isDisabled) {
    return styles.disabled;
  }
  return isPressed ? styles.pressed : undefined;
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
