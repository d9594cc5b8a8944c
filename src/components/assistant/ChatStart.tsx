import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite } from '../../hooks/sites/useSite';
import { tiles } from '../../modules/tiles';
import { spacing } from '../../theme';
import { EmptyState, Row, RowGroup } from '../ui';

const MAX_SUGGESTION_COUNT = 4;

const suggestions = [
  { key: 'overdue', module: 'tasks' },
  { key: 'recent', module: 'photos' },
  { key: 'maintenance', module: 'maintenance' },
  { key: 'inventory', module: 'inventory' },
  { key: 'issues', module: 'issues' },
] as const;

/** The empty chat, with questions about the modules that the user has. */
export function ChatStart({ onAsk }: { onAsk(question: string): void }) {
  const { t } = useTranslation('assistant');
  const site = useSite();
  const canAsk = usePermission('assistant', 'write');

  if (!canAsk) {
    return (
      <EmptyState
        icon={Sparkles}
        title={t('empty.readOnlyTitle')}
        message={t('empty.readOnlyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={Sparkles}
      tone="violet"
      title={t('empty.title', { site: site.name })}
      message={t('empty.message')}
    >
      <RowGroup style={styles.suggestions}>
        {suggestions
          .filter(({ module }) => site.modules.includes(module))
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(({ key, module }) => (
            <Row
              key={key}
              icon={tiles[module].icon}
              tone="violet"
              title={t(`suggestions.${key}`)}
              onPress={() => onAsk(t(`suggestions.${key}`))}
            />
          ))}
      </RowGroup>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignSelf: 'stretch', marginTop: spacing.lg },
});
