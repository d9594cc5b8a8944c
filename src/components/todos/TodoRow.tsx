import type { Todo } from '@siteroll/core/contracts/todos';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/sites/usePermission';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { sizes, spacing } from '../../theme';
import { SyncBadge } from '../site/SyncBadge';
import { Checkbox, getFeedbackStyle, Text } from '../ui';

interface TodoRowProps {
  todo: LocalRecord<Todo>;
  onToggle(done: boolean): void;
  onEdit(): void;
}

export function TodoRow({ todo, onToggle, onEdit }: TodoRowProps) {
  const { t } = useTranslation('todos');
  const canEdit = usePermission('todos', 'write');
  const content = (
    <>
      <Text
        tone={todo.done ? 'secondary' : undefined}
        style={[styles.text, todo.done && styles.doneText]}
      >
        {todo.text}
      </Text>
      <SyncBadge syncState={todo.syncState} />
    </>
  );
  return (
    <View style={styles.row}>
      <Checkbox
        label={todo.text}
        isChecked={todo.done}
        isDisabled={!canEdit}
        onChange={onToggle}
      />
      {canEdit ? (
        <Pressable
          role="button"
          aria-label={t('editLabel', { text: todo.text })}
          onPress={onEdit}
          style={({ pressed }) => [styles.content, getFeedbackStyle(pressed)]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
