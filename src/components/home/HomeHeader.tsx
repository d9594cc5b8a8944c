import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite } from '../../hooks/sites/useSite';
import { useAppNavigation } from '../../navigation/routes';
import { maxFontScales, radii, sizes, spacing, useTheme } from '../../theme';
import { kindAppearance } from '../sites/kindAppearance';
import { getFeedbackStyle, Icon, IconButton, Text } from '../ui';
import { SettingsButton } from './SettingsButton';
import { SiteSwitcherSheet } from './SiteSwitcherSheet';

export function HomeHeader() {
  const { t } = useTranslation(['home', 'common']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const site = useSite();
  const canUseAssistant = usePermission('assistant', 'read');
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <View style={styles.header}>
      <Pressable
        role="button"
        aria-label={t('switchSite', { name: site.name })}
        onPress={() => setIsSwitcherOpen(true)}
        style={({ pressed }) => [styles.switcher, getFeedbackStyle(pressed)]}
      >
        <View
          style={[
            styles.dot,
            { backgroundColor: colors[kindAppearance[site.kind].tone] },
          ]}
        />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.name}
        >
          {site.name}
        </Text>
        <Icon icon={ChevronDown} size="sm" />
      </Pressable>
      <IconButton
        icon={Search}
        tone="neutral"
        label={t('common:actions.search')}
        onPress={() => navigation.navigate('Search')}
      />
      {canUseAssistant && (
        <IconButton
          icon={Sparkles}
          tone="neutral"
          label={t('assistant')}
          onPress={() => navigation.navigate('Assistant')}
        />
      )}
      <SettingsButton />
      <SiteSwitcherSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  switcher: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
  name: { flexShrink: 1 },
});
