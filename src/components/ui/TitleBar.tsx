import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, sizes } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Past this width on one side, the title moves off centre instead of losing more space. */
const MAX_MIRRORED_WIDTH = 96;

export interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** Replaces the back button. Pass `null` for an empty slot. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  // The navigation hooks throw outside a navigator, where the crash screen renders.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!navigation || navigation.getState().routes[0]?.key === route?.key) {
    return null;
  }
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      onPress={navigation.goBack}
    />
  );
}

export function TitleBar({
  title,
  subtitle,
  headerLeft = <BackButton />,
  headerRight,
}: TitleBarProps) {
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  const minWidth = Math.min(
    Math.max(leftWidth, rightWidth, sizes.touchTarget),
    MAX_MIRRORED_WIDTH,
  );

  return (
    <View style={styles.bar}>
      <View style={[styles.left, { minWidth }]}>
        <View
          style={styles.actions}
          onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}
        >
          {headerLeft}
        </View>
      </View>
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="small"
            tone="secondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.right, { minWidth }]}>
        <View
          style={styles.actions}
          onLayout={event => setRightWidth(event.nativeEvent.layout.width)}
        >
          {headerRight}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  titles: { flex: 1 },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
