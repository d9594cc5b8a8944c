import type { SopStep } from '@siteroll/core/contracts/sops';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { joinDetails } from '../../i18n/formatters';
import { spacing, useTheme } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { ThumbnailFrame } from '../photos/ThumbnailFrame';
import { Card, Checkbox, Text } from '../ui';

interface StepCardProps {
  step: SopStep;
  number: number;
  isChecked: boolean;
  isNext: boolean;
  onChange(isChecked: boolean): void;
}

export function StepCard({
  step: { text, photoId },
  number,
  isChecked,
  isNext,
  onChange,
}: StepCardProps) {
  const { t } = useTranslation('sops');
  const { colors } = useTheme();
  const openPhoto = useOpenPhoto();

  return (
    <Card
      style={[
        styles.card,
        { borderColor: isNext ? colors.brand : colors.card },
      ]}
    >
      <Checkbox
        label={t('stepWithText', { number, text })}
        isChecked={isChecked}
        onChange={onChange}
      >
        <Text variant="overline" tone={isNext ? 'brand' : 'secondary'}>
          {joinDetails([t('step', { number }), isNext && t('nextStep')])}
        </Text>
        <Text variant="bodyLarge" tone={isChecked ? 'secondary' : undefined}>
          {text}
        </Text>
      </Checkbox>
      {photoId && (
        <ThumbnailFrame
          label={t('stepPhoto', { number })}
          onPress={() => openPhoto(photoId)}
          style={styles.photo}
        >
          <PhotoImage
            photoId={photoId}
            variant="image"
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </ThumbnailFrame>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, marginTop: spacing.md },
  photo: { width: '100%', aspectRatio: 4 / 3 },
});
