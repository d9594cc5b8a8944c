import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Recording } from '../../services/walkthroughs/recording';
import { spacing } from '../../theme';
import { ChipField, Text, TextField } from '../ui';

const textTargets = ['previousPhoto', 'nextPhoto'] as const;

interface PendingTextProps {
  recording: Recording;
  /** Shows a text field in place of the live transcript. */
  isTyped: boolean;
  isDisabled: boolean;
  hasPreviousPhoto: boolean;
  onChange(fields: Partial<Recording>): void;
}

function LiveTranscript({ text, utterance, textTarget }: Recording) {
  const { t } = useTranslation('walkthroughs');
  if (!text && !utterance) {
    return (
      <Text variant="bodyLarge" tone="secondary" style={styles.transcript}>
        {t(`recorder.prompts.${textTarget}`)}
      </Text>
    );
  }
  return (
    <Text testID="transcript" variant="bodyLarge" style={styles.transcript}>
      {text && `${text} `}
      <Text variant="bodyLarge" tone="secondary">
        {utterance}
      </Text>
    </Text>
  );
}

/** The words since the previous photo, and the choice of the photo that receives them. */
export function PendingText({
  recording,
  isTyped,
  isDisabled,
  hasPreviousPhoto,
  onChange,
}: PendingTextProps) {
  const { t } = useTranslation('walkthroughs');
  return (
    <>
      {isTyped && !recording.utterance ? (
        <TextField
          label={t('recorder.noteLabel')}
          placeholder={t(`recorder.notePlaceholders.${recording.textTarget}`)}
          value={recording.text}
          onChangeText={text => onChange({ text })}
          isDisabled={isDisabled}
          multiline
        />
      ) : (
        <LiveTranscript {...recording} />
      )}
      {hasPreviousPhoto && (
        <ChipField
          label={t('recorder.targetLabel')}
          options={textTargets.map(value => ({
            value,
            label: t(`recorder.targets.${value}`),
          }))}
          value={recording.textTarget}
          onChange={textTarget => onChange({ textTarget })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { paddingVertical: spacing.sm },
});
