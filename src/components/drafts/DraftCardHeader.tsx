import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  hasFallbackTitle,
  type DraftItem,
  type DraftValues,
} from '../../services/drafts/draftItem';
import { spacing } from '../../theme';
import { categoryAppearances } from '../tasks/appearance';
import { Badge, getFeedbackStyle, Icon, Text } from '../ui';
import { DraftThumbnail } from './DraftThumbnail';

interface DraftCardHeaderProps {
  item: DraftItem;
  values: DraftValues;
  onPress(): void;
}

export function DraftCardHeader({
  item,
  values,
  onPress,
}: DraftCardHeaderProps) {
  const { t } = useTranslation(['drafts', 'tasks']);
  const category = t(`tasks:categories.${values.category}`);
  const hasSources = Object.keys(item.draft?.sources ?? {}).length > 0;

  return (
    <Pressable
      role="button"
      aria-label={t('card.editTitle', { title: values.title, category })}
      onPress={onPress}
      style={({ pressed }) => [styles.header, getFeedbackStyle(pressed)]}
    >
      <DraftThumbnail item={item} />
      <View style={styles.summary}>
        <Text variant="heading" numberOfLines={3}>
          {values.title}
        </Text>
        <Badge
          label={category}
          tone={categoryAppearances[values.category].tone}
        />
        {hasFallbackTitle(item) ? (
          <Text variant="small" tone="caution">
            {t('hints.fallbackTitle')}
          </Text>
        ) : (
          <Text variant="small" tone="secondary">
            {t(hasSources ? 'hints.hasSources' : 'hints.noSources')}
          </Text>
        )}
      </View>
      <Icon icon={Pencil} size="sm" tone="neutral" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  summary: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
