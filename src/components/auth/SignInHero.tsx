import { siteKindSchema, type SiteKind } from '@siteroll/core/contracts/sites';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { kindAppearance } from '../sites/kindAppearance';
import { BrandMark, IconWell, Text } from '../ui';

function KindCard({ kind }: { kind: SiteKind }) {
  const { t } = useTranslation('sites');
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        styles[kind],
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <IconWell {...kindAppearance[kind]} size={80} />
      <Text variant="label" allowFontScaling={false}>
        {t(`kinds.${kind}`)}
      </Text>
    </View>
  );
}

export function SignInHero() {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <View style={styles.wordmark}>
        <BrandMark size={44} />
        <Text role="heading" variant="display">
          {t('appName')}
        </Text>
      </View>
      <Text tone="secondary" align="center">
        {t('tagline')}
      </Text>
      <View aria-hidden style={styles.cards}>
        {siteKindSchema.options.map(kind => (
          <KindCard key={kind} kind={kind} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    // Keeps the form next to the hero on a tablet.
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cards: { flexDirection: 'row', marginTop: spacing.xxl },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    marginHorizontal: -spacing.xs,
    borderWidth: sizes.separator,
    borderRadius: radii.card,
  },
  property: { transform: [{ translateY: spacing.md }, { rotate: '-9deg' }] },
  event: { zIndex: 1 },
  project: { transform: [{ translateY: spacing.md }, { rotate: '9deg' }] },
});
