import Plus from 'lucide-react-native/icons/plus';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { radii, spacing, useTheme } from '../../theme';
import { useDiscardConfirmation } from '../form';
import { BaseTextInput, IconButton } from '../ui';

/** Keeps the keyboard open after a submit, for adding several to-dos in a row. */
export function TodoComposer({ inputRef }: { inputRef: Ref<TextInput> }) {
  const { t } = useTranslation('todos');
  const { colors } = useTheme();
  const { createTodo } = useTodoActions();
  const showError = useErrorToast();
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';
  useDiscardConfirmation(!isBlank);

  async function handleSubmit() {
    if (isBlank) {
      return;
    }
    setText('');
    try {
      await createTodo(text.trim());
    } catch (error) {
      setText(text);
      showError(error);
    }
  }

  return (
    <View style={[styles.composer, { backgroundColor: colors.field }]}>
      <BaseTextInput
        ref={inputRef}
        aria-label={t('newTodo')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        submitBehavior="submit"
        // react-native-web reads only this predecessor of `submitBehavior`.
        blurOnSubmit={false}
        enterKeyHint="done"
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('add')}
        isDisabled={isBlank}
        onPress={handleSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.round,
  },
  input: { flex: 1 },
});
