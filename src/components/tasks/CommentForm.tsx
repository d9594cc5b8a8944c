import { newCommentSchema, type Task } from '@siteroll/core/contracts/tasks';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { sizes, spacing } from '../../theme';
import {
  ControlledTextField,
  useDiscardConfirmation,
  useZodForm,
} from '../form';
import { IconButton } from '../ui';

export function CommentForm({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const { addComment } = useTaskActions();
  const showError = useErrorToast();
  const form = useZodForm(newCommentSchema, { text: '' });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardConfirmation(isDirty);

  const handleSubmit = form.handleSubmit(async ({ text }) => {
    try {
      await addComment(task, text);
      form.reset();
    } catch (error) {
      showError(error);
    }
  });

  return (
    <View style={styles.row}>
      <ControlledTextField
        control={form.control}
        name="text"
        label={t('history.commentLabel')}
        placeholder={t('history.commentPlaceholder')}
        isLabelHidden
        multiline
        style={styles.field}
        inputStyle={styles.input}
      />
      <IconButton
        variant="primary"
        icon={ArrowUp}
        label={t('history.postComment')}
        isDisabled={!isDirty || isSubmitting}
        onPress={handleSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: sizes.touchTarget },
});
