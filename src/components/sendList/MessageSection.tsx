import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Message, MessageEdit } from '../../services/sendList/messageEdit';
import { spacing } from '../../theme';
import { Banner, Card, Section, Text, TextField } from '../ui';

const INPUT_HEIGHT = 240;

interface MessageSectionProps {
  message: Message;
  /** Receives undefined to restore the generated text. */
  onEdit(edit: MessageEdit | undefined): void;
}

export function MessageSection({ message, onEdit }: MessageSectionProps) {
  const { t } = useTranslation(['sendList', 'common']);
  const [isEditing, setIsEditing] = useState(false);

  function toggleEditing() {
    if (message.text.trim() === '') {
      onEdit(undefined);
    }
    setIsEditing(!isEditing);
  }

  return (
    <Section
      title={t('messageTitle')}
      action={{
        label: t(isEditing ? 'common:actions.done' : 'common:actions.edit'),
        onPress: toggleEditing,
      }}
    >
      {isEditing ? (
        <TextField
          label={t('messageTitle')}
          isLabelHidden
          multiline
          autoFocus
          value={message.text}
          inputStyle={styles.input}
          onChangeText={text =>
            onEdit({ text, baseParagraphs: message.baseParagraphs })
          }
        />
      ) : (
        <Card style={styles.card}>
          <Text selectable>{message.text}</Text>
        </Card>
      )}
      {message.isOutdated && (
        <Banner
          isInline
          icon={TriangleAlert}
          message={t('outdatedText')}
          action={{ label: t('resetText'), onPress: () => onEdit(undefined) }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  input: { minHeight: INPUT_HEIGHT },
});
